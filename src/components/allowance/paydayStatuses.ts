import type { Payday } from '../../../domain/allowance/payday';
import type { StatusStyle } from '../StatusPill';

export const PAYDAY_STATUSES: Record<Payday['status'], StatusStyle> = {
  paid: { label: 'Paid', icon: 'event-available', tone: 'success' },
  waiting: { label: 'Waiting for funds', icon: 'hourglass-top', tone: 'warning' },
  skipped: { label: 'Skipped', icon: 'event-busy', tone: 'danger' },
  withheld: { label: 'On hold for chores', icon: 'rule', tone: 'warning' },
};
