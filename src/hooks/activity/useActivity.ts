import { type ActivityItem, listActivityItems } from '../../../domain/activity/items';
import { type ActivityScope, buildActivityQuery } from '../../../domain/activity/queries';
import { buildPendingPurchasesQuery, pendingPurchasesQuery } from '../../../domain/cards/purchase';
import { combineQueries, mapQuery } from '../queryResult';
import { useCollection } from '../useCollection';
import { type PagedResult, usePagedCollection } from '../usePagedCollection';
import { useKidNames } from './useKidNames';

export interface NamedActivityItem extends ActivityItem {
  /** Set only in the whole family's activity. */
  kidName?: string;
}

export function useActivity(
  scope: ActivityScope,
  pageSize?: number,
): PagedResult<NamedActivityItem> {
  const { kidId, filter } = scope;
  const ledger = usePagedCollection((limit) => buildActivityQuery(scope, limit), pageSize);
  const sources = combineQueries({
    entries: ledger.query,
    pendingPurchases: useCollection(
      kidId === null ? pendingPurchasesQuery : buildPendingPurchasesQuery(kidId),
    ),
    kidNames: useKidNames(kidId),
  });

  const query = mapQuery(sources, ({ entries, pendingPurchases, kidNames }) => {
    const pendingPurchaseIds = pendingPurchases.map((purchase) => purchase.id);
    return listActivityItems(entries, { filter, pendingPurchaseIds }).map((item) => ({
      ...item,
      kidName: kidNames.get(item.entry.kidId),
    }));
  });
  return { query, paging: ledger.paging };
}
