import type { ReactElement } from 'react';
import { useSignOut } from '../../hooks/account/useSignOut';
import { IconButton } from '../IconButton';

export function SwitchMemberButton(): ReactElement {
  const { signOut, isPending } = useSignOut();
  return <IconButton icon="logout" label="Switch person" isPending={isPending} onPress={signOut} />;
}
