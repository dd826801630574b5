import { calculateCompletionPercent, mergeMinorCategories } from './totals';

test.each([
  [6, 7, 86],
  [0, 3, 0],
  [0, 0, null],
])(
  '%i of %i chores is a completion percent of %s',
  (approvedChoreCount, finishedChoreCount, expectedPercent) => {
    expect(calculateCompletionPercent({ approvedChoreCount, finishedChoreCount })).toBe(
      expectedPercent,
    );
  },
);

test('minor categories merge into a final "other"', () => {
  const categories = [
    { category: 'other', spentCents: 900 },
    { category: 'food', spentCents: 500 },
    { category: 'books', spentCents: 100 },
  ];

  expect(mergeMinorCategories(categories, 1)).toEqual([
    { category: 'food', spentCents: 500 },
    { category: 'other', spentCents: 1000 },
  ]);
});
