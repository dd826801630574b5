import type { ReactElement } from 'react';
import { changePinFormSchema } from '../../../domain/auth/formSchemas';
import { useCommandForm } from '../../hooks/useCommandForm';
import { NewPinFields } from '../account/NewPinFields';
import { CodeField } from '../form/CodeField';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';

export function ChangePinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useCommandForm('changePin', {
    schema: changePinFormSchema,
    defaultValues: { currentPin: '', newPin: '', pinConfirmation: '' },
    getSuccessMessage: () => 'PIN changed',
    onSuccess: onClose,
    onError: ({ field }): void => {
      if (field === 'currentPin') form.resetField('currentPin');
    },
  });

  return (
    <Sheet title="Change PIN" isDirty={form.isDirty} onClose={onClose}>
      <CodeField
        control={form.control}
        name="currentPin"
        kind="pin"
        label="Current PIN"
        onFilled={() => form.setFocus('newPin')}
      />
      <NewPinFields form={form} name="newPin" />
      <SubmitButton form={form} label="Save PIN" />
    </Sheet>
  );
}
