import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { useCommandForm } from '../../hooks/useCommandForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';
import type { RequestProps } from './RequestProps';

export function DenyRequestSheet({
  request,
  kid,
  onClose,
}: RequestProps & { onClose: () => void }): ReactElement {
  const form = useCommandForm('denyRequest', {
    schema: commandContracts.denyRequest.input,
    defaultValues: { requestId: request.id, reply: '' },
    getSuccessMessage: () => `We told ${kid.firstName}`,
    onSuccess: onClose,
  });
  return (
    <Sheet title="Say no" isDirty={form.isDirty} onClose={onClose}>
      <TextField control={form.control} name="reply" label={`Tell ${kid.firstName} why`} />
      <SubmitButton form={form} label="Send answer" />
    </Sheet>
  );
}
