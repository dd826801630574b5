import { type Day, getMonth } from '../calendar/days';
import { discardSavingsIfMatchOff, NO_MOVES } from './match';
import { getNextMonthStart, hasMonthlyPayout, type SavingsPlan, type SavingsTerms } from './plan';

/** The new rates apply to the whole of the current month. */
export function applySavingsTerms(plan: SavingsPlan, terms: SavingsTerms, today: Day): SavingsPlan {
  const initialMoves = terms.matchPercent > 0 ? { carried: NO_MOVES, byMonth: {} } : null;
  const changedPlan = {
    ...terms,
    nextPayday: hasMonthlyPayout(terms) ? (plan.nextPayday ?? getNextMonthStart(today)) : null,
    unmatchedMoves: plan.unmatchedMoves ?? initialMoves,
  };
  return discardSavingsIfMatchOff(changedPlan, getMonth(today));
}
