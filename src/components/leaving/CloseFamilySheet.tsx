import { type ReactElement, useState } from 'react';
import { commandContracts } from '../../../domain/commands';
import { CLOSURE_RETENTION_DAYS } from '../../../domain/family/leaving';
import { useCommandForm } from '../../hooks/useCommandForm';
import { ResetPinSheet } from '../account/ResetPinSheet';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CodeField } from '../form/CodeField';
import { SubmitButton } from '../form/SubmitButton';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

export function CloseFamilySheet({ onClose }: { onClose: () => void }): ReactElement {
  const [isResettingPin, setIsResettingPin] = useState(false);
  // No `onSuccess`: closing deletes this device's record, which signs the app out.
  const form = useCommandForm('closeFamily', {
    schema: commandContracts.closeFamily.input,
    defaultValues: { pin: '' },
    getSuccessMessage: () => 'Your account is closed',
    onError: ({ field }): void => {
      if (field === 'pin') form.resetField('pin');
    },
  });

  if (isResettingPin) return <ResetPinSheet onClose={() => setIsResettingPin(false)} />;
  return (
    <Sheet title="Close for good?" onClose={onClose}>
      <Notice
        tone="warning"
        title="This can't be undone"
        message="All cards stop working, every device is signed out, and your family's personal details are erased."
      />
      <AppText variant="caption" className="px-1">
        Money records stay, without names. We keep your e-mail address and bank reference for{' '}
        {CLOSURE_RETENTION_DAYS} days, so a late refund still reaches you.
      </AppText>
      <CodeField control={form.control} name="pin" kind="pin" label="Parent PIN" />
      <SubmitButton form={form} label="Close account" variant="danger" />
      <Button
        label="Forgot your PIN?"
        variant="plain"
        size="compact"
        onPress={() => setIsResettingPin(true)}
      />
    </Sheet>
  );
}
