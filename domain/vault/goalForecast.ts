import type { Allowance } from '../allowance/allowance';
import { listUpcomingPaydays } from '../allowance/upcomingPaydays';
import type { Day } from '../calendar/days';
import { type Cents, splitEarnings, sumCents } from '../money/cents';
import type { Goal } from './goal';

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

export function getRemainingGoalCents(goal: Goal): Cents {
  return goal.targetCents - goal.savedCents;
}

function forecastSavings(requiredCents: Cents, allowance: Allowance | null): GoalForecast | null {
  if (!allowance?.nextPayday) return null;
  const { vaultCents } = splitEarnings(allowance.amountCents, allowance.vaultPercent);
  if (requiredCents > vaultCents * MAX_FORECAST_PAYDAY_COUNT) return null;

  const paydayCount = Math.ceil(requiredCents / vaultCents);
  const expectedDay = listUpcomingPaydays(allowance, allowance.nextPayday, paydayCount).at(-1);
  return expectedDay ? { paydayCount, expectedDay } : null;
}

/** Fills `goals` in order from the allowance's vault share, so no payday is counted twice. */
export function forecastGoals(
  goals: readonly Goal[],
  allowance: Allowance | null,
): ForecastedGoal[] {
  return goals.map((goal, index) => {
    const cumulativeCents = sumCents(goals.slice(0, index + 1).map(getRemainingGoalCents));
    return { ...goal, forecast: goal.done ? null : forecastSavings(cumulativeCents, allowance) };
  });
}
