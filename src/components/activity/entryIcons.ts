import type { EntryKind, LedgerEntry } from '../../../domain/ledger/entry';
import type { Tone } from '../../theme/tones';
import { CATEGORY_ICONS } from '../cards/categoryIcons';
import type { IconName } from '../Icon';

interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

const ICONS_BY_KIND: Record<EntryKind, TonedIcon> = {
  load: { icon: 'account-balance', tone: 'success' },
  load_return: { icon: 'account-balance', tone: 'danger' },
  withdrawal: { icon: 'account-balance', tone: 'brand' },
  withdrawal_return: { icon: 'account-balance', tone: 'warning' },
  to_kid: { icon: 'volunteer-activism', tone: 'success' },
  from_kid: { icon: 'undo', tone: 'brand' },
  chore: { icon: 'task-alt', tone: 'success' },
  allowance: { icon: 'event-repeat', tone: 'success' },
  vault_in: { icon: 'savings', tone: 'saving' },
  vault_out: { icon: 'outbox', tone: 'saving' },
  interest: { icon: 'trending-up', tone: 'success' },
  match: { icon: 'handshake', tone: 'success' },
  donation: { icon: 'favorite', tone: 'saving' },
  purchase: { icon: 'credit-card', tone: 'brand' },
  purchase_increase: { icon: 'credit-card', tone: 'brand' },
  purchase_release: { icon: 'credit-card', tone: 'success' },
  refund: { icon: 'replay', tone: 'success' },
  decline: { icon: 'credit-card-off', tone: 'danger' },
};

export function getEntryIcon({ kind, category }: LedgerEntry): TonedIcon {
  if (kind === 'purchase' && category) return { icon: CATEGORY_ICONS[category], tone: 'brand' };
  return ICONS_BY_KIND[kind];
}
