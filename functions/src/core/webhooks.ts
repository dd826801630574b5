import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import type { WebhookResponse } from '../providers/webhook';
import { commitFamilyChange } from './commit';
import { CommandError } from './errors';
import type { FamilyTransaction } from './FamilyTransaction';
import { deriveId } from './hashing';
import { idempotencyRecordsCollection, runOnce } from './idempotency';
import { parseInput } from './parseInput';
import type { DocumentKey } from './prefetch';
import type { Runtime } from './runtime';

/** Awaits an adapter's signature check, then validates what the adapter returned. */
export async function parseSignedPayload<Payload>(
  schema: z.ZodType<Payload>,
  verification: Promise<unknown>,
): Promise<Payload> {
  const payload = await verification.catch(() => {
    throw new CommandError('unauthenticated', 'Webhook signature, timestamp or body is invalid');
  });
  return parseInput(schema, payload);
}

interface EventHandler<Event> {
  /** Namespaces event ids, which are unique only within one provider. */
  providerName: string;
  prefetch(event: Event): DocumentKey[];
  apply(transaction: FamilyTransaction, event: Event): Promise<void>;
}

/** Commits each event once. Any failure propagates, so that the provider redelivers. */
export async function applyProviderEvents<Event extends { eventId: string; familyId: string }>(
  runtime: Runtime,
  events: readonly Event[],
  handler: EventHandler<NoInfer<Event>>,
): Promise<WebhookResponse> {
  let unmatchedEventCount = 0;
  for (const event of events) {
    const { eventId, familyId } = event;
    const recordId = deriveId(handler.providerName, eventId);
    const prefetch = [
      [idempotencyRecordsCollection, recordId] as const,
      ...handler.prefetch(event),
    ];
    try {
      await commitFamilyChange(runtime, { familyId, refId: eventId, prefetch }, (transaction) =>
        runOnce(transaction, { recordId, inputHash: null }, () =>
          handler.apply(transaction, event),
        ),
      );
    } catch (error) {
      if (!(error instanceof CommandError) || error.code !== 'not-found') throw error;
      // An event about an unknown record must not block the events after it in the same delivery.
      logger.error('Provider event matches no record', {
        providerName: handler.providerName,
        eventId,
        familyId,
      });
      unmatchedEventCount += 1;
    }
  }
  return { status: unmatchedEventCount > 0 ? 404 : 200, body: { unmatchedEventCount } };
}
