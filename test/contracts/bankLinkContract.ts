import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import {
  type BankEvent,
  bankEventSchema,
  type BankLink,
} from '../../functions/src/providers/BankLink';
import { type SignRequest, testWebhookVerification } from './webhookContract';

interface BankDriver {
  /** Picks the same account on the hosted page each time, and returns the `publicToken`. */
  completeLinkSession(url: string): Promise<string>;
  raiseTransferEvent(
    transferId: string,
    type: BankEvent['type'],
    returnCode?: string,
  ): Promise<SignRequest>;
}

export function describeBankLinkContract(bankLink: BankLink, driver: BankDriver) {
  const familyId = randomUUID();

  async function createPublicToken() {
    const { url } = await bankLink.createLinkSession({ familyId, returnUrl: 'pennyburrow://bank' });
    return driver.completeLinkSession(url);
  }

  async function linkAccount() {
    const account = await bankLink.exchangePublicToken({
      familyId,
      publicToken: await createPublicToken(),
    });
    assert(account, 'exchangePublicToken returned null for a valid publicToken');
    return account;
  }

  async function createPendingTransfer(direction: 'in' | 'out' = 'in') {
    const { accessToken } = await linkAccount();
    const request = {
      transferId: randomUUID(),
      familyId,
      accessToken,
      direction,
      amountCents: 5000,
    };
    const submission = await bankLink.createTransfer(request);
    assert(submission.status === 'pending', 'createTransfer failed for a valid request');
    return { request, transferId: request.transferId, providerRef: submission.providerRef };
  }

  describe('BankLink contract: linking', () => {
    test('exchanges a public token for an account', async () => {
      expect(await linkAccount()).toEqual({
        providerRef: expect.any(String),
        accessToken: expect.any(String),
        nickname: expect.any(String),
        last4: expect.stringMatching(/^\d{4}$/),
      });
    });

    test('returns the same providerRef when an account is linked again', async () => {
      expect((await linkAccount()).providerRef).toBe((await linkAccount()).providerRef);
    });

    test('returns null for an unknown public token', async () => {
      expect(await bankLink.exchangePublicToken({ familyId, publicToken: 'unknown' })).toBeNull();
    });

    test('returns null for a public token that another family exchanged', async () => {
      const publicToken = await createPublicToken();
      await bankLink.exchangePublicToken({ familyId, publicToken });
      expect(
        await bankLink.exchangePublicToken({ familyId: randomUUID(), publicToken }),
      ).toBeNull();
    });
  });

  describe('BankLink contract: transfers', () => {
    test.each(['in', 'out'] as const)(
      'is idempotent on transferId for direction %s',
      async (direction) => {
        const { request, providerRef } = await createPendingTransfer(direction);
        expect(await bankLink.createTransfer(request)).toEqual({ status: 'pending', providerRef });
      },
    );

    test('reports an invalid accessToken as a definite failure', async () => {
      const submission = await bankLink.createTransfer({
        transferId: randomUUID(),
        familyId,
        accessToken: 'invalid',
        direction: 'in',
        amountCents: 5000,
      });
      expect(submission.status).toBe('failed');
    });

    test('cancels a pending transfer idempotently', async () => {
      const { providerRef } = await createPendingTransfer();
      expect(await bankLink.cancelTransfer({ providerRef })).toEqual({ isCancelled: true });
      expect(await bankLink.cancelTransfer({ providerRef })).toEqual({ isCancelled: true });
    });

    test('does not cancel a settled transfer', async () => {
      const { transferId, providerRef } = await createPendingTransfer();
      await driver.raiseTransferEvent(transferId, 'settled');
      expect(await bankLink.cancelTransfer({ providerRef })).toEqual({ isCancelled: false });
    });
  });

  describe('BankLink contract: webhooks', () => {
    test.each([
      { type: 'settled', returnCode: undefined },
      { type: 'failed', returnCode: 'R01' },
      { type: 'returned', returnCode: 'R10' },
    ] as const)('parses a $type event', async ({ type, returnCode }) => {
      const { transferId } = await createPendingTransfer();
      const signRequest = await driver.raiseTransferEvent(transferId, type, returnCode);
      const events = bankEventSchema.array().parse(await bankLink.parseWebhook(signRequest()));
      expect(events).toEqual([
        { eventId: expect.any(String), familyId, transferId, type, returnCode },
      ]);
    });

    test('gives each event of a transfer its own eventId', async () => {
      const { transferId } = await createPendingTransfer();
      const signSettlement = await driver.raiseTransferEvent(transferId, 'settled');
      const signReturn = await driver.raiseTransferEvent(transferId, 'returned', 'R01');
      const [settlementEvent] = await bankLink.parseWebhook(signSettlement());
      const [returnEvent] = await bankLink.parseWebhook(signReturn());
      expect(returnEvent.eventId).not.toBe(settlementEvent.eventId);
    });

    testWebhookVerification(
      async () => driver.raiseTransferEvent((await createPendingTransfer()).transferId, 'settled'),
      (request) => bankLink.parseWebhook(request),
    );
  });
}
