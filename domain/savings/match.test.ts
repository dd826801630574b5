import { addVaultMoves, calculateMatch, consumeNewSavings, getWithdrawnCents } from './match';
import { DEFAULT_SAVINGS_PLAN } from './plan';
import { applySavingsTerms } from './terms';

const TERMS = { interestPercent: 0, matchPercent: 50, matchCapCents: null, roundUps: false };
const TODAY = '2027-01-11';
const PLAN = applySavingsTerms(DEFAULT_SAVINGS_PLAN, TERMS, TODAY);

const createKidMove = (kidCents) => ({ kidCents, parentCents: 0 });
const createParentMove = (parentCents) => ({ kidCents: 0, parentCents });

/** Applies one list of moves a month, from January, and returns each month's new savings. */
function listNewSavings(movesByMonthIndex, initialPlan = PLAN) {
  let plan = initialPlan;
  return movesByMonthIndex.map((moves, monthIndex) => {
    const month = `2027-0${monthIndex + 1}`;
    for (const move of moves) plan = addVaultMoves(plan, month, move);
    const result = consumeNewSavings(plan, month);
    plan = result.plan;
    return result.newSavingsCents;
  });
}

describe("new savings from a kid's moves", () => {
  test.each([
    ['a deposit counts once', [[1000], []], [1000, 0]],
    ['a withdrawal in the same month is deducted', [[1000, -400]], [600]],
    ['a withdrawal put back in the same month adds nothing', [[1000], [-1000, 1000]], [1000, 0]],
    [
      'a withdrawal put back in a later month adds nothing',
      [[1000], [-1000], [1000]],
      [1000, 0, 0],
    ],
    ['only the excess over a withdrawal counts', [[-500], [800]], [0, 300]],
  ])('%s', (_rule, amountsByMonthIndex, expectedCents) => {
    const moves = amountsByMonthIndex.map((amounts) => amounts.map(createKidMove));

    expect(listNewSavings(moves)).toEqual(expectedCents);
  });
});

describe("new savings with a parent's moves", () => {
  test("a parent's deposit does not count", () => {
    expect(listNewSavings([[createParentMove(1000)]])).toEqual([0]);
  });

  test("a parent's deposit does not count after the kid withdraws it and puts it back", () => {
    const moves = [createParentMove(1000), createKidMove(-1000), createKidMove(1000)];

    expect(listNewSavings([moves])).toEqual([0]);
  });

  test("putting back a parent's withdrawal does not count", () => {
    expect(listNewSavings([[createParentMove(-1000)], [createKidMove(1000)]])).toEqual([0, 0]);
  });

  test('a parent who reverses their own deposit costs the kid nothing', () => {
    const moves = [createKidMove(300), createParentMove(1000), createParentMove(-1000)];

    expect(listNewSavings([moves])).toEqual([300]);
  });
});

describe('moves while the match is off', () => {
  function moveWhileOff(changeCents) {
    const disabledPlan = applySavingsTerms(PLAN, { ...TERMS, matchPercent: 0 }, TODAY);
    const movedPlan = addVaultMoves(disabledPlan, '2027-01', createKidMove(changeCents));
    return applySavingsTerms(movedPlan, TERMS, TODAY);
  }

  test('a deposit does not count', () => {
    expect(listNewSavings([[]], moveWhileOff(1000))).toEqual([0]);
  });

  test('a withdrawal must still be put back', () => {
    expect(getWithdrawnCents(moveWhileOff(-1000))).toBe(1000);
  });
});

test("a month that closes late leaves the next month's moves for the next match", () => {
  const plan = addVaultMoves(PLAN, '2027-02', createKidMove(700));

  expect(listNewSavings([[], []], plan)).toEqual([0, 700]);
});

test.each([
  [999, null, 499],
  [2000, 500, 500],
  [2000, 0, 0],
])(
  'a 50%% match on %i cents with cap %s is %i',
  (newSavingsCents, matchCapCents, expectedCents) => {
    expect(calculateMatch(newSavingsCents, { ...TERMS, matchCapCents })).toBe(expectedCents);
  },
);
