import { allowancesCollection } from '../../../domain/allowance/allowance';
import {
  type ExpectedDeposit,
  findApprovalDay,
  listExpectedDeposits,
} from '../../../domain/cards/approvalDay';
import { getActivatedCardState } from '../../../domain/cards/card';
import { decidePurchase } from '../../../domain/cards/decision';
import { limitsCollection } from '../../../domain/cards/limits';
import { listNextSteps } from '../../../domain/cards/nextSteps';
import { buildGoalsQuery } from '../../../domain/vault/goal';
import { defineCommandWithResponder } from '../core/command';
import type { FamilyReader } from '../core/commit';
import { loadSpendingState } from './spendingState';

async function loadExpectedDeposits(
  reader: FamilyReader,
  kidId: string,
): Promise<ExpectedDeposit[]> {
  const allowance = await reader.get(allowancesCollection, kidId);
  if (!allowance?.enabled) return [];
  return listExpectedDeposits(allowance, await reader.query(buildGoalsQuery(kidId)), reader.today);
}

export const checkPurchase = defineCommandWithResponder('checkPurchase', {
  roles: ['parent', 'kid'],
  isReadOnly: true,
  prefetch: ({ kidId }) => [
    [limitsCollection, kidId],
    [allowancesCollection, kidId],
  ],
  async respond({ reader }, { kidId, ...purchase }) {
    const state = await loadSpendingState(reader, kidId);
    const attempt = { ...purchase, cardState: getActivatedCardState(state.kid) };
    const decision = decidePurchase(attempt, state);
    if (decision.approved) return decision;

    const exceedsBalance = attempt.amountCents > state.kid.spendCents;
    const deposits = exceedsBalance ? await loadExpectedDeposits(reader, kidId) : [];
    return {
      ...decision,
      reason: decision.decline.reason,
      approvalDay: findApprovalDay(attempt, state, deposits),
      nextSteps: listNextSteps(attempt, state),
    };
  },
});
