import { RESUME_INSTRUCTIONS, TOP_UP_PAUSED_TITLE } from '../../../domain/bank/autoTopUpText';
import { bankAccountsCollection } from '../../../domain/bank/bankAccount';
import { describeReturnCode, isRelinkRequired } from '../../../domain/bank/returnCodes';
import { type Transfer, transfersCollection } from '../../../domain/bank/transfer';
import { formatCents } from '../../../domain/money/cents';
import { notifyParentsUrgently } from '../alerts/notify';
import { payWaitingPaydays } from '../allowance/paydays';
import { payDeferredChores } from '../chores/autoApproval';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import type { BankEvent } from '../providers/BankLink';
import { pauseTopUp, releaseTopUpUsage } from './autoTopUpState';

type TransferOutcome = Pick<BankEvent, 'transferId' | 'type' | 'returnCode'>;

async function settleTransfer(transaction: FamilyTransaction, transfer: Transfer): Promise<void> {
  const { id, amountCents, actorId } = transfer;
  transaction.update(transfersCollection, id, { status: 'settled', updatedAt: transaction.now });
  if (transfer.direction === 'in') {
    await postEntry(transaction, { kind: 'load', kidId: null, amountCents, sourceId: id, actorId });
    await payWaitingPaydays(transaction);
    await payDeferredChores(transaction);
  }
}

/** Undoes only what was posted: a load that never settled was never credited. */
async function reverseTransferEntry(
  transaction: FamilyTransaction,
  transfer: Transfer,
): Promise<void> {
  const entry = { kidId: null, amountCents: transfer.amountCents, sourceId: transfer.id };
  if (transfer.direction === 'out') {
    await postEntry(transaction, { ...entry, kind: 'withdrawal_return' });
  } else if (transfer.status === 'settled') {
    await postEntry(transaction, {
      ...entry,
      kind: 'load_return',
      overdraftCause: 'returned_load',
    });
  }
}

function describeFailure({ direction, status, amountCents }: Transfer): {
  title: string;
  effect: string;
} {
  const amount = formatCents(amountCents);
  if (direction === 'out') {
    return {
      title: `${amount} didn't reach your bank`,
      effect: 'It is back in the family balance.',
    };
  }
  if (status === 'settled') {
    return {
      title: `Your ${amount} load was returned`,
      effect: 'It was taken out of the family balance.',
    };
  }
  return { title: `Your ${amount} load failed`, effect: 'No money was moved.' };
}

/** Returns true if this failure paused automatic top-up. */
function pauseTopUpAfterFailure(
  transaction: FamilyTransaction,
  { direction, bankAccountId }: Transfer,
  returnCode: string | undefined,
): boolean {
  if (direction === 'in') return pauseTopUp(transaction, 'load_failed');
  const isTopUpAccount = bankAccountId === transaction.family.autoTopUp?.bankAccountId;
  if (!isTopUpAccount || !isRelinkRequired(returnCode)) return false;
  return pauseTopUp(transaction, 'account_unavailable');
}

async function failTransfer(
  transaction: FamilyTransaction,
  transfer: Transfer,
  { type, returnCode }: TransferOutcome,
): Promise<void> {
  const failureReason = describeReturnCode(returnCode);
  await reverseTransferEntry(transaction, transfer);
  transaction.update(transfersCollection, transfer.id, {
    status: transfer.status === 'settled' ? 'returned' : type,
    failureReason,
    needsAttention: transfer.direction === 'in',
    updatedAt: transaction.now,
  });

  const account = await transaction.get(bankAccountsCollection, transfer.bankAccountId);
  if (account && isRelinkRequired(returnCode)) {
    transaction.update(bankAccountsCollection, account.id, { needsRelink: true });
  }

  releaseTopUpUsage(transaction, transfer);
  const didPauseTopUp = pauseTopUpAfterFailure(transaction, transfer, returnCode);
  const pauseText = didPauseTopUp ? ` ${TOP_UP_PAUSED_TITLE}. ${RESUME_INSTRUCTIONS}` : '';

  const { title, effect } = describeFailure(transfer);
  notifyParentsUrgently(transaction, {
    title,
    body: `${failureReason}. ${effect}${pauseText}`,
    refType: 'transfer',
    refId: transfer.id,
  });
}

/** Gives the same balance whatever the order and repetition of a transfer's outcomes. */
export async function applyTransferOutcome(
  transaction: FamilyTransaction,
  outcome: TransferOutcome,
): Promise<void> {
  const transfer = await transaction.require(transfersCollection, outcome.transferId);
  const isFinal = transfer.status !== 'pending' && transfer.status !== 'settled';
  if (isFinal || transfer.status === outcome.type) return;

  if (outcome.type === 'settled') await settleTransfer(transaction, transfer);
  else await failTransfer(transaction, transfer, outcome);
}
