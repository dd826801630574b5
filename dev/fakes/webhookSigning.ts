import { Webhook } from 'standardwebhooks';
import type { WebhookRequest } from '../../functions/src/providers/webhook';
import { generateRef } from './records';

export const SIGNATURE_FAULTS = ['bad_signature', 'stale_timestamp'] as const;
export type SignatureFault = (typeof SIGNATURE_FAULTS)[number];

export type WebhookSource = 'issuer' | 'bank';

const STALE_TIMESTAMP_AGE_MS = 60 * 60 * 1000;

function createWebhook(keyName: WebhookSource | 'invalid'): Webhook {
  return new Webhook(Buffer.from(`pennyburrow-dev-${keyName}-key`).toString('base64'));
}

/** Uses the system clock, never the adjustable one, because verification does too. */
export function signWebhook(
  source: WebhookSource,
  payload: unknown,
  fault?: SignatureFault,
): WebhookRequest & { headers: Record<string, string> } {
  const messageId = generateRef('msg');
  const body = JSON.stringify(payload);
  const sentAt = new Date(Date.now() - (fault === 'stale_timestamp' ? STALE_TIMESTAMP_AGE_MS : 0));
  const webhook = createWebhook(fault === 'bad_signature' ? 'invalid' : source);
  return {
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': webhook.sign(messageId, sentAt, body),
    },
    rawBody: Buffer.from(body),
  };
}

/** Returns the parsed body. Throws when the signature is invalid or the timestamp is stale. */
export function verifyWebhook(
  source: WebhookSource,
  { headers, rawBody }: WebhookRequest,
): unknown {
  return createWebhook(source).verify(rawBody, headers as Record<string, string>);
}
