import type { Day } from '../calendar/days';
import type { Chore, ChoreStatus } from './chore';

/** "upcoming" is an open chore whose period has not started. */
export type ChoreDisplayStatus = ChoreStatus | 'upcoming';

/** Reads the dates as well as `status`, because the expiry job may not have run yet. */
export function getDisplayStatus(chore: Chore, today: Day): ChoreDisplayStatus {
  if (chore.status !== 'open' && chore.status !== 'rejected') return chore.status;
  if (today > chore.lastDay) return 'expired';
  return today < chore.firstDay ? 'upcoming' : chore.status;
}

export function isChoreSubmittable(chore: Chore, today: Day): boolean {
  const displayStatus = getDisplayStatus(chore, today);
  return displayStatus === 'open' || displayStatus === 'rejected';
}

function compareDeadlines(first: Chore, second: Chore): number {
  return first.lastDay.localeCompare(second.lastDay) || first.title.localeCompare(second.title);
}

/** Earliest deadline first. */
export function listSubmittableChores(chores: readonly Chore[], today: Day): Chore[] {
  return chores.filter((chore) => isChoreSubmittable(chore, today)).sort(compareDeadlines);
}

/** Earliest deadline first. */
export function listUpcomingChores(chores: readonly Chore[], today: Day): Chore[] {
  return chores
    .filter((chore) => getDisplayStatus(chore, today) === 'upcoming')
    .sort(compareDeadlines);
}
