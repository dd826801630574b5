import { z } from 'zod';
import { type Card, cardsCollection, getActivatedCardState } from '../../../domain/cards/card';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import { parentsCollection } from '../../../domain/family/parent';
import { addressSchema } from '../../../domain/input/address';
import { notifyParents } from '../alerts/notify';
import { commitFamilyChange } from '../core/commit';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';
import { defineTask } from '../core/outbox';
import { requireProvider } from '../core/runtime';
import type { IssuerEventOf } from '../providers/issuerEvents';
import { activationCodesCollection } from './activationCodes';
import { syncCardStateTask } from './cardState';

// The payload is the whole order, so a retry sends the same request even after the kid is removed.
export const issueCardTask = defineTask({
  name: 'issueCard',
  payloadSchema: z.object({
    cardId: z.string(),
    familyId: z.string(),
    kidId: z.string(),
    cardholderRef: z.string(),
    nameOnCard: z.string(),
    type: z.enum(['virtual', 'physical']),
    shippingAddress: addressSchema,
  }),
  isInline: true,
  async run(runtime, order) {
    const { familyId, cardId } = order;
    const { issuerCardRef, last4 } = await requireProvider(runtime, 'cardIssuer').issueCard(order);

    await commitFamilyChange(runtime, { familyId, refId: cardId }, async (transaction) => {
      const { state } = await transaction.require(cardsCollection, cardId);
      transaction.update(cardsCollection, cardId, { issuerCardRef });
      if (state === 'ordered') transaction.set(activationCodesCollection, { id: cardId, last4 });
      else transaction.update(cardsCollection, cardId, { last4 });
      // A lock or cancellation that preceded the issuer's answer could not be sent until now.
      if (state === 'locked' || state === 'cancelled') {
        transaction.enqueue(syncCardStateTask, { familyId, cardId });
      }
    });
  },
});

/** Returns the new card's id. Cards are issued under the account owner's cardholder record. */
export async function orderCard(
  transaction: FamilyTransaction,
  kid: Kid,
  type: Card['type'],
): Promise<string> {
  const owner = await transaction.require(parentsCollection, transaction.family.ownerParentId);
  if (!owner.issuerCardholderRef || !kid.shippingAddress) {
    throw new Error(
      `Cannot order a card for kid ${kid.id}: issuerCardholderRef or shippingAddress is null`,
    );
  }

  const { id: cardId } = transaction.set(cardsCollection, {
    id: generateId(),
    kidId: kid.id,
    type,
    state: type === 'physical' ? 'ordered' : getActivatedCardState(kid),
    issuerCardRef: null,
    last4: null,
    shippedAt: null,
    createdAt: transaction.now,
  });
  transaction.enqueue(issueCardTask, {
    cardId,
    familyId: transaction.familyId,
    kidId: kid.id,
    cardholderRef: owner.issuerCardholderRef,
    nameOnCard: kid.firstName,
    type,
    shippingAddress: kid.shippingAddress,
  });
  return cardId;
}

export async function applyCardShipment(
  transaction: FamilyTransaction,
  { cardId }: IssuerEventOf<'card_shipped'>,
): Promise<void> {
  const card = await transaction.require(cardsCollection, cardId);
  if (card.shippedAt !== null) return;
  transaction.update(cardsCollection, cardId, { shippedAt: transaction.now });
  if (card.state !== 'ordered') return;

  const kid = await transaction.require(kidsCollection, card.kidId);
  notifyParents(transaction, {
    title: `${kid.firstName}'s card is in the mail`,
    body: 'When it arrives, activate it with its last four digits.',
    refType: 'card',
    refId: cardId,
  });
}
