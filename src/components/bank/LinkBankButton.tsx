import type { ReactElement } from 'react';
import { useBankLink } from '../../hooks/bank/useBankLink';
import { Button, type ButtonProps } from '../Button';

export function LinkBankButton(props: Omit<ButtonProps, 'onPress'>): ReactElement {
  const { linkAccount, isPending } = useBankLink();
  return <Button {...props} requiresConnection isPending={isPending} onPress={linkAccount} />;
}
