import type { Collection, StoredDocument } from '../../domain/data/collection';
import type { Kid } from '../../domain/family/kid';
import { combineQueries, mapQuery, type QueryResult } from './queryResult';
import { useDocument } from './useDocument';
import { useKid } from './useFamily';

/** Listens to a document and to the kid that it belongs to. `data` is null if either is missing. */
export function useKidRecord<Document extends StoredDocument & { kidId: string }>(
  collection: Collection<Document>,
  documentId: string,
): QueryResult<{ record: Document; kid: Kid } | null> {
  const recordQuery = useDocument(collection, documentId);
  const kidQuery = useKid(recordQuery.data?.kidId ?? null);
  return mapQuery(combineQueries({ record: recordQuery, kid: kidQuery }), ({ record, kid }) =>
    record && kid ? { record, kid } : null,
  );
}
