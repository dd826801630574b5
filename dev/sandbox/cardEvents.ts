import type { IssuerEvent } from '../../functions/src/providers/issuerEvents';
import type { FakeCardIssuer } from '../fakes/FakeCardIssuer';
import { ProviderRequestError } from '../fakes/records';
import type { DeliveryResult, PostBody, PostResults } from './api';
import type { Sandbox } from './createSandbox';
import { deliverEvent, publishEvent } from './eventDelivery';

function getCard(
  { cardIssuer }: Sandbox,
  {
    familyId,
    kidId,
    cardType,
  }: Pick<PostBody<'/card/purchase'>, 'familyId' | 'kidId' | 'cardType'>,
): ReturnType<FakeCardIssuer['getCard']> {
  const card = cardIssuer.getLatestCard(kidId, cardType);
  if (card.familyId !== familyId) {
    throw new ProviderRequestError(`kidId "${kidId}" does not belong to familyId "${familyId}"`);
  }
  return card;
}

function createPurchase(sandbox: Sandbox, body: PostBody<'/card/purchase'>): string {
  const merchantFields = { merchant: body.merchant, mcc: String(body.mcc), channel: body.channel };
  return sandbox.cardIssuer.purchases.createPurchase(getCard(sandbox, body), merchantFields);
}

export async function authorizePurchase(
  sandbox: Sandbox,
  body: PostBody<'/card/purchase'>,
): Promise<PostResults['/card/purchase']> {
  const { cardIssuer } = sandbox;
  const purchaseId = createPurchase(sandbox, body);
  const request = cardIssuer.purchases.requestAuthorization(purchaseId, body.amountCents);
  const response = await sandbox.sendWebhook(
    'authorizeCard',
    cardIssuer.signAuthorization(request),
  );
  const { events, ...decision } = cardIssuer.purchases.completeAuthorization(request, response);
  for (const event of events) await publishEvent(sandbox, { source: 'issuer', event });
  return { ...decision, purchaseId };
}

function createPurchaseEvent(
  { cardIssuer: { purchases } }: Sandbox,
  { purchaseId, event, amountCents, isFinal }: PostBody<'/card/event'>,
): IssuerEvent {
  switch (event) {
    case 'clear':
      return purchases.clearPurchase(purchaseId, { amountCents, isFinal });
    case 'reverse':
      return purchases.reversePurchase(purchaseId, amountCents);
    case 'expire':
      return purchases.expirePurchase(purchaseId);
    case 'refund':
      return purchases.refundPurchase(purchaseId, amountCents);
    case 'decline':
      return purchases.declinePurchase(purchaseId);
  }
}

/** An `eventId` that the purchase has already used redelivers that event. */
export async function raisePurchaseEvent(
  sandbox: Sandbox,
  body: PostBody<'/card/event'>,
): Promise<DeliveryResult> {
  const { purchaseId, eventId, delivery = 'normal' } = body;
  const existingRecord = sandbox.state.eventRecords.find(
    ({ event }) =>
      event.eventId === eventId && 'purchaseId' in event && event.purchaseId === purchaseId,
  );
  if (existingRecord) return deliverEvent(sandbox, existingRecord, delivery);

  const event = createPurchaseEvent(sandbox, body);
  if (eventId) event.eventId = eventId;
  return publishEvent(sandbox, { source: 'issuer', event }, delivery);
}

/** Clears or refunds a purchase that has no authorization. */
export async function forcePurchaseEvent(
  sandbox: Sandbox,
  body: PostBody<'/card/force'>,
): Promise<PostResults['/card/force']> {
  const purchaseId = createPurchase(sandbox, body);
  return { ...(await raisePurchaseEvent(sandbox, { ...body, purchaseId })), purchaseId };
}

/** A won dispute is followed by a refund of the purchase. */
export async function closeDispute(
  sandbox: Sandbox,
  { purchaseId, result, delivery }: PostBody<'/card/dispute'>,
): Promise<DeliveryResult> {
  const event = sandbox.cardIssuer.purchases.closeDispute(purchaseId, result);
  const deliveryResult = await publishEvent(sandbox, { source: 'issuer', event }, delivery);
  if (result === 'won')
    await raisePurchaseEvent(sandbox, { purchaseId, event: 'refund', delivery });
  return deliveryResult;
}

export async function shipCard(
  sandbox: Sandbox,
  { familyId, kidId, delivery }: PostBody<'/card/ship'>,
): Promise<PostResults['/card/ship']> {
  const { cardId, last4 } = getCard(sandbox, { familyId, kidId, cardType: 'physical' });
  const event = sandbox.cardIssuer.shipCard(cardId);
  return { ...(await publishEvent(sandbox, { source: 'issuer', event }, delivery)), last4 };
}
