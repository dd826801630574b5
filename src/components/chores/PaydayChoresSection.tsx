import type { ReactElement } from 'react';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import {
  type ChoreTally,
  describeRequirement,
  formatTally,
  isConditionMet,
} from '../../../domain/chores/allowanceCondition';
import type { Kid } from '../../../domain/family/kid';
import { useMissedChores } from '../../hooks/chores/useMissedChores';
import { useToday } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ChoreRow } from './ChoreRow';

/** The tally that decided a payday, with the chores that were missed. */
export function PaydayChoresSection({ kid, tally }: { kid: Kid; tally: ChoreTally }): ReactElement {
  const today = useToday();
  const { data: missedChores = [] } = useMissedChores(kid, tally);
  const hasChores = tally.doneCount + tally.missedCount > 0;
  return (
    <Section title="Chores for this payday">
      <Panel>
        <ListRow
          icon="rule"
          tone={isConditionMet(tally) ? 'success' : 'warning'}
          title={hasChores ? `${formatTally(tally)} done` : 'No chores were missed'}
          subtitle={`It takes ${describeRequirement(tally.requiredPercent)}`}
        />
        {missedChores.map((chore) => (
          <ChoreRow
            key={chore.id}
            chore={chore}
            subtitle={`Missed · was due ${formatInlineDay(chore.dueDate, today)}`}
          />
        ))}
      </Panel>
    </Section>
  );
}
