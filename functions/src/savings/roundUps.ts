import { purchasesCollection } from '../../../domain/cards/purchase';
import { kidsCollection } from '../../../domain/family/kid';
import { calculateRoundUp } from '../../../domain/savings/roundUp';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';

/** Decides a purchase's round-up once, at the first event that leaves it cleared. */
export async function roundUpPurchase(
  transaction: FamilyTransaction,
  purchaseId: string,
): Promise<void> {
  const purchase = await transaction.require(purchasesCollection, purchaseId);
  if (purchase.status !== 'cleared' || purchase.roundUpCents !== undefined) return;

  const { kidId, merchant, clearedCents } = purchase;
  const { savings, spendCents } = await transaction.require(kidsCollection, kidId);
  const roundUpCents = savings.roundUps ? calculateRoundUp(clearedCents, spendCents) : 0;
  transaction.update(purchasesCollection, purchaseId, { roundUpCents });
  if (roundUpCents === 0) return;

  await postEntry(transaction, {
    kind: 'vault_in',
    trigger: 'round_up',
    kidId,
    amountCents: roundUpCents,
    sourceId: purchaseId,
    merchant,
  });
}
