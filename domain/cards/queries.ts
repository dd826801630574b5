import { addDays, type Day } from '../calendar/days';
import type { CollectionQuery } from '../data/query';
import { ledgerCollection, type LedgerEntry } from '../ledger/entry';
import { type Purchase, purchasesCollection } from './purchase';

const DECLINE_WINDOW_DAYS = 7;
const MAX_DECLINE_COUNT = 10;
const MAX_ENTRY_COUNT = 30;

/** Recent declines that no parent has fixed or dismissed, newest first. For parents only. */
export function buildUnresolvedDeclinesQuery(today: Day): CollectionQuery<Purchase> {
  return {
    collection: purchasesCollection,
    where: [
      ['needsAttention', '==', true],
      ['isSuperseded', '==', false],
      ['createdAt', '>=', `${addDays(today, -DECLINE_WINDOW_DAYS)}T00:00:00.000Z`],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_DECLINE_COUNT,
  };
}

/** The latest ledger entries of `purchase`, newest first. */
export function buildPurchaseEntriesQuery(purchase: Purchase): CollectionQuery<LedgerEntry> {
  return {
    collection: ledgerCollection,
    where: [
      ['kidId', '==', purchase.kidId],
      ['sourceId', '==', purchase.id],
    ],
    orderBy: ['sequence', 'desc'],
    limit: MAX_ENTRY_COUNT,
  };
}
