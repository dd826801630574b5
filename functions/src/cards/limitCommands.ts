import { getActivatedCardState } from '../../../domain/cards/card';
import { decidePurchase } from '../../../domain/cards/decision';
import { limitsCollection, normalizeBlocks } from '../../../domain/cards/limits';
import { defineCommand } from '../core/command';
import { loadSpendingState } from './spendingState';

export const setLimits = defineCommand('setLimits', {
  roles: ['parent'],
  async execute(transaction, input) {
    const blockedCategories = normalizeBlocks(input.blockedCategories, input.atmAllowed);
    transaction.set(limitsCollection, { ...input, id: input.kidId, blockedCategories });
  },
});

export const checkPurchase = defineCommand('checkPurchase', {
  roles: ['parent', 'kid'],
  isReadOnly: true,
  prefetch: ({ kidId }) => [[limitsCollection, kidId]],
  async execute(transaction, { kidId, ...attempt }) {
    const state = await loadSpendingState(transaction, kidId);
    const decision = decidePurchase(
      { ...attempt, cardState: getActivatedCardState(state.kid) },
      state,
    );
    return decision.approved ? decision : { ...decision, reason: decision.decline.reason };
  },
});
