import { buildPendingPurchasesQuery } from '../../../domain/cards/purchase';
import type { CollectionQuery } from '../../../domain/data/query';
import type { Kid } from '../../../domain/family/kid';
import type { LedgerEntry } from '../../../domain/ledger/entry';
import { buildLesson, type Lesson } from '../../../domain/lessons/lesson';
import { findOfferedLessonId } from '../../../domain/lessons/offer';
import type { LessonId, LessonProgress } from '../../../domain/lessons/progress';
import { buildLessonEntriesQuery, buildOfferEntriesQuery } from '../../../domain/lessons/queries';
import type { LessonRecords } from '../../../domain/lessons/triggers';
import { buildRepeatingMerchantsQuery } from '../../../domain/repeatingCharges/merchantHistory';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';
import { useGoals } from '../vault/useGoals';
import { useLessonProgress } from './useLessonProgress';

function useLessonRecords(
  kid: Kid,
  entriesQuery: CollectionQuery<LedgerEntry> | null,
): QueryResult<{ records: LessonRecords; progress: LessonProgress }> {
  const today = useToday();
  const query = combineQueries({
    progress: useLessonProgress(kid.id),
    entries: useCollection(entriesQuery),
    goals: useGoals(kid.id),
    pendingPurchases: useCollection(buildPendingPurchasesQuery(kid.id)),
    merchantHistories: useCollection(buildRepeatingMerchantsQuery(kid.id, today)),
  });
  return mapQuery(query, ({ progress, ...documents }) => ({
    progress,
    records: { ...documents, kid, today },
  }));
}

export function useLesson(
  kid: Kid,
  lessonId: LessonId,
): QueryResult<{ lesson: Lesson; progress: LessonProgress }> {
  const query = useLessonRecords(kid, buildLessonEntriesQuery(kid.id, lessonId));
  return mapQuery(query, ({ records, progress }) => ({
    lesson: buildLesson(lessonId, records),
    progress,
  }));
}

export interface LessonOffer {
  lessonId: LessonId;
  progress: LessonProgress;
}

/** Null while loading and on error too, because an offer is optional content. */
export function useLessonOffer(kid: Kid, sourceId?: string): LessonOffer | null {
  const today = useToday();
  const { data: progress } = useLessonProgress(kid.id);
  const entriesQuery = progress ? buildOfferEntriesQuery(progress, today) : null;
  const { data } = useLessonRecords(kid, entriesQuery);
  if (!data) return null;

  const lessonId = findOfferedLessonId(data.records, data.progress, sourceId);
  return lessonId && { lessonId, progress: data.progress };
}
