import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import type { ForecastPayout } from '../../../domain/forecast/forecast';
import { formatCents, sumCents } from '../../../domain/money/cents';
import { DetailRow } from '../DetailRow';
import { Panel } from '../Panel';
import { Placeholder } from '../Placeholder';
import { Section } from '../Section';
import { PayoutRow } from './PayoutRow';

interface PayoutsSectionProps {
  payouts: ForecastPayout[];
  kids: Kid[];
}

export function PayoutsSection({ payouts, kids }: PayoutsSectionProps): ReactElement {
  if (payouts.length === 0) {
    return (
      <Placeholder
        icon="event"
        title="Nothing is due in the next two weeks"
        message="Set an allowance on a kid's page, and its paydays show up here."
      />
    );
  }
  const totalCents = sumCents(payouts.map(({ amountCents }) => amountCents));
  return (
    <Section title="Next two weeks">
      <Panel>
        {payouts.map((payout, index) => (
          <PayoutRow key={index} payout={payout} kid={kids.find(({ id }) => id === payout.kidId)} />
        ))}
        <DetailRow label="Total" value={formatCents(totalCents)} />
      </Panel>
    </Section>
  );
}
