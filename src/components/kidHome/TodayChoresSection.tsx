import { type ReactElement, useDeferredValue } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useTodayChores } from '../../hooks/chores/useTodayChores';
import { mapQuery } from '../../hooks/queryResult';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { KidChoreRow } from '../chores/KidChoreRow';
import { KidOfferRow } from '../chores/KidOfferRow';
import { NoChoresPlaceholder } from '../chores/NoChoresPlaceholder';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';

const MAX_ROW_COUNT = 5;

export function TodayChoresSection({ kid }: { kid: Kid }): ReactElement {
  const openTab = useOpenTab();
  // Deferred, so that a reward shows in the balance without waiting for these rows.
  const todayChores = useDeferredValue(useTodayChores(kid.id));
  const query = mapQuery(todayChores, ({ chores, offers }) => [
    ...chores.map((chore) => <KidChoreRow key={chore.id} chore={chore} isCompact />),
    ...offers.map((offer) => <KidOfferRow key={offer.id} offer={offer} kidId={kid.id} />),
  ]);
  const rowCount = query.data?.length ?? 0;
  const seeAllAction = { label: `See all ${rowCount}`, onPress: () => openTab('Chores') };

  return (
    <Section title="Today's chores" action={rowCount > MAX_ROW_COUNT ? seeAllAction : undefined}>
      <QueryView query={query} loadingRowCount={2}>
        {(rows) =>
          rows.length === 0 ? (
            <NoChoresPlaceholder kid={kid} />
          ) : (
            <Panel>{rows.slice(0, MAX_ROW_COUNT)}</Panel>
          )
        }
      </QueryView>
    </Section>
  );
}
