import type { Day } from '../calendar/days';
import { getDayInTimeZone } from '../calendar/timeZones';
import type { Kid } from '../family/kid';
import type { Rollup } from '../ledger/rollup';
import type { Insight, InsightContext } from './insight';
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

interface ContextRequest extends Pick<ReportRequest, 'kid'>, Pick<InsightContext, 'dayCount'> {
  lastDay: Day;
}

/** Totals the `dayCount` days that end on `lastDay`, and the `dayCount` days before them. */
export function buildInsightContext(
  rollups: readonly Rollup[],
  { kid, lastDay, dayCount }: ContextRequest,
): InsightContext {
  const previousPeriod = getPreviousPeriod(lastDay, dayCount);
  const isComparable = getDayInTimeZone(kid.createdAt, kid.timeZone) <= previousPeriod.firstDay;
  return {
    kidName: kid.firstName,
    dayCount,
    totals: calculateTotals(rollups, getPeriodEndingOn(lastDay, dayCount)),
    previousTotals: isComparable ? calculateTotals(rollups, previousPeriod) : null,
  };
}

export function buildInsightReport(
  rollups: readonly Rollup[],
  { kid, today, dayCount }: ReportRequest,
): InsightReport {
  const context = buildInsightContext(rollups, { kid, lastDay: today, dayCount });
  return {
    totals: context.totals,
    intervals: listIntervals(today, dayCount).map((interval) => ({
      ...interval,
      totals: calculateTotals(rollups, interval),
    })),
    insights: rankInsights(context),
  };
}
