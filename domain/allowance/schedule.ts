import {
  addDays,
  addMonths,
  countDaysBetween,
  type Day,
  getDayInMonth,
  getLaterDay,
  getMonth,
  getWeekday,
} from '../calendar/days';
import type { Allowance } from './allowance';

export type PaySchedule = Pick<Allowance, 'frequency' | 'dayOfPeriod' | 'startDate'>;

function findWeekdayFrom(fromDay: Day, weekday: number): Day {
  return addDays(fromDay, (weekday - getWeekday(fromDay) + 7) % 7);
}

/** Returns the first payday on or after `fromDay`. Computed from the schedule, so it cannot drift. */
export function findPaydayFrom(schedule: PaySchedule, fromDay: Day): Day {
  const { frequency, dayOfPeriod, startDate } = schedule;
  const earliestDay = getLaterDay(fromDay, startDate);

  if (frequency === 'monthly') {
    const month = getMonth(earliestDay);
    const payday = getDayInMonth(month, dayOfPeriod);
    return payday >= earliestDay ? payday : getDayInMonth(addMonths(month, 1), dayOfPeriod);
  }

  const weeklyPayday = findWeekdayFrom(earliestDay, dayOfPeriod);
  if (frequency === 'weekly') return weeklyPayday;

  const firstPayday = findWeekdayFrom(startDate, dayOfPeriod);
  const isPayWeek = countDaysBetween(firstPayday, weeklyPayday) % 14 === 0;
  return isPayWeek ? weeklyPayday : addDays(weeklyPayday, 7);
}

/** Lists the paydays from `fromDay` through `lastDay`, inclusive. */
export function listPaydaysBetween(schedule: PaySchedule, fromDay: Day, lastDay: Day): Day[] {
  const paydays: Day[] = [];
  let payday = findPaydayFrom(schedule, fromDay);
  while (payday <= lastDay) {
    paydays.push(payday);
    payday = findPaydayFrom(schedule, addDays(payday, 1));
  }
  return paydays;
}
