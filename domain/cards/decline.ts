import { z } from 'zod';
import { centsSchema } from '../money/cents';
import { blockSchema } from './limits';

export const declineReasonSchema = z.enum([
  'card_locked',
  'card_inactive',
  'blocked_category',
  'blocked_merchant',
  'insufficient_balance',
  'per_purchase_limit',
  'daily_limit',
  'weekly_limit',
]);
export type DeclineReason = z.infer<typeof declineReasonSchema>;

export const declineSchema = z.object({
  reason: declineReasonSchema,
  attemptedCents: centsSchema,
  /** How far the purchase exceeded the balance or the limit. Zero for the other reasons. */
  excessCents: centsSchema,
  /** Set when `reason` is `blocked_category`. */
  block: blockSchema.optional(),
});
export type Decline = z.infer<typeof declineSchema>;
