import type { Allowance } from '../allowance/allowance';
import { listUpcomingPaydays } from '../allowance/upcomingPaydays';
import type { Day } from '../calendar/days';
import { calculatePercentOf, type Cents, splitEarnings, sumCents } from '../money/cents';
import { getRemainingGoalCents, type Goal } from './goal';

/** Five years of weekly paydays. A goal that needs more has no useful date. */
const MAX_FORECAST_PAYDAY_COUNT = 260;

export interface GoalForecast {
  paydayCount: number;
  expectedDay: Day;
}

export interface ForecastedGoal extends Goal {
  /** Null for a finished goal, and when no allowance feeds the vault. */
  forecast: GoalForecast | null;
}

function forecastSavings(
  requiredCents: Cents,
  centsPerPayday: Cents,
  allowance: Allowance,
): GoalForecast | null {
  if (!allowance.nextPayday) return null;
  if (requiredCents > centsPerPayday * MAX_FORECAST_PAYDAY_COUNT) return null;

  const paydayCount = Math.ceil(requiredCents / centsPerPayday);
  const expectedDay = listUpcomingPaydays(allowance, allowance.nextPayday, paydayCount).at(-1);
  return expectedDay ? { paydayCount, expectedDay } : null;
}

function hasOwnShare(goal: Goal): boolean {
  return goal.allowancePercent > 0;
}

function forecastGoal(
  goal: Goal,
  earlierGoals: readonly Goal[],
  allowance: Allowance,
): GoalForecast | null {
  const { vaultCents, spendCents } = splitEarnings(allowance.amountCents, allowance.vaultPercent);
  if (hasOwnShare(goal)) {
    const shareCents = calculatePercentOf(allowance.amountCents, goal.allowancePercent);
    return forecastSavings(
      getRemainingGoalCents(goal),
      Math.min(shareCents, spendCents),
      allowance,
    );
  }
  const queuedGoals = [...earlierGoals, goal].filter((queuedGoal) => !hasOwnShare(queuedGoal));
  return forecastSavings(sumCents(queuedGoals.map(getRemainingGoalCents)), vaultCents, allowance);
}

/**
 * Fills `goals` in order from the allowance's vault share, so no payday is counted twice. A gift
 * goal with a share of its own fills from that share instead.
 */
export function forecastGoals(
  goals: readonly Goal[],
  allowance: Allowance | null,
): ForecastedGoal[] {
  return goals.map((goal, index) => ({
    ...goal,
    forecast: goal.done || !allowance ? null : forecastGoal(goal, goals.slice(0, index), allowance),
  }));
}
