import { addMonths, type Day, getMonth, type Month } from '../calendar/days';
import type { Kid } from '../family/kid';
import type { Rollup } from '../ledger/rollup';
import type { Cents } from '../money/cents';
import { buildVaultHistory, calculateInterest, type Interest, type VaultHistory } from './interest';
import { calculateMatch, consumeNewSavings } from './match';
import { getNextMonthStart, type SavingsPlan } from './plan';

/** What one month earns. */
export interface SavingsPayout extends Interest {
  /** The 1st of the following month, when it is paid. */
  day: Day;
  newSavingsCents: Cents;
  matchCents: Cents;
  totalCents: Cents;
}

/** Returns the month whose interest and match are paid on `payday`. */
export function getEarningMonth(payday: Day): Month {
  return addMonths(getMonth(payday), -1);
}

/** Returns the payout due on `payday` and the plan after it. Payments and estimates all use this. */
export function closeSavingsMonth(
  plan: SavingsPlan,
  history: VaultHistory,
  payday: Day,
): { payout: SavingsPayout; plan: SavingsPlan } {
  const month = getEarningMonth(payday);
  const interest = calculateInterest(history, month, plan.interestPercent);
  const { newSavingsCents, plan: matchedPlan } = consumeNewSavings(plan, month);
  const matchCents = calculateMatch(newSavingsCents, plan);
  const totalCents = interest.interestCents + matchCents;
  return {
    payout: { ...interest, day: payday, newSavingsCents, matchCents, totalCents },
    plan: { ...matchedPlan, nextPayday: getNextMonthStart(payday) },
  };
}

/**
 * The interest and match due on the next 1st if the vault stays as it is. Null while both are off.
 * It is exact with the kid's `rollups` for the month; without them, interest assumes that the
 * vault held its current balance all month.
 */
export function estimateSavingsPayout(
  { savings, vaultCents }: Pick<Kid, 'savings' | 'vaultCents'>,
  rollups: readonly Rollup[] = [],
): SavingsPayout | null {
  if (savings.nextPayday === null) return null;
  const history = buildVaultHistory(vaultCents, rollups);
  return closeSavingsMonth(savings, history, savings.nextPayday).payout;
}
