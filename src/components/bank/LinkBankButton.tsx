import type { ReactElement } from 'react';
import { useBankLink } from '../../hooks/bank/useBankLink';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { Button, type ButtonProps } from '../Button';

export function LinkBankButton(props: Omit<ButtonProps, 'onPress'>): ReactElement {
  const { linkAccount, isPending } = useBankLink();
  const disabledReason = useIsOwner() ? null : 'Only the account owner can link a bank account.';
  return (
    <Button
      {...props}
      disabledReason={disabledReason}
      requiresConnection
      isPending={isPending}
      onPress={linkAccount}
    />
  );
}
