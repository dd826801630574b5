import type { ReactElement } from 'react';
import { isAwayOn } from '../../../domain/chores/awayPeriods';
import type { Kid } from '../../../domain/family/kid';
import { useToday } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { AwayNotice } from './AwayNotice';

export function NoChoresPlaceholder({ kid }: { kid: Kid }): ReactElement {
  const today = useToday();
  if (isAwayOn(kid.choreSettings.awayPeriods, today)) return <AwayNotice kid={kid} />;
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
