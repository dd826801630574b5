import type { Instant } from '../calendar/timeZones';

export const IDLE_TIMEOUT_MINUTES = 5;
const IDLE_WARNING_MINUTES = 4.5;
// Long enough to read a PIN reset code in a mail app.
const BACKGROUND_TIMEOUT_MINUTES = 2;
// Long enough for a bank's sign-in with two-factor authentication.
const DEFERRAL_TIMEOUT_MINUTES = 20;

export type AutoLockStatus = 'active' | 'expiring' | 'expired';

export interface DeviceActivity {
  lastInteractionAt: Instant;
  /** Null while the app is in the foreground. */
  backgroundedAt: Instant | null;
}

/** Absolute, so that setting the device's clock back cannot extend a session. */
function getElapsedMinutes(start: Instant, now: Instant): number {
  return Math.abs(Date.parse(now) - Date.parse(start)) / 60_000;
}

/** Decides whether a session on a shared device continues. "expiring" is the time to warn. */
export function getAutoLockStatus(
  { lastInteractionAt, backgroundedAt }: DeviceActivity,
  now: Instant,
): AutoLockStatus {
  const idleMinutes = getElapsedMinutes(lastInteractionAt, now);
  const backgroundMinutes = backgroundedAt ? getElapsedMinutes(backgroundedAt, now) : 0;
  if (idleMinutes >= IDLE_TIMEOUT_MINUTES || backgroundMinutes >= BACKGROUND_TIMEOUT_MINUTES) {
    return 'expired';
  }
  return idleMinutes >= IDLE_WARNING_MINUTES ? 'expiring' : 'active';
}

/** True while a task that began at `taskStartedAt` may delay an expired session's sign-out. */
export function isSignOutDeferred(taskStartedAt: Instant | null, now: Instant): boolean {
  return taskStartedAt !== null && getElapsedMinutes(taskStartedAt, now) < DEFERRAL_TIMEOUT_MINUTES;
}
