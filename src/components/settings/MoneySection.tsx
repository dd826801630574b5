import type { ReactElement } from 'react';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AutoTopUpRow } from '../bank/AutoTopUpRow';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';

export function MoneySection(): ReactElement {
  const navigation = useAppNavigation();
  const isOwner = useIsOwner();
  return (
    <Section title="Money">
      <Panel>
        <ListRow
          icon="account-balance"
          title="Bank accounts"
          subtitle={isOwner ? 'Link or remove an account' : 'Managed by the account owner'}
          onPress={() => navigation.navigate('LinkBank')}
        />
        <ListRow
          icon="swap-horiz"
          title="Transfers"
          subtitle="To and from your bank"
          onPress={() => navigation.navigate('Transfers')}
        />
        <ListRow
          icon="event"
          title="Payday forecast"
          subtitle="What the next two weeks cost"
          onPress={() => navigation.navigate('Forecast')}
        />
        <AutoTopUpRow />
        <ListRow
          icon="description"
          title="Statements"
          subtitle="By month, or export all data"
          onPress={() => navigation.navigate('Statements')}
        />
      </Panel>
    </Section>
  );
}
