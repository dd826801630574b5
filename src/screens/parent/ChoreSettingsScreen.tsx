import type { ReactElement } from 'react';
import { AllowanceConditionSection } from '../../components/choreSettings/AllowanceConditionSection';
import { AutoApprovalSection } from '../../components/choreSettings/AutoApprovalSection';
import { AwayDaysSection } from '../../components/choreSettings/AwayDaysSection';
import { KidPicker } from '../../components/KidPicker';
import { MilestonesSettingSection } from '../../components/milestones/MilestonesSettingSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { mapQuery } from '../../hooks/queryResult';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useKids } from '../../hooks/useFamily';

export function ChoreSettingsScreen({
  route,
  navigation,
}: ScreenProps<'ChoreSettings'>): ReactElement {
  const { kidId } = route.params;
  const kidsQuery = useKids();
  const kids = kidsQuery.data ?? [];
  const query = mapQuery(
    kidsQuery,
    (loadedKids) => loadedKids.find(({ id }) => id === kidId) ?? null,
  );
  return (
    <Screen
      title="Chore settings"
      header={
        kids.length > 1 && (
          <KidPicker
            kids={kids}
            kidId={kidId}
            onChange={(selectedId) => navigation.setParams({ kidId: selectedId ?? kidId })}
          />
        )
      }
    >
      <QueryView query={query} missingTitle="This kid has been removed">
        {(kid) => (
          <>
            <AwayDaysSection kid={kid} kids={kids} />
            <AutoApprovalSection kid={kid} />
            <AllowanceConditionSection kid={kid} title="Allowance" />
            <MilestonesSettingSection kid={kid} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
