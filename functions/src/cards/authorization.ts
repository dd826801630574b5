import * as logger from 'firebase-functions/logger';
import { cardsCollection } from '../../../domain/cards/card';
import { decidePurchase } from '../../../domain/cards/decision';
import { limitsCollection } from '../../../domain/cards/limits';
import {
  getChargedCents,
  getHoldCents,
  type Purchase,
  purchasesCollection,
} from '../../../domain/cards/purchase';
import { kidsCollection } from '../../../domain/family/kid';
import { listAlertRuleDocuments } from '../alerts/subscriptions';
import { commitFamilyChange, type CommitOptions } from '../core/commit';
import { runInFamilyQueue } from '../core/familyQueue';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { requireProvider, type Runtime } from '../core/runtime';
import { parseSignedPayload } from '../core/webhooks';
import { type AuthorizationRequest, authorizationRequestSchema } from '../providers/issuerEvents';
import type { WebhookRequest, WebhookResponse } from '../providers/webhook';
import { recordDecline } from './declines';
import { consumePass } from './passes';
import { changePurchaseTotals, loadOrCreatePurchase, updatePurchase } from './purchaseLedger';
import { loadSpendingState } from './spendingState';

// Issuers wait 2 to 4 seconds for a decision.
const DECISION_TIMEOUT_MS = 1800;

type RecordedDecision = Purchase['decisions'][number];

async function authorizePurchase(
  transaction: FamilyTransaction,
  request: AuthorizationRequest,
): Promise<RecordedDecision> {
  const purchase = await loadOrCreatePurchase(transaction, request);
  const earlierDecision = purchase.decisions.find(({ eventId }) => eventId === request.eventId);
  if (earlierDecision) return earlierDecision;
  // A closed hold reserves nothing, so an approval would bypass the balance and every limit.
  if (purchase.holdClosedBy !== null) return { eventId: request.eventId, approved: false };

  const card = await transaction.get(cardsCollection, request.cardId);
  const authorizedCents = purchase.authorizedCents + request.amountCents;
  // Less than the requested amount only when a clearing or reversal arrived first.
  const amountCents = getHoldCents({ ...purchase, authorizedCents }) - getHoldCents(purchase);
  const state = await loadSpendingState(transaction, purchase.kidId);
  const decision = decidePurchase(
    {
      amountCents,
      purchaseId: purchase.id,
      merchant: purchase.merchant,
      chargedCents: getChargedCents(purchase),
      category: purchase.category,
      channel: purchase.channel,
      cardState: card?.kidId === purchase.kidId ? card.state : 'cancelled',
    },
    // An increment counts toward the purchase's own day, so that day's totals are the ones to check.
    { ...state, today: purchase.day },
  );
  if (decision.approved) await changePurchaseTotals(transaction, purchase, { authorizedCents });
  else await recordDecline(transaction, purchase, decision.decline);

  // A $0 card verification leaves the pass for the charge that follows it.
  if (decision.approved && decision.pass && request.amountCents > 0) {
    const { requestId } = decision.pass;
    consumePass(transaction, state.limits, { requestId, purchaseId: purchase.id });
  }

  const reason = decision.approved ? undefined : decision.decline.reason;
  const recordedDecision = { eventId: request.eventId, approved: decision.approved, reason };
  updatePurchase(transaction, purchase.id, {
    decisions: [...purchase.decisions, recordedDecision],
  });
  return recordedDecision;
}

function commitDecision(
  runtime: Runtime,
  request: AuthorizationRequest,
): Promise<RecordedDecision> {
  const deadlineMs = performance.now() + DECISION_TIMEOUT_MS;
  const options: CommitOptions = {
    familyId: request.familyId,
    refId: request.eventId,
    prefetch: [
      [purchasesCollection, request.purchaseId],
      [cardsCollection, request.cardId],
      [kidsCollection, request.kidId],
      [limitsCollection, request.kidId],
      ...listAlertRuleDocuments(request.familyId, 'purchase'),
      ...listAlertRuleDocuments(request.familyId, 'declined'),
    ],
  };
  return runInFamilyQueue(runtime, request.familyId, () => {
    const timeoutMs = Math.max(0, deadlineMs - performance.now());
    return commitFamilyChange(runtime, { ...options, timeoutMs }, (transaction) =>
      authorizePurchase(transaction, request),
    );
  });
}

export async function handleAuthorizationRequest(
  runtime: Runtime,
  httpRequest: WebhookRequest,
): Promise<WebhookResponse> {
  const cardIssuer = requireProvider(runtime, 'cardIssuer');
  const request = await parseSignedPayload(
    authorizationRequestSchema,
    cardIssuer.parseAuthorizationRequest(httpRequest),
  );

  try {
    const { approved, reason } = await commitDecision(runtime, request);
    return cardIssuer.formatAuthorizationResponse({ approved, reason });
  } catch (error) {
    // An explicit decline, because some issuers treat an HTTP error as an approval.
    logger.error('Authorization failed and was declined', error, { eventId: request.eventId });
    return cardIssuer.formatAuthorizationResponse({ approved: false, reason: 'unavailable' });
  }
}
