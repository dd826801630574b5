import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import { centsSchema } from '../money/cents';

const streakSchema = z.object({ currentLength: z.int(), bestLength: z.int() });
export type Streak = z.infer<typeof streakSchema>;

const milestoneStatsSchema = z.object({
  approvedChoreCount: z.int(),
  /** In days. */
  choreStreak: streakSchema,
  netDepositCents: centsSchema,
  /** The highest end-of-day value of `netDepositCents`. */
  peakSavedCents: centsSchema,
  /** In weeks. */
  savingStreak: streakSchema,
});
export type MilestoneStats = z.infer<typeof milestoneStatsSchema>;

/** The stats of all days before `resumeDay`, so that a refresh reads only the later rollups. */
const milestoneCheckpointSchema = milestoneStatsSchema.extend({
  /** A Monday. */
  resumeDay: daySchema,
});
export type MilestoneCheckpoint = z.infer<typeof milestoneCheckpointSchema>;

/** Derived from the kid's rollups and chores. The document id is the kid's id. */
const milestoneProgressSchema = milestoneStatsSchema.extend({
  id: z.string(),
  kidId: z.string(),
  checkpoint: milestoneCheckpointSchema,
  /** A milestone, once earned, is never removed. */
  earnedDaysByMilestoneId: z.record(z.string(), daySchema),
  /** The Mondays of the weeks since `checkpoint` with an away day, as away periods get deleted. */
  awayWeeks: z.array(daySchema),
  /** The start of next week. Null while milestones are off. */
  nextRunAt: instantSchema.nullable(),
});
export type MilestoneProgress = z.infer<typeof milestoneProgressSchema>;

export const milestoneProgressCollection = defineCollection(
  'milestoneProgress',
  milestoneProgressSchema,
);
