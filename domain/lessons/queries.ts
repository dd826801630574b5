import type { CollectionQuery } from '../data/query';
import { ledgerCollection, type LedgerEntry } from '../ledger/entry';
import type { LessonId } from './progress';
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
