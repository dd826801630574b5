import { addDays, type Day, formatDay, getMonth, getWeekStart, listDays } from '../calendar/days';
import type { CollectionQuery } from '../data/query';
import { type Rollup, rollupsCollection } from '../ledger/rollup';

export type PeriodDayCount = 30 | 90;

const MAX_DAY_COUNT: PeriodDayCount = 90;
/** Two consecutive periods of `MAX_DAY_COUNT` days overlap at most this many months. */
const MAX_ROLLUP_COUNT = 7;

/** An inclusive range of days. */
export interface Period {
  firstDay: Day;
  lastDay: Day;
}

export interface Interval extends Period {
  label: string;
}

export function getPeriodEndingOn(lastDay: Day, dayCount: number): Period {
  return { firstDay: addDays(lastDay, 1 - dayCount), lastDay };
}

/** The `dayCount` days before the period that ends on `lastDay`. */
export function getPreviousPeriod(lastDay: Day, dayCount: number): Period {
  return getPeriodEndingOn(addDays(lastDay, -dayCount), dayCount);
}

/** Splits the last 30 days into calendar weeks, or the last 90 into calendar months. */
export function listIntervals(today: Day, dayCount: PeriodDayCount): Interval[] {
  const getIntervalKey = dayCount === 30 ? getWeekStart : getMonth;
  const labelTemplate = dayCount === 30 ? 'MMM D' : 'MMM';

  const intervals: Interval[] = [];
  for (const day of listDays(getPeriodEndingOn(today, dayCount).firstDay, today)) {
    const lastInterval = intervals.at(-1);
    if (lastInterval && getIntervalKey(lastInterval.firstDay) === getIntervalKey(day)) {
      lastInterval.lastDay = day;
    } else {
      intervals.push({ firstDay: day, lastDay: day, label: formatDay(day, labelTemplate) });
    }
  }
  return intervals;
}

/** Covers both period lengths, so switching between them reads nothing. */
export function buildInsightRollupsQuery(kidId: string, today: Day): CollectionQuery<Rollup> {
  return {
    collection: rollupsCollection,
    where: [
      ['kidId', '==', kidId],
      ['month', '>=', getMonth(getPreviousPeriod(today, MAX_DAY_COUNT).firstDay)],
    ],
    orderBy: ['month', 'asc'],
    limit: MAX_ROLLUP_COUNT,
  };
}
