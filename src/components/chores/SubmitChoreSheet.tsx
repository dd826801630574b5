import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { commandContracts } from '../../../domain/commands';
import { useDraftPhoto } from '../../hooks/chores/useDraftPhoto';
import { useCommandForm } from '../../hooks/useCommandForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';
import { PhotoField } from './PhotoField';
import { SUBMITTED_MESSAGE } from './SubmitChoreButton';

interface SubmitChoreSheetProps {
  chore: Chore;
  onClose: () => void;
}

export function SubmitChoreSheet({ chore, onClose }: SubmitChoreSheetProps): ReactElement {
  const form = useCommandForm('submitChore', {
    schema: commandContracts.submitChore.input,
    defaultValues: { choreId: chore.id, note: '' },
    getSuccessMessage: () => SUBMITTED_MESSAGE,
    onSuccess: onClose,
  });
  const draftPhoto = useDraftPhoto(chore.kidId, (fileName) => form.setValue('photoUrl', fileName));

  function cancelSubmission(): void {
    // A pending or timed-out command may still succeed, and the chore then refers to the photo.
    if (!form.isPending && !form.error) draftPhoto.discardPhoto();
    onClose();
  }

  return (
    <Sheet
      title={chore.title}
      isDirty={form.isDirty || draftPhoto.photoKey !== null}
      onClose={cancelSubmission}
    >
      <PhotoField draftPhoto={draftPhoto} />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Tell a parent about it"
      />
      <SubmitButton form={form} label="Mark done" />
    </Sheet>
  );
}
