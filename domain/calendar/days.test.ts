import { formatInlineDay, formatRelativeDay } from './dayLabels';
import { addDays, calculateAge, getDayInMonth, getWeekStart } from './days';

test.each([
  ['2027-03-14', '2027-03-15'],
  ['2027-11-07', '2027-11-08'],
])('addDays crosses the DST transition on %s', (day, expected) => {
  expect(addDays(day, 1)).toBe(expected);
});

test.each(['2027-01-11', '2027-01-13', '2027-01-17'])('the week of %s starts on Monday', (day) => {
  expect(getWeekStart(day)).toBe('2027-01-11');
});

test('getDayInMonth clamps to the end of a short month', () => {
  expect(getDayInMonth('2028-02', 31)).toBe('2028-02-29');
});

test.each([
  ['2014-01-12', '2027-01-11', 12],
  ['2014-01-11', '2027-01-11', 13],
  ['2016-02-29', '2029-02-28', 12],
  ['2016-02-29', '2029-03-01', 13],
])('someone born %s is, on %s, aged %i', (dob, today, expectedAge) => {
  expect(calculateAge(dob, today)).toBe(expectedAge);
});

test.each([
  ['2027-01-10', 'Yesterday', 'yesterday'],
  ['2027-01-11', 'Today', 'today'],
  ['2027-01-15', 'Fri, Jan 15', 'Fri, Jan 15'],
  ['2026-01-15', 'Thu, Jan 15, 2026', 'Thu, Jan 15, 2026'],
])('%s is labelled "%s"', (day, expectedLabel, expectedInlineLabel) => {
  expect(formatRelativeDay(day, '2027-01-11')).toBe(expectedLabel);
  expect(formatInlineDay(day, '2027-01-11')).toBe(expectedInlineLabel);
});
