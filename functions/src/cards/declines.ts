import { z } from 'zod';
import type { Decline } from '../../../domain/cards/decline';
import { getDeclineFix } from '../../../domain/cards/declineFix';
import { describeDecline, describeRemedy } from '../../../domain/cards/declineText';
import { type Purchase, purchasesCollection } from '../../../domain/cards/purchase';
import { buildUnresolvedDeclinesQuery } from '../../../domain/cards/queries';
import type { CollectionQuery } from '../../../domain/data/query';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { notifyMember, notifySubscribedParents } from '../alerts/notify';
import { commitFamilyChange } from '../core/commit';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import { defineTask } from '../core/outbox';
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

function isIdenticalDecline(first: Purchase, second: Purchase): boolean {
  return (
    first.kidId === second.kidId &&
    first.merchant === second.merchant &&
    first.decline?.reason === second.decline?.reason &&
    first.decline?.attemptedCents === second.decline?.attemptedCents
  );
}

/** A kid who retries causes several identical declines. One fix or dismissal resolves all of them. */
export async function resolveIdenticalDeclines(
  transaction: FamilyTransaction,
  purchase: Purchase,
): Promise<void> {
  for (const other of await transaction.query(buildMerchantDeclinesQuery(purchase))) {
    if (isIdenticalDecline(other, purchase)) {
      transaction.update(purchasesCollection, other.id, { needsAttention: false });
    }
  }
}

/** Leaves the newest of identical declines listed for parents. A task, so the decision needs no query. */
export const supersedeDeclinesTask = defineTask({
  name: 'supersedeDeclines',
  payloadSchema: z.object({ familyId: z.string() }),
  run: (runtime, { familyId }) =>
    commitFamilyChange(runtime, { familyId, refId: 'supersedeDeclines' }, async (transaction) => {
      const declines = await transaction.query(buildUnresolvedDeclinesQuery(transaction.today));
      for (const decline of declines) {
        const newestDecline = declines.find((other) => isIdenticalDecline(other, decline));
        if (decline !== newestDecline)
          transaction.update(purchasesCollection, decline.id, { isSuperseded: true });
      }
    }),
});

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
  if (purchase.needsAttention) {
    transaction.enqueue(supersedeDeclinesTask, { familyId: transaction.familyId });
  }
  await notifyOfDecline(transaction, { kid: state.kid, purchase, decline });
}
