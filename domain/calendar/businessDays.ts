import { allForYear } from '@18f/us-federal-holidays';
import { addDays, type Day, getWeekday } from './days';

// The Federal Reserve observes a Sunday holiday on Monday, but opens the Friday before a Saturday one.
const FEDERAL_RESERVE_OBSERVANCE = { shiftSaturdayHolidays: false, shiftSundayHolidays: true };
const FRIDAY = 5;

const holidaysByYear = new Map<number, Set<Day>>();

function getBankHolidays(year: number): Set<Day> {
  let holidays = holidaysByYear.get(year);
  if (!holidays) {
    holidays = new Set(
      allForYear(year, FEDERAL_RESERVE_OBSERVANCE).map((holiday) => holiday.dateString),
    );
    holidaysByYear.set(year, holidays);
  }
  return holidays;
}

export function isBusinessDay(day: Day): boolean {
  return getWeekday(day) <= FRIDAY && !getBankHolidays(Number(day.slice(0, 4))).has(day);
}

/** Counts business days after `startDay`, or before it when `businessDayCount` is negative. */
export function addBusinessDays(startDay: Day, businessDayCount: number): Day {
  let day = startDay;
  let remainingCount = Math.abs(businessDayCount);
  while (remainingCount > 0) {
    day = addDays(day, Math.sign(businessDayCount));
    if (isBusinessDay(day)) remainingCount -= 1;
  }
  return day;
}
