import { z } from 'zod';
import { addDays, countDaysBetween, type Day, daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import { centsSchema } from '../money/cents';
import { choreRepeatSchema } from './chore';

/** The template that chore instances are created from. A one-off chore is a series of one. */
const choreSeriesSchema = z.object({
  id: z.string(),
  kidId: z.string(),
  title: z.string(),
  rewardCents: centsSchema,
  repeat: choreRepeatSchema,
  firstDueDate: daySchema,
  isPaused: z.boolean(),
  /** When the next instance must exist. Null for a one-off or paused series. */
  nextRunAt: instantSchema.nullable(),
});
export type ChoreSeries = z.infer<typeof choreSeriesSchema>;

export const choreSeriesCollection = defineCollection('choreSeries', choreSeriesSchema);

type ChoreSchedule = Pick<ChoreSeries, 'repeat' | 'firstDueDate'>;

const PERIOD_DAYS = { daily: 1, weekly: 7 };

/** Returns the first due date on or after `fromDay`, or null when a one-off chore is past. */
export function findDueDateFrom({ repeat, firstDueDate }: ChoreSchedule, fromDay: Day): Day | null {
  if (fromDay <= firstDueDate) return firstDueDate;
  if (repeat === 'none') return null;
  const periodCount = Math.ceil(countDaysBetween(firstDueDate, fromDay) / PERIOD_DAYS[repeat]);
  return addDays(firstDueDate, periodCount * PERIOD_DAYS[repeat]);
}

/** Returns the first day on which the instance due on `dueDate` can be submitted. */
export function getPeriodStart({ repeat }: ChoreSchedule, dueDate: Day, today: Day): Day {
  return repeat === 'none' ? today : addDays(dueDate, 1 - PERIOD_DAYS[repeat]);
}
