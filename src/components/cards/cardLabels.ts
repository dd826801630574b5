import type { Card, CardState } from '../../../domain/cards/card';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../Icon';

interface CardStatus {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const CARD_TYPE_LABELS: Record<Card['type'], string> = {
  virtual: 'Virtual card',
  physical: 'Physical card',
};

const CARD_STATUSES: Record<CardState | 'shipped', CardStatus> = {
  ordered: { label: 'Ordered', icon: 'inventory-2', tone: 'warning' },
  shipped: { label: 'Shipped', icon: 'local-shipping', tone: 'warning' },
  active: { label: 'Active', icon: 'credit-card', tone: 'brand' },
  locked: { label: 'Locked', icon: 'lock', tone: 'danger' },
  cancelled: { label: 'Canceled', icon: 'credit-card-off', tone: 'muted' },
};

export function getCardStatus({ state, shippedAt }: Card): CardStatus {
  return CARD_STATUSES[state === 'ordered' && shippedAt ? 'shipped' : state];
}
