import { buildRecap, listRecapRollupIds } from './buildRecap';
import { describeTotals } from './recapText';

const WEEK_START = '2027-01-11';
const AVA = { id: 'ava', firstName: 'Ava', createdAt: '2026-06-01T12:00:00Z', timeZone: 'UTC' };

function buildKidRecap(countersByDay, { previousKind, rollupKidId = AVA.id } = {}) {
  const previousRecap = { kids: [{ kidId: AVA.id, talkingPoint: { insightKind: previousKind } }] };
  const rollups = [{ kidId: rollupKidId, countersByDay }];
  return buildRecap({ weekStart: WEEK_START, kids: [AVA], rollups, previousRecap }).kids[0];
}

test('totals Monday through Sunday', () => {
  const { spentCents } = buildKidRecap({
    '2027-01-10': { spent_food: 1 },
    '2027-01-11': { spent_food: 10 },
    '2027-01-17': { spent_food: 100 },
    '2027-01-18': { spent_food: 1000 },
  });

  expect(spentCents).toBe(110);
});

test("ignores a sibling's rollup", () => {
  const recap = buildKidRecap({ [WEEK_START]: { spent_food: 500 } }, { rollupKidId: 'leo' });

  expect(recap.spentCents).toBe(0);
});

test('measures a trend against the week before', () => {
  const { talkingPoint } = buildKidRecap({
    '2027-01-04': { net_vault: 500 },
    [WEEK_START]: { net_vault: 700 },
  });

  expect(talkingPoint.title).toBe('Ava saved 40% more last week');
});

test.each([
  [null, 'declines'],
  ['declines', 'completed_chores'],
])('after a talking point of kind %s, the next is %s', (previousKind, expectedKind) => {
  const countersByDay = { [WEEK_START]: { count_decline: 3, count_chore_approved: 3 } };

  expect(buildKidRecap(countersByDay, { previousKind }).talkingPoint.insightKind).toBe(
    expectedKind,
  );
});

test('a week with no activity still has a talking point', () => {
  expect(buildKidRecap({}).talkingPoint.title).toBe("Nothing stood out in Ava's week");
});

test.each([
  ['2027-01-11', ['ava_2027-01']],
  ['2027-01-04', ['ava_2026-12', 'ava_2027-01']],
  ['2027-03-29', ['ava_2027-03', 'ava_2027-04']],
])('the week of %s reads %j', (weekStart, expectedIds) => {
  expect(listRecapRollupIds('ava', weekStart)).toEqual(expectedIds);
});

test('negative totals are described without a minus sign', () => {
  expect(describeTotals({ incomeCents: 0, savedCents: -500, spentCents: -200 })).toBe(
    '$0.00 received, $5.00 from savings, $2.00 refunded',
  );
});
