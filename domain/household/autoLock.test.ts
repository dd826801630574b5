import { addMinutes } from '../calendar/timeZones';
import { getAutoLockStatus } from './autoLock';

const START = '2027-01-11T17:00:00.000Z';

test.each([
  [4, 'active'],
  [4.5, 'expiring'],
  [5, 'expired'],
  [-5, 'expired'],
])('%d idle minutes give the status %s', (minuteCount, expectedStatus) => {
  const activity = { lastInteractionAt: START, backgroundedAt: null };

  expect(getAutoLockStatus(activity, addMinutes(START, minuteCount))).toBe(expectedStatus);
});

test.each([
  [1.5, 'active'],
  [2, 'expired'],
])('%d minutes in the background give the status %s', (minuteCount, expectedStatus) => {
  const activity = { lastInteractionAt: START, backgroundedAt: START };

  expect(getAutoLockStatus(activity, addMinutes(START, minuteCount))).toBe(expectedStatus);
});
