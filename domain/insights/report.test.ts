import { addMonths, getMonth, listDays } from '../calendar/days';
import { buildInsightRollupsQuery } from './periods';
import { buildInsightReport } from './report';

const ROLLUPS = [
  { countersByDay: { '2026-12-12': { net_vault: 2000 }, '2026-12-13': { net_vault: 800 } } },
  { countersByDay: { '2027-01-11': { net_vault: 2000 } } },
];

function buildReport({ dayCount = 30, createdAt = '2026-01-01T12:00:00.000Z' } = {}) {
  const kid = { firstName: 'Ava', timeZone: 'America/New_York', createdAt };
  return buildInsightReport(ROLLUPS, { kid, today: '2027-01-11', dayCount });
}

test('compares the last 30 days, including today, with the 30 before', () => {
  expect(buildReport().insights).toMatchObject([
    { detail: '$28.00, up from $20.00 in the 30 days before' },
  ]);
});

test('does not compare with a period in which the kid joined', () => {
  expect(buildReport({ createdAt: '2026-12-01T12:00:00.000Z' }).insights).toEqual([]);
});

test.each([
  [30, { 'Dec 13': 800, 'Dec 14': 0, 'Dec 21': 0, 'Dec 28': 0, 'Jan 4': 0, 'Jan 11': 2000 }],
  [90, { Oct: 0, Nov: 0, Dec: 2800, Jan: 2000 }],
])('splits %i days into chart intervals', (dayCount, expectedCentsByLabel) => {
  const { intervals } = buildReport({ dayCount });

  expect(intervals.map(({ label, totals }) => [label, totals.savedCents])).toEqual(
    Object.entries(expectedCentsByLabel),
  );
});

test("the rollup query's limit always reaches the current month", () => {
  const truncatedDays = listDays('2027-01-01', '2028-12-31').filter((today) => {
    const { where, limit } = buildInsightRollupsQuery('ava', today);
    const [, , firstMonth] = where.find(([field]) => field === 'month');
    return addMonths(firstMonth, limit - 1) < getMonth(today);
  });

  expect(truncatedDays).toEqual([]);
});
