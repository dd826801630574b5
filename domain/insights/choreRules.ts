import { formatCents } from '../money/cents';
import type { Insight, InsightContext, InsightRule } from './insight';
import { calculateCompletionPercent, calculateSharePercent, type PeriodTotals } from './totals';

const MIN_FINISHED_CHORE_COUNT = 3;
const LOW_COMPLETION_PERCENT = 60;
const HIGH_COMPLETION_PERCENT = 80;
const MIN_EARNED_PERCENT = 10;

/** Null when too few chores have finished for the rate to mean anything. */
function getSignificantCompletionPercent(totals: PeriodTotals): number | null {
  if (totals.finishedChoreCount < MIN_FINISHED_CHORE_COUNT) return null;
  return calculateCompletionPercent(totals);
}

function detectMissedChores({ kidName, totals }: InsightContext): Insight | null {
  const completionPercent = getSignificantCompletionPercent(totals);
  if (completionPercent === null || completionPercent > LOW_COMPLETION_PERCENT) return null;

  const missedCount = totals.finishedChoreCount - totals.approvedChoreCount;
  return {
    kind: 'missed_chores',
    sentiment: 'negative',
    magnitude: 100 - completionPercent,
    title: `${kidName} missed ${missedCount} of ${totals.finishedChoreCount} chores`,
    detail: 'Fewer chores, or other days, may work better',
  };
}

function detectCompletedChores({ kidName, totals }: InsightContext): Insight | null {
  const completionPercent = getSignificantCompletionPercent(totals);
  if (completionPercent === null || completionPercent < HIGH_COMPLETION_PERCENT) return null;
  return {
    kind: 'completed_chores',
    sentiment: 'positive',
    magnitude: completionPercent - LOW_COMPLETION_PERCENT,
    title: `${kidName} did ${totals.approvedChoreCount} of ${totals.finishedChoreCount} chores`,
    detail: 'A good moment for some praise',
  };
}

function detectChoreEarnings({ kidName, totals }: InsightContext): Insight | null {
  const earnedPercent = calculateSharePercent(totals.choreRewardCents, totals.incomeCents);
  if (earnedPercent === null || earnedPercent < MIN_EARNED_PERCENT) return null;
  return {
    kind: 'chore_earnings',
    sentiment: 'neutral',
    magnitude: earnedPercent,
    title: `${kidName} earned ${formatCents(totals.choreRewardCents)} from chores`,
    detail: `${earnedPercent}% of the money that came in`,
  };
}

export const CHORE_RULES: InsightRule[] = [
  detectMissedChores,
  detectCompletedChores,
  detectChoreEarnings,
];
