import type { CollectionQuery } from '../data/query';
import { ledgerCollection, type LedgerEntry } from './entry';

const MAX_ENTRY_COUNT = 30;

/** The latest entries of one purchase or goal, newest first. */
export function buildSourceEntriesQuery(source: {
  id: string;
  kidId: string;
}): CollectionQuery<LedgerEntry> {
  return {
    collection: ledgerCollection,
    where: [
      ['kidId', '==', source.kidId],
      ['sourceId', '==', source.id],
    ],
    orderBy: ['sequence', 'desc'],
    limit: MAX_ENTRY_COUNT,
  };
}
