import type { ReactElement } from 'react';
import type { DeclineFix } from '../../../domain/cards/declineFix';
import { describeDeclineFix } from '../../../domain/cards/declineFixText';
import { FundedCommandButton } from '../bank/FundedCommandButton';
import type { ButtonProps } from '../Button';
import { CommandButton } from '../CommandButton';

interface DeclineButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  purchaseId: string;
}

interface FixDeclineButtonProps extends DeclineButtonProps {
  fix: DeclineFix;
  kidName: string;
}

export function FixDeclineButton({
  purchaseId,
  fix,
  kidName,
  ...buttonProps
}: FixDeclineButtonProps): ReactElement {
  const { label, question, consequence } = describeDeclineFix(fix, kidName);
  return (
    <FundedCommandButton
      {...buttonProps}
      command="fixDecline"
      input={{ purchaseId }}
      label={label}
      confirmation={{ title: question, message: consequence, confirmLabel: label }}
      successMessage={`Done. ${kidName} can try again`}
    />
  );
}

export function DismissDeclineButton({
  purchaseId,
  ...buttonProps
}: DeclineButtonProps): ReactElement {
  return (
    <CommandButton
      {...buttonProps}
      command="dismissDecline"
      input={{ purchaseId }}
      label="Dismiss"
    />
  );
}
