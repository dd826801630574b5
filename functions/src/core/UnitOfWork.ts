import type { DocumentSnapshot, Firestore, WriteBatch } from 'firebase-admin/firestore';
import {
  type Collection,
  getCollectionPath,
  type StoredDocument,
} from '../../../domain/data/collection';
import type { CollectionQuery } from '../../../domain/data/query';
import { toFirestoreData } from './firestoreData';
import { evaluateQuery, fetchQuery } from './queries';

interface CollectionCache<Document> {
  /** Null marks a document that is missing or staged for deletion. */
  documentsById: Map<string, Document | null>;
  changedIds: Set<string>;
}

/** Caches one family's reads and stages its writes. Reads and queries see the staged writes. */
export class UnitOfWork {
  private readonly cachesByCollectionName = new Map<string, CollectionCache<StoredDocument>>();

  constructor(
    protected readonly firestore: Firestore,
    readonly familyId: string,
  ) {}

  async get<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
  ): Promise<Document | null> {
    const { documentsById } = this.getCache(collection);
    if (!documentsById.has(id)) {
      this.cacheSnapshot(collection, await this.firestore.doc(this.getPath(collection, id)).get());
    }
    return documentsById.get(id) ?? null;
  }

  async query<Document extends StoredDocument>(
    query: CollectionQuery<Document>,
  ): Promise<Document[]> {
    const { documentsById } = this.getCache(query.collection);
    for (const document of await fetchQuery(this.firestore, this.familyId, query)) {
      if (!documentsById.has(document.id)) documentsById.set(document.id, document);
    }
    const documents = [...documentsById.values()].filter((document) => document !== null);
    return evaluateQuery(documents, query);
  }

  set<Document extends StoredDocument>(
    collection: Collection<Document>,
    document: NoInfer<Document>,
  ): Document {
    const cache = this.getCache(collection);
    cache.documentsById.set(document.id, document);
    cache.changedIds.add(document.id);
    return document;
  }

  /** Applies `changes` to the latest staged state of a document that has already been read. */
  update<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
    changes: Partial<NoInfer<Document>>,
  ): Document {
    const document = this.getCache(collection).documentsById.get(id);
    if (!document) throw new Error(`Cannot update ${this.getPath(collection, id)}: not loaded`);
    return this.set(collection, { ...document, ...changes });
  }

  delete(collection: Collection<StoredDocument>, id: string): void {
    const cache = this.getCache(collection);
    cache.documentsById.set(id, null);
    cache.changedIds.add(id);
  }

  cacheSnapshot(collection: Collection<StoredDocument>, snapshot: DocumentSnapshot): void {
    const { documentsById } = this.getCache(collection);
    if (documentsById.has(snapshot.id)) return;
    documentsById.set(
      snapshot.id,
      snapshot.exists ? collection.schema.parse(snapshot.data()) : null,
    );
  }

  /** Lists the documents of `collection` that this unit of work creates or updates. */
  listStaged<Document extends StoredDocument>(collection: Collection<Document>): Document[] {
    const { documentsById, changedIds } = this.getCache(collection);
    return [...changedIds].flatMap((id) => documentsById.get(id) ?? []);
  }

  hasChanges(): boolean {
    return [...this.cachesByCollectionName.values()].some((cache) => cache.changedIds.size > 0);
  }

  writeChanges(batch: WriteBatch): void {
    for (const [name, { documentsById, changedIds }] of this.cachesByCollectionName) {
      for (const id of changedIds) {
        const reference = this.firestore.doc(this.getPath({ name }, id));
        const document = documentsById.get(id);
        if (document) batch.set(reference, toFirestoreData(document));
        else batch.delete(reference);
      }
    }
  }

  protected getPath(collection: { name: string }, id: string): string {
    return `${getCollectionPath(this.familyId, collection)}/${id}`;
  }

  private getCache<Document extends StoredDocument>(
    collection: Collection<Document>,
  ): CollectionCache<Document> {
    let cache = this.cachesByCollectionName.get(collection.name);
    if (!cache) {
      cache = { documentsById: new Map(), changedIds: new Set() };
      this.cachesByCollectionName.set(collection.name, cache);
    }
    // Safe because a collection's name determines its document type.
    return cache as CollectionCache<Document>;
  }
}
