import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';
import type { Collection, StoredDocument } from '../../../domain/data/collection';
import { toFirestoreData } from './firestoreData';
import type { DocumentKey } from './prefetch';
import { awaitConditionalWrite, retryOnConflict } from './retryOnConflict';
import type { Runtime } from './runtime';

/** The documents of one `changeAtomically` attempt. `get` returns null for a missing one. */
export interface AtomicDocuments {
  get<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
  ): Document | null;
  set<Document extends StoredDocument>(
    collection: Collection<Document>,
    document: NoInfer<Document>,
  ): void;
}

/**
 * Compare-and-swap on the top-level documents `keys`, in one read and one batch. `change` may run
 * several times, and throws to write nothing.
 */
export function changeAtomically<Result>(
  { firestore }: Runtime,
  keys: readonly DocumentKey[],
  change: (documents: AtomicDocuments) => Result,
): Promise<Result> {
  const references = keys.map(([{ name }, id]) => firestore.collection(name).doc(id));
  return retryOnConflict(async () => {
    const snapshots = await firestore.getAll(...references);
    function getSnapshot({ name }: Collection<StoredDocument>, id: string): DocumentSnapshot {
      const snapshot = snapshots.find(({ ref }) => ref.path === `${name}/${id}`);
      if (!snapshot) throw new Error(`${name}/${id} is not in keys`);
      return snapshot;
    }

    const dataBySnapshot = new Map<DocumentSnapshot, DocumentData>();
    const result = change({
      get(collection, id) {
        const data = getSnapshot(collection, id).data();
        return data ? collection.schema.parse(data) : null;
      },
      set(collection, document) {
        dataBySnapshot.set(getSnapshot(collection, document.id), toFirestoreData(document));
      },
    });
    if (dataBySnapshot.size === 0) return result;

    const batch = firestore.batch();
    for (const [{ ref, updateTime }, data] of dataBySnapshot) {
      if (updateTime) batch.update(ref, data, { lastUpdateTime: updateTime });
      else batch.create(ref, data);
    }
    await awaitConditionalWrite(batch.commit());
    return result;
  });
}

/** `changeAtomically` for one document. `computeNext` returns null to write nothing. */
export function updateAtomically<Document extends StoredDocument, Next extends Document | null>(
  runtime: Runtime,
  collection: Collection<Document>,
  id: string,
  computeNext: (current: Document | null) => Next,
): Promise<Next> {
  return changeAtomically(runtime, [[collection, id]], (documents) => {
    const next = computeNext(documents.get(collection, id));
    if (next !== null) documents.set(collection, next);
    return next;
  });
}

export async function deleteTopLevelDocument(
  runtime: Runtime,
  collection: Collection<StoredDocument>,
  id: string,
): Promise<void> {
  await runtime.firestore.collection(collection.name).doc(id).delete();
}
