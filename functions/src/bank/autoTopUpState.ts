import { getActiveTopUp, getTopUpUsage, type PauseReason } from '../../../domain/bank/autoTopUp';
import {
  PAUSE_EXPLANATIONS,
  RESUME_INSTRUCTIONS,
  TOP_UP_PAUSED_TITLE,
} from '../../../domain/bank/autoTopUpText';
import type { Transfer } from '../../../domain/bank/transfer';
import type { Cents } from '../../../domain/money/cents';
import { notifyParents } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';

/** Returns false, and changes nothing, when automatic top-up is off or already paused. */
export function pauseTopUp(transaction: FamilyTransaction, pauseReason: PauseReason): boolean {
  const autoTopUp = getActiveTopUp(transaction.family);
  if (!autoTopUp) return false;
  transaction.updateFamily({ autoTopUp: { ...autoTopUp, pauseReason } });
  return true;
}

export function pauseTopUpAndNotify(
  transaction: FamilyTransaction,
  pauseReason: PauseReason,
): void {
  if (!pauseTopUp(transaction, pauseReason)) return;
  notifyParents(transaction, {
    title: TOP_UP_PAUSED_TITLE,
    body: `${PAUSE_EXPLANATIONS[pauseReason]} ${RESUME_INSTRUCTIONS}`,
    refType: 'autoTopUp',
    refId: transaction.familyId,
  });
}

export function addTopUpUsage(transaction: FamilyTransaction, amountCents: Cents): void {
  const { month, loadedCents } = getTopUpUsage(transaction.family, transaction.today);
  transaction.updateFamily({ topUpUsage: { month, loadedCents: loadedCents + amountCents } });
}

/**
 * Subtracts `transfer` from the usage if it is a top-up that ends without settling. A pending
 * top-up is always the latest one, so the stored usage is for the month in which it started.
 */
export function releaseTopUpUsage(transaction: FamilyTransaction, transfer: Transfer): void {
  const { topUpUsage } = transaction.family;
  if (!topUpUsage || !transfer.isAutomatic || transfer.status !== 'pending') return;
  transaction.updateFamily({
    topUpUsage: { ...topUpUsage, loadedCents: topUpUsage.loadedCents - transfer.amountCents },
  });
}
