import { getCollectionPath, type StoredDocument } from '../../domain/data/collection';
import type { CollectionQuery } from '../../domain/data/query';
import { useSession } from '../context/SessionContext';
import type { QueryResult } from './queryResult';
import { useListener } from './useListener';

/**
 * Listens to `query`, which needs no memoization. A null `query` gives an empty array.
 * When only `limit` changes, the previous documents stay, with `isLoading` true.
 */
export function useCollection<Document extends StoredDocument>(
  query: CollectionQuery<Document> | null,
): QueryResult<Document[]> {
  const { familyId } = useSession();
  const target = query && {
    collectionPath: getCollectionPath(familyId, query.collection),
    schema: query.collection.schema,
    where: query.where,
    orderBy: query.orderBy,
    limit: query.limit,
  };
  return useListener(target);
}
