import { formatInlineDay, formatRelativeDay } from './dayLabels';
import type { Day } from './days';
import { createInstantFormatter, getDayInTimeZone, type Instant } from './timeZones';

/** "3:05 PM" */
export const formatTime = createInstantFormatter({ hour: 'numeric', minute: '2-digit' });

/** "Today, 3:05 PM" or "Fri, Jan 15, 3:05 PM" */
export function formatDayAndTime(instant: Instant, today: Day, timeZone: string): string {
  const day = getDayInTimeZone(instant, timeZone);
  return `${formatRelativeDay(day, today)}, ${formatTime(instant, timeZone)}`;
}

/** "Updated 3:05 PM", or "Updated yesterday, 3:05 PM" when `updatedAt` is not on `today`. */
export function formatUpdatedAt(updatedAt: Instant, today: Day, timeZone: string): string {
  const day = getDayInTimeZone(updatedAt, timeZone);
  const dayPrefix = day === today ? '' : `${formatInlineDay(day, today)}, `;
  return `Updated ${dayPrefix}${formatTime(updatedAt, timeZone)}`;
}

export function getGreeting(now: Instant, timeZone: string): string {
  const hour = parseInt(new Date(now).toLocaleTimeString('en-GB', { timeZone }), 10);
  if (hour < 4 || hour >= 17) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}
