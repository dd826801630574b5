import { z } from 'zod';
import {
  addDays,
  countDaysBetween,
  type Day,
  daySchema,
  getLaterDay,
  getWeekday,
  listDays,
} from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import { centsSchema } from '../money/cents';
import { type ChoreRepeat, choreRepeatSchema } from './chore';

/** The template that chore instances are created from. A one-off chore is a series of one. */
const choreSeriesSchema = z.object({
  id: z.string(),
  /** Null for a claimable series, which has no instance until a kid claims one. */
  kidId: z.string().nullable(),
  title: z.string(),
  rewardCents: centsSchema,
  repeat: choreRepeatSchema,
  /** ISO weekdays, ascending. Empty unless `repeat` is "weekdays". */
  weekdays: z.array(z.int()),
  firstDueDate: daySchema,
  /** Every kid reads a claimable series, so it records which days are claimed but not by whom. */
  claimedDueDates: z.array(daySchema),
  isPaused: z.boolean(),
  /** When the next instance must exist, or a claimable one-off series ends. Otherwise null. */
  nextRunAt: instantSchema.nullable(),
});
export type ChoreSeries = z.infer<typeof choreSeriesSchema>;

export const choreSeriesCollection = defineCollection('choreSeries', choreSeriesSchema);

type ChoreSchedule = Pick<ChoreSeries, 'repeat' | 'weekdays' | 'firstDueDate'>;

const PERIOD_DAYS = { daily: 1, weekly: 7, weekdays: 1 };

/** Returns the first due date on or after `fromDay`, or null when a one-off chore is past. */
export function findDueDateFrom(
  { repeat, weekdays, firstDueDate }: ChoreSchedule,
  fromDay: Day,
): Day | null {
  if (repeat === 'weekdays') {
    const earliestDay = getLaterDay(fromDay, firstDueDate);
    const candidateDays = listDays(earliestDay, addDays(earliestDay, 6));
    return candidateDays.find((day) => weekdays.includes(getWeekday(day))) ?? null;
  }
  if (fromDay <= firstDueDate) return firstDueDate;
  if (repeat === 'none') return null;
  const periodCount = Math.ceil(countDaysBetween(firstDueDate, fromDay) / PERIOD_DAYS[repeat]);
  return addDays(firstDueDate, periodCount * PERIOD_DAYS[repeat]);
}

/** Returns the first day on which the instance due on `dueDate` can be submitted. */
export function getPeriodStart({ repeat }: ChoreSchedule, dueDate: Day, today: Day): Day {
  return repeat === 'none' ? today : addDays(dueDate, 1 - PERIOD_DAYS[repeat]);
}

interface Recurrence {
  repeat: ChoreRepeat;
  weekdays?: readonly number[];
}

/** Returns `weekdays` as a series stores them. */
export function normalizeWeekdays({ repeat, weekdays }: Recurrence): number[] {
  return repeat === 'weekdays'
    ? [...new Set(weekdays)].sort((first, second) => first - second)
    : [];
}

export function isSameRecurrence(first: Recurrence, second: Recurrence): boolean {
  return (
    first.repeat === second.repeat &&
    normalizeWeekdays(first).join() === normalizeWeekdays(second).join()
  );
}
