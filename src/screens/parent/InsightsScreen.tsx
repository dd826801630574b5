import { type ReactElement, useState } from 'react';
import type { PeriodDayCount } from '../../../domain/insights/periods';
import { Button } from '../../components/Button';
import type { ChoiceOption } from '../../components/ChoiceChips';
import { KidInsights } from '../../components/insights/KidInsights';
import { KidPicker } from '../../components/KidPicker';
import { Placeholder } from '../../components/Placeholder';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKids } from '../../hooks/useFamily';

const PERIOD_OPTIONS: ChoiceOption<PeriodDayCount>[] = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
];

function NoKidsPlaceholder(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Placeholder
      icon="insights"
      title="No insights yet"
      message="Add a kid to see how they earn, save and spend."
    >
      <Button
        label="Add kid"
        icon="person-add"
        requiresConnection
        onPress={() => navigation.navigate('AddKid')}
      />
    </Placeholder>
  );
}

export function InsightsScreen(): ReactElement {
  const kidsQuery = useKids();
  const [selectedKidId, setSelectedKidId] = useState<string | null>(null);
  const [dayCount, setDayCount] = useState<PeriodDayCount>(30);
  const kids = kidsQuery.data ?? [];
  const kid = kids.find(({ id }) => id === selectedKidId) ?? kids[0];

  return (
    <Screen
      title="Insights"
      actions={
        kid && (
          <SegmentedTabs
            label="Period"
            options={PERIOD_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
        )
      }
      header={
        kid &&
        kids.length > 1 && <KidPicker kids={kids} kidId={kid.id} onChange={setSelectedKidId} />
      }
    >
      <QueryView query={kidsQuery}>
        {() =>
          kid ? <KidInsights key={kid.id} kid={kid} dayCount={dayCount} /> : <NoKidsPlaceholder />
        }
      </QueryView>
    </Screen>
  );
}
