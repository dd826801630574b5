import type { Purchase } from '../../../domain/cards/purchase';
import { kidsCollection } from '../../../domain/family/kid';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { notifyMember } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import { getEntryFields, updatePurchase } from './purchaseLedger';

/** Repays what the family covered first. A removed kid's whole refund goes to the family. */
export async function refundPurchase(
  transaction: FamilyTransaction,
  purchase: Purchase,
  amountCents: Cents,
): Promise<void> {
  if (amountCents === 0) return;
  const kid = await transaction.require(kidsCollection, purchase.kidId);
  const repaidCents = Math.min(amountCents, purchase.coveredCents);
  const familyShareCents = kid.status === 'removed' ? amountCents : repaidCents;

  updatePurchase(transaction, purchase.id, {
    refundedCents: purchase.refundedCents + amountCents,
    coveredCents: purchase.coveredCents - repaidCents,
  });
  await postEntry(transaction, { ...getEntryFields(purchase), kind: 'refund', amountCents });
  if (familyShareCents > 0) {
    await postEntry(transaction, {
      ...getEntryFields(purchase),
      kind: 'from_kid',
      amountCents: familyShareCents,
      trigger: 'purchase_refund',
    });
  }
  if (amountCents > familyShareCents) {
    notifyMember(transaction, kid.id, {
      title: `You got ${formatCents(amountCents - familyShareCents)} back`,
      body: `${purchase.merchant} sent a refund.`,
      refType: 'purchase',
      refId: purchase.id,
    });
  }
}
