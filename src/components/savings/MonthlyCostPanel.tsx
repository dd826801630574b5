import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCents, formatCompactCents } from '../../../domain/money/cents';
import { estimateMonthlyCost } from '../../../domain/savings/monthlyCost';
import type { SavingsTerms } from '../../../domain/savings/plan';
import { useSavingsHabits } from '../../hooks/savings/useSavings';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';

interface MonthlyCostPanelProps {
  kid: Kid;
  terms: SavingsTerms;
}

export function MonthlyCostPanel({ kid, terms }: MonthlyCostPanelProps): ReactElement {
  const today = useToday();
  const query = useSavingsHabits(kid);
  const habits = query.data;
  if (!habits) return <QueryFallback query={query} loadingRowCount={1} />;

  const { interestCents, matchCents } = estimateMonthlyCost(terms, habits, today);
  return (
    <Panel>
      <ListRow
        title="Likely cost a month"
        subtitle={`${formatCents(interestCents)} interest + ${formatCents(matchCents)} match`}
        value={formatCents(interestCents + matchCents)}
        footer={
          <AppText variant="caption">
            If {kid.firstName} moves in {formatCompactCents(habits.ownSavingsCents)} and the vault
            averages {formatCompactCents(habits.averageBalanceCents)}. Paid from the family balance
            on the 1st.
          </AppText>
        }
      />
    </Panel>
  );
}
