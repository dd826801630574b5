import { addDays, listDays } from './days';
import { addMinutes, getDayInTimeZone, getStartOfDay, timeZoneSchema } from './timeZones';

test('the suite runs in the configured host time zone', () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(globalThis.HOST_TIME_ZONE);
});

test("uses the zone's day, not the UTC day", () => {
  expect(getDayInTimeZone('2027-01-12T01:30:00.000Z', 'America/New_York')).toBe('2027-01-11');
});

test.each([
  ['2027-03-14', '2027-03-14T05:00:00.000Z'],
  ['2027-03-15', '2027-03-15T04:00:00.000Z'],
  ['2027-11-07', '2027-11-07T04:00:00.000Z'],
  ['2027-11-08', '2027-11-08T05:00:00.000Z'],
])('%s starts in New York at %s', (day, expectedInstant) => {
  expect(getStartOfDay(day, 'America/New_York')).toBe(expectedInstant);
});

test.each([
  'America/Los_Angeles',
  'America/Havana',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('getStartOfDay returns the first instant of every day of a year in %s', (timeZone) => {
  for (const day of listDays('2027-01-01', '2027-12-31')) {
    const start = getStartOfDay(day, timeZone);
    expect(getDayInTimeZone(start, timeZone)).toBe(day);
    expect(getDayInTimeZone(addMinutes(start, -1), timeZone)).toBe(addDays(day, -1));
  }
});

test.each(['Mars/Olympus', '+05:00', ''])('rejects the time zone %j', (timeZone) => {
  expect(timeZoneSchema.safeParse(timeZone).success).toBe(false);
});
