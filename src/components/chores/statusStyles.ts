import type { ChoreDisplayStatus } from '../../../domain/chores/displayStatus';
import type { StatusStyle } from '../StatusPill';

export const CHORE_STATUS_STYLES: Record<ChoreDisplayStatus, StatusStyle> = {
  upcoming: { label: 'Coming up', icon: 'event', tone: 'muted' },
  open: { label: 'To do', icon: 'radio-button-unchecked', tone: 'brand' },
  rejected: { label: 'Sent back', icon: 'replay', tone: 'warning' },
  submitted: { label: 'Waiting for a parent', icon: 'hourglass-top', tone: 'warning' },
  approved: { label: 'Approved and paid', icon: 'check-circle', tone: 'success' },
  expired: { label: 'Expired', icon: 'event-busy', tone: 'muted' },
};
