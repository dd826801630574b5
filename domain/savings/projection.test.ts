import { DEFAULT_SAVINGS_PLAN } from './plan';
import { projectGoal } from './projection';
import { applySavingsTerms } from './terms';

const TODAY = '2027-01-11';
const GOAL = { savedCents: 0, targetCents: 4000, allowancePercent: 0 };
const ALLOWANCE = {
  amountCents: 1000,
  vaultPercent: 50,
  frequency: 'weekly',
  dayOfPeriod: 5,
  startDate: TODAY,
  nextPayday: '2027-01-15',
};

function getReachedPoint(weeklyCents, { terms, balanceCents = 0, ...fields } = {}) {
  const input = {
    goal: GOAL,
    goals: [GOAL],
    allowance: null,
    plan: applySavingsTerms(DEFAULT_SAVINGS_PLAN, { ...DEFAULT_SAVINGS_PLAN, ...terms }, TODAY),
    history: { balanceCents, changes: [] },
    today: TODAY,
    ...fields,
  };
  return projectGoal(input, weeklyCents).reachedPoint;
}

describe('projectGoal', () => {
  test('makes the first weekly move a week from today', () => {
    expect(getReachedPoint(500)).toEqual({ day: '2027-03-08', savedCents: 4000, earnedCents: 0 });
  });

  test("adds each month's match on the 1st", () => {
    expect(getReachedPoint(1000, { terms: { matchPercent: 50 } })).toEqual({
      day: '2027-02-01',
      savedCents: 3000,
      earnedCents: 1000,
    });
  });

  test('compounds interest on the whole vault', () => {
    expect(getReachedPoint(0, { terms: { interestPercent: 12 }, balanceCents: 200_000 })).toEqual({
      day: '2027-03-01',
      savedCents: 0,
      earnedCents: 2000 + 2020,
    });
  });

  test("includes the allowance's vault share", () => {
    expect(getReachedPoint(500, { allowance: ALLOWANCE }).day).toBe('2027-02-08');
  });

  test('gives the vault share to an earlier goal first', () => {
    const goals = [{ ...GOAL, targetCents: 1000 }, GOAL];

    expect(getReachedPoint(0, { allowance: ALLOWANCE, goals }).day).toBe('2027-03-19');
  });

  test('has no reached point when nothing is saved', () => {
    expect(getReachedPoint(0)).toBeNull();
  });
});
