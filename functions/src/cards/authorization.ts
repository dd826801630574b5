import * as logger from 'firebase-functions/logger';
import { cardsCollection } from '../../../domain/cards/card';
import { decidePurchase } from '../../../domain/cards/decision';
import type { Decline } from '../../../domain/cards/decline';
import { getDeclineFix } from '../../../domain/cards/declineFix';
import { describeDecline } from '../../../domain/cards/declineText';
import { limitsCollection } from '../../../domain/cards/limits';
import {
  getChargedCents,
  getHoldCents,
  type Purchase,
  purchasesCollection,
} from '../../../domain/cards/purchase';
import { kidsCollection } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { notifyMember, notifySubscribedParents } from '../alerts/notify';
import { commitFamilyChange, type CommitOptions } from '../core/commit';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import { requireProvider, type Runtime } from '../core/runtime';
import { parseSignedPayload } from '../core/webhooks';
import { type AuthorizationRequest, authorizationRequestSchema } from '../providers/issuerEvents';
import type { WebhookRequest, WebhookResponse } from '../providers/webhook';
import {
  changePurchaseTotals,
  getEntryFields,
  loadOrCreatePurchase,
  updatePurchase,
} from './purchaseLedger';
import { loadSpendingState } from './spendingState';

// Issuers wait 2 to 4 seconds for a decision.
const DECISION_TIMEOUT_MS = 1800;

type RecordedDecision = Purchase['decisions'][number];

async function recordDecline(
  transaction: FamilyTransaction,
  purchase: Purchase,
  decline: Decline,
): Promise<void> {
  const state = await loadSpendingState(transaction, purchase.kidId);
  updatePurchase(transaction, purchase.id, {
    decline,
    needsAttention: getDeclineFix(decline, state) !== null,
  });
  await postEntry(transaction, {
    ...getEntryFields(purchase),
    kind: 'decline',
    amountCents: 0,
    decline,
  });

  const { kid } = state;
  if (kid.status === 'removed') return;
  const { explanation, remedy } = describeDecline(decline);
  const reference = { refType: 'purchase', refId: purchase.id } as const;
  notifyMember(transaction, kid.id, {
    ...reference,
    title: `Your card was declined at ${purchase.merchant}`,
    body: `${explanation}. ${remedy}.`,
  });
  await notifySubscribedParents(
    transaction,
    { type: 'declined' },
    {
      ...reference,
      title: `${kid.firstName}'s card was declined`,
      body: `${formatCents(decline.attemptedCents)} at ${purchase.merchant}. ${explanation}.`,
    },
  );
}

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
  const decision = decidePurchase(
    {
      // Less than the requested amount only when a clearing or reversal arrived first.
      amountCents: getHoldCents({ ...purchase, authorizedCents }) - getHoldCents(purchase),
      chargedCents: getChargedCents(purchase),
      category: purchase.category,
      channel: purchase.channel,
      cardState: card?.kidId === purchase.kidId ? card.state : 'cancelled',
    },
    // An increment counts toward the purchase's own day, so that day's totals are the ones to check.
    { ...(await loadSpendingState(transaction, purchase.kidId)), today: purchase.day },
  );
  if (decision.approved) await changePurchaseTotals(transaction, purchase, { authorizedCents });
  else await recordDecline(transaction, purchase, decision.decline);

  const reason = decision.approved ? undefined : decision.decline.reason;
  const recordedDecision = { eventId: request.eventId, approved: decision.approved, reason };
  updatePurchase(transaction, purchase.id, {
    decisions: [...purchase.decisions, recordedDecision],
  });
  return recordedDecision;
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
  const options: CommitOptions = {
    familyId: request.familyId,
    refId: request.eventId,
    timeoutMs: DECISION_TIMEOUT_MS,
    prefetch: [
      [purchasesCollection, request.purchaseId],
      [cardsCollection, request.cardId],
      [kidsCollection, request.kidId],
      [limitsCollection, request.kidId],
    ],
  };

  try {
    const { approved, reason } = await commitFamilyChange(runtime, options, (transaction) =>
      authorizePurchase(transaction, request),
    );
    return cardIssuer.formatAuthorizationResponse({ approved, reason });
  } catch (error) {
    // An explicit decline, because some issuers treat an HTTP error as an approval.
    logger.error('Authorization failed and was declined', error, { eventId: request.eventId });
    return cardIssuer.formatAuthorizationResponse({ approved: false, reason: 'unavailable' });
  }
}
