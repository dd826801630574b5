import { z } from 'zod';
import type { Day } from './days';

/** A point in time as `Date.prototype.toISOString` writes it. String order is time order. */
export const instantSchema = z.iso.datetime();
export type Instant = z.infer<typeof instantSchema>;

export const DEFAULT_TIME_ZONE = 'America/New_York';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
// Every current UTC offset and DST transition is a multiple of 15 minutes.
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/**
 * Returns a function that formats an instant in a time zone, which the dayjs plugin gets wrong
 * across DST transitions. It keeps one formatter for each zone, as Hermes is slow to create them.
 */
export function createInstantFormatter(
  options: Intl.DateTimeFormatOptions,
): (instant: Instant, timeZone: string) => string {
  const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
  return (instant, timeZone) => {
    const formatter =
      formattersByTimeZone.get(timeZone) ??
      new Intl.DateTimeFormat('en-US', { ...options, timeZone });
    formattersByTimeZone.set(timeZone, formatter);
    return formatter.format(new Date(instant));
  };
}

const formatNumericDate = createInstantFormatter({
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string('Pick your time zone')
  .trim()
  .regex(/^[a-z][\w/+-]{0,63}$/i, { error: 'Pick your time zone', abort: true })
  .refine(isValidTimeZone, "We don't know that time zone");

export function getDayInTimeZone(instant: Instant, timeZone: string): Day {
  const [month, dayOfMonth, year] = formatNumericDate(instant, timeZone).split('/');
  return `${year}-${month}-${dayOfMonth}`;
}

/**
 * Returns the first instant of `day` in `timeZone`. Binary search over `getDayInTimeZone` keeps
 * the two consistent, including in zones where a DST transition skips midnight.
 */
export function getStartOfDay(day: Day, timeZone: string): Instant {
  const utcMidnightMs = Date.parse(`${day}T00:00:00Z`);
  let lowStep = (utcMidnightMs - 15 * HOUR_MS) / OFFSET_STEP_MS;
  let highStep = (utcMidnightMs + 13 * HOUR_MS) / OFFSET_STEP_MS;
  while (lowStep < highStep) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    const middleInstant = new Date(middleStep * OFFSET_STEP_MS).toISOString();
    if (getDayInTimeZone(middleInstant, timeZone) < day) lowStep = middleStep + 1;
    else highStep = middleStep;
  }
  return new Date(lowStep * OFFSET_STEP_MS).toISOString();
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

export function addHours(instant: Instant, hourCount: number): Instant {
  return addMinutes(instant, hourCount * 60);
}

export function truncateToMinute(instant: Instant): Instant {
  return `${instant.slice(0, 16)}:00.000Z`;
}
