import { listUpcomingPaydays } from './upcomingPaydays';

test.each([
  ['weekly', 1, ['2027-01-11', '2027-01-18', '2027-01-25']],
  ['biweekly', 5, ['2027-01-22', '2027-02-05', '2027-02-19']],
  ['monthly', 31, ['2027-01-31', '2027-02-28', '2027-03-31']],
])('lists three %s paydays for dayOfPeriod %i', (frequency, dayOfPeriod, expected) => {
  const schedule = { frequency, dayOfPeriod, startDate: '2027-01-04' };

  expect(listUpcomingPaydays(schedule, '2027-01-11', 3)).toEqual(expected);
});
