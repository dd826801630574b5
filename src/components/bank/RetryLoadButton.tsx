import type { ReactElement, ReactNode } from 'react';
import type { Transfer } from '../../../domain/bank/transfer';
import { formatCents } from '../../../domain/money/cents';
import { useBankAccount } from '../../hooks/bank/useBankAccounts';
import type { ButtonProps } from '../Button';
import { CommandButton } from '../CommandButton';

interface RetryLoadButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  load: Transfer;
  /** Rendered instead when the load's account was removed or must be linked again. */
  fallback: ReactElement;
}

export function RetryLoadButton({
  load,
  fallback,
  ...buttonProps
}: RetryLoadButtonProps): ReactNode {
  const account = useBankAccount(load.bankAccountId).data;
  const amount = formatCents(load.amountCents);

  if (account?.status === 'removed' || account?.needsRelink) return fallback;
  return (
    <CommandButton
      {...buttonProps}
      command="retryLoad"
      input={{ transferId: load.id }}
      label="Retry"
      accessibilityLabel={`Retry the ${amount} load`}
      successMessage={`${amount} is on its way`}
    />
  );
}
