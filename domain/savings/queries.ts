import type { Month } from '../calendar/days';
import type { CollectionQuery } from '../data/query';
import { type Rollup, rollupsCollection } from '../ledger/rollup';
import { type Goal, goalsCollection } from '../vault/goal';

export function buildRollupsSinceQuery(kidId: string, firstMonth: Month): CollectionQuery<Rollup> {
  return {
    collection: rollupsCollection,
    where: [
      ['kidId', '==', kidId],
      ['month', '>=', firstMonth],
    ],
    orderBy: ['month', 'asc'],
  };
}

/** The gift goals that are waiting for a parent's confirmation. */
export const reachedGiftsQuery: CollectionQuery<Goal> = {
  collection: goalsCollection,
  where: [
    ['isGift', '==', true],
    ['done', '==', true],
  ],
};
