import { getPurchaseStatus } from './purchase';

const DECLINED_PURCHASE = {
  authorizedCents: 0,
  reversedCents: 0,
  clearedCents: 0,
  refundedCents: 0,
  holdClosedBy: null,
  decline: { reason: 'daily_limit', attemptedCents: 500, excessCents: 100 },
};

test('a purchase that was never approved is declined', () => {
  expect(getPurchaseStatus(DECLINED_PURCHASE)).toBe('declined');
});

test('a declined purchase that is forced through is cleared', () => {
  expect(getPurchaseStatus({ ...DECLINED_PURCHASE, clearedCents: 500 })).toBe('cleared');
});

test('a declined increment does not make an expired hold read as declined', () => {
  expect(
    getPurchaseStatus({ ...DECLINED_PURCHASE, authorizedCents: 500, holdClosedBy: 'expiry' }),
  ).toBe('expired');
});
