import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import type { PeriodTotals } from '../../../domain/insights/totals';
import { formatCents } from '../../../domain/money/cents';
import { useInsightReport } from '../../hooks/insights/useInsightReport';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { ProgressBar } from '../ProgressBar';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { CategorySection } from './CategorySection';

const DAY_COUNT = 30;

function MoneySection({ totals }: { totals: PeriodTotals }): ReactElement {
  const { incomeCents, savedCents, spentCents } = totals;
  return (
    <Section title={`In the last ${DAY_COUNT} days`}>
      <Panel>
        <ListRow icon="payments" tone="success" title="You got" value={formatCents(incomeCents)} />
        <ListRow
          icon="savings"
          tone="saving"
          title={savedCents < 0 ? 'You took from your vault' : 'You saved'}
          value={formatCents(Math.abs(savedCents))}
        />
        <ListRow
          icon="shopping-bag"
          title={spentCents < 0 ? 'Stores paid you back' : 'You spent'}
          value={formatCents(Math.abs(spentCents))}
        />
      </Panel>
    </Section>
  );
}

function ChoresSection({ totals }: { totals: PeriodTotals }): ReactElement {
  const { approvedChoreCount, finishedChoreCount, choreRewardCents } = totals;
  return (
    <Section title="Your chores">
      <Panel>
        <ListRow
          icon="task-alt"
          tone="success"
          title={`You did ${approvedChoreCount} of ${finishedChoreCount}`}
          subtitle={`You earned ${formatCents(choreRewardCents)}`}
          footer={
            <ProgressBar
              label="Chores done"
              tone="success"
              value={approvedChoreCount}
              max={finishedChoreCount}
            />
          }
        />
      </Panel>
    </Section>
  );
}

/** The kid's own view of their figures. */
export function MoneySummary({ kid }: { kid: Kid }): ReactElement {
  const query = useInsightReport(kid, DAY_COUNT);
  return (
    <QueryView query={query}>
      {({ totals }) => (
        <>
          <MoneySection totals={totals} />
          <CategorySection title="What you bought" categories={totals.categories} />
          {totals.finishedChoreCount > 0 && <ChoresSection totals={totals} />}
        </>
      )}
    </QueryView>
  );
}
