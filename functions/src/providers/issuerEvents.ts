import { z } from 'zod';
import { channelSchema } from '../../../domain/cards/categories';
import { MAX_AMOUNT_CENTS } from '../../../domain/input/amount';
import { idSchema, normalizeLine } from '../../../domain/input/text';

const providerRefSchema = z.string().min(1).max(200);
const amountSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
const eventFields = { eventId: providerRefSchema, familyId: idSchema };

// Every purchase event repeats these fields, because any of them can be the first to arrive.
const purchaseFields = {
  ...eventFields,
  kidId: idSchema,
  cardId: idSchema,
  /** Shared by an authorization and all its later events. */
  purchaseId: idSchema,
  merchant: z
    .string()
    .max(200)
    .overwrite((merchant) => normalizeLine(merchant) || 'Unknown store'),
  /** The four-digit merchant category code. */
  mcc: z.string().max(8),
  channel: channelSchema,
};

export const authorizationRequestSchema = z.object({
  ...purchaseFields,
  amountCents: amountSchema,
});
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export const issuerEventSchema = z.discriminatedUnion('type', [
  z.object({
    ...eventFields,
    type: z.literal('identity_reviewed'),
    parentId: idSchema,
    cardholderRef: providerRefSchema,
    result: z.enum(['verified', 'rejected']),
  }),
  z.object({ ...eventFields, type: z.literal('card_shipped'), cardId: idSchema }),
  z.object({
    ...purchaseFields,
    type: z.literal('purchase_cleared'),
    /** The amount of this clearing alone. */
    amountCents: amountSchema,
    /** False when more clearings follow, so the remainder of the hold is kept. */
    isFinal: z.boolean(),
  }),
  /** Releases `amountCents` of the hold. */
  z.object({ ...purchaseFields, type: z.literal('purchase_reversed'), amountCents: amountSchema }),
  z.object({ ...purchaseFields, type: z.literal('purchase_expired') }),
  /** The issuer declined the authorization whatever our decision was, for example on a timeout. */
  z.object({ ...purchaseFields, type: z.literal('purchase_declined') }),
  z.object({ ...purchaseFields, type: z.literal('purchase_refunded'), amountCents: amountSchema }),
  /** Moves no money. The credit for a won dispute arrives as `purchase_refunded`. */
  z.object({
    ...purchaseFields,
    type: z.literal('dispute_closed'),
    result: z.enum(['won', 'lost']),
  }),
]);
export type IssuerEvent = z.infer<typeof issuerEventSchema>;
export type IssuerEventOf<Type extends IssuerEvent['type']> = Extract<IssuerEvent, { type: Type }>;
