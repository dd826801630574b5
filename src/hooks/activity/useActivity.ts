import { type ActivityItem, listActivityItems } from '../../../domain/activity/items';
import { type ActivityScope, buildActivityQuery } from '../../../domain/activity/queries';
import { buildPendingPurchasesQuery, pendingPurchasesQuery } from '../../../domain/cards/purchase';
import { combineQueries, mapQuery } from '../queryResult';
import { useCollection } from '../useCollection';
import { type PagedResult, usePagedCollection } from '../usePagedCollection';
import { useKidNames } from './useKidNames';

// Enough to fill a large phone's screen one and a half times, below which the list loads more.
const FIRST_PAGE_SIZE = 20;
const PAGE_SIZE = 30;

export interface NamedActivityItem extends ActivityItem {
  /** Set only in the whole family's activity. */
  kidName?: string;
}

export function useActivity(
  scope: ActivityScope,
  pageSize: number = PAGE_SIZE,
  firstPageSize: number = FIRST_PAGE_SIZE,
): PagedResult<NamedActivityItem> {
  const { kidId, filter } = scope;
  const ledger = usePagedCollection(
    (limit) => buildActivityQuery(scope, limit),
    pageSize,
    firstPageSize,
  );
  const sources = combineQueries({
    entries: ledger.query,
    pendingPurchases: useCollection(
      kidId === null ? pendingPurchasesQuery : buildPendingPurchasesQuery(kidId),
    ),
  });
  const kidNames = useKidNames(kidId, ledger.query.data);

  const query = mapQuery(sources, ({ entries, pendingPurchases }) => {
    const pendingPurchaseIds = pendingPurchases.map((purchase) => purchase.id);
    return listActivityItems(entries, { filter, pendingPurchaseIds }).map((item) => ({
      ...item,
      kidName: kidNames.get(item.entry.kidId),
    }));
  });
  return { query, paging: ledger.paging };
}
