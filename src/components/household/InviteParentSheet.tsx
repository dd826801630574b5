import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { INVITATION_LIFETIME_DAYS } from '../../../domain/household/invitation';
import { useCommandForm } from '../../hooks/useCommandForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';
import { CoParentPermissions } from './CoParentPermissions';

export function InviteParentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useCommandForm('inviteParent', {
    schema: commandContracts.inviteParent.input,
    defaultValues: { email: '' },
    getSuccessMessage: () => 'Invitation sent',
    onSuccess: onClose,
  });

  return (
    <Sheet title="Invite a parent" isDirty={form.isDirty} onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        label="Their e-mail address"
        hint={`They have ${INVITATION_LIFETIME_DAYS} days to accept, then pass their own identity check.`}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <CoParentPermissions />
      <SubmitButton form={form} label="Send invitation" />
    </Sheet>
  );
}
