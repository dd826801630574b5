import type { Month } from '../calendar/days';
import { calculatePercentOf, type Cents, sumCents } from '../money/cents';
import type { SavingsPlan, SavingsTerms, VaultMoves } from './plan';

export const NO_MOVES: VaultMoves = { kidCents: 0, parentCents: 0 };

function sumMoves(moves: readonly VaultMoves[]): VaultMoves {
  return {
    kidCents: sumCents(moves.map(({ kidCents }) => kidCents)),
    parentCents: sumCents(moves.map(({ parentCents }) => parentCents)),
  };
}

/** A parent's net deposit earns nothing, but their net withdrawal must be put back like the kid's. */
function getNetSavedCents({ kidCents, parentCents }: VaultMoves): Cents {
  return kidCents + Math.min(0, parentCents);
}

export function calculateMatch(newSavingsCents: Cents, terms: SavingsTerms): Cents {
  const matchCents = calculatePercentOf(newSavingsCents, terms.matchPercent);
  return Math.min(matchCents, terms.matchCapCents ?? matchCents);
}

/** What the kid must put back before a deposit counts as new savings again. */
export function getWithdrawnCents({ unmatchedMoves }: SavingsPlan): Cents {
  if (unmatchedMoves === null) return 0;
  const moves = sumMoves([unmatchedMoves.carried, ...Object.values(unmatchedMoves.byMonth)]);
  return Math.max(0, -getNetSavedCents(moves));
}

/** Removes the new savings through `month` from `plan`. A net withdrawal carries forward. */
export function consumeNewSavings(
  plan: SavingsPlan,
  month: Month,
): { newSavingsCents: Cents; plan: SavingsPlan } {
  if (plan.unmatchedMoves === null) return { newSavingsCents: 0, plan };

  const { carried, byMonth } = plan.unmatchedMoves;
  const dueEntries = Object.entries(byMonth).filter(([moveMonth]) => moveMonth <= month);
  const laterEntries = Object.entries(byMonth).filter(([moveMonth]) => moveMonth > month);
  const dueMoves = sumMoves([carried, ...dueEntries.map(([, moves]) => moves)]);
  const newSavingsCents = Math.max(0, getNetSavedCents(dueMoves));
  const unmatchedMoves = {
    carried: { ...dueMoves, kidCents: dueMoves.kidCents - newSavingsCents },
    byMonth: Object.fromEntries(laterEntries),
  };
  return { newSavingsCents, plan: { ...plan, unmatchedMoves } };
}

/** While the match is off, deposits earn nothing and withdrawals still count. */
export function discardSavingsIfMatchOff(plan: SavingsPlan, month: Month): SavingsPlan {
  return plan.matchPercent === 0 ? consumeNewSavings(plan, month).plan : plan;
}

export function addVaultMoves(plan: SavingsPlan, month: Month, moves: VaultMoves): SavingsPlan {
  if (plan.unmatchedMoves === null) return plan;

  const { carried, byMonth } = plan.unmatchedMoves;
  const monthMoves = sumMoves([byMonth[month] ?? NO_MOVES, moves]);
  const unmatchedMoves = { carried, byMonth: { ...byMonth, [month]: monthMoves } };
  return discardSavingsIfMatchOff({ ...plan, unmatchedMoves }, month);
}
