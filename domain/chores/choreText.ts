import { formatInlineDay, formatUpcomingDay, WEEKDAY_NAMES } from '../calendar/dayLabels';
import type { Day } from '../calendar/days';
import { formatCents } from '../money/cents';
import type { Chore, ChoreRepeat } from './chore';
import { type ChoreDisplayStatus, getDisplayStatus } from './displayStatus';

export const REPEAT_LABELS: Record<ChoreRepeat, string> = {
  none: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  weekdays: 'Pick days',
};

const WEEKDAY_SET_LABELS: Record<string, string> = {
  '1,2,3,4,5': 'Weekdays',
  '6,7': 'Weekends',
  '1,2,3,4,5,6,7': 'Daily',
};

/** "Weekly", or the chosen days: "Mon/Thu", "Weekdays", "Weekends". */
export function describeRecurrence({
  repeat,
  weekdays,
}: Pick<Chore, 'repeat' | 'weekdays'>): string {
  if (repeat !== 'weekdays') return REPEAT_LABELS[repeat];
  const names = WEEKDAY_NAMES.filter((_name, index) => weekdays.includes(index + 1));
  return WEEKDAY_SET_LABELS[weekdays.join()] ?? names.map((name) => name.slice(0, 3)).join('/');
}

/** A row's subtitle for a kid. */
export function describeChoreForKid(chore: Chore, today: Day): string {
  const reward = formatCents(chore.rewardCents);
  const deadline = formatUpcomingDay(chore.lastDay, today);
  const dueDateSuffix = chore.dueDate < today ? ` · ${formatInlineDay(chore.dueDate, today)}` : '';
  const descriptions: Record<ChoreDisplayStatus, string> = {
    upcoming: `Earn ${reward} · starts ${formatUpcomingDay(chore.firstDay, today)}`,
    open: `Earn ${reward} · due ${deadline}`,
    rejected: `Try again by ${deadline}`,
    submitted: 'Waiting for a parent',
    approved: `You earned ${reward}${dueDateSuffix}`,
    expired: `Expired · was due ${deadline}`,
  };
  return descriptions[getDisplayStatus(chore, today)];
}

/** A row's subtitle for a parent, without the kid's name or the reward. */
export function describeChoreForParent(chore: Chore, today: Day): string {
  const dueDate = formatInlineDay(chore.dueDate, today);
  const schedule =
    chore.repeat === 'none' ? `Due ${dueDate}` : `${describeRecurrence(chore)}, due ${dueDate}`;
  const descriptions: Record<ChoreDisplayStatus, string> = {
    upcoming: schedule,
    open: schedule,
    rejected: `Sent back, due ${formatInlineDay(chore.lastDay, today)}`,
    submitted: 'Waiting for you',
    approved: `Paid, was due ${dueDate}`,
    expired: `Expired, was due ${dueDate}`,
  };
  return descriptions[getDisplayStatus(chore, today)];
}
