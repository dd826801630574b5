import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import type { Day } from '../../../domain/calendar/days';
import { isAwayOn } from '../../../domain/chores/awayPeriods';
import type { Chore, ChoreStatus } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { createStateError } from '../core/errors';

// Tells the user of a stale screen what has happened since it was drawn.
const UNEXPECTED_STATUS_MESSAGES: Record<ChoreStatus, string> = {
  open: "This chore hasn't been marked done yet",
  submitted: 'This chore is already waiting for a parent',
  approved: 'This chore was already approved and paid',
  rejected: 'This chore was already sent back',
  expired: 'The time for this chore has passed',
};

export function assertChoreStatus(chore: Chore, expectedStatuses: readonly ChoreStatus[]): void {
  if (!expectedStatuses.includes(chore.status)) {
    throw createStateError(UNEXPECTED_STATUS_MESSAGES[chore.status]);
  }
}

/** Checks the dates itself, because the expiry job may not have run yet. */
export function assertChoreSubmittable(chore: Chore, today: Day): void {
  assertChoreStatus(chore, ['open', 'rejected']);
  if (today > chore.lastDay) throw createStateError(UNEXPECTED_STATUS_MESSAGES.expired);
  if (today < chore.firstDay) {
    throw createStateError(`This chore starts ${formatInlineDay(chore.firstDay, today)}`);
  }
}

export function assertKidNotAway(kid: Kid, today: Day): void {
  if (isAwayOn(kid.choreSettings.awayPeriods, today)) {
    throw createStateError('Chores are paused on away days');
  }
}
