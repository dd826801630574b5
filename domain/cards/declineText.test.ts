import { describeRemedy } from './declineText';

const SHORTFALL = { reason: 'insufficient_balance', attemptedCents: 4000, excessCents: 3800 };

test.each([
  [3800, 'Move $38.00 from your vault, or ask a parent'],
  [300, 'Save up for it, or ask a parent'],
])('the remedy for a $38 shortfall with vaultCents %i is "%s"', (vaultCents, expected) => {
  expect(describeRemedy(SHORTFALL, vaultCents)).toBe(expected);
});
