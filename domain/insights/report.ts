import type { Day } from '../calendar/days';
import { getDayInTimeZone } from '../calendar/timeZones';
import type { Kid } from '../family/kid';
import type { Rollup } from '../ledger/rollup';
import type { Insight } from './insight';
import {
  getPeriodEndingOn,
  getPreviousPeriod,
  type Interval,
  listIntervals,
  type PeriodDayCount,
} from './periods';
import { rankInsights } from './rankInsights';
import { calculateTotals, type PeriodTotals } from './totals';

export interface InsightReport {
  totals: PeriodTotals;
  intervals: (Interval & { totals: PeriodTotals })[];
  /** Most important first. Empty when there is too little data. */
  insights: Insight[];
}

interface ReportRequest {
  kid: Pick<Kid, 'firstName' | 'createdAt' | 'timeZone'>;
  today: Day;
  dayCount: PeriodDayCount;
}

export function buildInsightReport(
  rollups: readonly Rollup[],
  { kid, today, dayCount }: ReportRequest,
): InsightReport {
  const totals = calculateTotals(rollups, getPeriodEndingOn(today, dayCount));
  const previousPeriod = getPreviousPeriod(today, dayCount);
  const isComparable = getDayInTimeZone(kid.createdAt, kid.timeZone) <= previousPeriod.firstDay;
  const previousTotals = isComparable ? calculateTotals(rollups, previousPeriod) : null;

  return {
    totals,
    intervals: listIntervals(today, dayCount).map((interval) => ({
      ...interval,
      totals: calculateTotals(rollups, interval),
    })),
    insights: rankInsights({ kidName: kid.firstName, dayCount, totals, previousTotals }),
  };
}
