import { z } from 'zod';
import { type Day, daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { centsSchema } from '../money/cents';

export const PAYDAY_RETRY_DAYS = 7;

/** One scheduled payment. Its id is `getPaydayId(kidId, day)`, so a day cannot be paid twice. */
const paydaySchema = z.object({
  id: z.string(),
  kidId: z.string(),
  day: daySchema,
  amountCents: centsSchema,
  vaultPercent: z.int(),
  status: z.enum(['paid', 'waiting', 'skipped']),
  /** A payday that is still unfunded on this day is skipped. */
  lastRetryDay: daySchema,
  /** Null unless `status` is waiting. */
  nextRetryAt: instantSchema.nullable(),
  paidAt: instantSchema.nullable(),
});
export type Payday = z.infer<typeof paydaySchema>;

export const paydaysCollection = defineCollection('paydays', paydaySchema);

export const waitingPaydaysQuery: CollectionQuery<Payday> = {
  collection: paydaysCollection,
  where: [['status', '==', 'waiting']],
  orderBy: ['day', 'asc'],
};

export function getPaydayId(kidId: string, day: Day): string {
  return `${kidId}_${day}`;
}
