import { z } from 'zod';
import { addBusinessDays } from '../calendar/businessDays';
import { addDays, type Day, daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { centsSchema } from '../money/cents';

export const MIN_LOAD_CENTS = 500;
export const MAX_LOAD_CENTS = 200_000;
export const MAX_PENDING_TRANSFER_COUNT = 25;
export const SETTLEMENT_BUSINESS_DAYS = 3;

const transferSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  bankAccountId: z.string(),
  amountCents: centsSchema,
  direction: z.enum(['in', 'out']),
  status: z.enum(['pending', 'settled', 'failed', 'cancelled', 'returned']),
  expectedAt: daySchema,
  /** True for a load that automatic top-up started. */
  isAutomatic: z.boolean(),
  /** Null until the provider acknowledges the transfer. */
  providerRef: z.string().nullable(),
  failureReason: z.string().nullable(),
  /** True while a cancellation awaits the provider's answer. */
  isCancelling: z.boolean(),
  /** True for a failed or returned load until a parent retries or dismisses it. */
  needsAttention: z.boolean(),
  /** The parent who started a manual load. Copied to its ledger entry on settlement. */
  actorId: z.string().optional(),
  createdAt: instantSchema,
  /** When `status` last changed. */
  updatedAt: instantSchema,
});
export type Transfer = z.infer<typeof transferSchema>;

export const transfersCollection = defineCollection('transfers', transferSchema);

export const pendingTransfersQuery: CollectionQuery<Transfer> = {
  collection: transfersCollection,
  where: [['status', '==', 'pending']],
};

export function getExpectedSettlementDay(requestDay: Day): Day {
  return addBusinessDays(requestDay, SETTLEMENT_BUSINESS_DAYS);
}

/** Returns the last day on which a new transfer is expected on or before `settlementDay`. */
export function getLatestRequestDay(settlementDay: Day): Day {
  const firstProcessingDay = addBusinessDays(addDays(settlementDay, 1), -SETTLEMENT_BUSINESS_DAYS);
  return addDays(firstProcessingDay, -1);
}
