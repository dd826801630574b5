import type { ReactElement } from 'react';
import { describeArrival } from '../../../domain/bank/transferLabels';
import type { Family } from '../../../domain/family/family';
import { formatCents, formatSignedCents } from '../../../domain/money/cents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { AutoTopUpRow } from '../bank/AutoTopUpRow';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';

export function FundsSection({ family }: { family: Family }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Section title="To pay with">
      <Panel>
        <ListRow
          icon="account-balance-wallet"
          title="Family balance"
          value={formatCents(family.familyBalanceCents)}
        />
        {family.forecastInputs.pendingLoads.map(({ id, amountCents, expectedAt }) => (
          <ListRow
            key={id}
            icon="schedule"
            title="On its way"
            subtitle={`It ${describeArrival(expectedAt, today)}`}
            value={formatSignedCents(amountCents)}
            onPress={() => navigation.navigate('TransferDetail', { transferId: id })}
          />
        ))}
        <AutoTopUpRow />
      </Panel>
    </Section>
  );
}
