import type { ReactElement } from 'react';
import { KidRemovalChecklist } from '../../components/leaving/KidRemovalChecklist';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useKidRemoval } from '../../hooks/leaving/useKidRemoval';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function RemoveKidScreen({ route }: ScreenProps<'RemoveKid'>): ReactElement {
  const query = useKidRemoval(route.params.kidId);
  return (
    <Screen title={`Remove ${query.data?.kid.firstName ?? 'a kid'}`}>
      <QueryView query={query} missingTitle="This kid is no longer in your family">
        {(removal) => <KidRemovalChecklist {...removal} />}
      </QueryView>
    </Screen>
  );
}
