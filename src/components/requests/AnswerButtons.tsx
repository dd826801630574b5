import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCompactCents } from '../../../domain/money/cents';
import { describeRequestSubject } from '../../../domain/requests/requestText';
import { FundedCommandButton } from '../bank/FundedCommandButton';
import type { ButtonProps } from '../Button';
import { CommandButton } from '../CommandButton';
import type { RequestProps } from './RequestProps';

export function AnswerButtons({
  request,
  kid,
  size,
}: RequestProps & Pick<ButtonProps, 'size'>): ReactElement {
  const buttonProps = { input: { requestId: request.id }, size, className: 'flex-1' };
  const approvalLabel = request.passTerms
    ? 'Allow once'
    : `Send ${formatCompactCents(request.amountCents)}`;
  return (
    <View className="flex-row gap-2.5">
      <CommandButton
        {...buttonProps}
        command="denyRequest"
        label="Say no"
        accessibilityLabel={`Say no to ${kid.firstName}`}
        variant="secondary"
        successMessage={`We told ${kid.firstName}`}
      />
      <FundedCommandButton
        {...buttonProps}
        command="approveRequest"
        label={approvalLabel}
        accessibilityLabel={`${approvalLabel} for ${kid.firstName}`}
        successMessage={`${kid.firstName} got ${describeRequestSubject(request)}`}
      />
    </View>
  );
}
