import type {
  DocumentData,
  DocumentSnapshot,
  Firestore,
  QuerySnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import {
  type Collection,
  getCollectionPath,
  type StoredDocument,
} from '../../../domain/data/collection';
import type { CollectionQuery } from '../../../domain/data/query';
import { diffFields, toFirestoreData } from './firestoreData';
import { type DocumentKey, partitionTargets, type PrefetchTarget } from './prefetch';
import { evaluateQuery, fetchQuerySnapshot, getQueryKey, type UntypedQuery } from './queries';

interface CollectionCache<Document> {
  /** Null marks a document that is missing or staged for deletion. */
  documentsById: Map<string, Document | null>;
  /** The unparsed data of each existing document that was read. */
  storedDataById: Map<string, DocumentData>;
  changedIds: Set<string>;
}

export type Write = (batch: WriteBatch, firestore: Firestore) => void;

/** Caches one family's reads and stages its writes. Reads and queries see the staged writes. */
export class UnitOfWork {
  private readonly cachesByCollectionName = new Map<string, CollectionCache<StoredDocument>>();
  private readonly cachedQueryKeys = new Set<string>();

  constructor(
    protected readonly firestore: Firestore,
    readonly familyId: string,
  ) {}

  async get<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
  ): Promise<Document | null> {
    await this.loadDocuments([[collection, id]]);
    return this.getCache(collection).documentsById.get(id) ?? null;
  }

  /** Reads `ids` in one round trip, and omits those that do not exist. */
  async getAll<Document extends StoredDocument>(
    collection: Collection<Document>,
    ids: readonly string[],
  ): Promise<Document[]> {
    const uniqueIds = [...new Set(ids)];
    await this.loadDocuments(uniqueIds.map((id) => [collection, id]));
    const { documentsById } = this.getCache(collection);
    return uniqueIds.flatMap((id) => documentsById.get(id) ?? []);
  }

  async query<Document extends StoredDocument>(
    query: CollectionQuery<Document>,
  ): Promise<Document[]> {
    await this.loadQuery(query);
    const { documentsById } = this.getCache(query.collection);
    const documents = [...documentsById.values()].filter((document) => document !== null);
    return evaluateQuery(documents, query);
  }

  /** Reads `targets` in one round trip, so that a later `get` or `query` of them needs none. */
  async prefetch(targets: readonly PrefetchTarget[]): Promise<void> {
    const { keys, queries } = partitionTargets(targets);
    await Promise.all([this.loadDocuments(keys), ...queries.map((query) => this.loadQuery(query))]);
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

  /** `snapshots` is in the order of `keys`. */
  cacheDocuments(keys: readonly DocumentKey[], snapshots: readonly DocumentSnapshot[]): void {
    keys.forEach(([collection], index) => {
      const snapshot = snapshots[index];
      if (snapshot) this.cacheSnapshot(collection, snapshot);
    });
  }

  cacheQuery(query: UntypedQuery, { docs }: QuerySnapshot): void {
    for (const snapshot of docs) this.cacheSnapshot(query.collection, snapshot);
    this.cachedQueryKeys.add(getQueryKey(query));
  }

  /** Lists the documents of `collection` that this unit of work creates or updates. */
  listStaged<Document extends StoredDocument>(collection: Collection<Document>): Document[] {
    const { documentsById, changedIds } = this.getCache(collection);
    return [...changedIds].flatMap((id) => documentsById.get(id) ?? []);
  }

  listDeletedIds(collection: Collection<StoredDocument>): string[] {
    const { documentsById, changedIds } = this.getCache(collection);
    return [...changedIds].filter((id) => documentsById.get(id) === null);
  }

  /** A document that was read is written only in the fields that differ, if any. */
  listWrites(): Write[] {
    const writes: Write[] = [];
    for (const [name, cache] of this.cachesByCollectionName) {
      for (const id of cache.changedIds) {
        const reference = this.firestore.doc(this.getPath({ name }, id));
        const document = cache.documentsById.get(id);
        const storedData = cache.storedDataById.get(id);
        if (!document) {
          writes.push((batch) => batch.delete(reference));
        } else if (!storedData) {
          writes.push((batch) => batch.set(reference, toFirestoreData(document)));
        } else {
          const changes = diffFields(storedData, toFirestoreData(document));
          if (Object.keys(changes).length > 0)
            writes.push((batch) => batch.update(reference, changes));
        }
      }
    }
    return writes;
  }

  protected getPath(collection: { name: string }, id: string): string {
    return `${getCollectionPath(this.familyId, collection)}/${id}`;
  }

  private async loadDocuments(keys: readonly DocumentKey[]): Promise<void> {
    const uncachedKeys = keys.filter(
      ([collection, id]) => !this.getCache(collection).documentsById.has(id),
    );
    if (uncachedKeys.length === 0) return;
    const references = uncachedKeys.map((key) => this.firestore.doc(this.getPath(...key)));
    this.cacheDocuments(uncachedKeys, await this.firestore.getAll(...references));
  }

  private async loadQuery(query: UntypedQuery): Promise<void> {
    const coveringQueries = [query, { collection: query.collection }];
    if (coveringQueries.some((other) => this.cachedQueryKeys.has(getQueryKey(other)))) return;
    this.cacheQuery(query, await fetchQuerySnapshot(this.firestore, this.familyId, query));
  }

  private cacheSnapshot(collection: Collection<StoredDocument>, snapshot: DocumentSnapshot): void {
    const { documentsById, storedDataById } = this.getCache(collection);
    if (documentsById.has(snapshot.id)) return;
    const storedData = snapshot.data();
    documentsById.set(snapshot.id, storedData ? collection.schema.parse(storedData) : null);
    if (storedData) storedDataById.set(snapshot.id, storedData);
  }

  private getCache<Document extends StoredDocument>(
    collection: Collection<Document>,
  ): CollectionCache<Document> {
    let cache = this.cachesByCollectionName.get(collection.name);
    if (!cache) {
      cache = { documentsById: new Map(), storedDataById: new Map(), changedIds: new Set() };
      this.cachesByCollectionName.set(collection.name, cache);
    }
    // Safe because a collection's name determines its document type.
    return cache as CollectionCache<Document>;
  }
}
