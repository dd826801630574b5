import type { Day } from '../calendar/days';
import { type AwayPeriod, isChoreExcused } from './awayPeriods';
import type { Chore } from './chore';
import { getDisplayStatus } from './displayStatus';

/** "pending" can still be submitted. "excused" counts neither for nor against the kid. */
type ChoreOutcome = 'done' | 'pending' | 'excused' | 'missed';

/** A submitted chore is done: a parent's delay must not count against the kid. */
export function getChoreOutcome(
  chore: Chore,
  awayPeriods: readonly AwayPeriod[],
  today: Day,
): ChoreOutcome {
  const status = getDisplayStatus(chore, today);
  if (status === 'approved' || status === 'submitted') return 'done';
  if (isChoreExcused(chore, awayPeriods)) return 'excused';
  return status === 'expired' ? 'missed' : 'pending';
}
