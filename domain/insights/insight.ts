import type { PeriodDayCount } from './periods';
import type { PeriodTotals } from './totals';

export type InsightKind =
  | 'declines'
  | 'overspending'
  | 'missed_chores'
  | 'vault_withdrawal'
  | 'saving_trend'
  | 'spending_trend'
  | 'saving_rate'
  | 'completed_chores'
  | 'top_category'
  | 'chore_earnings';

export interface Insight {
  kind: InsightKind;
  sentiment: 'negative' | 'positive' | 'neutral';
  /** The size of the effect, from 0 to 100. */
  magnitude: number;
  title: string;
  detail: string;
}

export interface InsightContext {
  kidName: string;
  /** 7 in the weekly recap. */
  dayCount: 7 | PeriodDayCount;
  totals: PeriodTotals;
  /** Null when the kid joined too recently for the previous period to be complete. */
  previousTotals: PeriodTotals | null;
}

/** Returns null when the figures do not support the insight. */
export type InsightRule = (context: InsightContext) => Insight | null;
