import { forecastGoals } from './goalForecast';

const ALLOWANCE = {
  amountCents: 1000,
  vaultPercent: 30,
  frequency: 'weekly',
  dayOfPeriod: 5,
  startDate: '2027-01-01',
  nextPayday: '2027-01-08',
};
const GOAL = { savedCents: 4800, targetCents: 6000, done: false };

function listForecasts(goals, allowance = ALLOWANCE) {
  return forecastGoals(goals, allowance).map((goal) => goal.forecast);
}

describe('forecastGoals', () => {
  test('counts the paydays whose vault share covers the remainder', () => {
    expect(listForecasts([GOAL])).toEqual([{ paydayCount: 4, expectedDay: '2027-01-29' }]);
  });

  test('rounds a partial payday up', () => {
    expect(listForecasts([{ ...GOAL, targetCents: 6001 }])).toEqual([
      { paydayCount: 5, expectedDay: '2027-02-05' },
    ]);
  });

  test('fills a later goal after the earlier ones', () => {
    expect(listForecasts([GOAL, { ...GOAL }])[1]).toEqual({
      paydayCount: 8,
      expectedDay: '2027-02-26',
    });
  });

  test("fills a gift goal from its own share, and leaves the vault's share to other goals", () => {
    const forecasts = listForecasts([{ ...GOAL, allowancePercent: 60 }, GOAL]);

    expect(forecasts.map(({ paydayCount }) => paydayCount)).toEqual([2, 4]);
  });

  test('gives a finished goal no forecast', () => {
    expect(listForecasts([GOAL, { ...GOAL, savedCents: 6000, done: true }])[1]).toBeNull();
  });

  test.each([
    ['there is no allowance', null],
    ['the allowance is disabled', { ...ALLOWANCE, nextPayday: null }],
    ['vaultPercent is 0', { ...ALLOWANCE, vaultPercent: 0 }],
    ['the goal needs more than 260 paydays', { ...ALLOWANCE, amountCents: 100, vaultPercent: 1 }],
  ])('gives no forecast when %s', (_condition, allowance) => {
    expect(listForecasts([GOAL], allowance)).toEqual([null]);
  });
});
