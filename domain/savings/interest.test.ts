import { calculateInterest } from './interest';

function getInterestCents(balanceCents, changes, month = '2027-04', interestPercent = 12) {
  return calculateInterest({ balanceCents, changes }, month, interestPercent).interestCents;
}

describe('calculateInterest', () => {
  test.each(['2027-01', '2027-02', '2028-02', '2027-04'])(
    'pays a twelfth of the yearly rate on a constant balance in %s',
    (month) => {
      expect(getInterestCents(10_000, [], month)).toBe(100);
    },
  );

  test.each([
    ['2027-03-31', 300],
    ['2027-04-01', 300],
    ['2027-04-16', 150],
    ['2027-04-30', 10],
    ['2027-05-01', 0],
  ])('a $300 deposit on %s earns %i cents in April', (day, expectedCents) => {
    expect(getInterestCents(30_000, [{ day, amountCents: 30_000 }])).toBe(expectedCents);
  });

  test('counts money that was withdrawn after the month ended', () => {
    expect(getInterestCents(0, [{ day: '2027-06-02', amountCents: -30_000 }])).toBe(300);
  });

  test('rounds down', () => {
    expect(getInterestCents(199, [])).toBe(1);
  });

  test('does not round the average before applying the rate', () => {
    // The average is 171.5 cents. At 7%, 171.43 cents earn exactly one cent.
    expect(getInterestCents(172, [{ day: '2027-04-16', amountCents: 1 }], '2027-04', 7)).toBe(1);
  });
});
