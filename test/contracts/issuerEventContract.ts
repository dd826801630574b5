import type { CardIssuer } from '../../functions/src/providers/CardIssuer';
import {
  authorizationRequestSchema,
  issuerEventSchema,
} from '../../functions/src/providers/issuerEvents';
import {
  buildIdentityRequest,
  type IssuerDriver,
  issueTestCard,
  PURCHASE,
  type PurchaseChange,
} from './issuerFixtures';
import { type SignRequest, testWebhookVerification } from './webhookContract';

const PURCHASE_CHANGES: PurchaseChange[] = [
  { type: 'purchase_cleared', amountCents: 500, isFinal: false },
  { type: 'purchase_cleared', amountCents: 1400, isFinal: true },
  { type: 'purchase_reversed', amountCents: 200 },
  { type: 'purchase_refunded', amountCents: 300 },
  { type: 'purchase_expired' },
  { type: 'purchase_declined' },
];

export function describeIssuerEventContract(cardIssuer: CardIssuer, driver: IssuerDriver) {
  async function parseEvents(signRequest: SignRequest) {
    return issuerEventSchema.array().parse(await cardIssuer.parseWebhook(signRequest()));
  }

  async function createAuthorization() {
    const { ids } = await issueTestCard(cardIssuer);
    const signRequest = await driver.requestAuthorization(ids.cardId, PURCHASE);
    const request = await cardIssuer.parseAuthorizationRequest(signRequest());
    return { ids, signRequest, request: authorizationRequestSchema.parse(request) };
  }

  describe('CardIssuer contract: authorization', () => {
    test("echoes the card order's ids with the purchase", async () => {
      const { ids, request } = await createAuthorization();
      expect(request).toMatchObject({ ...ids, ...PURCHASE });
    });

    test('formats a decline as a successful HTTP response', () => {
      const response = cardIssuer.formatAuthorizationResponse({
        approved: false,
        reason: 'unavailable',
      });
      expect(response.status).toBeLessThan(300);
    });

    test('formats an approval differently from a decline', () => {
      expect(cardIssuer.formatAuthorizationResponse({ approved: true })).not.toEqual(
        cardIssuer.formatAuthorizationResponse({ approved: false }),
      );
    });

    testWebhookVerification(
      async () => (await createAuthorization()).signRequest,
      (request) => cardIssuer.parseAuthorizationRequest(request),
    );
  });

  describe('CardIssuer contract: webhooks', () => {
    test.each(['verified', 'rejected'] as const)('parses identity result %s', async (result) => {
      const identity = buildIdentityRequest();
      const { familyId, parentId } = identity;
      const { cardholderRef } = await cardIssuer.submitIdentity(identity);
      expect(await parseEvents(await driver.reviewIdentity(identity, result))).toMatchObject([
        { type: 'identity_reviewed', familyId, parentId, cardholderRef, result },
      ]);
    });

    test('parses a shipment', async () => {
      const { familyId, cardId } = (await issueTestCard(cardIssuer, 'physical')).ids;
      expect(await parseEvents(await driver.shipCard(cardId))).toMatchObject([
        { type: 'card_shipped', familyId, cardId },
      ]);
    });

    test.each(PURCHASE_CHANGES)(
      "repeats the authorization's fields under a new eventId in %j",
      async (change) => {
        const {
          eventId,
          amountCents: _amountCents,
          ...fields
        } = (await createAuthorization()).request;
        expect(await parseEvents(await driver.changePurchase(fields.purchaseId, change))).toEqual([
          { ...fields, ...change, eventId: expect.not.stringMatching(`^${eventId}$`) },
        ]);
      },
    );

    testWebhookVerification(
      async () => driver.shipCard((await issueTestCard(cardIssuer, 'physical')).ids.cardId),
      (request) => cardIssuer.parseWebhook(request),
    );
  });

  describe('CardIssuer contract: disputes', () => {
    test('openDispute is idempotent on purchaseId', async () => {
      const { purchaseId } = (await createAuthorization()).request;
      const dispute = await cardIssuer.openDispute({ purchaseId });
      expect(await cardIssuer.openDispute({ purchaseId })).toEqual(dispute);
    });

    test.each(['won', 'lost'] as const)('parses dispute result %s', async (result) => {
      const { purchaseId } = (await createAuthorization()).request;
      await cardIssuer.openDispute({ purchaseId });
      const change = { type: 'dispute_closed', result } as const;
      expect(await parseEvents(await driver.changePurchase(purchaseId, change))).toMatchObject([
        { ...change, purchaseId },
      ]);
    });
  });
}
