import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useCurrentCards } from '../../hooks/cards/useCurrentCards';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { CardRow } from './CardRow';
import { KidLockRow } from './KidLockRow';
import { RevealableCard } from './RevealableCard';

/** The signed-in kid's virtual card, a link to the physical card, and the lock. */
export function KidWallet({ kid }: { kid: Kid }): ReactElement {
  const query = useCurrentCards(kid.id);
  if (!query.data) return <QueryFallback query={query} />;

  const virtualCard = query.data.find((card) => card.type === 'virtual');
  const physicalCard = query.data.find((card) => card.type === 'physical');
  return (
    <>
      {virtualCard && <RevealableCard key={virtualCard.id} card={virtualCard} kid={kid} />}
      <Panel>
        {physicalCard && <CardRow card={physicalCard} />}
        <KidLockRow kid={kid} />
      </Panel>
    </>
  );
}
