import type { ReactElement } from 'react';
import { EntryDetails } from '../../components/activity/EntryDetails';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useLedgerEntry } from '../../hooks/activity/useLedgerEntry';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>): ReactElement {
  const query = useLedgerEntry(route.params.entryId);
  return (
    <Screen title="Details">
      <QueryView query={query} missingTitle="We can't find this activity">
        {(entry) => <EntryDetails entry={entry} />}
      </QueryView>
    </Screen>
  );
}
