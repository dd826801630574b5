import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useCommandForm } from '../../hooks/useCommandForm';
import { getDeviceName } from '../../services/deviceInfo';
import { CodeField } from '../form/CodeField';
import { SubmitButton } from '../form/SubmitButton';
import { Notice } from '../Notice';

export function PairingForm(): ReactElement {
  const form = useCommandForm('pairKid', {
    schema: commandContracts.pairKid.input,
    defaultValues: { code: '', pin: '', deviceName: getDeviceName() },
    onSuccess: useSignIn(),
  });

  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        kind="code"
        label="Pairing code"
        autoFocus
        onFilled={() => form.setFocus('pin')}
      />
      <CodeField control={form.control} name="pin" kind="pin" label="Your PIN" />
      {/* Always shown, because the server's error does not reveal which number was wrong. */}
      <Notice message="Check both numbers. The code and your PIN must both be right." />
      <SubmitButton form={form} label={form.error ? 'Try again' : "Let's go"} />
    </>
  );
}
