import type { ReactElement } from 'react';
import type { Card } from '../../../domain/cards/card';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { Notice } from '../Notice';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { CardDelivery } from './CardDelivery';
import { CardFace } from './CardFace';
import { CardLockToggle } from './CardLockToggle';
import { KidLockRow } from './KidLockRow';
import { ReplaceCardRow } from './ReplaceCardRow';
import { RevealableCard } from './RevealableCard';

interface CardDetailsProps {
  card: Card;
  kid: Kid;
}

export function CardDetails({ card, kid }: CardDetailsProps): ReactElement {
  const { role } = useSession();

  if (card.state === 'cancelled') {
    return (
      <>
        <CardFace card={card} kid={kid} credentials={null} />
        <Notice
          tone="muted"
          title="This card was canceled"
          message="It can't be used again. Refunds to it still arrive."
        />
      </>
    );
  }
  return (
    <>
      {card.state === 'ordered' ? (
        <>
          <CardFace card={card} kid={kid} credentials={null} />
          <CardDelivery card={card} kid={kid} />
        </>
      ) : (
        <RevealableCard key={card.id} card={card} kid={kid} />
      )}
      <Section title="Safety">
        {role === 'parent' ? (
          <Panel>
            <CardLockToggle kid={kid} />
            <ReplaceCardRow card={card} kid={kid} />
          </Panel>
        ) : (
          <Panel>
            <KidLockRow kid={kid} />
          </Panel>
        )}
      </Section>
    </>
  );
}
