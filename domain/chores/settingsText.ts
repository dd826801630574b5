import { formatDay } from '../calendar/days';
import { formatCount } from '../input/text';
import type { AwayPeriod, AwayRepeat } from './awayPeriods';

export const AWAY_REPEAT_LABELS: Record<AwayRepeat, string> = {
  none: 'Once',
  weekly: 'Every week',
  biweekly: 'Every 2 weeks',
};

/** "Fri, Jan 15 – Sun, Jan 17" */
export function formatAwayDays({ firstDay, lastDay }: AwayPeriod): string {
  return firstDay === lastDay
    ? formatDay(firstDay)
    : `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
}

/** "12 hours" or "2 days" */
export function formatDelay(delayHours: number): string {
  return delayHours % 24 === 0
    ? formatCount(delayHours / 24, 'day')
    : formatCount(delayHours, 'hour');
}
