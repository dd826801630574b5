import { z } from 'zod';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';

const cardSchema = z.object({
  id: z.string(),
  kidId: z.string(),
  type: z.enum(['virtual', 'physical']),
  state: z.enum(['ordered', 'active', 'locked', 'cancelled']),
  /** Null until the issuer acknowledges the order. */
  issuerCardRef: z.string().nullable(),
  /** Null until the card is issued and activated, because a physical card's `last4` activates it. */
  last4: z.string().nullable(),
  shippedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Card = z.infer<typeof cardSchema>;
export type CardState = Card['state'];

export const cardsCollection = defineCollection('cards', cardSchema);

export function buildCurrentCardsQuery(kidId: string): CollectionQuery<Card> {
  return {
    collection: cardsCollection,
    where: [
      ['kidId', '==', kidId],
      ['state', 'in', ['ordered', 'active', 'locked']],
    ],
  };
}

/** The state of any activated card of `kid`. */
export function getActivatedCardState(kid: { cardLocked: boolean }): 'locked' | 'active' {
  return kid.cardLocked ? 'locked' : 'active';
}
