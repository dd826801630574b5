import type { Allowance } from '../allowance/allowance';
import { listUpcomingPaydays } from '../allowance/upcomingPaydays';
import type { Day } from '../calendar/days';
import { calculatePercentOf, type Cents, splitEarnings, sumCents } from '../money/cents';
import { getRemainingGoalCents, type Goal } from './goal';

/** Five years of weekly paydays. A goal that needs more has no useful date. */
const MAX_FORECAST_PAYDAY_COUNT = 260;

interface GoalForecast {
  paydayCount: number;
  expectedDay: Day;
}

export interface ForecastedGoal extends Goal {
  /** Null for a finished goal, and when no allowance feeds the vault. */
  forecast: GoalForecast | null;
}

interface GoalFunding {
  centsPerPayday: Cents;
  /** What earlier goals take from the same share before this goal gets any. */
  queuedCents: Cents;
}

function hasOwnShare(goal: Goal): boolean {
  return goal.allowancePercent > 0;
}

/**
 * A gift goal with a share of the allowance fills from that share. The other `goals` fill in order
 * from the vault's share, so no payday is counted twice.
 */
export function getGoalFunding(
  goal: Goal,
  goals: readonly Goal[],
  allowance: Allowance | null,
): GoalFunding {
  if (!allowance) return { centsPerPayday: 0, queuedCents: 0 };

  const { vaultCents, spendCents } = splitEarnings(allowance.amountCents, allowance.vaultPercent);
  if (hasOwnShare(goal)) {
    const shareCents = calculatePercentOf(allowance.amountCents, goal.allowancePercent);
    return { centsPerPayday: Math.min(shareCents, spendCents), queuedCents: 0 };
  }
  const earlierGoals = goals.slice(0, goals.indexOf(goal)).filter((other) => !hasOwnShare(other));
  return {
    centsPerPayday: vaultCents,
    queuedCents: sumCents(earlierGoals.map(getRemainingGoalCents)),
  };
}

function forecastGoal(
  goal: Goal,
  goals: readonly Goal[],
  allowance: Allowance | null,
): GoalForecast | null {
  if (goal.done || !allowance?.nextPayday) return null;
  const { centsPerPayday, queuedCents } = getGoalFunding(goal, goals, allowance);
  const requiredCents = queuedCents + getRemainingGoalCents(goal);
  if (requiredCents > centsPerPayday * MAX_FORECAST_PAYDAY_COUNT) return null;

  const paydayCount = Math.ceil(requiredCents / centsPerPayday);
  const expectedDay = listUpcomingPaydays(allowance, allowance.nextPayday, paydayCount).at(-1);
  return expectedDay ? { paydayCount, expectedDay } : null;
}

export function forecastGoals(
  goals: readonly Goal[],
  allowance: Allowance | null,
): ForecastedGoal[] {
  return goals.map((goal) => ({ ...goal, forecast: forecastGoal(goal, goals, allowance) }));
}
