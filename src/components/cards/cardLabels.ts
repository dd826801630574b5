import type { Card, CardState } from '../../../domain/cards/card';
import type { StatusStyle } from '../StatusPill';

export const CARD_TYPE_LABELS: Record<Card['type'], string> = {
  virtual: 'Virtual card',
  physical: 'Physical card',
};

const CARD_STATUSES: Record<CardState | 'shipped', StatusStyle> = {
  ordered: { label: 'Ordered', icon: 'inventory-2', tone: 'warning' },
  shipped: { label: 'Shipped', icon: 'local-shipping', tone: 'warning' },
  active: { label: 'Active', icon: 'credit-card', tone: 'brand' },
  locked: { label: 'Locked', icon: 'lock', tone: 'danger' },
  cancelled: { label: 'Canceled', icon: 'credit-card-off', tone: 'muted' },
};

export function getCardStatus({ state, shippedAt }: Card): StatusStyle {
  return CARD_STATUSES[state === 'ordered' && shippedAt ? 'shipped' : state];
}
