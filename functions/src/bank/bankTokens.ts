import { z } from 'zod';
import { instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';

/** Server-only. The document id is the bank account's id. */
export const bankTokensCollection = defineCollection(
  'bankTokens',
  z.object({ id: z.string(), accessToken: z.string(), deleteAt: instantSchema.optional() }),
);
