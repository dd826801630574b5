import fc from 'fast-check';
import { addDays } from '../calendar/days';
import { findPaydayFrom, listPaydaysBetween } from './schedule';

test.each([
  [
    'monthly',
    31,
    '2027-01-31',
    '2027-04-30',
    ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
  ],
  ['monthly', 29, '2027-01-11', '2027-03-31', ['2027-01-29', '2027-02-28', '2027-03-29']],
  ['weekly', 7, '2027-03-07', '2027-03-21', ['2027-03-07', '2027-03-14', '2027-03-21']],
  ['biweekly', 1, '2027-01-12', '2027-02-15', ['2027-01-18', '2027-02-01', '2027-02-15']],
])('%s on day %i from %s through %s', (frequency, dayOfPeriod, startDate, lastDay, expected) => {
  expect(listPaydaysBetween({ frequency, dayOfPeriod, startDate }, '2027-01-01', lastDay)).toEqual(
    expected,
  );
});

test('the 31st falls on February 29 in a leap year', () => {
  const schedule = { frequency: 'monthly', dayOfPeriod: 31, startDate: '2027-01-31' };

  expect(findPaydayFrom(schedule, '2028-02-01')).toBe('2028-02-29');
});

test('splitting a range at any day neither repeats nor skips a payday', () => {
  const scheduleArbitrary = fc.constantFrom('weekly', 'biweekly', 'monthly').chain((frequency) =>
    fc.record({
      startDate: fc.nat(60).map((dayCount) => addDays('2027-01-01', dayCount)),
      frequency: fc.constant(frequency),
      dayOfPeriod: fc.integer({ min: 1, max: frequency === 'monthly' ? 31 : 7 }),
    }),
  );

  fc.assert(
    fc.property(scheduleArbitrary, fc.nat(450), (schedule, dayCount) => {
      const splitDay = addDays('2027-01-01', dayCount);
      expect([
        ...listPaydaysBetween(schedule, '2027-01-01', splitDay),
        ...listPaydaysBetween(schedule, addDays(splitDay, 1), '2028-03-31'),
      ]).toEqual(listPaydaysBetween(schedule, '2027-01-01', '2028-03-31'));
    }),
    { seed: 1 },
  );
});
