import { bankAccountsCollection } from '../../../domain/bank/bankAccount';
import { suggestLoadCents } from '../../../domain/bank/loadAmount';
import { transfersCollection } from '../../../domain/bank/transfer';
import { doesWithdrawalPauseTopUp } from '../../../domain/forecast/topUp';
import { verifyOwnPin } from '../auth/verifyPin';
import { defineCommand, defineCommandWithResponder } from '../core/command';
import { readFamily } from '../core/commit';
import { createStateError } from '../core/errors';
import { attributeLoad } from '../household/loadAttribution';
import { pauseTopUpAndNotify } from './autoTopUpState';
import { assertAccountCanTransfer, startLoad, startWithdrawal } from './transfers';
import { cancelLoadTask } from './transferTasks';

const TOO_LATE_TO_CANCEL_MESSAGE = "It's too late to cancel this transfer";

export const createLoad = defineCommand('createLoad', {
  roles: ['parent'],
  providers: ['bankLink'],
  prefetch: ({ bankAccountId }) => [[bankAccountsCollection, bankAccountId]],
  async execute(transaction, { bankAccountId, amountCents, isOneOff }, { session }) {
    await assertAccountCanTransfer(transaction, bankAccountId);
    const previousUsualCents = suggestLoadCents(transaction.family.usualLoadCents);
    transaction.updateFamily({ usualLoadCents: isOneOff ? previousUsualCents : amountCents });
    const transferId = startLoad(transaction, { bankAccountId, amountCents, isAutomatic: false });
    attributeLoad(transaction, transferId, session.memberId);
    return { transferId };
  },
});

export const cancelLoad = defineCommandWithResponder('cancelLoad', {
  roles: ['parent'],
  providers: ['bankLink'],
  prefetch: ({ transferId }) => [[transfersCollection, transferId]],
  async execute(transaction, { transferId }) {
    const { direction, status } = await transaction.require(transfersCollection, transferId);
    if (direction !== 'in' || status !== 'pending')
      throw createStateError(TOO_LATE_TO_CANCEL_MESSAGE);
    transaction.update(transfersCollection, transferId, { isCancelling: true });
    transaction.enqueue(cancelLoadTask, { familyId: transaction.familyId, transferId });
  },
  async respond({ runtime, session }, { transferId }) {
    // Read again, because the inline task has recorded the provider's answer since the commit.
    const reader = await readFamily(runtime, session.familyId, [[transfersCollection, transferId]]);
    const { status, isCancelling } = await reader.require(transfersCollection, transferId);
    const wasRejectedByProvider = !isCancelling && status !== 'cancelled';
    if (wasRejectedByProvider) throw createStateError(TOO_LATE_TO_CANCEL_MESSAGE);
  },
});

export const retryLoad = defineCommand('retryLoad', {
  roles: ['parent'],
  providers: ['bankLink'],
  prefetch: ({ transferId }) => [[transfersCollection, transferId]],
  async execute(transaction, { transferId }, { session }) {
    const { needsAttention, bankAccountId, amountCents } = await transaction.require(
      transfersCollection,
      transferId,
    );
    if (!needsAttention) throw createStateError('This load was already taken care of');
    await assertAccountCanTransfer(transaction, bankAccountId);
    transaction.update(transfersCollection, transferId, { needsAttention: false });
    const retryId = startLoad(transaction, { bankAccountId, amountCents, isAutomatic: false });
    attributeLoad(transaction, retryId, session.memberId);
    return { transferId: retryId };
  },
});

export const dismissFailedLoad = defineCommand('dismissFailedLoad', {
  roles: ['parent'],
  prefetch: ({ transferId }) => [[transfersCollection, transferId]],
  async execute(transaction, { transferId }) {
    await transaction.require(transfersCollection, transferId);
    transaction.update(transfersCollection, transferId, { needsAttention: false });
  },
});

export const withdraw = defineCommand('withdraw', {
  roles: ['owner'],
  providers: ['bankLink'],
  prepare: (context, { pin }) => verifyOwnPin(context, pin),
  async execute(transaction, { bankAccountId, amountCents }) {
    await assertAccountCanTransfer(transaction, bankAccountId);
    if (doesWithdrawalPauseTopUp(transaction.family, amountCents, transaction.today)) {
      pauseTopUpAndNotify(transaction, 'withdrawal');
    }
    return { transferId: await startWithdrawal(transaction, bankAccountId, amountCents) };
  },
});
