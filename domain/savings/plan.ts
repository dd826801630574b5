import { z } from 'zod';
import { addMonths, type Day, daySchema, getDayInMonth, getMonth } from '../calendar/days';
import { centsSchema } from '../money/cents';

/** Net cents moved from spend into the vault by hand, by the role of the member who moved them. */
const vaultMovesSchema = z.object({ kidCents: centsSchema, parentCents: centsSchema });
export type VaultMoves = z.infer<typeof vaultMovesSchema>;

const savingsTermsSchema = z.object({
  /** The yearly rate. */
  interestPercent: z.int(),
  matchPercent: z.int(),
  /** The most that one month's match pays. Null means no cap. */
  matchCapCents: centsSchema.nullable(),
  roundUps: z.boolean(),
});
export type SavingsTerms = z.infer<typeof savingsTermsSchema>;

/** Stored on the kid document, so vault moves, clearings and Home need no extra read. */
export const savingsPlanSchema = savingsTermsSchema.extend({
  /** The earliest 1st that has no payout yet. Null while interest and the match are both off. */
  nextPayday: daySchema.nullable(),
  /** The moves that no match has consumed. Null until the match is first turned on. */
  unmatchedMoves: z
    .object({
      /** What closed months left over: withdrawals that were not put back, and a parent's deposits. */
      carried: vaultMovesSchema,
      byMonth: z.record(z.string(), vaultMovesSchema),
    })
    .nullable(),
});
export type SavingsPlan = z.infer<typeof savingsPlanSchema>;

export const DEFAULT_SAVINGS_PLAN: SavingsPlan = {
  interestPercent: 0,
  matchPercent: 0,
  matchCapCents: null,
  roundUps: false,
  nextPayday: null,
  unmatchedMoves: null,
};

export function hasMonthlyPayout({ interestPercent, matchPercent }: SavingsTerms): boolean {
  return interestPercent > 0 || matchPercent > 0;
}

export function hasAnyIncentive(terms: SavingsTerms): boolean {
  return hasMonthlyPayout(terms) || terms.roundUps;
}

export function getNextMonthStart(day: Day): Day {
  return getDayInMonth(addMonths(getMonth(day), 1), 1);
}
