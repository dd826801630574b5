import { z } from 'zod';
import { type Cents, sumCents } from '../../domain/money/cents';
import type {
  AuthorizationRequest,
  IssuerEventOf,
} from '../../functions/src/providers/issuerEvents';
import type { WebhookResponse } from '../../functions/src/providers/webhook';
import { generateRef, ProviderRequestError, requireRecord } from './records';

type EventFields = Omit<AuthorizationRequest, 'amountCents'>;

export interface IssuerPurchase {
  fields: Omit<EventFields, 'eventId'>;
  /** The total of all authorization requests, approved or not. */
  requestedCents: Cents;
  heldCents: Cents;
  clearedCents: Cents;
  refundedCents: Cents;
  /** True after a final clearing, an expiry or a decline. */
  isHoldClosed: boolean;
  isDeclined: boolean;
  dispute: { disputeRef: string; status: 'open' | 'won' | 'lost' } | null;
}

const decisionSchema = z.object({ approved: z.boolean(), reason: z.string().optional() });

type AuthorizationResult = z.infer<typeof decisionSchema> & {
  /** The `purchase_declined` event that follows an authorization without an approval. */
  events: IssuerEventOf<'purchase_declined'>[];
};

/** The issuer's record of purchases. Methods that return an event deliver nothing. */
export class IssuerPurchases {
  constructor(private readonly purchasesById: Record<string, IssuerPurchase>) {}

  getPurchase(purchaseId: string): IssuerPurchase {
    return requireRecord(this.purchasesById, 'purchaseId', purchaseId);
  }

  /** Returns the `purchaseId`. Clearing or refunding it without an authorization forces it. */
  createPurchase(
    { familyId, kidId, cardId }: Pick<EventFields, 'familyId' | 'kidId' | 'cardId'>,
    {
      merchant,
      mcc,
      channel = 'in_person',
    }: Pick<EventFields, 'merchant' | 'mcc'> & Partial<Pick<EventFields, 'channel'>>,
  ): string {
    const purchaseId = generateRef('purchase');
    this.purchasesById[purchaseId] = {
      fields: { familyId, kidId, cardId, purchaseId, merchant, mcc, channel },
      requestedCents: 0,
      heldCents: 0,
      clearedCents: 0,
      refundedCents: 0,
      isHoldClosed: false,
      isDeclined: false,
      dispute: null,
    };
    return purchaseId;
  }

  /** A second request for the same purchase is an incremental authorization. */
  requestAuthorization(purchaseId: string, amountCents: Cents): AuthorizationRequest {
    this.getPurchase(purchaseId).requestedCents += amountCents;
    return { ...this.createEventFields(purchaseId), amountCents };
  }

  /** Call once per request. A null `response` is a timeout. */
  completeAuthorization(
    { purchaseId, amountCents }: AuthorizationRequest,
    response: WebhookResponse | null,
  ): AuthorizationResult {
    const purchase = this.getPurchase(purchaseId);
    const decision =
      response?.status === 200
        ? decisionSchema.parse(response.body)
        : { approved: false, reason: 'unavailable' };
    if (decision.approved && !purchase.isHoldClosed) purchase.heldCents += amountCents;
    // A declined increment leaves the earlier approval in force.
    const hasApproval = decision.approved || purchase.heldCents > 0;
    return { ...decision, events: hasApproval ? [] : [this.declinePurchase(purchaseId)] };
  }

  /** `amountCents` defaults to the whole hold or, with no hold left, to the requested amount. */
  clearPurchase(
    purchaseId: string,
    options: { amountCents?: Cents; isFinal?: boolean } = {},
  ): IssuerEventOf<'purchase_cleared'> {
    const purchase = this.getPurchase(purchaseId);
    const { amountCents = purchase.heldCents || purchase.requestedCents, isFinal = true } = options;
    purchase.clearedCents += amountCents;
    purchase.heldCents = Math.max(purchase.heldCents - amountCents, 0);
    if (isFinal) this.closeHold(purchaseId);
    return {
      ...this.createEventFields(purchaseId),
      type: 'purchase_cleared',
      amountCents,
      isFinal,
    };
  }

  /** `amountCents` defaults to the whole hold. */
  reversePurchase(
    purchaseId: string,
    amountCents: Cents = this.getPurchase(purchaseId).heldCents,
  ): IssuerEventOf<'purchase_reversed'> {
    const purchase = this.getPurchase(purchaseId);
    purchase.heldCents = Math.max(purchase.heldCents - amountCents, 0);
    return { ...this.createEventFields(purchaseId), type: 'purchase_reversed', amountCents };
  }

  expirePurchase(purchaseId: string): IssuerEventOf<'purchase_expired'> {
    this.closeHold(purchaseId);
    return { ...this.createEventFields(purchaseId), type: 'purchase_expired' };
  }

  declinePurchase(purchaseId: string): IssuerEventOf<'purchase_declined'> {
    this.closeHold(purchaseId);
    this.getPurchase(purchaseId).isDeclined = true;
    return { ...this.createEventFields(purchaseId), type: 'purchase_declined' };
  }

  /** `refundCents` defaults to the part of the purchase that is not yet refunded. */
  refundPurchase(purchaseId: string, refundCents?: Cents): IssuerEventOf<'purchase_refunded'> {
    const purchase = this.getPurchase(purchaseId);
    const purchaseCents = purchase.clearedCents || purchase.requestedCents;
    const amountCents = refundCents ?? Math.max(purchaseCents - purchase.refundedCents, 0);
    purchase.refundedCents += amountCents;
    return { ...this.createEventFields(purchaseId), type: 'purchase_refunded', amountCents };
  }

  /** Moves no money. Follow a won dispute with `refundPurchase`. */
  closeDispute(purchaseId: string, result: 'won' | 'lost'): IssuerEventOf<'dispute_closed'> {
    const { dispute } = this.getPurchase(purchaseId);
    if (dispute?.status !== 'open') {
      throw new ProviderRequestError(`Purchase "${purchaseId}" has no open dispute`);
    }
    dispute.status = result;
    return { ...this.createEventFields(purchaseId), type: 'dispute_closed', result };
  }

  getFamilyTotals(familyId: string): Record<'heldCents' | 'clearedCents' | 'refundedCents', Cents> {
    const purchases = Object.values(this.purchasesById).filter(
      ({ fields }) => fields.familyId === familyId,
    );
    return {
      heldCents: sumCents(purchases.map(({ heldCents }) => heldCents)),
      clearedCents: sumCents(purchases.map(({ clearedCents }) => clearedCents)),
      refundedCents: sumCents(purchases.map(({ refundedCents }) => refundedCents)),
    };
  }

  private closeHold(purchaseId: string): void {
    const purchase = this.getPurchase(purchaseId);
    purchase.heldCents = 0;
    purchase.isHoldClosed = true;
  }

  private createEventFields(purchaseId: string): EventFields {
    return { ...this.getPurchase(purchaseId).fields, eventId: generateRef('event') };
  }
}
