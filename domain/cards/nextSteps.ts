import { z } from 'zod';
import { type Cents, centsSchema } from '../money/cents';
import type { KidRequest } from '../requests/request';
import type { Category } from './categories';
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

export function listFundingSteps(shortfallCents: Cents, vaultCents: Cents): NextStep[] {
  if (shortfallCents <= 0) return [];
  const requestStep: NextStep = { type: 'request_money', amountCents: shortfallCents };
  if (shortfallCents > vaultCents) return [requestStep];
  return [{ type: 'move_from_vault', amountCents: shortfallCents }, requestStep];
}

/** Lists the kid's steps for every cause of a decline, not only for the first cause. */
export function listNextSteps(attempt: PurchaseAttempt, state: SpendingState): NextStep[] {
  const isApprovable = getPassTerms(attempt, state.limits) !== null;
  if (!isApprovable) return [];

  const steps = listFundingSteps(attempt.amountCents - state.kid.spendCents, state.kid.vaultCents);
  if (isRestricted(attempt, state))
    steps.push({ type: 'request_pass', amountCents: attempt.amountCents });
  return steps;
}

/** Whether `request` already asks for what `step` needs, for a purchase in `category`. */
export function isRequestForStep(request: KidRequest, step: NextStep, category: Category): boolean {
  if (request.amountCents < step.amountCents) return false;
  if (request.passTerms) return step.type === 'request_pass' && request.category === category;
  return step.type === 'request_money';
}
