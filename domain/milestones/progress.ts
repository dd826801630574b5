import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import { centsSchema } from '../money/cents';

const streakSchema = z.object({ currentLength: z.int(), bestLength: z.int() });
export type Streak = z.infer<typeof streakSchema>;

/** Derived from the kid's rollups and chores. The document id is the kid's id. */
const milestoneProgressSchema = z.object({
  id: z.string(),
  kidId: z.string(),
  approvedChoreCount: z.int(),
  /** In days. */
  choreStreak: streakSchema,
  /** The highest end-of-day total of the kid's own net vault deposits. */
  peakSavedCents: centsSchema,
  /** In weeks. */
  savingStreak: streakSchema,
  /** A milestone, once earned, is never removed. */
  earnedDaysByMilestoneId: z.record(z.string(), daySchema),
  /** The Mondays of past weeks with an away day. Kept here because away periods get deleted. */
  awayWeeks: z.array(daySchema),
  /** The start of next week. Null while milestones are off. */
  nextRunAt: instantSchema.nullable(),
});
export type MilestoneProgress = z.infer<typeof milestoneProgressSchema>;
export type MilestoneStats = Pick<
  MilestoneProgress,
  'approvedChoreCount' | 'choreStreak' | 'peakSavedCents' | 'savingStreak'
>;

export const milestoneProgressCollection = defineCollection(
  'milestoneProgress',
  milestoneProgressSchema,
);
