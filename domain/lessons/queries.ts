import { addDays, type Day } from '../calendar/days';
import type { CollectionQuery } from '../data/query';
import { ledgerCollection, type LedgerEntry } from '../ledger/entry';
import { listOfferableLessonIds, MAX_EVENT_AGE_DAYS } from './offer';
import type { LessonId, LessonProgress } from './progress';
import { TRIGGERS_BY_LESSON_ID } from './triggers';

const LESSON_ENTRY_LIMIT = 5;

/** The latest entries that can supply the lesson's figures. Null for a lesson that reads none. */
export function buildLessonEntriesQuery(
  kidId: string,
  lessonId: LessonId,
): CollectionQuery<LedgerEntry> | null {
  const { entryKind } = TRIGGERS_BY_LESSON_ID[lessonId];
  if (!entryKind) return null;
  return {
    collection: ledgerCollection,
    where: [
      ['kidId', '==', kidId],
      ['kind', '==', entryKind],
    ],
    orderBy: ['sequence', 'desc'],
    limit: LESSON_ENTRY_LIMIT,
  };
}

/** The recent entries that could cause an offer, in no order. Null when no entry could. */
export function buildOfferEntriesQuery(
  progress: LessonProgress,
  today: Day,
): CollectionQuery<LedgerEntry> | null {
  const entryKinds = listOfferableLessonIds(progress, today).flatMap(
    (lessonId) => TRIGGERS_BY_LESSON_ID[lessonId].entryKind ?? [],
  );
  if (entryKinds.length === 0) return null;
  return {
    collection: ledgerCollection,
    where: [
      ['kidId', '==', progress.kidId],
      ['kind', 'in', [...new Set(entryKinds)]],
      ['day', '>=', addDays(today, -MAX_EVENT_AGE_DAYS)],
    ],
  };
}
