import type { Decline } from '../../../domain/cards/decline';
import { getDeclineFix } from '../../../domain/cards/declineFix';
import { describeDecline, describeRemedy } from '../../../domain/cards/declineText';
import { type Purchase, purchasesCollection } from '../../../domain/cards/purchase';
import type { CollectionQuery } from '../../../domain/data/query';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { notifyMember, notifySubscribedParents } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import { getEntryFields, updatePurchase } from './purchaseLedger';
import { loadSpendingState } from './spendingState';

export function buildMerchantDeclinesQuery(purchase: Purchase): CollectionQuery<Purchase> {
  return {
    collection: purchasesCollection,
    where: [
      ['needsAttention', '==', true],
      ['kidId', '==', purchase.kidId],
      ['merchant', '==', purchase.merchant],
    ],
  };
}

/** Lists the unresolved declines with the merchant, reason and amount of `purchase`. */
async function listIdenticalDeclines(
  transaction: FamilyTransaction,
  purchase: Purchase,
): Promise<Purchase[]> {
  const merchantDeclines = await transaction.query(buildMerchantDeclinesQuery(purchase));
  return merchantDeclines.filter(
    ({ decline }) =>
      decline?.reason === purchase.decline?.reason &&
      decline?.attemptedCents === purchase.decline?.attemptedCents,
  );
}

/** A kid who retries causes several identical declines. One answer resolves all of them. */
export async function resolveIdenticalDeclines(
  transaction: FamilyTransaction,
  purchase: Purchase,
): Promise<void> {
  for (const { id } of await listIdenticalDeclines(transaction, purchase)) {
    transaction.update(purchasesCollection, id, { needsAttention: false });
  }
}

async function supersedeIdenticalDeclines(
  transaction: FamilyTransaction,
  purchase: Purchase,
): Promise<void> {
  if (!purchase.needsAttention) return;
  for (const { id, isSuperseded } of await listIdenticalDeclines(transaction, purchase)) {
    if (id !== purchase.id && !isSuperseded) {
      transaction.update(purchasesCollection, id, { isSuperseded: true });
    }
  }
}

async function notifyOfDecline(
  transaction: FamilyTransaction,
  { kid, purchase, decline }: { kid: Kid; purchase: Purchase; decline: Decline },
): Promise<void> {
  if (kid.status === 'removed') return;
  const explanation = describeDecline(decline);
  const reference = { refType: 'purchase', refId: purchase.id } as const;
  notifyMember(transaction, kid.id, {
    ...reference,
    title: `Your card was declined at ${purchase.merchant}`,
    body: `${explanation}. ${describeRemedy(decline, kid.vaultCents)}.`,
  });
  await notifySubscribedParents(
    transaction,
    { type: 'declined' },
    {
      ...reference,
      title: `${kid.firstName}'s card was declined`,
      body: `${formatCents(decline.attemptedCents)} at ${purchase.merchant}. ${explanation}.`,
    },
  );
}

export async function recordDecline(
  transaction: FamilyTransaction,
  { id: purchaseId, kidId }: Purchase,
  decline: Decline,
): Promise<void> {
  const state = await loadSpendingState(transaction, kidId);
  const purchase = updatePurchase(transaction, purchaseId, {
    decline,
    needsAttention: getDeclineFix(decline, state) !== null,
    isSuperseded: false,
  });
  await postEntry(transaction, {
    ...getEntryFields(purchase),
    kind: 'decline',
    amountCents: 0,
    decline,
  });
  await supersedeIdenticalDeclines(transaction, purchase);
  await notifyOfDecline(transaction, { kid: state.kid, purchase, decline });
}
