import type { ReactElement } from 'react';
import type { Card } from '../../../domain/cards/card';
import type { Kid } from '../../../domain/family/kid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CommandButton } from '../CommandButton';
import { ListRow } from '../ListRow';

interface ReplaceCardRowProps {
  card: Card;
  kid: Kid;
}

export function ReplaceCardRow({ card, kid }: ReplaceCardRowProps): ReactElement {
  const navigation = useAppNavigation();
  const replacement =
    card.type === 'physical' && kid.shippingAddress
      ? `We'll mail a new one to ${kid.shippingAddress.line1}.`
      : 'A new number is ready right away.';
  return (
    <ListRow
      icon="report"
      tone="danger"
      title="Lost or stolen?"
      subtitle="Cancel it and get a new one"
      trailing={
        <CommandButton
          command="replaceCard"
          input={{ cardId: card.id }}
          label="Replace"
          size="compact"
          variant="danger"
          confirmation={{
            title: 'Cancel and replace this card?',
            message: `It stops working for good. ${replacement} ${kid.firstName}'s money stays where it is.`,
            confirmLabel: 'Replace card',
            cancelLabel: 'Keep card',
            isDestructive: true,
          }}
          successMessage="Card replaced"
          onSuccess={({ cardId }) => navigation.replace('CardDetail', { cardId })}
        />
      }
    />
  );
}
