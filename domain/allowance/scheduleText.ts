import { WEEKDAY_NAMES } from '../calendar/dayLabels';
import type { PaySchedule } from './schedule';

/** Short months pay on their last day, so this `dayOfPeriod` always means the last day. */
export const LAST_DAY_OF_MONTH = 31;

const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
};

/** "Every Friday", "Every other Friday" or "Monthly on the 15th". */
export function describeSchedule({
  frequency,
  dayOfPeriod,
}: Omit<PaySchedule, 'startDate'>): string {
  if (frequency === 'weekly') return `Every ${WEEKDAY_NAMES[dayOfPeriod - 1]}`;
  if (frequency === 'biweekly') return `Every other ${WEEKDAY_NAMES[dayOfPeriod - 1]}`;
  if (dayOfPeriod === LAST_DAY_OF_MONTH) return 'Monthly on the last day';
  return `Monthly on the ${dayOfPeriod}${ORDINAL_SUFFIXES[dayOfPeriod] ?? 'th'}`;
}
