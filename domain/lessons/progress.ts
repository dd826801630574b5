import { z } from 'zod';
import type { Day } from '../calendar/days';
import { defineCollection } from '../data/collection';

/** firestore.rules holds the same list. */
const lessonIdSchema = z.enum([
  'earning',
  'payday',
  'goal',
  'interest',
  'card',
  'needs_and_wants',
  'tips_and_tax',
  'repeating_charge',
  'pending_hold',
  'decline',
  'refund',
  'card_safety',
]);
export type LessonId = z.infer<typeof lessonIdSchema>;
export const LESSON_IDS = lessonIdSchema.options;

/** Written only by the kid. The document id is the kid's id. */
const lessonProgressSchema = z.object({
  id: z.string(),
  kidId: z.string(),
  completedLessonIds: z.array(lessonIdSchema),
  /** These are never offered again, but stay in the list. */
  dismissedLessonIds: z.array(lessonIdSchema),
  /** The day of the latest completion or dismissal. Not `daySchema`: rules check only its format. */
  updatedDay: z.string().nullable(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const lessonProgressCollection = defineCollection('lessonProgress', lessonProgressSchema);

export function createEmptyProgress(kidId: string): LessonProgress {
  return { id: kidId, kidId, completedLessonIds: [], dismissedLessonIds: [], updatedDay: null };
}

export type LessonOutcome = 'completed' | 'dismissed';

export function addLessonOutcome(
  progress: LessonProgress,
  { lessonId, outcome, today }: { lessonId: LessonId; outcome: LessonOutcome; today: Day },
): LessonProgress {
  const field = `${outcome}LessonIds` as const;
  return { ...progress, [field]: [...new Set([...progress[field], lessonId])], updatedDay: today };
}
