import { z } from 'zod';
import {
  buildCurrentCardsQuery,
  cardsCollection,
  getActivatedCardState,
} from '../../../domain/cards/card';
import { kidsCollection } from '../../../domain/family/kid';
import { readFamily } from '../core/commit';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineTask } from '../core/outbox';
import { requireProvider } from '../core/runtime';
import type { IssuerCardState } from '../providers/CardIssuer';
import { activationCodesCollection } from './activationCodes';

/**
 * Sends the card's current state, not the state at enqueue time, so a late retry cannot undo a
 * lock. It reads again after sending, because two concurrent calls can reach the issuer reordered.
 */
export const syncCardStateTask = defineTask({
  name: 'syncCardState',
  payloadSchema: z.object({ familyId: z.string(), cardId: z.string() }),
  async run(runtime, { familyId, cardId }) {
    let sentState: IssuerCardState | null = null;
    while (true) {
      const reader = await readFamily(runtime, familyId, [[cardsCollection, cardId]]);
      const { issuerCardRef, state } = await reader.require(cardsCollection, cardId);
      if (issuerCardRef === null || state === 'ordered' || state === sentState) return;

      await requireProvider(runtime, 'cardIssuer').setCardState({ issuerCardRef, state });
      sentState = state;
    }
  },
});

export function changeCardState(
  transaction: FamilyTransaction,
  cardId: string,
  state: IssuerCardState,
): void {
  transaction.update(cardsCollection, cardId, { state });
  if (state === 'cancelled') transaction.delete(activationCodesCollection, cardId);
  transaction.enqueue(syncCardStateTask, { familyId: transaction.familyId, cardId });
}

/** Leaves ordered and cancelled cards as they are. */
export async function setKidCardLock(
  transaction: FamilyTransaction,
  kidId: string,
  cardLocked: boolean,
): Promise<void> {
  await transaction.require(kidsCollection, kidId);
  const state = getActivatedCardState(transaction.update(kidsCollection, kidId, { cardLocked }));
  for (const card of await transaction.query(buildCurrentCardsQuery(kidId))) {
    if (card.state !== 'ordered' && card.state !== state)
      changeCardState(transaction, card.id, state);
  }
}

export async function cancelKidCards(transaction: FamilyTransaction, kidId: string): Promise<void> {
  for (const card of await transaction.query(buildCurrentCardsQuery(kidId))) {
    changeCardState(transaction, card.id, 'cancelled');
  }
}
