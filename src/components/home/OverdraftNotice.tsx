import type { ReactElement } from 'react';
import type { Family, OverdraftCause } from '../../../domain/family/family';
import { formatCents, sumCents } from '../../../domain/money/cents';
import { LoadMoneyButton } from '../bank/LoadMoneyButton';
import { Notice } from '../Notice';

const CAUSE_MESSAGES: Record<OverdraftCause, string> = {
  returned_load: 'Your bank took back a load that was already used.',
  covered_purchase: 'A purchase ended up costing more than your kid had.',
};
const EFFECT_MESSAGE =
  "Payouts and transfers to your bank wait until it's covered. Your kids keep their money.";

export function OverdraftNotice({ family }: { family: Family }): ReactElement | null {
  if (family.overdraftCause === null) return null;

  const { pendingLoads } = family.forecastInputs;
  const owedCents = -family.familyBalanceCents;
  const uncoveredCents = owedCents - sumCents(pendingLoads.map(({ amountCents }) => amountCents));
  const message = `${CAUSE_MESSAGES[family.overdraftCause]} ${EFFECT_MESSAGE}`;

  if (uncoveredCents <= 0) {
    return (
      <Notice
        icon="schedule"
        title={`Money is on its way to cover ${formatCents(owedCents)}`}
        message={message}
      />
    );
  }
  return (
    <Notice tone="warning" title={`You owe ${formatCents(owedCents)}`} message={message}>
      <LoadMoneyButton
        label={`Cover ${formatCents(uncoveredCents)}`}
        size="compact"
        initialCents={uncoveredCents}
      />
    </Notice>
  );
}
