import { z } from 'zod';
import {
  isPurchaseCharged,
  type Purchase,
  purchasesCollection,
} from '../../../domain/cards/purchase';
import { kidsCollection } from '../../../domain/family/kid';
import { notifyParents, notifyParentsUrgently } from '../alerts/notify';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineTask } from '../core/outbox';
import { requireProvider } from '../core/runtime';
import { setKidCardLock } from './cardState';

export const openDisputeTask = defineTask({
  name: 'openDispute',
  payloadSchema: z.object({ purchaseId: z.string() }),
  isInline: true,
  async run(runtime, { purchaseId }) {
    await requireProvider(runtime, 'cardIssuer').openDispute({ purchaseId });
  },
});

export const disputePurchase = defineCommand('disputePurchase', {
  roles: ['parent', 'kid'],
  providers: ['cardIssuer'],
  async execute(transaction, { purchaseId }, { session }) {
    const purchase = await transaction.require(purchasesCollection, purchaseId);
    if (purchase.disputeStatus !== null)
      throw createStateError('This purchase was already reported');
    if (!isPurchaseCharged(purchase)) {
      throw createStateError('Nothing is being charged for this purchase');
    }

    transaction.update(purchasesCollection, purchaseId, { disputeStatus: 'open' });
    transaction.enqueue(openDisputeTask, { purchaseId });
    await setKidCardLock(transaction, purchase.kidId, true);

    if (session.role === 'kid') {
      const kid = await transaction.require(kidsCollection, purchase.kidId);
      notifyParentsUrgently(transaction, {
        title: `${kid.firstName} doesn't recognize a purchase`,
        body: `We locked the card and opened a dispute about ${purchase.merchant}.`,
        refType: 'purchase',
        refId: purchaseId,
      });
    }
  },
});

export function closeDispute(
  transaction: FamilyTransaction,
  purchase: Purchase,
  result: 'won' | 'lost',
): void {
  if (purchase.disputeStatus === result) return;
  transaction.update(purchasesCollection, purchase.id, { disputeStatus: result });
  notifyParents(transaction, {
    title: `Your dispute with ${purchase.merchant} is closed`,
    body:
      result === 'won'
        ? 'It went your way. The money comes back as a refund.'
        : 'The charge stands.',
    refType: 'purchase',
    refId: purchase.id,
  });
}
