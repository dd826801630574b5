import type { ReactElement } from 'react';
import { useTodayChores } from '../../hooks/chores/useTodayChores';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { KidChoreRow } from '../chores/KidChoreRow';
import { NoChoresPlaceholder } from '../chores/NoChoresPlaceholder';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';

const MAX_ROW_COUNT = 5;

export function TodayChoresSection({ kidId }: { kidId: string }): ReactElement {
  const openTab = useOpenTab();
  const query = useTodayChores(kidId);
  const choreCount = query.data?.length ?? 0;
  const seeAllAction = { label: `See all ${choreCount}`, onPress: () => openTab('Chores') };

  return (
    <Section title="Today's chores" action={choreCount > MAX_ROW_COUNT ? seeAllAction : undefined}>
      <QueryView query={query} loadingRowCount={2}>
        {(chores) =>
          chores.length === 0 ? (
            <NoChoresPlaceholder />
          ) : (
            <Panel>
              {chores.slice(0, MAX_ROW_COUNT).map((chore) => (
                <KidChoreRow key={chore.id} chore={chore} isCompact />
              ))}
            </Panel>
          )
        }
      </QueryView>
    </Section>
  );
}
