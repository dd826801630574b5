import { z } from 'zod';
import { centsSchema } from '../money/cents';
import { decidePurchase, getPassTerms, type SpendingState } from './decision';
import type { PurchaseAttempt } from './purchaseAttempt';

export const nextStepSchema = z.object({
  type: z.enum(['move_from_vault', 'request_money', 'request_pass']),
  amountCents: centsSchema,
});
export type NextStep = z.infer<typeof nextStepSchema>;

/** Whether a limit or a block would decline `attempt` even if the balance covered it. */
export function isRestricted(attempt: PurchaseAttempt, state: SpendingState): boolean {
  const fundedKid = { ...state.kid, spendCents: attempt.amountCents };
  return !decidePurchase(attempt, { ...state, kid: fundedKid }).approved;
}

/** Lists the kid's steps for every cause of a decline, not only for the first cause. */
export function listNextSteps(attempt: PurchaseAttempt, state: SpendingState): NextStep[] {
  const isApprovable = getPassTerms(attempt, state.limits) !== null;
  if (!isApprovable) return [];

  const steps: NextStep[] = [];
  const shortfallCents = attempt.amountCents - state.kid.spendCents;
  if (shortfallCents > 0 && shortfallCents <= state.kid.vaultCents) {
    steps.push({ type: 'move_from_vault', amountCents: shortfallCents });
  }
  if (shortfallCents > 0) steps.push({ type: 'request_money', amountCents: shortfallCents });
  if (isRestricted(attempt, state))
    steps.push({ type: 'request_pass', amountCents: attempt.amountCents });
  return steps;
}
