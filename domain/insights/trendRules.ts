import { formatCents } from '../money/cents';
import type { Insight, InsightContext, InsightRule } from './insight';

/** A percentage of a smaller amount than this would exaggerate the change. */
const MIN_BASELINE_CENTS = 500;
const MIN_CHANGE_PERCENT = 10;

interface Trend extends Pick<Insight, 'magnitude' | 'title' | 'detail'> {
  isIncrease: boolean;
}

const PERIOD_NAMES = { 7: 'last week', 30: 'this month', 90: 'these three months' };
const VERBS = { savedCents: 'saved', spentCents: 'spent' };

function describeTrend(context: InsightContext, field: keyof typeof VERBS): Trend | null {
  if (!context.previousTotals) return null;
  const currentCents = context.totals[field];
  const previousCents = context.previousTotals[field];
  if (previousCents < MIN_BASELINE_CENTS || currentCents < 0) return null;

  const changePercent = Math.round((Math.abs(currentCents - previousCents) * 100) / previousCents);
  if (changePercent < MIN_CHANGE_PERCENT) return null;

  const isIncrease = currentCents > previousCents;
  const change =
    currentCents === 0 ? 'nothing' : `${changePercent}% ${isIncrease ? 'more' : 'less'}`;
  const periodName = PERIOD_NAMES[context.dayCount];
  return {
    isIncrease,
    magnitude: Math.min(changePercent, 100),
    title: `${context.kidName} ${VERBS[field]} ${change} ${periodName}`,
    detail: `${formatCents(currentCents)}, ${isIncrease ? 'up' : 'down'} from ${formatCents(previousCents)} in the ${context.dayCount} days before`,
  };
}

function detectSavingTrend(context: InsightContext): Insight | null {
  const trend = describeTrend(context, 'savedCents');
  if (!trend) return null;
  const { isIncrease, ...fields } = trend;
  return { ...fields, kind: 'saving_trend', sentiment: isIncrease ? 'positive' : 'negative' };
}

function detectSpendingTrend(context: InsightContext): Insight | null {
  const trend = describeTrend(context, 'spentCents');
  if (!trend) return null;
  const { isIncrease, ...fields } = trend;
  return { ...fields, kind: 'spending_trend', sentiment: isIncrease ? 'neutral' : 'positive' };
}

export const TREND_RULES: InsightRule[] = [detectSavingTrend, detectSpendingTrend];
