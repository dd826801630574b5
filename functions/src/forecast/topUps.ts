import { getRemainingCapCents } from '../../../domain/bank/autoTopUp';
import { type BankAccount, bankAccountsCollection } from '../../../domain/bank/bankAccount';
import { getExpectedSettlementDay, MIN_LOAD_CENTS } from '../../../domain/bank/transfer';
import { formatDay } from '../../../domain/calendar/days';
import { calculateTopUpCents } from '../../../domain/forecast/topUp';
import { formatCents } from '../../../domain/money/cents';
import { notifyParents } from '../alerts/notify';
import { addTopUpUsage } from '../bank/autoTopUpState';
import { isAtPendingTransferLimit, startLoad } from '../bank/transfers';
import type { FamilyTransaction } from '../core/FamilyTransaction';

function describeStartedTopUp({ family, today }: FamilyTransaction, account: BankAccount): string {
  const arrival = `It comes from ${account.nickname} and arrives ${formatDay(getExpectedSettlementDay(today))}.`;
  if (getRemainingCapCents(family, today) >= MIN_LOAD_CENTS) return arrival;
  return `${arrival} Your monthly cap is used up, so there are no more top-ups this month.`;
}

/** Starts and announces a top-up, if one is due today. */
export async function startDueTopUp(transaction: FamilyTransaction): Promise<void> {
  const { family, today } = transaction;
  const amountCents = calculateTopUpCents(family, today);
  if (!family.autoTopUp || amountCents === null) return;
  if (await isAtPendingTransferLimit(transaction)) return;

  // The account is usable: the commit that removes or invalidates it also pauses automatic top-up.
  const { bankAccountId } = family.autoTopUp;
  const account = await transaction.require(bankAccountsCollection, bankAccountId);
  const transferId = startLoad(transaction, { bankAccountId, amountCents, isAutomatic: true });
  addTopUpUsage(transaction, amountCents);
  notifyParents(transaction, {
    title: `Automatic top-up: ${formatCents(amountCents)} is on its way`,
    body: describeStartedTopUp(transaction, account),
    refType: 'transfer',
    refId: transferId,
  });
}
