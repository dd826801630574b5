import { type Day, formatDay } from '../calendar/days';
import { type Cents, formatCents, formatCompactCents } from '../money/cents';
import { getUnassignedCents, type Goal } from './goal';
import type { ForecastedGoal } from './goalForecast';

/** "$48 of $60 · ready Jan 29". The year is added when it is not the year of `today`. */
export function describeGoalProgress(goal: ForecastedGoal, today: Day): string {
  if (goal.done && goal.isGift)
    return `${formatCompactCents(goal.savedCents)} to give · Waiting for a parent`;
  if (goal.done) return `${formatCompactCents(goal.savedCents)} saved · Goal reached!`;

  const amounts = `${formatCompactCents(goal.savedCents)} of ${formatCompactCents(goal.targetCents)}`;
  const progress = goal.isGift ? `${amounts} to give` : amounts;
  if (!goal.forecast) return progress;

  const { expectedDay } = goal.forecast;
  const isThisYear = formatDay(expectedDay, 'YYYY') === formatDay(today, 'YYYY');
  return `${progress} · ready ${formatDay(expectedDay, isThisYear ? 'MMM D' : 'MMM D, YYYY')}`;
}

/** Null when there are no goals, or when they earmark all of `vaultCents`. */
export function describeUnassignedMoney(vaultCents: Cents, goals: readonly Goal[]): string | null {
  const unassignedCents = getUnassignedCents(vaultCents, goals);
  if (goals.length === 0 || unassignedCents <= 0) return null;
  return `${formatCents(unassignedCents)} is not in a goal yet`;
}
