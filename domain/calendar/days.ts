import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';

// All day arithmetic runs in UTC, so neither the host time zone nor DST can shift a date.
dayjs.extend(utc);

/** A calendar date in the family's time zone, as YYYY-MM-DD. String order is date order. */
export const daySchema = z.iso.date();
export type Day = z.infer<typeof daySchema>;

/** A calendar month, as YYYY-MM. */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Pick a month');
export type Month = z.infer<typeof monthSchema>;

export const DAYS_PER_WEEK = 7;
const DAY_FORMAT = 'YYYY-MM-DD';

export function addDays(day: Day, dayCount: number): Day {
  return dayjs.utc(day).add(dayCount, 'day').format(DAY_FORMAT);
}

/** Negative when `endDay` precedes `startDay`. */
export function countDaysBetween(startDay: Day, endDay: Day): number {
  return dayjs.utc(endDay).diff(dayjs.utc(startDay), 'day');
}

/** Lists `firstDay` through `lastDay`, inclusive. */
export function listDays(firstDay: Day, lastDay: Day): Day[] {
  const dayCount = Math.max(0, countDaysBetween(firstDay, lastDay) + 1);
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

export function getLaterDay(firstDay: Day, secondDay: Day): Day {
  return firstDay > secondDay ? firstDay : secondDay;
}

/** Ignores nulls in `otherDays`. */
export function getEarliestDay(firstDay: Day, ...otherDays: (Day | null)[]): Day {
  return otherDays.reduce<Day>(
    (earliest, day) => (day && day < earliest ? day : earliest),
    firstDay,
  );
}

/** Returns the ISO weekday: Monday is 1 and Sunday is 7. */
export function getWeekday(day: Day): number {
  return dayjs.utc(day).day() || 7;
}

/** Returns the Monday on or before `day`. */
export function getWeekStart(day: Day): Day {
  return addDays(day, 1 - getWeekday(day));
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, monthCount: number): Month {
  return dayjs.utc(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Clamps `dayOfMonth` to the last day of a shorter `month`. */
export function getDayInMonth(month: Month, dayOfMonth: number): Day {
  const firstDay = dayjs.utc(`${month}-01`);
  return firstDay.date(Math.min(dayOfMonth, firstDay.daysInMonth())).format(DAY_FORMAT);
}

/** Returns completed years. In a common year, a February 29 birthday falls on March 1. */
export function calculateAge(dob: Day, today: Day): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= dob.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}

/** Formats `day` with a dayjs `template`; the default gives "Fri, Jan 15". */
export function formatDay(day: Day, template: string = 'ddd, MMM D'): string {
  return dayjs.utc(day).format(template);
}
