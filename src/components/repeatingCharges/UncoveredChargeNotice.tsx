import type { ReactElement } from 'react';
import { listFundingSteps } from '../../../domain/cards/nextSteps';
import type { Kid } from '../../../domain/family/kid';
import { formatCents, formatCompactCents } from '../../../domain/money/cents';
import { describeUpcomingCharge } from '../../../domain/repeatingCharges/chargeText';
import type { RepeatingCharge } from '../../../domain/repeatingCharges/repeatingCharge';
import { useSession } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { FundedCommandButton } from '../bank/FundedCommandButton';
import { Notice } from '../Notice';
import { NextStepButtons } from '../purchaseCheck/NextStepButtons';

export function UncoveredChargeNotice({
  charge,
  kid,
}: {
  charge: RepeatingCharge;
  kid: Kid;
}): ReactElement {
  const { role } = useSession();
  const title = describeUpcomingCharge(charge, useToday());
  const { amountCents, merchant, shortfallCents } = charge;
  const shortfall = formatCents(shortfallCents);

  if (role === 'kid') {
    return (
      <Notice tone="warning" title={title} message={`You need ${shortfall} more to cover it.`}>
        <NextStepButtons
          kid={kid}
          steps={listFundingSteps(shortfallCents, kid.vaultCents)}
          purchase={{ kidId: kid.id, amountCents, merchant, category: 'other', channel: 'online' }}
          size="compact"
        />
      </Notice>
    );
  }
  return (
    <Notice tone="warning" title={title} message={`${kid.firstName} is ${shortfall} short.`}>
      <FundedCommandButton
        command="sendToKid"
        input={{ kidId: kid.id, amountCents: shortfallCents }}
        label={`Send ${formatCompactCents(shortfallCents)}`}
        size="compact"
        successMessage={`Sent ${shortfall} to ${kid.firstName}`}
      />
    </Notice>
  );
}
