import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { type Cents, centsSchema } from '../money/cents';
import { categorySchema, channelSchema } from './categories';
import { declineReasonSchema, declineSchema } from './decline';

/** Each field only accumulates, so the order in which events arrive cannot change the outcome. */
const purchaseTotalsSchema = z.object({
  authorizedCents: centsSchema,
  reversedCents: centsSchema,
  clearedCents: centsSchema,
  refundedCents: centsSchema,
  /** The first event that released whatever remained of the hold. */
  holdClosedBy: z.enum(['clearing', 'expiry', 'issuer_decline']).nullable(),
});
export type PurchaseTotals = z.infer<typeof purchaseTotalsSchema>;

const purchaseSchema = purchaseTotalsSchema.extend({
  id: z.string(),
  kidId: z.string(),
  cardId: z.string(),
  merchant: z.string(),
  category: categorySchema,
  channel: channelSchema,
  /** Derived by `getPurchaseStatus`, and stored for queries. */
  status: z.enum(['pending', 'cleared', 'refunded', 'reversed', 'expired', 'declined', 'verified']),
  /** The answer given to each authorization request, replayed when the issuer repeats one. */
  decisions: z.array(
    z.object({
      eventId: z.string(),
      approved: z.boolean(),
      reason: declineReasonSchema.optional(),
    }),
  ),
  decline: declineSchema.nullable(),
  /** The ledger entry of the first debit. Null until money has moved. */
  entryId: z.string().nullable(),
  /** True for a decline that a parent can fix, until it is fixed or dismissed. */
  needsAttention: z.boolean(),
  /** True when a later, identical decline represents this one in the parent's list. */
  isSuperseded: z.boolean(),
  /** What the family paid toward this purchase that no refund has repaid yet. */
  coveredCents: centsSchema,
  /** The change that moved to the vault, or zero. Absent until the purchase clears. */
  roundUpCents: centsSchema.optional(),
  disputeStatus: z.enum(['open', 'won', 'lost']).nullable(),
  day: daySchema,
  createdAt: instantSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const purchasesCollection = defineCollection('purchases', purchaseSchema);

export const pendingPurchasesQuery: CollectionQuery<Purchase> = {
  collection: purchasesCollection,
  where: [['status', '==', 'pending']],
};

export function buildPendingPurchasesQuery(kidId: string): CollectionQuery<Purchase> {
  return {
    collection: purchasesCollection,
    where: [
      ['kidId', '==', kidId],
      ['status', '==', 'pending'],
    ],
  };
}

export function getHoldCents(totals: PurchaseTotals): Cents {
  if (totals.holdClosedBy !== null) return 0;
  return Math.max(0, totals.authorizedCents - totals.reversedCents - totals.clearedCents);
}

/** What the purchase takes from spend at this moment, before refunds. */
export function getChargedCents(totals: PurchaseTotals): Cents {
  return getHoldCents(totals) + totals.clearedCents;
}

export function getPurchaseStatus(purchase: Omit<Purchase, 'status'>): Purchase['status'] {
  if (getHoldCents(purchase) > 0) return 'pending';
  if (purchase.clearedCents > purchase.refundedCents) return 'cleared';
  if (purchase.refundedCents > 0) return 'refunded';
  const isNeverApproved = purchase.decline !== null && purchase.authorizedCents === 0;
  if (isNeverApproved || purchase.holdClosedBy === 'issuer_decline') return 'declined';
  if (purchase.holdClosedBy === 'expiry') return 'expired';
  return purchase.authorizedCents + purchase.reversedCents > 0 ? 'reversed' : 'verified';
}

/** True while the kid is paying for `purchase`, by a hold or an unrefunded clearing. */
export function isPurchaseCharged({ status }: Purchase): boolean {
  return status === 'pending' || status === 'cleared';
}
