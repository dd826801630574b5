import type { Allowance } from '../allowance/allowance';
import { listPaydaysBetween } from '../allowance/schedule';
import { addDays, type Day, getMonth } from '../calendar/days';
import { listDailyCounters, type Rollup } from '../ledger/rollup';
import { type Cents, splitEarnings, sumCents } from '../money/cents';
import { calculateInterest } from './interest';
import { calculateMatch } from './match';
import type { SavingsTerms } from './plan';

export const RECENT_DAY_COUNT = 30;
/** Assumed for a kid who has saved nothing by hand recently, since a match should change that. */
const DEFAULT_MONTHLY_SAVINGS_CENTS = 1000;

export interface SavingsHabits {
  /** The vault balance expected halfway through the coming month. */
  averageBalanceCents: Cents;
  /** What the kid is expected to move in by hand in a month. */
  ownSavingsCents: Cents;
}

interface HabitSources {
  vaultCents: Cents;
  allowance: Allowance | null;
  /** Must cover the last `RECENT_DAY_COUNT` days. */
  rollups: readonly Rollup[];
  today: Day;
}

function sumRecentOwnSavings({ rollups, today }: HabitSources): Cents {
  const firstDay = addDays(today, 1 - RECENT_DAY_COUNT);
  return sumCents(
    listDailyCounters(rollups)
      .filter(([day]) => day >= firstDay)
      .map(([, counters]) => counters.saved_by_kid ?? 0),
  );
}

function sumUpcomingVaultShares({ allowance, today }: HabitSources): Cents {
  if (!allowance?.enabled) return 0;
  const paydays = listPaydaysBetween(
    allowance,
    addDays(today, 1),
    addDays(today, RECENT_DAY_COUNT),
  );
  return paydays.length * splitEarnings(allowance.amountCents, allowance.vaultPercent).vaultCents;
}

export function estimateSavingsHabits(sources: HabitSources): SavingsHabits {
  const recentCents = sumRecentOwnSavings(sources);
  const ownSavingsCents = recentCents > 0 ? recentCents : DEFAULT_MONTHLY_SAVINGS_CENTS;
  const growthCents = ownSavingsCents + sumUpcomingVaultShares(sources);
  return { averageBalanceCents: sources.vaultCents + Math.floor(growthCents / 2), ownSavingsCents };
}

/** What `terms` would cost the family in a month in which the kid keeps to `habits`. */
export function estimateMonthlyCost(
  terms: SavingsTerms,
  habits: SavingsHabits,
  today: Day,
): { interestCents: Cents; matchCents: Cents } {
  const history = { balanceCents: habits.averageBalanceCents, changes: [] };
  return {
    interestCents: calculateInterest(history, getMonth(today), terms.interestPercent).interestCents,
    matchCents: calculateMatch(habits.ownSavingsCents, terms),
  };
}
