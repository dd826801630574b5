import { countDaysBetween, type Day, formatDay, type Month } from './days';

/** Index 0 is ISO weekday 1. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

const LABELS_BY_DAY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "March 7, 2015" */
export function formatLongDay(day: Day): string {
  return formatDay(day, 'MMMM D, YYYY');
}

/** "January 2027" */
export function formatMonth(month: Month): string {
  return formatDay(`${month}-01`, 'MMMM YYYY');
}

/** "Today", "Tomorrow", "Yesterday" or "Fri, Jan 15", with the year when over 180 days away. */
export function formatRelativeDay(day: Day, today: Day): string {
  const dayOffset = countDaysBetween(today, day);
  if (Math.abs(dayOffset) > 180) return formatDay(day, 'ddd, MMM D, YYYY');
  return LABELS_BY_DAY_OFFSET[dayOffset] ?? formatDay(day);
}

/** Like `formatRelativeDay`, cased for use inside a sentence: "due tomorrow". */
export function formatInlineDay(day: Day, today: Day): string {
  const label = LABELS_BY_DAY_OFFSET[countDaysBetween(today, day)];
  return label?.toLowerCase() ?? formatRelativeDay(day, today);
}

/** Like `formatInlineDay`, but only the weekday's name within the coming week: "due Monday". */
export function formatUpcomingDay(day: Day, today: Day): string {
  const dayOffset = countDaysBetween(today, day);
  return dayOffset > 1 && dayOffset < 7 ? formatDay(day, 'dddd') : formatInlineDay(day, today);
}
