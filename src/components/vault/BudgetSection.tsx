import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useBudget } from '../../hooks/vault/useBudget';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { Section } from '../Section';
import { BudgetPanel } from './BudgetPanel';
import { BudgetSheet } from './BudgetSheet';

/** The signed-in kid's own budget, which only they can edit. */
export function BudgetSection({ kid }: { kid: Kid }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const query = useBudget(kid.id);
  const budget = query.data;
  return (
    <Section title="Weekly budget">
      {budget === undefined && <QueryFallback query={query} loadingRowCount={1} />}
      {budget === null && (
        <Panel>
          <ListRow
            icon="pie-chart"
            title="Make a budget"
            subtitle="Plan what to spend each week"
            onPress={() => setIsEditing(true)}
          />
        </Panel>
      )}
      {budget && <BudgetPanel budget={budget} onPress={() => setIsEditing(true)} />}
      {isEditing && (
        <BudgetSheet kidId={kid.id} budget={budget ?? null} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
