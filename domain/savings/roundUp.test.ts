import { calculateRoundUp } from './roundUp';

test.each([
  [340, 1000, 60],
  [1, 1000, 99],
  [500, 1000, 0],
  [340, 60, 60],
  [340, 59, 0],
])(
  '%i cents cleared with %i to spend rounds up by %i',
  (clearedCents, spendCents, expectedCents) => {
    expect(calculateRoundUp(clearedCents, spendCents)).toBe(expectedCents);
  },
);
