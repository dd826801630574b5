import {
  activeBankAccountsQuery,
  bankAccountsCollection,
  MAX_BANK_ACCOUNT_COUNT,
} from '../../../domain/bank/bankAccount';
import { pendingTransfersQuery } from '../../../domain/bank/transfer';
import { defineCommand, defineCommandWithResponder } from '../core/command';
import { createNotFoundError, createStateError } from '../core/errors';
import { generateId } from '../core/hashing';
import { requireProvider } from '../core/runtime';
import { pauseTopUpAndNotify } from './autoTopUpState';
import { bankTokensCollection } from './bankTokens';

export const startBankLink = defineCommandWithResponder('startBankLink', {
  roles: ['owner'],
  rateLimit: {
    maxAttemptCount: 30,
    windowMinutes: 60,
    message: 'Too many tries to link a bank. Try again in an hour',
  },
  providers: ['bankLink'],
  isReadOnly: true,
  respond: ({ runtime, session }, { returnUrl }) =>
    requireProvider(runtime, 'bankLink').createLinkSession({
      familyId: session.familyId,
      returnUrl,
    }),
});

export const finishBankLink = defineCommand('finishBankLink', {
  roles: ['owner'],
  providers: ['bankLink'],
  async prepare({ runtime, session: { familyId } }, { publicToken }) {
    const bankLink = requireProvider(runtime, 'bankLink');
    const linkedAccount = await bankLink.exchangePublicToken({ familyId, publicToken });
    if (!linkedAccount) throw createStateError('That bank sign-in expired. Please link it again');
    return linkedAccount;
  },
  async execute(transaction, _input, { prepared: { accessToken, providerRef, nickname, last4 } }) {
    const accounts = await transaction.query(activeBankAccountsQuery);
    const existingAccount = accounts.find((account) => account.providerRef === providerRef);
    if (!existingAccount && accounts.length >= MAX_BANK_ACCOUNT_COUNT) {
      throw createStateError(`Families can link up to ${MAX_BANK_ACCOUNT_COUNT} bank accounts`);
    }

    // A removed account keeps its id, so that its failed loads can be retried once it is linked again.
    const [knownAccount] = await transaction.query({
      collection: bankAccountsCollection,
      where: [['providerRef', '==', providerRef]],
    });
    const { id } = transaction.set(bankAccountsCollection, {
      id: knownAccount?.id ?? generateId(),
      familyId: transaction.familyId,
      providerRef,
      nickname,
      last4,
      isDefault: existingAccount?.isDefault ?? accounts.length === 0,
      status: 'active',
      needsRelink: false,
      createdAt: existingAccount?.createdAt ?? transaction.now,
    });
    transaction.set(bankTokensCollection, { id, accessToken });
    return { bankAccountId: id };
  },
});

export const setDefaultBankAccount = defineCommand('setDefaultBankAccount', {
  roles: ['owner'],
  prefetch: () => [activeBankAccountsQuery],
  async execute(transaction, { bankAccountId }) {
    const accounts = await transaction.query(activeBankAccountsQuery);
    if (!accounts.some(({ id }) => id === bankAccountId)) throw createNotFoundError();
    for (const { id } of accounts) {
      transaction.update(bankAccountsCollection, id, { isDefault: id === bankAccountId });
    }
  },
});

export const removeBankAccount = defineCommand('removeBankAccount', {
  roles: ['owner'],
  prefetch: () => [activeBankAccountsQuery, pendingTransfersQuery],
  async execute(transaction, { bankAccountId }) {
    const [accounts, pendingTransfers] = await Promise.all([
      transaction.query(activeBankAccountsQuery),
      transaction.query(pendingTransfersQuery),
    ]);
    const account = accounts.find(({ id }) => id === bankAccountId);
    if (!account) throw createNotFoundError();
    if (pendingTransfers.some((transfer) => transfer.bankAccountId === bankAccountId)) {
      throw createStateError(
        'This account has a pending transfer. You can remove it once that finishes',
      );
    }

    transaction.update(bankAccountsCollection, bankAccountId, {
      status: 'removed',
      isDefault: false,
    });
    transaction.delete(bankTokensCollection, bankAccountId);
    if (transaction.family.autoTopUp?.bankAccountId === bankAccountId) {
      pauseTopUpAndNotify(transaction, 'account_unavailable');
    }

    const otherAccounts = accounts.filter(({ id }) => id !== bankAccountId);
    const nextDefault = otherAccounts.find(({ needsRelink }) => !needsRelink) ?? otherAccounts[0];
    if (account.isDefault && nextDefault) {
      transaction.update(bankAccountsCollection, nextDefault.id, { isDefault: true });
    }
  },
});
