import type { Kid } from '../../../domain/family/kid';
import { buildInsightRollupsQuery, type PeriodDayCount } from '../../../domain/insights/periods';
import { buildInsightReport, type InsightReport } from '../../../domain/insights/report';
import { mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';

export function useInsightReport(kid: Kid, dayCount: PeriodDayCount): QueryResult<InsightReport> {
  const today = useToday();
  const rollupsQuery = useCollection(buildInsightRollupsQuery(kid.id, today));
  return mapQuery(rollupsQuery, (rollups) => buildInsightReport(rollups, { kid, today, dayCount }));
}
