import type { ReactElement } from 'react';
import { cardsCollection } from '../../../domain/cards/card';
import { CardDetails } from '../../components/cards/CardDetails';
import { CARD_TYPE_LABELS } from '../../components/cards/cardLabels';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useKidRecord } from '../../hooks/useKidRecord';

export function CardDetailScreen({ route }: ScreenProps<'CardDetail'>): ReactElement {
  const query = useKidRecord(cardsCollection, route.params.cardId);
  return (
    <Screen title={query.data ? CARD_TYPE_LABELS[query.data.record.type] : 'Card'}>
      <QueryView query={query} missingTitle="We can't find this card">
        {({ record: card, kid }) => <CardDetails card={card} kid={kid} />}
      </QueryView>
    </Screen>
  );
}
