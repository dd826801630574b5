import { kidsCollection } from '../../../domain/family/kid';
import { applySavingsTerms } from '../../../domain/savings/terms';
import { defineCommand } from '../core/command';
import { processDueSavings } from './payouts';
import { storeSavingsPlan } from './plans';

export const setSavings = defineCommand('setSavings', {
  roles: ['parent'],
  async execute(transaction, { kidId, ...terms }) {
    const { today } = transaction;
    // Months that ended before this edit are owed under the previous terms.
    const { nextPayday } = (await transaction.require(kidsCollection, kidId)).savings;
    if (nextPayday !== null && nextPayday <= today) await processDueSavings(transaction);

    const { savings } = await transaction.require(kidsCollection, kidId);
    storeSavingsPlan(transaction, kidId, applySavingsTerms(savings, terms, today));
  },
});
