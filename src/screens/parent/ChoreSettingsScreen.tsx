import type { ReactElement } from 'react';
import { AllowanceConditionSection } from '../../components/choreSettings/AllowanceConditionSection';
import { AutoApprovalSection } from '../../components/choreSettings/AutoApprovalSection';
import { AwayDaysSection } from '../../components/choreSettings/AwayDaysSection';
import { KidPicker } from '../../components/KidPicker';
import { MilestonesSettingSection } from '../../components/milestones/MilestonesSettingSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useActiveKid, useKids } from '../../hooks/useFamily';

export function ChoreSettingsScreen({
  route,
  navigation,
}: ScreenProps<'ChoreSettings'>): ReactElement {
  const { kidId } = route.params;
  const kids = useKids().data ?? [];
  const query = useActiveKid(kidId);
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
      <QueryView query={query} missingTitle="This kid is no longer in your family">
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
