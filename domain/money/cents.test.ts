import fc from 'fast-check';
import { formatCents, formatCompactCents, formatSignedCents, splitEarnings } from './cents';

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [1250, '$12.50'],
  [123456789, '$1,234,567.89'],
  [-500, '−$5.00'],
])('formatCents formats %i as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

test.each([
  [200000, '$2,000'],
  [1250, '$12.50'],
])('formatCompactCents formats %i as %s', (cents, expected) => {
  expect(formatCompactCents(cents)).toBe(expected);
});

test.each([
  [300, '+$3.00'],
  [0, '$0.00'],
  [-300, '−$3.00'],
])('formatSignedCents formats %i as %s', (cents, expected) => {
  expect(formatSignedCents(cents)).toBe(expected);
});

describe('splitEarnings', () => {
  test.each([
    [1000, 30, 300, 700],
    [100, 29, 29, 71],
    [999, 33, 329, 670],
  ])('splits %i cents at %i%% into %i and %i', (amountCents, percent, vaultCents, spendCents) => {
    expect(splitEarnings(amountCents, percent)).toEqual({ vaultCents, spendCents });
  });

  test('matches exact integer arithmetic and adds up to the amount', () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), fc.nat(100), (amountCents, percent) => {
        const vaultCents = Number((BigInt(amountCents) * BigInt(percent)) / 100n);
        expect(splitEarnings(amountCents, percent)).toEqual({
          vaultCents,
          spendCents: amountCents - vaultCents,
        });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
