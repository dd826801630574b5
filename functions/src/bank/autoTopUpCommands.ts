import { bankAccountsCollection } from '../../../domain/bank/bankAccount';
import { defineCommand } from '../core/command';
import { assertAccountUsable } from './transfers';

export const setAutoTopUp = defineCommand('setAutoTopUp', {
  roles: ['owner'],
  providers: ['bankLink'],
  prefetch: ({ bankAccountId }) => [[bankAccountsCollection, bankAccountId]],
  async execute(transaction, settings) {
    await assertAccountUsable(transaction, settings.bankAccountId);
    transaction.updateFamily({ autoTopUp: { ...settings, pauseReason: null } });
  },
});

export const disableAutoTopUp = defineCommand('disableAutoTopUp', {
  roles: ['owner'],
  async execute(transaction) {
    transaction.updateFamily({ autoTopUp: null });
  },
});
