import { z } from 'zod';
import { addDays, countDaysBetween, type Day, daySchema, listDays } from '../calendar/days';
import type { Chore } from './chore';

export const MAX_AWAY_PERIOD_COUNT = 20;
/** How far back a period can start, and how long an ended one stays listed. */
export const MAX_BACKDATED_DAYS = 30;

export const awayRepeatSchema = z.enum(['none', 'weekly', 'biweekly'], 'Pick how often it repeats');
export type AwayRepeat = z.infer<typeof awayRepeatSchema>;

export const AWAY_CYCLE_DAYS: Record<AwayRepeat, number> = {
  none: Infinity,
  weekly: 7,
  biweekly: 14,
};

/** `firstDay` through `lastDay` is the first occurrence. A repeating period has no end. */
export const awayPeriodSchema = z.object({
  id: z.string(),
  firstDay: daySchema,
  lastDay: daySchema,
  repeat: awayRepeatSchema,
});
export type AwayPeriod = z.infer<typeof awayPeriodSchema>;

export function isAwayOn(periods: readonly AwayPeriod[], day: Day): boolean {
  return periods.some(({ firstDay, lastDay, repeat }) => {
    const dayOfCycle = countDaysBetween(firstDay, day) % AWAY_CYCLE_DAYS[repeat];
    return day >= firstDay && dayOfCycle <= countDaysBetween(firstDay, lastDay);
  });
}

/** Returns the first day after `today` that is not an away day, or null if a year has none. */
export function findReturnDay(periods: readonly AwayPeriod[], today: Day): Day | null {
  const upcomingDays = listDays(addDays(today, 1), addDays(today, 366));
  return upcomingDays.find((day) => !isAwayOn(periods, day)) ?? null;
}

/** An unfinished chore is excused when its last day, or at least half of its days, are away days. */
export function isChoreExcused(
  { firstDay, lastDay }: Pick<Chore, 'firstDay' | 'lastDay'>,
  periods: readonly AwayPeriod[],
): boolean {
  if (isAwayOn(periods, lastDay)) return true;
  const days = listDays(firstDay, lastDay);
  return days.filter((day) => isAwayOn(periods, day)).length * 2 >= days.length;
}

/** Omits the periods that ended over `MAX_BACKDATED_DAYS` ago. Earliest first. */
export function listCurrentAwayPeriods(periods: readonly AwayPeriod[], today: Day): AwayPeriod[] {
  const earliestDay = addDays(today, -MAX_BACKDATED_DAYS);
  return periods
    .filter(({ lastDay, repeat }) => repeat !== 'none' || lastDay >= earliestDay)
    .sort((first, second) => first.firstDay.localeCompare(second.firstDay));
}
