import { type ReactElement, useState } from 'react';
import type { PeriodDayCount } from '../../../domain/insights/periods';
import type { ChoiceOption } from '../../components/ChoiceChips';
import { NoKidsPlaceholder } from '../../components/family/NoKidsPlaceholder';
import { KidInsights } from '../../components/insights/KidInsights';
import { KidPicker } from '../../components/KidPicker';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useKids } from '../../hooks/useFamily';

const PERIOD_OPTIONS: ChoiceOption<PeriodDayCount>[] = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
];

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
          kid ? (
            <KidInsights key={kid.id} kid={kid} dayCount={dayCount} />
          ) : (
            <NoKidsPlaceholder
              icon="insights"
              title="No insights yet"
              message="Add a kid to see how they earn, save and spend."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
