import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';

export function RecapLinkPanel(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Panel>
      <ListRow
        icon="forum"
        title="Weekly recap"
        subtitle="Something to talk about together"
        onPress={() => navigation.navigate('Recap')}
      />
    </Panel>
  );
}
