import type { ReactElement } from 'react';
import { paydaysCollection } from '../../../domain/allowance/payday';
import { PaydayDetails } from '../../components/allowance/PaydayDetails';
import { LessonOfferSection } from '../../components/lessons/LessonOfferSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useKidRecord } from '../../hooks/useKidRecord';

export function PaydayDetailScreen({ route }: ScreenProps<'PaydayDetail'>): ReactElement {
  const query = useKidRecord(paydaysCollection, route.params.paydayId);
  return (
    <Screen title="Payday">
      <QueryView query={query} missingTitle="We can't find this payday">
        {({ record: payday, kid }) => (
          <>
            <PaydayDetails payday={payday} kid={kid} />
            <LessonOfferSection kid={kid} sourceId={payday.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
