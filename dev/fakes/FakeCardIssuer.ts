import { randomInt } from 'node:crypto';
import type {
  CardCredentials,
  CardIssuer,
  CardOrder,
  IdentityRequest,
  IdentitySubmission,
  IssuedCard,
  IssuerCardState,
} from '../../functions/src/providers/CardIssuer';
import type {
  AuthorizationRequest,
  IssuerEvent,
  IssuerEventOf,
} from '../../functions/src/providers/issuerEvents';
import type { WebhookRequest } from '../../functions/src/providers/webhook';
import { type IssuerPurchase, IssuerPurchases } from './IssuerPurchases';
import { generateRef, ProviderRequestError, requireRecord } from './records';
import { issuerWebhookCodec } from './webhookCodecs';
import { type SignatureFault, signWebhook } from './webhookSigning';

type Cardholder = IdentitySubmission & Pick<IdentityRequest, 'familyId' | 'parentId'>;

interface IssuerCard extends CardOrder, IssuedCard {
  state: IssuerCardState | 'inactive';
  isShipped: boolean;
  credentials: CardCredentials;
}

interface IssuerState {
  /** Keyed by idempotency key. */
  cardholders: Record<string, Cardholder>;
  /** Keyed by `issuerCardRef`. */
  cards: Record<string, IssuerCard>;
  /** Keyed by `purchaseId`. */
  purchases: Record<string, IssuerPurchase>;
}

const CARD_LIFETIME_YEARS = 4;

function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

function getIssuerCardRef(cardId: string): string {
  return `card_${cardId}`;
}

function createCard(order: CardOrder): IssuerCard {
  const number = `400000${generateDigits(10)}`;
  const expiry = `12/${(new Date().getUTCFullYear() + CARD_LIFETIME_YEARS) % 100}`;
  return {
    ...order,
    issuerCardRef: getIssuerCardRef(order.cardId),
    last4: number.slice(-4),
    state: order.type === 'virtual' ? 'active' : 'inactive',
    isShipped: false,
    credentials: { number, expiry, cvv: generateDigits(3) },
  };
}

/** Methods that return an event update the issuer's records and deliver nothing. */
export class FakeCardIssuer implements CardIssuer {
  readonly parseAuthorizationRequest = issuerWebhookCodec.parseAuthorizationRequest;
  readonly formatAuthorizationResponse = issuerWebhookCodec.formatAuthorizationResponse;
  readonly parseWebhook = issuerWebhookCodec.parseWebhook;
  readonly purchases: IssuerPurchases;

  constructor(readonly state: IssuerState = { cardholders: {}, cards: {}, purchases: {} }) {
    this.purchases = new IssuerPurchases(state.purchases);
  }

  async submitIdentity({
    idempotencyKey,
    familyId,
    parentId,
  }: IdentityRequest): Promise<IdentitySubmission> {
    const { cardholderRef, status } = (this.state.cardholders[idempotencyKey] ??= {
      familyId,
      parentId,
      cardholderRef: generateRef('cardholder'),
      status: 'pending',
    });
    return { cardholderRef, status };
  }

  async issueCard(order: CardOrder): Promise<IssuedCard> {
    const card = (this.state.cards[getIssuerCardRef(order.cardId)] ??= createCard(order));
    return { issuerCardRef: card.issuerCardRef, last4: card.last4 };
  }

  async setCardState(request: { issuerCardRef: string; state: IssuerCardState }): Promise<void> {
    const card = requireRecord(this.state.cards, 'issuerCardRef', request.issuerCardRef);
    if (card.state !== 'cancelled') card.state = request.state;
  }

  async getCardCredentials({ issuerCardRef }: { issuerCardRef: string }): Promise<CardCredentials> {
    return requireRecord(this.state.cards, 'issuerCardRef', issuerCardRef).credentials;
  }

  async openDispute({ purchaseId }: { purchaseId: string }): Promise<{ disputeRef: string }> {
    const purchase = this.purchases.getPurchase(purchaseId);
    purchase.dispute ??= { disputeRef: generateRef('dispute'), status: 'open' };
    return { disputeRef: purchase.dispute.disputeRef };
  }

  getCard(cardId: string): IssuerCard {
    return requireRecord(this.state.cards, 'issuerCardRef', getIssuerCardRef(cardId));
  }

  /** Returns the kid's most recently issued card of `type`, whatever its state. */
  getLatestCard(kidId: string, type: CardOrder['type'] = 'virtual'): IssuerCard {
    const latestCard = Object.values(this.state.cards).findLast(
      (card) => card.kidId === kidId && card.type === type,
    );
    if (!latestCard) throw new ProviderRequestError(`kidId "${kidId}" has no ${type} card`);
    return latestCard;
  }

  /** Reviews the identity of `parentId`, or by default the family's latest submission. */
  reviewIdentity(
    familyId: string,
    result: 'verified' | 'rejected',
    parentId?: string,
  ): IssuerEventOf<'identity_reviewed'> {
    const cardholder = Object.values(this.state.cardholders).findLast(
      (candidate) =>
        candidate.familyId === familyId && (!parentId || candidate.parentId === parentId),
    );
    if (!cardholder) throw new ProviderRequestError(`familyId "${familyId}" submitted no identity`);
    cardholder.status = result;
    return {
      type: 'identity_reviewed',
      eventId: generateRef('event'),
      familyId,
      parentId: cardholder.parentId,
      cardholderRef: cardholder.cardholderRef,
      result,
    };
  }

  shipCard(cardId: string): IssuerEventOf<'card_shipped'> {
    const card = this.getCard(cardId);
    if (card.type !== 'physical') throw new ProviderRequestError(`Card "${cardId}" is virtual`);
    card.isShipped = true;
    return { type: 'card_shipped', eventId: generateRef('event'), familyId: card.familyId, cardId };
  }

  signAuthorization(request: AuthorizationRequest, fault?: SignatureFault): WebhookRequest {
    return signWebhook('issuer', request, fault);
  }

  signEvents(events: IssuerEvent[], fault?: SignatureFault): WebhookRequest {
    return signWebhook('issuer', events, fault);
  }
}
