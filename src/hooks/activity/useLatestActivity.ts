import { useEffect } from 'react';
import type { ActivityScope } from '../../../domain/activity/queries';
import { type QueryResult, replaceQueryData } from '../queryResult';
import { type NamedActivityItem, useActivity } from './useActivity';

const ITEM_COUNT = 4;
const PAGE_SIZE = ITEM_COUNT + 1;

export function useLatestActivity(scope: ActivityScope): QueryResult<NamedActivityItem[]> {
  const { query, paging } = useActivity(scope, PAGE_SIZE, PAGE_SIZE);
  const { hasNextPage, loadNextPage } = paging;
  const itemCount = query.data?.length ?? 0;
  const hasLoaded = query.data !== undefined && query.error === null;

  // Adjustment entries have no item of their own, so a full page can give too few items.
  const needsNextPage = hasLoaded && hasNextPage && itemCount < ITEM_COUNT;
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, loadNextPage]);

  const isAwaitingFirstItem = hasNextPage && itemCount === 0;
  return replaceQueryData(
    query,
    isAwaitingFirstItem ? undefined : query.data?.slice(0, ITEM_COUNT),
  );
}
