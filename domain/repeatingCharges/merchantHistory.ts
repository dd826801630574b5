import { z } from 'zod';
import { type Day, daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { channelSchema } from '../cards/categories';
import { getChargedCents, type Purchase } from '../cards/purchase';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { centsSchema } from '../money/cents';

const MAX_CHARGE_COUNT = 24;
const MAX_LISTED_MERCHANT_COUNT = 25;

const chargeSchema = z.object({
  purchaseId: z.string(),
  day: daySchema,
  amountCents: centsSchema,
  channel: channelSchema,
});
export type Charge = z.infer<typeof chargeSchema>;

/** One kid's latest charges at one merchant, so that detection never reads the ledger. */
const merchantHistorySchema = z.object({
  id: z.string(),
  kidId: z.string(),
  /** The shortest descriptor seen, which is the most readable. */
  merchant: z.string(),
  /** Oldest first. */
  charges: z.array(chargeSchema),
  /** The last day on which a recurrence is active. Null when the charges have no recurrence. */
  lastActiveDay: daySchema.nullable(),
  nextCheckAt: instantSchema.nullable(),
  /** The latest due day for which a low-balance warning was sent. */
  warnedDueDay: daySchema.nullable(),
  deleteAt: instantSchema,
});
export type MerchantHistory = z.infer<typeof merchantHistorySchema>;

export const merchantHistoriesCollection = defineCollection(
  'merchantHistories',
  merchantHistorySchema,
);

export function buildRepeatingMerchantsQuery(
  kidId: string,
  today: Day,
): CollectionQuery<MerchantHistory> {
  return {
    collection: merchantHistoriesCollection,
    where: [
      ['kidId', '==', kidId],
      ['lastActiveDay', '>=', today],
    ],
    orderBy: ['lastActiveDay', 'asc'],
    limit: MAX_LISTED_MERCHANT_COUNT,
  };
}

/** Inserts or replaces the charge of `purchase`, in day order. */
export function upsertCharge(charges: readonly Charge[], purchase: Purchase): Charge[] {
  const { id: purchaseId, day, channel } = purchase;
  const otherCharges = charges.filter((charge) => charge.purchaseId !== purchaseId);
  return [...otherCharges, { purchaseId, day, channel, amountCents: getChargedCents(purchase) }]
    .sort((first, second) => first.day.localeCompare(second.day))
    .slice(-MAX_CHARGE_COUNT);
}
