import { describeSchedule } from './scheduleText';

test.each([
  ['weekly', 1, 'Every Monday'],
  ['biweekly', 7, 'Every other Sunday'],
  ['monthly', 1, 'Monthly on the 1st'],
  ['monthly', 12, 'Monthly on the 12th'],
  ['monthly', 23, 'Monthly on the 23rd'],
  ['monthly', 31, 'Monthly on the last day'],
])('describes %s with dayOfPeriod %i as "%s"', (frequency, dayOfPeriod, expected) => {
  expect(describeSchedule({ frequency, dayOfPeriod })).toBe(expected);
});
