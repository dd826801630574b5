import type { ReactElement } from 'react';
import { KidActivityTab } from '../../components/activity/KidActivityTab';
import { KidAllowanceTab } from '../../components/allowance/KidAllowanceTab';
import { KidLimitsTab } from '../../components/cards/KidLimitsTab';
import { KidChoresTab } from '../../components/chores/KidChoresTab';
import { KidMenu } from '../../components/family/KidMenu';
import { KidOverviewTab } from '../../components/family/KidOverviewTab';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useActiveKid } from '../../hooks/useFamily';

const TABS = [
  { value: 'overview', label: 'Overview', Content: KidOverviewTab },
  { value: 'chores', label: 'Chores', Content: KidChoresTab },
  { value: 'allowance', label: 'Allowance', Content: KidAllowanceTab },
  { value: 'limits', label: 'Limits', Content: KidLimitsTab },
  { value: 'activity', label: 'Activity', Content: KidActivityTab },
] as const;

export function KidDetailScreen({ route, navigation }: ScreenProps<'KidDetail'>): ReactElement {
  const query = useActiveKid(route.params.kidId);
  const activeTab = TABS.find(({ value }) => value === route.params.tab) ?? TABS[0];
  const tabs = (
    <SegmentedTabs
      label="Sections"
      options={TABS}
      value={activeTab.value}
      onChange={(tab) => navigation.setParams({ tab })}
    />
  );

  return (
    <Screen
      title={query.data?.firstName ?? 'Kid'}
      actions={query.data && <KidMenu kid={query.data} />}
      header={query.data && tabs}
      isScrollable={activeTab.value !== 'activity'}
      scrollKey={activeTab.value}
    >
      <QueryView query={query} missingTitle="This kid is no longer in your family">
        {(kid) => <activeTab.Content kid={kid} />}
      </QueryView>
    </Screen>
  );
}
