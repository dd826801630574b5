import { formatDayAndTime, formatUpdatedAt, getGreeting } from './timeLabels';

const TIME_ZONE = 'America/New_York';

it.each([
  ['2027-01-11', /^Updated 8:30\sPM$/],
  ['2027-01-12', /^Updated yesterday, 8:30\sPM$/],
  ['2027-01-15', /^Updated Mon, Jan 11, 8:30\sPM$/],
])('labels an update from the evening of January 11 as seen on %s', (today, expectedLabel) => {
  expect(formatUpdatedAt('2027-01-12T01:30:00.000Z', today, TIME_ZONE)).toMatch(expectedLabel);
});

it.each([
  ['2027-01-11T05:00:00.000Z', 'Good evening'],
  ['2027-01-11T16:59:00.000Z', 'Good morning'],
  ['2027-01-11T17:00:00.000Z', 'Good afternoon'],
  ['2027-01-11T22:00:00.000Z', 'Good evening'],
])("greets by the family's local hour at %s", (now, expectedGreeting) => {
  expect(getGreeting(now, TIME_ZONE)).toBe(expectedGreeting);
});

it("formats the day and time in the family's time zone", () => {
  expect(formatDayAndTime('2027-01-12T01:30:00.000Z', '2027-01-12', TIME_ZONE)).toMatch(
    /^Yesterday, 8:30\sPM$/,
  );
});
