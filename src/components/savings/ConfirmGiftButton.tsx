import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import type { Goal } from '../../../domain/vault/goal';
import type { ButtonProps } from '../Button';
import { CommandButton } from '../CommandButton';

interface ConfirmGiftButtonProps extends Pick<ButtonProps, 'label' | 'size'> {
  goal: Goal;
  kid: Kid;
}

export function ConfirmGiftButton({
  goal,
  kid,
  ...buttonProps
}: ConfirmGiftButtonProps): ReactElement {
  const amount = formatCents(goal.savedCents);
  return (
    <CommandButton
      {...buttonProps}
      command="confirmGift"
      input={{ kidId: kid.id, goalId: goal.id }}
      accessibilityLabel={`Confirm gift to ${goal.name}`}
      confirmation={{
        title: `Confirm ${kid.firstName}'s gift?`,
        message: `${amount} moves from the vault to the family balance. Then you donate it to ${goal.name} yourself.`,
        confirmLabel: `Move ${amount}`,
      }}
      successMessage={`${amount} is in the family balance, ready to donate`}
    />
  );
}
