import { estimateMonthlyCost, estimateSavingsHabits } from './monthlyCost';

const TODAY = '2027-01-11';
const SOURCES = { vaultCents: 10_000, allowance: null, rollups: [], today: TODAY };

describe('estimateSavingsHabits', () => {
  test('assumes $10 a month for a kid with no recent moves', () => {
    expect(estimateSavingsHabits(SOURCES).ownSavingsCents).toBe(1000);
  });

  test("uses the kid's own moves of the last 30 days", () => {
    const countersByDay = {
      '2026-12-12': { saved_by_kid: 9000 },
      '2026-12-13': { saved_by_kid: 600 },
    };

    expect(
      estimateSavingsHabits({ ...SOURCES, rollups: [{ countersByDay }] }).ownSavingsCents,
    ).toBe(600);
  });

  test("adds half of the month's deposits to the balance", () => {
    const allowance = {
      enabled: true,
      amountCents: 1000,
      vaultPercent: 50,
      frequency: 'weekly',
      dayOfPeriod: 5,
      startDate: TODAY,
    };

    expect(estimateSavingsHabits({ ...SOURCES, allowance }).averageBalanceCents).toBe(11_500);
  });
});

test('estimateMonthlyCost applies the rates and the cap to the habits', () => {
  const terms = { interestPercent: 12, matchPercent: 50, matchCapCents: 300 };
  const habits = { averageBalanceCents: 10_000, ownSavingsCents: 1000 };

  expect(estimateMonthlyCost(terms, habits, TODAY)).toEqual({
    interestCents: 100,
    matchCents: 300,
  });
});
