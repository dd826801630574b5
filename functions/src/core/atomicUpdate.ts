import type { Collection, StoredDocument } from '../../../domain/data/collection';
import { toFirestoreData } from './firestoreData';
import { awaitConditionalWrite, retryOnConflict } from './retryOnConflict';
import type { Runtime } from './runtime';

/**
 * Compare-and-swap on one document of a top-level `collection`. `computeNext` receives null for a
 * missing document, and may run several times. It returns null, or throws, to write nothing.
 */
export function updateAtomically<Document extends StoredDocument, Next extends Document | null>(
  runtime: Runtime,
  collection: Collection<Document>,
  id: string,
  computeNext: (current: Document | null) => Next,
): Promise<Next> {
  const reference = runtime.firestore.collection(collection.name).doc(id);
  return retryOnConflict(async () => {
    const snapshot = await reference.get();
    const next = computeNext(snapshot.exists ? collection.schema.parse(snapshot.data()) : null);
    if (next === null) return next;

    const data = toFirestoreData(next);
    await awaitConditionalWrite(
      snapshot.exists
        ? reference.update(data, { lastUpdateTime: snapshot.updateTime })
        : reference.create(data),
    );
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
