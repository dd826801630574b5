import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { isUncovered, sumYearlyCents } from '../../../domain/repeatingCharges/repeatingCharge';
import { useRepeatingCharges } from '../../hooks/repeatingCharges/useRepeatingCharges';
import { BalanceCard } from '../BalanceCard';
import { BalanceNote } from '../BalanceCardParts';
import { Panel } from '../Panel';
import { Placeholder } from '../Placeholder';
import { QueryFallback } from '../QueryView';
import { RepeatingChargeRow } from './RepeatingChargeRow';
import { UncoveredChargeNotice } from './UncoveredChargeNotice';

export function RepeatingChargeList({ kid }: { kid: Kid }): ReactElement {
  const query = useRepeatingCharges(kid);
  const charges = query.data;
  if (!charges) return <QueryFallback query={query} />;
  if (charges.length === 0) {
    return (
      <Placeholder
        icon="autorenew"
        title="No repeating charges"
        message="When a store charges the card every week, month or year, it shows up here with its yearly cost."
      />
    );
  }
  return (
    <>
      <BalanceCard
        label="Cost for a year"
        amount={formatCents(sumYearlyCents(charges))}
        notes={<BalanceNote icon="credit-card" text={`On ${kid.firstName}'s card`} />}
      />
      {charges.filter(isUncovered).map((charge) => (
        <UncoveredChargeNotice key={charge.latestPurchaseId} charge={charge} kid={kid} />
      ))}
      {charges.map((charge) => (
        <Panel key={charge.latestPurchaseId}>
          <RepeatingChargeRow charge={charge} kid={kid} />
        </Panel>
      ))}
    </>
  );
}
