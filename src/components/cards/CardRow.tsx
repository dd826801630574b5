import type { ReactElement } from 'react';
import type { Card } from '../../../domain/cards/card';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { CARD_TYPE_LABELS, getCardStatus } from './cardLabels';

export function CardRow({ card }: { card: Card }): ReactElement {
  const navigation = useAppNavigation();
  const { label, icon, tone } = getCardStatus(card);
  const { last4 } = card;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={CARD_TYPE_LABELS[card.type]}
      subtitle={last4 ? `•••• ${last4} · ${label}` : label}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}
