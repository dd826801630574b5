import { getBalanceChange, type LedgerEntry } from '../ledger/entry';
import { type Cents, sumCents } from '../money/cents';
import type { EntryStatus } from './entryDetail';
import type { ActivityFilter } from './queries';

export interface ActivityItem {
  entry: LedgerEntry;
  /** Signed. For a purchase it includes the later adjustments. */
  amountCents: Cents;
  status: EntryStatus;
}

interface ActivityContext {
  filter: ActivityFilter;
  pendingPurchaseIds: readonly string[];
}

function isAdjustment({ kind }: LedgerEntry): boolean {
  return kind === 'purchase_increase' || kind === 'purchase_release';
}

function createPurchaseItem(
  entry: LedgerEntry,
  adjustments: readonly LedgerEntry[],
  pendingPurchaseIds: readonly string[],
): ActivityItem {
  const ownAdjustments = adjustments.filter(({ sourceId }) => sourceId === entry.sourceId);
  const amountCents = sumCents([entry, ...ownAdjustments].map((part) => part.amountCents));
  if (amountCents === 0) return { entry, amountCents, status: 'canceled' };

  const isPending = pendingPurchaseIds.some((purchaseId) => purchaseId === entry.sourceId);
  return { entry, amountCents, status: isPending ? 'pending' : 'completed' };
}

/**
 * Folds each purchase's adjustments into its item. `entries` is a newest-first page, and an
 * adjustment is always newer than its purchase, so every purchase on the page is complete.
 */
export function listActivityItems(
  entries: readonly LedgerEntry[],
  { filter, pendingPurchaseIds }: ActivityContext,
): ActivityItem[] {
  const adjustments = entries.filter(isAdjustment);

  function createItem(entry: LedgerEntry): ActivityItem {
    if (entry.kind === 'purchase')
      return createPurchaseItem(entry, adjustments, pendingPurchaseIds);
    return {
      entry,
      amountCents: filter === 'vault' ? getBalanceChange(entry, 'vault') : entry.amountCents,
      status: entry.kind === 'decline' ? 'declined' : 'completed',
    };
  }

  return entries.filter((entry) => !isAdjustment(entry)).map(createItem);
}
