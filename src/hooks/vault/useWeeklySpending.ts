import { getWeekStart } from '../../../domain/calendar/days';
import { buildInsightRollupsQuery } from '../../../domain/insights/periods';
import { calculateTotals } from '../../../domain/insights/totals';
import type { Cents } from '../../../domain/money/cents';
import { mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

/** The kid's spending since Monday. Unlike the weekly limit's total, it is net of refunds. */
export function useWeeklySpending(kidId: string): QueryResult<Cents> {
  const today = useToday();
  const week = { firstDay: getWeekStart(today), lastDay: today };
  return mapQuery(useCollection(buildInsightRollupsQuery(kidId, today)), (rollups) =>
    Math.max(0, calculateTotals(rollups, week).spentCents),
  );
}
