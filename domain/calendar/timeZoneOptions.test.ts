import { getTimeZoneName, listTimeZoneOptions } from './timeZoneOptions';
import { timeZoneSchema } from './timeZones';

test.each([
  ['America/New_York', 'Eastern'],
  ['America/Mexico_City', 'Mexico City'],
  ['America/Indiana/Tell_City', 'Tell City'],
  ['UTC', 'UTC'],
])('getTimeZoneName(%s) is %s', (timeZone, expectedName) => {
  expect(getTimeZoneName(timeZone)).toBe(expectedName);
});

test('every listed zone passes timeZoneSchema', () => {
  for (const { value } of listTimeZoneOptions([])) expect(timeZoneSchema.parse(value)).toBe(value);
});

test('appends only the extra zones that are not listed yet', () => {
  expect(listTimeZoneOptions(['America/Chicago', 'Europe/Berlin', 'Europe/Berlin'])).toEqual([
    ...listTimeZoneOptions([]),
    { value: 'Europe/Berlin', label: 'Berlin' },
  ]);
});
