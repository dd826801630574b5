import { type ReactElement, useState } from 'react';
import { resetPinFormSchema } from '../../../domain/auth/formSchemas';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useCurrentParent } from '../../hooks/useFamily';
import { AppText } from '../AppText';
import { CommandButton } from '../CommandButton';
import { CodeField } from '../form/CodeField';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';
import { CODE_RESENT_MESSAGE, EMAIL_CODE_HINT } from './emailCodeText';
import { NewPinFields } from './NewPinFields';

export function ResetPinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const recipient = useCurrentParent().data?.email ?? 'your e-mail address';
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useCommandForm('resetPin', {
    schema: resetPinFormSchema,
    defaultValues: { code: '', newPin: '', pinConfirmation: '' },
    getSuccessMessage: () => 'Your new PIN is set',
    onSuccess: onClose,
  });

  return (
    <Sheet title="Reset PIN" isDirty={form.isDirty} onClose={onClose}>
      {isCodeSent ? (
        <>
          <AppText tone="muted">{`We sent a code to ${recipient}.`}</AppText>
          <CodeField
            control={form.control}
            name="code"
            kind="code"
            label="6-digit code"
            hint={EMAIL_CODE_HINT}
            onFilled={() => form.setFocus('newPin')}
          />
          <NewPinFields form={form} name="newPin" />
          <SubmitButton form={form} label="Save PIN" />
          <CommandButton
            command="requestPinReset"
            input={{}}
            label="Resend code"
            variant="plain"
            size="compact"
            successMessage={CODE_RESENT_MESSAGE}
            onSuccess={() => form.resetField('code')}
          />
        </>
      ) : (
        <>
          <AppText tone="muted">{`To make sure it's you, we'll send a 6-digit code to ${recipient}.`}</AppText>
          <CommandButton
            command="requestPinReset"
            input={{}}
            label="Send code"
            onSuccess={() => setIsCodeSent(true)}
          />
        </>
      )}
    </Sheet>
  );
}
