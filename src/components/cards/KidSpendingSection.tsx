import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { RepeatingChargesLink } from '../repeatingCharges/RepeatingChargesLink';
import { MONEY_REQUEST_ICON } from '../requests/requestIcons';
import { RequestMoneySheet } from '../requests/RequestMoneySheet';
import { Section } from '../Section';

export function KidSpendingSection({ kid }: { kid: Kid }): ReactElement {
  const navigation = useAppNavigation();
  const [isRequesting, setIsRequesting] = useState(false);
  return (
    <Section title="Spending">
      <Panel>
        <ListRow
          icon="price-check"
          title="Can I buy this?"
          subtitle="Find out before you pay"
          onPress={() => navigation.navigate('PurchaseCheck')}
        />
        <ListRow
          icon={MONEY_REQUEST_ICON}
          title="Ask for money"
          subtitle="A parent says yes or no"
          onPress={() => setIsRequesting(true)}
        />
        <RepeatingChargesLink kid={kid} />
      </Panel>
      {isRequesting && <RequestMoneySheet kidId={kid.id} onClose={() => setIsRequesting(false)} />}
    </Section>
  );
}
