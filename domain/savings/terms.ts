import { type Day, getMonth } from '../calendar/days';
import { discardSavingsIfMatchOff } from './match';
import { getNextMonthStart, hasMonthlyPayout, type SavingsPlan, type SavingsTerms } from './plan';

/** The new rates apply to the whole of the current month. */
export function applySavingsTerms(plan: SavingsPlan, terms: SavingsTerms, today: Day): SavingsPlan {
  const changedPlan = {
    ...terms,
    nextPayday: hasMonthlyPayout(terms) ? (plan.nextPayday ?? getNextMonthStart(today)) : null,
    unmatchedMovesByMonth: plan.unmatchedMovesByMonth ?? (terms.matchPercent > 0 ? {} : null),
  };
  return discardSavingsIfMatchOff(changedPlan, getMonth(today));
}
