import type { ReactElement } from 'react';
import { ledgerCollection } from '../../../domain/ledger/entry';
import { EntryDetails } from '../../components/activity/EntryDetails';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDocument } from '../../hooks/useDocument';

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>): ReactElement {
  const query = useDocument(ledgerCollection, route.params.entryId);
  return (
    <Screen title="Details">
      <QueryView query={query} missingTitle="We can't find this activity">
        {(entry) => <EntryDetails entry={entry} />}
      </QueryView>
    </Screen>
  );
}
