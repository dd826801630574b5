import { findReturnDay, isAwayOn, isChoreExcused, listCurrentAwayPeriods } from './awayPeriods';

const TRIP = { firstDay: '2027-01-15', lastDay: '2027-01-18', repeat: 'none' };

test.each([
  ['none', '2027-01-14', false],
  ['none', '2027-01-18', true],
  ['none', '2027-01-22', false],
  ['weekly', '2027-01-08', false],
  ['weekly', '2027-01-22', true],
  ['biweekly', '2027-01-22', false],
  ['biweekly', '2027-02-01', true],
  ['biweekly', '2027-02-02', false],
])('January 15 to 18, repeat %s: isAwayOn(%s) is %s', (repeat, day, expected) => {
  expect(isAwayOn([{ ...TRIP, repeat }], day)).toBe(expected);
});

test.each([
  ['2027-01-09', '2027-01-15', true],
  ['2027-01-13', '2027-01-19', true],
  ['2027-01-16', '2027-01-22', false],
])('away January 15 to 18: a chore from %s to %s is excused: %s', (firstDay, lastDay, expected) => {
  expect(isChoreExcused({ firstDay, lastDay }, [TRIP])).toBe(expected);
});

test('findReturnDay continues through adjacent periods', () => {
  const nextTrip = { firstDay: '2027-01-19', lastDay: '2027-01-20', repeat: 'none' };

  expect(findReturnDay([TRIP, nextTrip], '2027-01-16')).toBe('2027-01-21');
});

test('listCurrentAwayPeriods drops an old period only if it does not repeat', () => {
  const repeatingPeriod = { ...TRIP, repeat: 'biweekly' };

  expect(listCurrentAwayPeriods([TRIP, repeatingPeriod], '2027-06-01')).toEqual([repeatingPeriod]);
});
