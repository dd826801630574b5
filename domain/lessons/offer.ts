import { countDaysBetween, type Day } from '../calendar/days';
import type { LessonId, LessonProgress } from './progress';
import { findLatestEvent, type LessonRecords } from './triggers';

export const MAX_EVENT_AGE_DAYS = 3;

/** Rare and confusing events come first, because the common ones will occur again. */
const OFFER_PRIORITY: readonly LessonId[] = [
  'decline',
  'interest',
  'repeating_charge',
  'refund',
  'tips_and_tax',
  'card_safety',
  'goal',
  'payday',
  'pending_hold',
  'card',
  'earning',
  'needs_and_wants',
];

/** In priority order. Empty for the rest of a day on which the kid completed or dismissed one. */
export function listOfferableLessonIds(progress: LessonProgress, today: Day): LessonId[] {
  if (progress.updatedDay === today) return [];
  const excludedIds = [...progress.completedLessonIds, ...progress.dismissedLessonIds];
  return OFFER_PRIORITY.filter((id) => !excludedIds.includes(id));
}

/** Picks the lesson that explains a recent event, optionally only an event of `sourceId`. */
export function findOfferedLessonId(
  records: LessonRecords,
  progress: LessonProgress,
  sourceId?: string,
): LessonId | null {
  function hasRecentEvent(lessonId: LessonId): boolean {
    const event = findLatestEvent(lessonId, records);
    if (!event?.day || (sourceId && event.sourceId !== sourceId)) return false;
    return countDaysBetween(event.day, records.today) <= MAX_EVENT_AGE_DAYS;
  }

  return listOfferableLessonIds(progress, records.today).find(hasRecentEvent) ?? null;
}
