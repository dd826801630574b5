import type { ReactElement } from 'react';
import { useRecapSubscription } from '../../hooks/recap/useRecapSubscription';
import { useCommandAction } from '../../hooks/useCommandAction';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { Section } from '../Section';
import { ToggleRow } from '../ToggleRow';

/** The signed-in parent's own subscription. */
export function RecapSettingsSection(): ReactElement {
  const query = useRecapSubscription();
  const { run, isPending } = useCommandAction('setWeeklyRecap');
  const subscription = query.data;
  if (subscription === undefined) return <QueryFallback query={query} loadingRowCount={1} />;

  return (
    <Section title="Every Monday">
      <Panel>
        <ToggleRow
          icon="forum"
          title="Weekly recap"
          subtitle="In your inbox in the morning"
          value={subscription !== null}
          isPending={isPending}
          onChange={(enabled) => run({ enabled })}
        />
        {subscription && (
          <ToggleRow
            icon="mail-outline"
            title="E-mail me the recap"
            value={subscription.byEmail}
            isPending={isPending}
            onChange={(byEmail) => run({ enabled: true, byEmail })}
          />
        )}
      </Panel>
    </Section>
  );
}
