import { listGiftShares } from './giving';

const GIFT = { savedCents: 0, targetCents: 5000, allowancePercent: 10 };

function listShareAmounts(goals, allowance = { amountCents: 999, vaultPercent: 0 }) {
  return listGiftShares(goals, allowance).map((share) => share.amountCents);
}

describe('listGiftShares', () => {
  test('rounds a share down', () => {
    expect(listShareAmounts([GIFT])).toEqual([99]);
  });

  test('omits a goal without a share', () => {
    expect(listShareAmounts([{ ...GIFT, allowancePercent: 0 }])).toEqual([]);
  });

  test('takes no more than the goal needs', () => {
    expect(listShareAmounts([{ ...GIFT, savedCents: 4970 }])).toEqual([30]);
  });

  test("takes no more than the vault's share leaves", () => {
    const allowance = { amountCents: 1000, vaultPercent: 85 };

    expect(listShareAmounts([GIFT, GIFT], allowance)).toEqual([100, 50]);
  });
});
