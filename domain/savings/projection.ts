import type { Allowance } from '../allowance/allowance';
import { findPaydayFrom } from '../allowance/schedule';
import { addDays, type Day, DAYS_PER_WEEK, getEarliestDay, getMonth } from '../calendar/days';
import type { Cents } from '../money/cents';
import type { Goal } from '../vault/goal';
import { getGoalFunding } from '../vault/goalForecast';
import type { VaultHistory } from './interest';
import { addVaultMoves } from './match';
import { closeSavingsMonth } from './payout';
import type { SavingsPlan } from './plan';

export const MAX_PROJECTION_YEARS = 5;
export const MAX_PROJECTION_DAYS = MAX_PROJECTION_YEARS * 365;

export interface ProjectionInput {
  goal: Goal;
  /** All of the kid's goals in creation order, `goal` included. */
  goals: readonly Goal[];
  allowance: Allowance | null;
  plan: SavingsPlan;
  history: VaultHistory;
  today: Day;
}

export interface ProjectionPoint {
  day: Day;
  /** The kid's own money in the goal. */
  savedCents: Cents;
  /** Interest and match earned since today. */
  earnedCents: Cents;
}

export interface GoalProjection {
  /** One point for today, then one for each day on which money arrives. */
  points: ProjectionPoint[];
  /** Null when the goal is not reached within `MAX_PROJECTION_DAYS`. */
  reachedPoint: ProjectionPoint | null;
}

function addDeposit(history: VaultHistory, day: Day, amountCents: Cents): VaultHistory {
  return {
    balanceCents: history.balanceCents + amountCents,
    changes: [...history.changes, { day, amountCents }],
  };
}

function dropChangesBefore(history: VaultHistory, firstDay: Day): VaultHistory {
  return { ...history, changes: history.changes.filter(({ day }) => day >= firstDay) };
}

/**
 * Projects `goal` when the kid moves in `weeklyCents` every seventh day from today, on top of the
 * allowance's share, and puts all interest and match toward it.
 */
export function projectGoal(input: ProjectionInput, weeklyCents: Cents): GoalProjection {
  const { goal, goals, allowance, today } = input;
  const { centsPerPayday, queuedCents } = getGoalFunding(goal, goals, allowance);
  const lastDay = addDays(today, MAX_PROJECTION_DAYS);
  const points = [{ day: today, savedCents: goal.savedCents, earnedCents: 0 }];
  const totals = { movedCents: 0, allowanceCents: 0, earnedCents: 0 };
  let { plan, history } = input;
  let moveDay = addDays(today, DAYS_PER_WEEK);
  let allowanceDay = allowance?.nextPayday ?? null;
  const getNextDay = (): Day => getEarliestDay(moveDay, allowanceDay, plan.nextPayday);

  for (let day = getNextDay(); day <= lastDay; day = getNextDay()) {
    if (day === plan.nextPayday) {
      const { payout, plan: nextPlan } = closeSavingsMonth(plan, history, day);
      plan = nextPlan;
      history = addDeposit(dropChangesBefore(history, day), day, payout.totalCents);
      totals.earnedCents += payout.totalCents;
    }
    if (allowance && day === allowanceDay) {
      history = addDeposit(history, day, centsPerPayday);
      totals.allowanceCents += centsPerPayday;
      allowanceDay = findPaydayFrom(allowance, addDays(day, 1));
    }
    if (day === moveDay) {
      history = addDeposit(history, day, weeklyCents);
      plan = addVaultMoves(plan, getMonth(day), { kidCents: weeklyCents, parentCents: 0 });
      totals.movedCents += weeklyCents;
      moveDay = addDays(day, DAYS_PER_WEEK);
    }

    const { movedCents, allowanceCents, earnedCents } = totals;
    const savedCents = goal.savedCents + movedCents + Math.max(0, allowanceCents - queuedCents);
    const point = { day, savedCents, earnedCents };
    points.push(point);
    if (savedCents + earnedCents >= goal.targetCents) return { points, reachedPoint: point };
  }
  return { points, reachedPoint: null };
}
