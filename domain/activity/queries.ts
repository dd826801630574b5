import type { CollectionQuery } from '../data/query';
import { type EntryKind, ledgerCollection, type LedgerEntry } from '../ledger/entry';

const KINDS_BY_FILTER = {
  card: ['purchase', 'purchase_increase', 'purchase_release', 'refund', 'decline'],
  chores: ['chore'],
  allowance: ['allowance'],
  vault: ['vault_in', 'vault_out', 'interest', 'match', 'donation'],
  transfers: ['to_kid', 'from_kid', 'load', 'load_return', 'withdrawal', 'withdrawal_return'],
} satisfies Record<string, EntryKind[]>;

export type ActivityFilter = 'all' | keyof typeof KINDS_BY_FILTER;

export interface ActivityScope {
  /** Null selects the whole family's entries. */
  kidId: string | null;
  filter: ActivityFilter;
}

/** The newest `limit` entries in the scope, newest first. */
export function buildActivityQuery(
  { kidId, filter }: ActivityScope,
  limit: number,
): CollectionQuery<LedgerEntry> {
  return {
    collection: ledgerCollection,
    where: [
      ...(kidId === null ? [] : [['kidId', '==', kidId] as const]),
      ...(filter === 'all' ? [] : [['kind', 'in', KINDS_BY_FILTER[filter]] as const]),
    ],
    orderBy: ['sequence', 'desc'],
    limit,
  };
}
