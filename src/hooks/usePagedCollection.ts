import { useState } from 'react';
import type { StoredDocument } from '../../domain/data/collection';
import type { CollectionQuery } from '../../domain/data/query';
import type { QueryResult } from './queryResult';
import { useCollection } from './useCollection';

const DEFAULT_PAGE_SIZE = 30;

export interface Paging {
  /** True while the last page was full, or the next one has not arrived. */
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
}

export interface PagedResult<Item> {
  query: QueryResult<Item[]>;
  paging: Paging;
}

export function usePagedCollection<Document extends StoredDocument>(
  buildQuery: (limit: number) => CollectionQuery<Document>,
  pageSize: number = DEFAULT_PAGE_SIZE,
  firstPageSize: number = pageSize,
): PagedResult<Document> {
  const [limit, setLimit] = useState(firstPageSize);
  const query = useCollection(buildQuery(limit));
  const isPageFull = query.data?.length === limit;

  function loadNextPage(): void {
    if (query.error) query.retry();
    else if (isPageFull) setLimit(limit + pageSize);
  }

  const hasNextPage = isPageFull || query.isLoading || query.error !== null;
  return { query, paging: { hasNextPage, isLoadingNextPage: query.isLoading, loadNextPage } };
}
