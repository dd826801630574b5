import type { ReactElement } from 'react';
import { goalsCollection } from '../../../domain/vault/goal';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { GoalDetails } from '../../components/vault/GoalDetails';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useKidRecord } from '../../hooks/useKidRecord';

export function GoalDetailScreen({ route }: ScreenProps<'GoalDetail'>): ReactElement {
  const { goalId } = route.params;
  const query = useKidRecord(goalsCollection, goalId);
  return (
    <Screen title="Goal">
      <QueryView query={query} missingTitle="We can't find this goal">
        {({ kid }) => <GoalDetails kid={kid} goalId={goalId} />}
      </QueryView>
    </Screen>
  );
}
