import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { commandContracts } from '../../../domain/commands';
import type { Kid } from '../../../domain/family/kid';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AppText } from '../AppText';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';

interface RejectChoreSheetProps {
  chore: Chore;
  kid: Kid;
  onClose: () => void;
}

export function RejectChoreSheet({ chore, kid, onClose }: RejectChoreSheetProps): ReactElement {
  const form = useCommandForm('rejectChore', {
    schema: commandContracts.rejectChore.input,
    defaultValues: { choreId: chore.id, reason: '' },
    getSuccessMessage: () => `Sent back to ${kid.firstName}`,
    onSuccess: onClose,
  });
  return (
    <Sheet title="Send back" isDirty={form.isDirty} onClose={onClose}>
      <AppText tone="muted">
        Nothing is paid yet. {kid.firstName} sees your reason, and has at least until the end of
        tomorrow to try “{chore.title}” again.
      </AppText>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="What still needs doing?"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send back" />
    </Sheet>
  );
}
