import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import type { ButtonProps } from '../Button';
import { CommandButton } from '../CommandButton';

export const SUBMITTED_MESSAGE = 'Nice work! A parent will check it.';

interface SubmitChoreButtonProps extends Pick<ButtonProps, 'size' | 'className'> {
  chore: Chore;
}

/** Submits `chore` in one tap, with no note or photo. */
export function SubmitChoreButton({ chore, ...buttonProps }: SubmitChoreButtonProps): ReactElement {
  return (
    <CommandButton
      command="submitChore"
      input={{ choreId: chore.id }}
      label="Mark done"
      accessibilityLabel={`Mark done: ${chore.title}`}
      successMessage={SUBMITTED_MESSAGE}
      {...buttonProps}
    />
  );
}
