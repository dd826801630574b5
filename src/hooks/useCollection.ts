import { useState } from 'react';
import { getCollectionPath, type StoredDocument } from '../../domain/data/collection';
import type { CollectionQuery } from '../../domain/data/query';
import { useSession } from '../context/SessionContext';
import { getTargetKey } from '../store/documentsApi';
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
  const result = useListener(target);

  const pagingKey = target?.limit ? getTargetKey({ ...target, limit: undefined }) : null;
  const [lastPage, setLastPage] = useState<{ pagingKey: string; documents: Document[] }>();
  if (pagingKey && result.data && result.data !== lastPage?.documents) {
    setLastPage({ pagingKey, documents: result.data });
  }

  const isLoadingNextPage = !result.data && lastPage?.pagingKey === pagingKey;
  return isLoadingNextPage ? { ...result, data: lastPage.documents } : result;
}
