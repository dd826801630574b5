import { getCategoryForMcc } from '../../../domain/cards/merchantCodes';
import {
  getChargedCents,
  getPurchaseStatus,
  type Purchase,
  purchasesCollection,
  type PurchaseTotals,
} from '../../../domain/cards/purchase';
import { kidsCollection } from '../../../domain/family/kid';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { notifyParentsUrgently, notifySubscribedParents } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { type EntryDetails, postEntry } from '../core/ledger';
import type { AuthorizationRequest } from '../providers/issuerEvents';

/** Any event can be the first that we see of a purchase, so any event can create its record. */
export async function loadOrCreatePurchase(
  transaction: FamilyTransaction,
  event: Omit<AuthorizationRequest, 'amountCents'>,
): Promise<Purchase> {
  const existingPurchase = await transaction.get(purchasesCollection, event.purchaseId);
  if (existingPurchase) return existingPurchase;

  return transaction.set(purchasesCollection, {
    id: event.purchaseId,
    kidId: event.kidId,
    cardId: event.cardId,
    merchant: event.merchant,
    category: getCategoryForMcc(event.mcc),
    channel: event.channel,
    status: 'verified',
    authorizedCents: 0,
    reversedCents: 0,
    clearedCents: 0,
    refundedCents: 0,
    holdClosedBy: null,
    decisions: [],
    decline: null,
    entryId: null,
    needsAttention: false,
    isSuperseded: false,
    coveredCents: 0,
    disputeStatus: null,
    day: transaction.today,
    createdAt: transaction.now,
  });
}

/** Applies `changes` and derives the status again. */
export function updatePurchase(
  transaction: FamilyTransaction,
  purchaseId: string,
  changes: Partial<Purchase>,
): Purchase {
  const purchase = transaction.update(purchasesCollection, purchaseId, changes);
  return transaction.update(purchasesCollection, purchaseId, {
    status: getPurchaseStatus(purchase),
  });
}

export function getEntryFields(purchase: Purchase): EntryDetails & { kidId: string } {
  const { id, kidId, merchant, category, day } = purchase;
  return { kidId, sourceId: id, merchant, category, purchaseDay: day };
}

/** A clearing cannot be refused, so the family pays whatever spend lacks. */
async function coverShortfall(
  transaction: FamilyTransaction,
  purchase: Purchase,
  debitCents: Cents,
): Promise<void> {
  const kid = await transaction.require(kidsCollection, purchase.kidId);
  const shortfallCents = debitCents - kid.spendCents;
  if (shortfallCents <= 0) return;

  await postEntry(transaction, {
    ...getEntryFields(purchase),
    kind: 'to_kid',
    amountCents: shortfallCents,
    trigger: 'purchase_cover',
    overdraftCause: 'covered_purchase',
  });
  updatePurchase(transaction, purchase.id, {
    coveredCents: purchase.coveredCents + shortfallCents,
  });
  notifyParentsUrgently(transaction, {
    title: `The family covered ${formatCents(shortfallCents)} for ${kid.firstName}`,
    body: `The final charge at ${purchase.merchant} was more than ${kid.firstName} had to spend.`,
    refType: 'purchase',
    refId: purchase.id,
  });
}

async function debitPurchase(
  transaction: FamilyTransaction,
  purchase: Purchase,
  amountCents: Cents,
): Promise<void> {
  await coverShortfall(transaction, purchase, amountCents);
  const kind = purchase.entryId === null ? 'purchase' : 'purchase_increase';
  const entry = await postEntry(transaction, { ...getEntryFields(purchase), kind, amountCents });
  if (kind === 'purchase_increase') return;

  const { coveredCents } = updatePurchase(transaction, purchase.id, { entryId: entry.id });
  // One event makes one notification, and a covered shortfall has already made it.
  if (coveredCents > 0) return;
  const kid = await transaction.require(kidsCollection, purchase.kidId);
  await notifySubscribedParents(
    transaction,
    { type: 'purchase', amountCents },
    {
      title: `${kid.firstName} spent ${formatCents(amountCents)}`,
      body: `At ${purchase.merchant}. ${formatCents(kid.spendCents)} is left to spend.`,
      refType: 'purchase',
      refId: purchase.id,
    },
  );
}

/** Applies `changes` to the totals, and posts the resulting difference in the charged amount. */
export async function changePurchaseTotals(
  transaction: FamilyTransaction,
  purchase: Purchase,
  changes: Partial<PurchaseTotals>,
): Promise<void> {
  const updatedPurchase = updatePurchase(transaction, purchase.id, changes);
  const differenceCents = getChargedCents(updatedPurchase) - getChargedCents(purchase);
  if (differenceCents > 0) await debitPurchase(transaction, updatedPurchase, differenceCents);
  if (differenceCents < 0) {
    await postEntry(transaction, {
      ...getEntryFields(purchase),
      kind: 'purchase_release',
      amountCents: -differenceCents,
    });
  }
}
