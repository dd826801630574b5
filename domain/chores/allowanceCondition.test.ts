import { getTallyTerms, isConditionMet, tallyChores } from './allowanceCondition';

test.each([
  ['weekly', 3, '2027-03-24'],
  ['biweekly', 3, '2027-03-17'],
  ['monthly', 31, '2027-02-28'],
])(
  'a %s allowance on day %i, paid March 31, counts chores from %s',
  (frequency, dayOfPeriod, firstDay) => {
    const condition = { requiredPercent: 75, startDay: '2027-01-01' };

    expect(getTallyTerms(condition, { frequency, dayOfPeriod }, '2027-03-31')).toMatchObject({
      firstDay,
      lastDay: '2027-03-30',
    });
  },
);

test.each([
  ['approved', '2027-01-14', 1, 0],
  ['submitted', '2027-01-14', 1, 0],
  ['expired', '2027-01-14', 0, 1],
  ['open', '2027-01-14', 0, 1],
  ['rejected', '2027-01-15', 0, 0],
])(
  'on January 15, status %s with last day %s is %i done and %i missed',
  (status, lastDay, doneCount, missedCount) => {
    const chore = { status, firstDay: '2027-01-14', lastDay };

    expect(tallyChores({}, [chore], [], '2027-01-15')).toEqual({ doneCount, missedCount });
  },
);

test.each([
  [0, 0, true],
  [3, 1, true],
  [2, 1, false],
])('%i done and %i missed meets a 75 percent condition: %s', (doneCount, missedCount, expected) => {
  expect(isConditionMet({ doneCount, missedCount, requiredPercent: 75 })).toBe(expected);
});
