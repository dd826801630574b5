import type { ReactElement } from 'react';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';

export function NoChoresPlaceholder(): ReactElement {
  return (
    <Panel>
      <ListRow
        icon="celebration"
        tone="success"
        title="Nothing to do today"
        subtitle="Want to earn more? Ask a parent for a chore."
      />
    </Panel>
  );
}
