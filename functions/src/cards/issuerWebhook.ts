import { purchasesCollection } from '../../../domain/cards/purchase';
import { kidsCollection } from '../../../domain/family/kid';
import { merchantHistoriesCollection } from '../../../domain/repeatingCharges/merchantHistory';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import type { DocumentKey } from '../core/prefetch';
import { requireProvider, type Runtime } from '../core/runtime';
import { applyProviderEvents, parseSignedPayload } from '../core/webhooks';
import { applyIdentityReview } from '../family/identity';
import { type IssuerEvent, issuerEventSchema } from '../providers/issuerEvents';
import type { WebhookRequest, WebhookResponse } from '../providers/webhook';
import { getMerchantHistoryId, recordCharge } from '../repeatingCharges/recordCharge';
import { roundUpPurchase } from '../savings/roundUps';
import { applyCardShipment } from './cardOrders';
import { closeDispute } from './disputes';
import { releasePasses } from './passes';
import { changePurchaseTotals, loadOrCreatePurchase } from './purchaseLedger';
import { refundPurchase } from './refunds';

type PurchaseEvent = Extract<IssuerEvent, { purchaseId: string }>;

/** These events report what has already happened, so locks and limits do not apply. */
async function applyPurchaseEvent(
  transaction: FamilyTransaction,
  event: PurchaseEvent,
): Promise<void> {
  const purchase = await loadOrCreatePurchase(transaction, event);
  const { holdClosedBy } = purchase;
  switch (event.type) {
    case 'purchase_cleared':
      await changePurchaseTotals(transaction, purchase, {
        clearedCents: purchase.clearedCents + event.amountCents,
        holdClosedBy: holdClosedBy ?? (event.isFinal ? 'clearing' : null),
      });
      return recordCharge(transaction, purchase.id);
    case 'purchase_reversed':
      return changePurchaseTotals(transaction, purchase, {
        reversedCents: purchase.reversedCents + event.amountCents,
      });
    case 'purchase_expired':
      return changePurchaseTotals(transaction, purchase, {
        holdClosedBy: holdClosedBy ?? 'expiry',
      });
    case 'purchase_declined':
      // The card was declined at the register, so the kid's retry needs the pass.
      if (holdClosedBy === null && purchase.clearedCents === 0) {
        await releasePasses(transaction, purchase);
      }
      return changePurchaseTotals(transaction, purchase, {
        holdClosedBy: holdClosedBy ?? 'issuer_decline',
      });
    case 'purchase_refunded':
      return refundPurchase(transaction, purchase, event.amountCents);
    case 'dispute_closed':
      return closeDispute(transaction, purchase, event.result);
  }
}

async function applyIssuerEvent(transaction: FamilyTransaction, event: IssuerEvent): Promise<void> {
  if (event.type === 'identity_reviewed') return applyIdentityReview(transaction, event);
  if (event.type === 'card_shipped') return applyCardShipment(transaction, event);
  await applyPurchaseEvent(transaction, event);
  await roundUpPurchase(transaction, event.purchaseId);
}

function listEventDocuments(event: IssuerEvent): DocumentKey[] {
  if (!('purchaseId' in event)) return [];
  const keys: DocumentKey[] = [
    [purchasesCollection, event.purchaseId],
    [kidsCollection, event.kidId],
  ];
  if (event.type === 'purchase_cleared') {
    keys.push([merchantHistoriesCollection, getMerchantHistoryId(event)]);
  }
  return keys;
}

export async function handleIssuerWebhook(
  runtime: Runtime,
  request: WebhookRequest,
): Promise<WebhookResponse> {
  const cardIssuer = requireProvider(runtime, 'cardIssuer');
  const events = await parseSignedPayload(
    issuerEventSchema.array(),
    cardIssuer.parseWebhook(request),
  );
  return applyProviderEvents(runtime, events, {
    providerName: 'cardIssuer',
    prefetch: listEventDocuments,
    apply: applyIssuerEvent,
  });
}
