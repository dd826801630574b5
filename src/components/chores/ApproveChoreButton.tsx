import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { FundedCommandButton } from '../bank/FundedCommandButton';
import type { ButtonProps } from '../Button';

interface ApproveChoreButtonProps extends Pick<ButtonProps, 'size'> {
  chore: Chore;
  kid: Kid;
}

export function ApproveChoreButton({ chore, kid, size }: ApproveChoreButtonProps): ReactElement {
  return (
    <FundedCommandButton
      command="approveChore"
      input={{ choreId: chore.id }}
      label="Approve"
      accessibilityLabel={`Approve ${chore.title} for ${kid.firstName}`}
      size={size}
      successMessage={`Paid ${kid.firstName} ${formatCents(chore.rewardCents)}`}
    />
  );
}
