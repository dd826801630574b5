import { transfersCollection } from '../../../domain/bank/transfer';
import { requireProvider, type Runtime } from '../core/runtime';
import { applyProviderEvents, parseSignedPayload } from '../core/webhooks';
import { bankEventSchema } from '../providers/BankLink';
import type { WebhookRequest, WebhookResponse } from '../providers/webhook';
import { applyTransferOutcome } from './transferOutcomes';

export async function handleBankWebhook(
  runtime: Runtime,
  request: WebhookRequest,
): Promise<WebhookResponse> {
  const bankLink = requireProvider(runtime, 'bankLink');
  const events = await parseSignedPayload(bankEventSchema.array(), bankLink.parseWebhook(request));
  return applyProviderEvents(runtime, events, {
    providerName: 'bankLink',
    prefetch: ({ transferId }) => [[transfersCollection, transferId]],
    apply: applyTransferOutcome,
  });
}
