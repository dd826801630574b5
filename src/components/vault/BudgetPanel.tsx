import type { ReactElement } from 'react';
import { formatCents, formatCompactCents } from '../../../domain/money/cents';
import type { Budget } from '../../../domain/vault/budget';
import { useWeeklySpending } from '../../hooks/vault/useWeeklySpending';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { UsageBar } from '../UsageBar';

interface BudgetPanelProps {
  budget: Budget;
  onPress?: () => void;
}

export function BudgetPanel({ budget, onPress }: BudgetPanelProps): ReactElement {
  const query = useWeeklySpending(budget.kidId);
  const spentCents = query.data;
  if (spentCents === undefined) return <QueryFallback query={query} loadingRowCount={1} />;

  const remainingCents = budget.weeklyCents - spentCents;
  return (
    <Panel>
      <ListRow
        icon="pie-chart"
        title={`${formatCents(Math.abs(remainingCents))} ${remainingCents < 0 ? 'over' : 'left'} this week`}
        subtitle={`${formatCents(spentCents)} spent of a ${formatCompactCents(budget.weeklyCents)} budget`}
        onPress={onPress}
        footer={
          <UsageBar
            label="Use of the weekly budget"
            usedCents={spentCents}
            limitCents={budget.weeklyCents}
          />
        }
      />
    </Panel>
  );
}
