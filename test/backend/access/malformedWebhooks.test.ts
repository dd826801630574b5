import fc from 'fast-check';
import { SIGNATURE_FAULTS, signWebhook, verifyWebhook } from '../../../dev/fakes/webhookSigning';
import { handleBankWebhook } from '../../../functions/src/bank/bankWebhook';
import { handleAuthorizationRequest } from '../../../functions/src/cards/authorization';
import { handleIssuerWebhook } from '../../../functions/src/cards/issuerWebhook';
import { bankEventSchema } from '../../../functions/src/providers/BankLink';
import {
  authorizationRequestSchema,
  issuerEventSchema,
} from '../../../functions/src/providers/issuerEvents';
import { createTestBackend, setUpFamily } from '../support/setup';
import { createMutationArbitrary } from './support/arbitraries';
import { runWithWritesBlocked } from './support/blockWrites';
import { invokeWebhook } from './support/http';

const EVENT = { eventId: 'event-1', familyId: 'family-1' };
const PURCHASE = {
  ...EVENT,
  kidId: 'kid-1',
  cardId: 'card-1',
  purchaseId: 'purchase-1',
  merchant: 'Corner Deli',
  mcc: '5812',
  channel: 'in_person',
  amountCents: 300,
};

// These adapters verify the signature only, so the validation under test is the product's own.
const UNVALIDATING_PROVIDERS = {
  bankLink: { parseWebhook: async (request) => verifyWebhook('bank', request) },
  cardIssuer: {
    parseWebhook: async (request) => verifyWebhook('issuer', request),
    parseAuthorizationRequest: async (request) => verifyWebhook('issuer', request),
  },
};

describe.each([
  {
    name: 'authorizeCard',
    handle: handleAuthorizationRequest,
    source: 'issuer',
    schema: authorizationRequestSchema,
    payload: PURCHASE,
  },
  {
    name: 'issuerWebhook',
    handle: handleIssuerWebhook,
    source: 'issuer',
    schema: issuerEventSchema.array(),
    payload: [
      { ...PURCHASE, type: 'purchase_cleared', isFinal: true },
      { ...PURCHASE, type: 'purchase_refunded' },
    ],
  },
  {
    name: 'bankWebhook',
    handle: handleBankWebhook,
    source: 'bank',
    schema: bankEventSchema.array(),
    payload: [{ ...EVENT, transferId: 'transfer-1', type: 'returned', returnCode: 'R01' }],
  },
])('$name', ({ handle, source, schema, payload }) => {
  let runtime;

  beforeEach(() => {
    runtime = { ...createTestBackend().runtime, providers: UNVALIDATING_PROVIDERS };
  });

  async function expectRejection(request, expectedStatus) {
    const { result: status, attemptedPaths } = await runWithWritesBlocked(() =>
      invokeWebhook((webhookRequest) => handle(runtime, webhookRequest), request),
    );
    expect({ status, attemptedPaths }).toEqual({ status: expectedStatus, attemptedPaths: [] });
  }

  test('rejects a signed, malformed payload', async () => {
    const malformedPayload = createMutationArbitrary(payload).filter(
      (candidate) => candidate !== undefined && !schema.safeParse(candidate).success,
    );

    await fc.assert(
      fc.asyncProperty(malformedPayload, (candidate) =>
        expectRejection(signWebhook(source, candidate), 400),
      ),
      { numRuns: 300 },
    );
  });

  test('rejects an eventId with a lone surrogate', async () => {
    const malformedPayload = JSON.parse(JSON.stringify(payload).replace('event-1', '\\ud800'));

    await expectRejection(signWebhook(source, malformedPayload), 400);
  });

  test('rejects a body over 1,024 KB', async () => {
    await expectRejection({ headers: {}, rawBody: Buffer.alloc(1024 * 1024 + 1) }, 400);
  });

  test.each(SIGNATURE_FAULTS)('rejects a request with a %s', async (fault) => {
    await expectRejection(signWebhook(source, payload, fault), 401);
  });

  test("rejects the other provider's signature", async () => {
    await expectRejection(signWebhook(source === 'bank' ? 'issuer' : 'bank', payload), 401);
  });

  test.each([
    ['no signature headers', { headers: {} }],
    ['no body', { rawBody: undefined }],
    ['a body other than the signed one', { rawBody: Buffer.from('{"') }],
  ])('rejects a request with %s', async (_description, overrides) => {
    await expectRejection({ ...signWebhook(source, payload), ...overrides }, 401);
  });
});

test('a merchant name that is truncated inside an emoji does not fail the purchase', async () => {
  const { family, kid } = await setUpFamily({ spendCents: 500 });

  const { approved } = await family.authorizePurchase(kid, 300, { merchant: 'Pizza \ud83c' });

  expect(approved).toBe(true);
});
