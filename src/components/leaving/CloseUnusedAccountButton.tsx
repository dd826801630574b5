import type { ReactElement } from 'react';
import type { ButtonProps } from '../Button';
import { CommandButton } from '../CommandButton';

/** For an owner who has not submitted their identity, and so has no PIN. Closing signs the app out. */
export function CloseUnusedAccountButton(
  props: Pick<ButtonProps, 'variant' | 'size'>,
): ReactElement {
  return (
    <CommandButton
      {...props}
      command="closeFamily"
      input={{}}
      label="Close my account"
      confirmation={{
        title: 'Close your account?',
        message: 'We sign you out and erase your e-mail address. You can sign up again any time.',
        confirmLabel: 'Close account',
        isDestructive: true,
      }}
      successMessage="Your account is closed"
    />
  );
}
