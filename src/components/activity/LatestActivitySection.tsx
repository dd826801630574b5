import { type ReactElement, useDeferredValue } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { useLatestActivity } from '../../hooks/activity/useLatestActivity';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { EMPTY_ACTIVITY_MESSAGES } from './ActivityFeed';
import { ActivityRow } from './ActivityRow';

interface LatestActivitySectionProps {
  /** Null shows the whole family. */
  kidId: string | null;
  filter?: 'all' | 'vault';
}

export function LatestActivitySection({
  kidId,
  filter = 'all',
}: LatestActivitySectionProps): ReactElement {
  // Deferred, so that a new balance is drawn without waiting for its entry's row.
  const query = useDeferredValue(useLatestActivity({ kidId, filter }));
  const today = useToday();
  const openTab = useOpenTab();

  return (
    <Section title="Latest" action={{ label: 'See all', onPress: () => openTab('Activity') }}>
      <QueryView query={query} loadingRowCount={2}>
        {(items) => (
          <Panel>
            {items.map((item) => (
              <ActivityRow
                key={item.entry.id}
                item={item}
                dayLabel={formatRelativeDay(item.entry.day, today)}
              />
            ))}
            {items.length === 0 && (
              <ListRow
                icon="receipt-long"
                tone="muted"
                title="Nothing here yet"
                subtitle={EMPTY_ACTIVITY_MESSAGES[filter]}
              />
            )}
          </Panel>
        )}
      </QueryView>
    </Section>
  );
}
