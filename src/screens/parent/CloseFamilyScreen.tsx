import type { ReactElement } from 'react';
import { ClosureChecklist } from '../../components/leaving/ClosureChecklist';
import { Placeholder } from '../../components/Placeholder';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { useFamilyClosure } from '../../hooks/leaving/useFamilyClosure';

export function CloseFamilyScreen(): ReactElement {
  const query = useFamilyClosure();
  const isOwner = useIsOwner();
  return (
    <Screen title="Close family account">
      {isOwner ? (
        <QueryView query={query}>{(closure) => <ClosureChecklist {...closure} />}</QueryView>
      ) : (
        <Placeholder
          icon="key"
          title="Ask the account owner"
          message="Only they can close the family account. You can leave the family in Settings."
        />
      )}
    </Screen>
  );
}
