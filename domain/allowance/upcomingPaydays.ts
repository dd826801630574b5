import { addDays, type Day } from '../calendar/days';
import { findPaydayFrom, type PaySchedule } from './schedule';

/** Lists the first `paydayCount` paydays on or after `fromDay`. */
export function listUpcomingPaydays(
  schedule: PaySchedule,
  fromDay: Day,
  paydayCount: number,
): Day[] {
  const paydays: Day[] = [];
  let earliestDay = fromDay;
  while (paydays.length < paydayCount) {
    const payday = findPaydayFrom(schedule, earliestDay);
    paydays.push(payday);
    earliestDay = addDays(payday, 1);
  }
  return paydays;
}
