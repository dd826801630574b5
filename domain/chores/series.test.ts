import { findDueDateFrom, getPeriodStart } from './series';

test.each([
  ['none', '2027-03-08', '2027-03-08'],
  ['none', '2027-03-09', null],
  ['daily', '2027-03-01', '2027-03-08'],
  ['daily', '2027-03-14', '2027-03-14'],
  ['weekly', '2027-03-09', '2027-03-15'],
  ['weekly', '2027-03-15', '2027-03-15'],
])('repeat %s, first due March 8: the due date from %s is %s', (repeat, fromDay, expected) => {
  expect(findDueDateFrom({ repeat, firstDueDate: '2027-03-08' }, fromDay)).toBe(expected);
});

test.each([
  ['none', '2027-03-01'],
  ['daily', '2027-03-15'],
  ['weekly', '2027-03-09'],
])('repeat %s, created March 1 and due March 15: the period starts on %s', (repeat, expected) => {
  expect(getPeriodStart({ repeat }, '2027-03-15', '2027-03-01')).toBe(expected);
});

test.each([
  ['2027-03-01', '2027-03-09'],
  ['2027-03-09', '2027-03-09'],
  ['2027-03-10', '2027-03-14'],
  ['2027-03-15', '2027-03-16'],
])('Tuesdays and Sundays from March 8: the due date from %s is %s', (fromDay, expected) => {
  const schedule = { repeat: 'weekdays', weekdays: [2, 7], firstDueDate: '2027-03-08' };

  expect(findDueDateFrom(schedule, fromDay)).toBe(expected);
});
