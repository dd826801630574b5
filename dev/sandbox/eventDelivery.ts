import pRetry from 'p-retry';
import { signWebhook } from '../fakes/webhookSigning';
import type { DeliveryMode, DeliveryResult, EventRecord, ProviderEvent } from './api';
import type { Sandbox } from './createSandbox';

const RETRY_OPTIONS = { retries: 5, minTimeout: 250 };

export function findEventRecord({ state }: Sandbox, eventId: string): EventRecord | undefined {
  return state.eventRecords.findLast(({ event }) => event.eventId === eventId);
}

/** Sends the recorded event, and redelivers it with backoff while the webhook returns 5xx. */
export async function deliverEvent(
  sandbox: Sandbox,
  record: EventRecord,
  mode: DeliveryMode,
): Promise<DeliveryResult> {
  const { source, event } = record;
  if (mode === 'withheld') return { eventId: event.eventId, webhookStatus: null };

  await pRetry(async () => {
    const request = signWebhook(source, [event], mode === 'normal' ? undefined : mode);
    const { status } = await sandbox.sendWebhook(`${source}Webhook`, request);
    record.webhookStatus = status;
    if (status >= 500)
      throw new Error(`${source}Webhook returned HTTP ${status} for ${event.type}`);
  }, RETRY_OPTIONS);
  return { eventId: event.eventId, webhookStatus: record.webhookStatus };
}

/** Records the event for later redelivery, and delivers it. */
export function publishEvent(
  sandbox: Sandbox,
  providerEvent: ProviderEvent,
  mode: DeliveryMode = 'normal',
): Promise<DeliveryResult> {
  const record = { ...providerEvent, webhookStatus: null };
  sandbox.state.eventRecords.push(record);
  return deliverEvent(sandbox, record, mode);
}
