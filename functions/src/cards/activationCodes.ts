import { z } from 'zod';
import { defineCollection } from '../../../domain/data/collection';

/**
 * Server-only. Holds an ordered card's `last4` until activation, so that entering it proves
 * possession of the card. The document id is the card's id.
 */
export const activationCodesCollection = defineCollection(
  'activationCodes',
  z.object({ id: z.string(), last4: z.string() }),
);
