import type { CardIssuer, IssuerCardState } from '../../functions/src/providers/CardIssuer';
import { describeIssuerEventContract } from './issuerEventContract';
import { buildIdentityRequest, type IssuerDriver, issueTestCard } from './issuerFixtures';

interface CardStateDriver {
  getCardState(cardId: string): Promise<IssuerCardState | 'inactive'>;
}

export function describeCardIssuerContract(
  cardIssuer: CardIssuer,
  driver: IssuerDriver & CardStateDriver,
) {
  describe('CardIssuer contract: cardholders and cards', () => {
    test('submitIdentity is idempotent on idempotencyKey', async () => {
      const identity = buildIdentityRequest();
      const { cardholderRef } = await cardIssuer.submitIdentity(identity);
      expect(await cardIssuer.submitIdentity(identity)).toMatchObject({ cardholderRef });
    });

    test('issueCard is idempotent on cardId', async () => {
      const { order, issuerCardRef, last4 } = await issueTestCard(cardIssuer);
      expect(await cardIssuer.issueCard(order)).toEqual({ issuerCardRef, last4 });
    });

    test.each([
      ['virtual', 'active'],
      ['physical', 'inactive'],
    ] as const)('issues a %s card %s', async (type, expectedState) => {
      const { ids } = await issueTestCard(cardIssuer, type);
      expect(await driver.getCardState(ids.cardId)).toBe(expectedState);
    });

    test.each(['active', 'locked', 'cancelled'] as const)(
      'sets state %s idempotently',
      async (state) => {
        const { ids, issuerCardRef } = await issueTestCard(cardIssuer, 'physical');
        await cardIssuer.setCardState({ issuerCardRef, state });
        await cardIssuer.setCardState({ issuerCardRef, state });
        expect(await driver.getCardState(ids.cardId)).toBe(state);
      },
    );

    test('keeps a cancelled card cancelled', async () => {
      const { ids, issuerCardRef } = await issueTestCard(cardIssuer);
      await cardIssuer.setCardState({ issuerCardRef, state: 'cancelled' });
      await cardIssuer.setCardState({ issuerCardRef, state: 'active' });
      expect(await driver.getCardState(ids.cardId)).toBe('cancelled');
    });

    test('returns credentials whose number ends in last4', async () => {
      const { issuerCardRef, last4 } = await issueTestCard(cardIssuer);
      expect(await cardIssuer.getCardCredentials({ issuerCardRef })).toEqual({
        number: expect.stringMatching(`^\\d{12}${last4}$`),
        expiry: expect.stringMatching(/^(0[1-9]|1[0-2])\/\d\d$/),
        cvv: expect.stringMatching(/^\d{3}$/),
      });
    });
  });

  describeIssuerEventContract(cardIssuer, driver);
}
