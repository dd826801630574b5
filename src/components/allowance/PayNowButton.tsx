import type { ReactElement } from 'react';
import type { Payday } from '../../../domain/allowance/payday';
import { formatDay } from '../../../domain/calendar/days';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { FundedCommandButton } from '../bank/FundedCommandButton';
import type { ButtonProps } from '../Button';

interface PayNowButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  payday: Payday;
  kid: Kid;
}

export function PayNowButton({ payday, kid, ...buttonProps }: PayNowButtonProps): ReactElement {
  return (
    <FundedCommandButton
      {...buttonProps}
      command="payPayday"
      input={{ paydayId: payday.id }}
      label="Pay now"
      accessibilityLabel={`Pay now: ${kid.firstName}, ${formatDay(payday.day)}`}
      successMessage={`Paid ${formatCents(payday.amountCents)} to ${kid.firstName}`}
    />
  );
}
