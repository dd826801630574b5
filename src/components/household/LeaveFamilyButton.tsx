import type { ReactElement } from 'react';
import type { ButtonProps } from '../Button';
import { CommandButton } from '../CommandButton';

/** Needs no `onSuccess`: leaving deletes this device's record, which signs the app out. */
export function LeaveFamilyButton(props: Pick<ButtonProps, 'variant' | 'size'>): ReactElement {
  return (
    <CommandButton
      {...props}
      command="leaveFamily"
      input={{}}
      label="Leave this family"
      confirmation={{
        title: 'Leave this family?',
        message:
          "You lose access right away, and your personal details are erased. You'd need a new invitation to come back.",
        confirmLabel: 'Leave',
        isDestructive: true,
      }}
      successMessage="You left the family"
    />
  );
}
