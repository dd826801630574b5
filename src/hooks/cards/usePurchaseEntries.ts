import type { Purchase } from '../../../domain/cards/purchase';
import { buildPurchaseEntriesQuery } from '../../../domain/cards/queries';
import type { LedgerEntry } from '../../../domain/ledger/entry';
import { mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';

/** The purchase's entries that moved money, oldest first. */
export function usePurchaseEntries(purchase: Purchase): QueryResult<LedgerEntry[]> {
  return mapQuery(useCollection(buildPurchaseEntriesQuery(purchase)), (entries) =>
    entries.filter((entry) => entry.kind !== 'decline').reverse(),
  );
}
