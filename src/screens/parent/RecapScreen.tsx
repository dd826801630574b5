import type { ReactElement } from 'react';
import { Placeholder } from '../../components/Placeholder';
import { QueryView } from '../../components/QueryView';
import { RecapDetails } from '../../components/recap/RecapDetails';
import { RecapSettingsSection } from '../../components/recap/RecapSettingsSection';
import { Screen } from '../../components/Screen';
import { useRecap } from '../../hooks/recap/useRecap';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function RecapScreen({ route }: ScreenProps<'Recap'>): ReactElement {
  const query = useRecap(route.params?.recapId);
  return (
    <Screen title="Weekly recap">
      {query.data === null ? (
        <Placeholder
          icon="forum"
          title="No recap yet"
          message="While it's on, each Monday brings what your kids received, saved and spent, and one thing to talk about with each."
        />
      ) : (
        <QueryView query={query} loadingRowCount={5}>
          {(recap) => <RecapDetails recap={recap} />}
        </QueryView>
      )}
      {query.data !== undefined && <RecapSettingsSection />}
    </Screen>
  );
}
