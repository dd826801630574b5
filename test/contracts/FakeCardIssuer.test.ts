import { FakeCardIssuer } from '../../dev/fakes/FakeCardIssuer';
import type { IssuerEvent } from '../../functions/src/providers/issuerEvents';
import { describeCardIssuerContract } from './cardIssuerContract';
import type { PurchaseChange } from './issuerFixtures';
import type { SignRequest } from './webhookContract';

const issuer = new FakeCardIssuer();
const { purchases } = issuer;

function createSigner(event: IssuerEvent): SignRequest {
  return (fault) => issuer.signEvents([event], fault);
}

function createPurchaseEvent(purchaseId: string, change: PurchaseChange) {
  switch (change.type) {
    case 'purchase_cleared':
      return purchases.clearPurchase(purchaseId, change);
    case 'purchase_reversed':
      return purchases.reversePurchase(purchaseId, change.amountCents);
    case 'purchase_refunded':
      return purchases.refundPurchase(purchaseId, change.amountCents);
    case 'purchase_expired':
      return purchases.expirePurchase(purchaseId);
    case 'purchase_declined':
      return purchases.declinePurchase(purchaseId);
    case 'dispute_closed':
      return purchases.closeDispute(purchaseId, change.result);
  }
}

describeCardIssuerContract(issuer, {
  getCardState: async (cardId) => issuer.getCard(cardId).state,
  reviewIdentity: async ({ familyId }, result) =>
    createSigner(issuer.reviewIdentity(familyId, result)),
  shipCard: async (cardId) => createSigner(issuer.shipCard(cardId)),
  changePurchase: async (purchaseId, change) =>
    createSigner(createPurchaseEvent(purchaseId, change)),
  async requestAuthorization(cardId, purchase) {
    const purchaseId = purchases.createPurchase(issuer.getCard(cardId), purchase);
    const request = purchases.requestAuthorization(purchaseId, purchase.amountCents);
    return (fault) => issuer.signAuthorization(request, fault);
  },
});
