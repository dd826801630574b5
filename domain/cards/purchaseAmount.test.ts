import { getPurchaseDisplayCents } from './purchaseAmount';

const PURCHASE = {
  authorizedCents: 2000,
  reversedCents: 0,
  clearedCents: 0,
  refundedCents: 0,
  holdClosedBy: null,
  decline: null,
};

test.each([
  ['pending', 1500, { reversedCents: 500 }],
  ['cleared', 1200, { clearedCents: 2000, refundedCents: 800 }],
  ['refunded', 800, { authorizedCents: 0, refundedCents: 800 }],
  ['declined', 300, { authorizedCents: 0, decline: { attemptedCents: 300 } }],
  ['declined', 2000, { holdClosedBy: 'issuer_decline' }],
  ['expired', 2000, { holdClosedBy: 'expiry' }],
])('a purchase with status %s displays %i cents given %j', (status, expected, overrides) => {
  expect(getPurchaseDisplayCents({ ...PURCHASE, ...overrides, status })).toBe(expected);
});
