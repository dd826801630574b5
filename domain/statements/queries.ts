import { addMonths, getDayInMonth, type Month } from '../calendar/days';
import type { CollectionQuery } from '../data/query';
import { ENTRY_ROUTES, type EntryKind, ledgerCollection, type LedgerEntry } from '../ledger/entry';
import { type Rollup, rollupsCollection } from '../ledger/rollup';

export interface StatementScope {
  /** Null selects the family balance. */
  kidId: string | null;
  month: Month;
}

const FAMILY_BALANCE_KINDS = (Object.keys(ENTRY_ROUTES) as EntryKind[]).filter(
  (kind) => ENTRY_ROUTES[kind].from === 'family' || ENTRY_ROUTES[kind].to === 'family',
);

/** One document for each month before `month`. Their net changes sum to its opening balance. */
export function buildEarlierRollupsQuery({
  kidId,
  month,
}: StatementScope): CollectionQuery<Rollup> {
  return {
    collection: rollupsCollection,
    where: [
      ['kidId', '==', kidId],
      ['month', '<=', addMonths(month, -1)],
    ],
  };
}

export function buildMonthEntriesQuery({
  kidId,
  month,
}: StatementScope): CollectionQuery<LedgerEntry> {
  return {
    collection: ledgerCollection,
    where: [
      kidId === null ? ['kind', 'in', FAMILY_BALANCE_KINDS] : ['kidId', '==', kidId],
      ['day', '>=', getDayInMonth(month, 1)],
      ['day', '<=', getDayInMonth(month, 31)],
    ],
  };
}
