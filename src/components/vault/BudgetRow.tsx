import type { ReactElement } from 'react';
import { getSpentThisWeek } from '../../../domain/cards/spendingTotals';
import type { Kid } from '../../../domain/family/kid';
import { formatCents, formatCompactCents } from '../../../domain/money/cents';
import type { Budget } from '../../../domain/vault/budget';
import { useToday } from '../../hooks/useClock';
import { UsageBar } from '../cards/UsageBar';
import { ListRow } from '../ListRow';

interface BudgetRowProps {
  kid: Kid;
  budget: Budget;
  onPress?: () => void;
}

export function BudgetRow({ kid, budget, onPress }: BudgetRowProps): ReactElement {
  const today = useToday();
  const spentCents = getSpentThisWeek(kid.spentCentsByDay, today);
  const remainingCents = budget.weeklyCents - spentCents;
  return (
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
  );
}
