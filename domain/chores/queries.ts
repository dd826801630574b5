import type { Instant } from '../calendar/timeZones';
import type { CollectionQuery } from '../data/query';
import { type Chore, choresCollection } from './chore';
import { MAX_APPROVAL_BATCH_SIZE } from './commands';
import { type ChoreSeries, choreSeriesCollection } from './series';

// In every builder, a null `kidId` selects the whole family, which only a parent may read.

/** Oldest first, and limited to what one `approveChores` command accepts. */
export function buildSubmittedChoresQuery(kidId: string | null): CollectionQuery<Chore> {
  return {
    collection: choresCollection,
    where: [...(kidId ? [['kidId', '==', kidId] as const] : []), ['status', '==', 'submitted']],
    orderBy: ['submittedAt', 'asc'],
    limit: MAX_APPROVAL_BATCH_SIZE,
  };
}

export const submittedChoresQuery = buildSubmittedChoresQuery(null);

/** Needs no limit: these chores expire, and the server caps how many a kid has open. */
export function buildUnsubmittedChoresQuery(kidId: string | null): CollectionQuery<Chore> {
  return {
    collection: choresCollection,
    where: [
      ...(kidId ? [['kidId', '==', kidId] as const] : []),
      ['status', 'in', ['open', 'rejected']],
    ],
  };
}

export function buildFinishedChoresQuery(
  kidId: string | null,
  limit: number,
): CollectionQuery<Chore> {
  return {
    collection: choresCollection,
    where: [
      ...(kidId ? [['kidId', '==', kidId] as const] : []),
      ['status', 'in', ['approved', 'expired']],
    ],
    orderBy: ['updatedAt', 'desc'],
    limit,
  };
}

export function buildApprovedChoresQuery(kidId: string, since: Instant): CollectionQuery<Chore> {
  return {
    collection: choresCollection,
    where: [
      ['kidId', '==', kidId],
      ['status', '==', 'approved'],
      ['updatedAt', '>=', since],
    ],
    orderBy: ['updatedAt', 'desc'],
  };
}

export function buildPausedSeriesQuery(kidId: string | null): CollectionQuery<ChoreSeries> {
  return {
    collection: choreSeriesCollection,
    where: [...(kidId ? [['kidId', '==', kidId] as const] : []), ['isPaused', '==', true]],
  };
}
