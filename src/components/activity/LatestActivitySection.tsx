import type { ReactElement } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { useActivity } from '../../hooks/activity/useActivity';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { EMPTY_ACTIVITY_MESSAGES } from './ActivityFeed';
import { ActivityRow } from './ActivityRow';

const ROW_COUNT = 4;
// Exceeds ROW_COUNT because adjustment entries have no row of their own.
const ENTRY_LIMIT = 12;

interface LatestActivitySectionProps {
  /** Null shows the whole family. */
  kidId: string | null;
  filter?: 'all' | 'vault';
}

export function LatestActivitySection({
  kidId,
  filter = 'all',
}: LatestActivitySectionProps): ReactElement {
  const { query } = useActivity({ kidId, filter }, ENTRY_LIMIT);
  const today = useToday();
  const openTab = useOpenTab();

  return (
    <Section title="Latest" action={{ label: 'See all', onPress: () => openTab('Activity') }}>
      <QueryView query={query} loadingRowCount={2}>
        {(items) => (
          <Panel>
            {items.slice(0, ROW_COUNT).map((item) => (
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
