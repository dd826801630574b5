import { z } from 'zod';
import { type Day, daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { choreTallySchema } from '../chores/allowanceCondition';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { centsSchema } from '../money/cents';

export const PAYDAY_RETRY_DAYS = 7;

export const paydayKindSchema = z.enum(['allowance', 'interest', 'match']);
export type PaydayKind = z.infer<typeof paydayKindSchema>;

/** One scheduled payment. Its id comes from `getPaydayId`, so a day cannot be paid twice. */
const paydaySchema = z.object({
  id: z.string(),
  kidId: z.string(),
  kind: paydayKindSchema,
  day: daySchema,
  amountCents: centsSchema,
  vaultPercent: z.int(),
  /** The part of an allowance that went to gift goals. Zero until it is paid. */
  givingCents: centsSchema,
  /** The rate, and the average balance that earned interest or the new savings that earned a match. */
  basis: z.object({ amountCents: centsSchema, percent: z.int() }).optional(),
  status: z.enum(['paid', 'waiting', 'skipped', 'withheld']),
  /** Set when the allowance depended on chores. An unmet tally makes `status` withheld. */
  choreTally: choreTallySchema.optional(),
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

export function getPaydayId(kidId: string, day: Day, kind: PaydayKind = 'allowance'): string {
  return kind === 'allowance' ? `${kidId}_${day}` : `${kidId}_${day}_${kind}`;
}
