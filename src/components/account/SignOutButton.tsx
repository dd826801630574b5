import type { ReactElement } from 'react';
import type { Role } from '../../../domain/auth/session';
import { useConfirm } from '../../context/ConfirmContext';
import { useSession } from '../../context/SessionContext';
import { useIsSharedDevice } from '../../context/SharedDeviceContext';
import { useSignOut } from '../../hooks/account/useSignOut';
import { Button, type ButtonProps } from '../Button';

const MESSAGES_BY_ROLE: Record<Role, string> = {
  parent: "You'll need a code from your e-mail to sign back in.",
  kid: "Your money stays safe. You'll need a new code from a parent to get back in.",
};
const UNSAVED_INPUT_MESSAGE = "What you entered won't be saved.";

interface SignOutButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  hasUnsavedInput?: boolean;
}

export function SignOutButton({
  variant = 'secondary',
  size,
  hasUnsavedInput,
}: SignOutButtonProps): ReactElement {
  const { role } = useSession();
  const isSharedDevice = useIsSharedDevice();
  const { signOut, isPending } = useSignOut();
  const requestConfirmation = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: hasUnsavedInput ? UNSAVED_INPUT_MESSAGE : MESSAGES_BY_ROLE[role],
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Button
      label={isSharedDevice ? 'Switch person' : 'Sign out'}
      variant={variant}
      size={size}
      isPending={isPending}
      onPress={isSharedDevice && !hasUnsavedInput ? signOut : confirmSignOut}
    />
  );
}
