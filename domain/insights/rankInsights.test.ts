import fc from 'fast-check';
import { rankInsights } from './rankInsights';
import { calculateTotals } from './totals';

const DAY = '2027-01-11';

function createTotals(counters) {
  return calculateTotals([{ countersByDay: { [DAY]: counters } }], { firstDay: DAY, lastDay: DAY });
}

function listInsights(counters, previousCounters = {}) {
  return rankInsights({
    kidName: 'Ava',
    dayCount: 30,
    totals: createTotals(counters),
    previousTotals: createTotals(previousCounters),
  });
}

test.each([
  ['Ava saved 40% more this month', { net_vault: 2800 }, { net_vault: 2000 }],
  ['Ava saved nothing this month', {}, { net_vault: 2000 }],
  ['Ava spent 25% less this month', { spent_food: 1500 }, { spent_food: 2000 }],
  ["Ava's card was declined 3 times", { count_decline: 3 }, {}],
  ['Ava spent more than came in', { spent_food: 3000, moved_allowance: 1000 }, {}],
  ['Ava used $5.00 of savings', { net_vault: -500 }, {}],
  ['Ava saved 30% of what came in', { net_vault: 300, moved_allowance: 1000 }, {}],
  [
    "Books took 75% of Ava's spending",
    { spent_books: 900, spent_food: 300, count_purchase: 3 },
    {},
  ],
  ['Ava missed 3 of 4 chores', { count_chore_approved: 1, count_chore_expired: 3 }, {}],
  ['Ava did 6 of 7 chores', { count_chore_approved: 6, count_chore_expired: 1 }, {}],
  ['Ava earned $5.00 from chores', { moved_chore: 500, moved_allowance: 500 }, {}],
])('reports "%s"', (title, counters, previousCounters) => {
  expect(listInsights(counters, previousCounters)).toContainEqual(
    expect.objectContaining({ title }),
  );
});

test.each([
  ['no activity', {}, {}],
  ['one decline', { count_decline: 1 }, {}],
  ['two finished chores', { count_chore_expired: 2 }, {}],
  ['a change from zero', { net_vault: 2800 }, {}],
  ['a change from a few cents', { net_vault: 2800 }, { net_vault: 10 }],
  ['a change of 5%', { net_vault: 2100 }, { net_vault: 2000 }],
])('reports nothing for %s', (_name, counters, previousCounters) => {
  expect(listInsights(counters, previousCounters)).toEqual([]);
});

test('ranks a problem above progress, and progress above a fact', () => {
  const insights = listInsights({
    count_decline: 3,
    net_vault: 300,
    moved_chore: 300,
    moved_allowance: 700,
  });

  expect(insights.map(({ kind }) => kind)).toEqual(['declines', 'saving_rate', 'chore_earnings']);
});

test('ranks large progress above a small problem', () => {
  const insights = listInsights({ count_decline: 2, net_vault: 4000 }, { net_vault: 2000 });

  expect(insights.map(({ kind }) => kind)).toEqual(['saving_trend', 'declines']);
});

test('never reports an undefined, negative or zero percentage', () => {
  const unsignedArbitrary = fc.oneof(fc.nat(3), fc.nat(100_000));
  const signedArbitrary = fc.oneof(unsignedArbitrary, fc.integer({ min: -100_000, max: -1 }));
  const countersArbitrary = fc.record({
    net_vault: signedArbitrary,
    spent_food: signedArbitrary,
    spent_books: signedArbitrary,
    moved_chore: unsignedArbitrary,
    moved_allowance: unsignedArbitrary,
    count_purchase: unsignedArbitrary,
    count_chore_approved: unsignedArbitrary,
    count_chore_expired: unsignedArbitrary,
  });

  fc.assert(
    fc.property(countersArbitrary, countersArbitrary, (counters, previousCounters) => {
      const texts = listInsights(counters, previousCounters).map(
        ({ title, detail }) => `${title} ${detail}`,
      );
      expect(texts.join(' ')).not.toMatch(/NaN|Infinity|-\d+%|\b0%/);
    }),
    { numRuns: 500 },
  );
});
