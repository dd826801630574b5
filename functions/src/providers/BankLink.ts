import { z } from 'zod';
import { idSchema } from '../../../domain/input/text';
import type { Cents } from '../../../domain/money/cents';
import type { WebhookRequest } from './webhook';

export interface LinkedBankAccount {
  /** Identifies the account. Linking the same account again returns the same value. */
  providerRef: string;
  /** Authorizes transfers on the account. Stored where no client can read it. */
  accessToken: string;
  nickname: string;
  last4: string;
}

export interface TransferRequest {
  /** Also the idempotency key. The adapter echoes it, with `familyId`, in every event. */
  transferId: string;
  familyId: string;
  accessToken: string;
  direction: 'in' | 'out';
  amountCents: Cents;
}

/** `failed` is definite: no money moved. An adapter throws when the outcome is unknown. */
export type TransferSubmission =
  { status: 'pending'; providerRef: string } | { status: 'failed'; returnCode?: string };

export const bankEventSchema = z.object({
  eventId: z.string().min(1).max(200),
  familyId: idSchema,
  transferId: idSchema,
  type: z.enum(['settled', 'failed', 'returned']),
  /** A NACHA return code, such as R01. */
  returnCode: z.string().max(20).optional(),
});
export type BankEvent = z.infer<typeof bankEventSchema>;

export interface BankLink {
  /** Returns a hosted page that redirects to `returnUrl` with a `publicToken` query parameter. */
  createLinkSession(request: { familyId: string; returnUrl: string }): Promise<{ url: string }>;
  /** Returns null for an unknown or expired `publicToken`, or one exchanged by another family. */
  exchangePublicToken(request: {
    familyId: string;
    publicToken: string;
  }): Promise<LinkedBankAccount | null>;
  /** Idempotent on `transferId`. */
  createTransfer(request: TransferRequest): Promise<TransferSubmission>;
  /** Idempotent. `isCancelled` is false once the transfer can no longer be stopped. */
  cancelTransfer(request: { providerRef: string }): Promise<{ isCancelled: boolean }>;
  /** Throws when the signature is invalid or the timestamp is stale. */
  parseWebhook(request: WebhookRequest): Promise<BankEvent[]>;
}
