import type { ReactElement } from 'react';
import { ClosureChecklist } from '../../components/leaving/ClosureChecklist';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFamilyClosure } from '../../hooks/leaving/useFamilyClosure';

export function CloseFamilyScreen(): ReactElement {
  const query = useFamilyClosure();
  return (
    <Screen title="Close family account">
      <QueryView query={query}>{(closure) => <ClosureChecklist {...closure} />}</QueryView>
    </Screen>
  );
}
