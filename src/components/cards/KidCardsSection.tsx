import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useCurrentCards } from '../../hooks/cards/useCurrentCards';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { RepeatingChargesLink } from '../repeatingCharges/RepeatingChargesLink';
import { Section } from '../Section';
import { CardRow } from './CardRow';

export function KidCardsSection({ kid }: { kid: Kid }): ReactElement {
  const query = useCurrentCards(kid.id);
  return (
    <Section title="Cards">
      <QueryView query={query} loadingRowCount={2}>
        {(cards) => (
          <Panel>
            {cards.map((card) => (
              <CardRow key={card.id} card={card} />
            ))}
            <RepeatingChargesLink kid={kid} />
          </Panel>
        )}
      </QueryView>
    </Section>
  );
}
