import { type ReactElement, useState } from 'react';
import { type AddedKid, AddedKidSummary } from '../../components/family/AddedKidSummary';
import { AddKidForm } from '../../components/family/AddKidForm';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { combineQueries } from '../../hooks/queryResult';
import { useCurrentParent, useKids } from '../../hooks/useFamily';

export function AddKidScreen(): ReactElement {
  const query = combineQueries({ parent: useCurrentParent(), kids: useKids() });
  const [addedKid, setAddedKid] = useState<AddedKid | null>(null);

  if (addedKid) {
    return (
      <Screen title="Kid added" scrollKey="summary">
        <AddedKidSummary addedKid={addedKid} />
      </Screen>
    );
  }
  return (
    <Screen title="Add kid" scrollKey="form">
      <QueryView query={query}>
        {({ parent, kids }) => (
          <AddKidForm homeAddress={parent.address} siblings={kids} onSuccess={setAddedKid} />
        )}
      </QueryView>
    </Screen>
  );
}
