import { randomUUID } from 'node:crypto';
import type {
  CardIssuer,
  CardOrder,
  IdentityRequest,
} from '../../functions/src/providers/CardIssuer';
import type { SignRequest } from './webhookContract';

export const PURCHASE = {
  amountCents: 1200,
  merchant: 'Corner Market',
  mcc: '5411',
  channel: 'online',
} as const;

export type PurchaseChange =
  | { type: 'purchase_cleared'; amountCents: number; isFinal: boolean }
  | { type: 'purchase_reversed' | 'purchase_refunded'; amountCents: number }
  | { type: 'purchase_expired' | 'purchase_declined' }
  | { type: 'dispute_closed'; result: 'won' | 'lost' };

/** Makes things happen on the issuer's side, and returns the resulting request. */
export interface IssuerDriver {
  reviewIdentity(identity: IdentityRequest, result: 'verified' | 'rejected'): Promise<SignRequest>;
  shipCard(cardId: string): Promise<SignRequest>;
  requestAuthorization(cardId: string, purchase: typeof PURCHASE): Promise<SignRequest>;
  changePurchase(purchaseId: string, change: PurchaseChange): Promise<SignRequest>;
}

const ADDRESS = { line1: '1 Main Street', city: 'Denver', state: 'CO', zip: '80202' };

export function buildIdentityRequest(): IdentityRequest {
  return {
    idempotencyKey: randomUUID(),
    familyId: randomUUID(),
    parentId: randomUUID(),
    legalName: 'Sam Lee',
    dob: '1985-06-15',
    address: ADDRESS,
    idLast4: '1234',
  };
}

export async function issueTestCard(cardIssuer: CardIssuer, type: CardOrder['type'] = 'virtual') {
  const identity = buildIdentityRequest();
  const { cardholderRef } = await cardIssuer.submitIdentity(identity);
  const ids = { familyId: identity.familyId, kidId: randomUUID(), cardId: randomUUID() };
  const order = { ...ids, cardholderRef, type, nameOnCard: 'Max', shippingAddress: ADDRESS };
  return { ids, order, ...(await cardIssuer.issueCard(order)) };
}
