import { z } from 'zod';
import type { Transfer } from '../../domain/bank/transfer';
import type { Instant } from '../../domain/calendar/timeZones';
import type { Card } from '../../domain/cards/card';
import { channelSchema } from '../../domain/cards/categories';
import type { Family } from '../../domain/family/family';
import type { Kid } from '../../domain/family/kid';
import type { Parent } from '../../domain/family/parent';
import { createDigitsSchema } from '../../domain/input/credentials';
import { createTextSchema, idSchema } from '../../domain/input/text';
import type { BankEvent } from '../../functions/src/providers/BankLink';
import type { MailMessage } from '../../functions/src/providers/MailSender';
import type { SmsMessage } from '../../functions/src/providers/SmsSender';
import {
  authorizationRequestSchema,
  type IssuerEvent,
} from '../../functions/src/providers/issuerEvents';
import type { IssuerPurchase } from '../fakes/IssuerPurchases';

/** A `withheld` event is recorded and not sent, so that it can be delivered out of order. */
const deliveryModeSchema = z.enum(['normal', 'withheld', 'bad_signature', 'stale_timestamp']);
export type DeliveryMode = z.infer<typeof deliveryModeSchema>;

/** `pending` suspends the automatic review. */
const identityResultSchema = z.enum(['verified', 'rejected', 'pending']);
export type IdentityResult = z.infer<typeof identityResultSchema>;

const { amountCents, eventId, merchant } = authorizationRequestSchema.shape;
const deliverySchema = z.object({ delivery: deliveryModeSchema.default('normal') });
const purchaseSchema = z.object({
  familyId: idSchema,
  kidId: idSchema,
  amountCents,
  merchant,
  mcc: z.coerce
    .string<string | number>()
    .trim()
    .regex(/^\d{1,4}$/, 'Expected up to 4 digits'),
  channel: channelSchema.default('in_person'),
  cardType: z.enum(['virtual', 'physical']).default('virtual'),
});

/** The JSON body of each POST route. */
export const postBodySchemas = {
  '/identity': deliverySchema.extend({ familyId: idSchema, result: identityResultSchema }),
  '/bank/link': z.object({
    nickname: createTextSchema(60, 'Enter an account name'),
    last4: createDigitsSchema(4, 'Enter the last 4 digits'),
  }),
  '/bank/transfer': deliverySchema.extend({
    familyId: idSchema,
    transferId: idSchema,
    event: z.enum(['settle', 'fail', 'return']),
    code: z.string().trim().toUpperCase().max(20).optional(),
  }),
  '/bank/settle-due': z.object({}),
  '/card/purchase': purchaseSchema,
  '/card/force': purchaseSchema.extend({
    ...deliverySchema.shape,
    event: z.enum(['clear', 'refund']),
  }),
  '/card/event': deliverySchema.extend({
    purchaseId: idSchema,
    event: z.enum(['clear', 'reverse', 'expire', 'refund', 'decline']),
    amountCents: amountCents.optional(),
    isFinal: z.boolean().default(true),
    eventId: eventId.optional(),
  }),
  '/card/dispute': deliverySchema.extend({ purchaseId: idSchema, result: z.enum(['won', 'lost']) }),
  '/card/ship': deliverySchema.extend({ familyId: idSchema, kidId: idSchema }),
  '/events/redeliver': deliverySchema.extend({ eventId }),
  '/clock': z.object({ now: z.iso.datetime({ offset: true }).nullable() }),
  '/jobs': z.object({}),
};

export type PostPath = keyof typeof postBodySchemas;
export type PostBody<Path extends PostPath> = z.input<(typeof postBodySchemas)[Path]>;
export type ParsedPostBody<Path extends PostPath> = z.output<(typeof postBodySchemas)[Path]>;

export interface DeliveryResult {
  eventId: string;
  /** The HTTP status of the webhook's response. Null if the event was withheld. */
  webhookStatus: number | null;
}

export type ProviderEvent =
  { source: 'issuer'; event: IssuerEvent } | { source: 'bank'; event: BankEvent };
export type EventRecord = ProviderEvent & Pick<DeliveryResult, 'webhookStatus'>;

export interface ClockReading {
  now: Instant;
  offsetMs: number;
}

export interface PostResults {
  /** Empty if no event was raised: the result is `pending`, or awaits the submission. */
  '/identity': Partial<DeliveryResult>;
  '/bank/link': { publicToken: string };
  '/bank/transfer': DeliveryResult;
  '/bank/settle-due': { settledCount: number };
  '/card/purchase': { approved: boolean; reason?: string; purchaseId: string };
  '/card/force': DeliveryResult & { purchaseId: string };
  '/card/event': DeliveryResult;
  '/card/dispute': DeliveryResult;
  '/card/ship': DeliveryResult & { last4: string };
  '/events/redeliver': DeliveryResult;
  '/clock': ClockReading;
  '/jobs': object;
}

/** Transfers, purchases and event records are newest first. */
export interface FamilyDetail {
  family: Family;
  parents: Parent[];
  kids: Kid[];
  cards: Card[];
  transfers: Transfer[];
  purchases: IssuerPurchase[];
  eventRecords: EventRecord[];
}

export interface GetResults {
  '/clock': ClockReading;
  '/mail': MailMessage[];
  '/sms': SmsMessage[];
  '/families': { id: string; name: string; email: string | null; isDemo: boolean }[];
  '/family': FamilyDetail;
}
