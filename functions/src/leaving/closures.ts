import { z } from 'zod';
import { instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';

/** Server-only contact details of a closed family. The document id is the family's id. */
export const closuresCollection = defineCollection(
  'closures',
  z.object({
    id: z.string(),
    email: z.string(),
    bankAccountId: z.string().nullable(),
    deleteAt: instantSchema,
  }),
);
