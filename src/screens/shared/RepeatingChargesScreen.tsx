import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { RepeatingChargeList } from '../../components/repeatingCharges/RepeatingChargeList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useKid } from '../../hooks/useFamily';

export function RepeatingChargesScreen({ route }: ScreenProps<'RepeatingCharges'>): ReactElement {
  const query = useKid(route.params.kidId);
  return (
    <Screen title="Repeating charges">
      <QueryView query={query} missingTitle="This kid is no longer in your family">
        {(kid) => <RepeatingChargeList kid={kid} />}
      </QueryView>
    </Screen>
  );
}
