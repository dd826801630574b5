import type { ReactElement } from 'react';
import { useSignOut } from '../../hooks/useAuth';
import { IconButton } from '../IconButton';

export function SwitchMemberButton(): ReactElement {
  const { signOut, isPending } = useSignOut();
  return (
    <IconButton
      icon="switch-account"
      label="Switch person"
      isPending={isPending}
      onPress={signOut}
    />
  );
}
