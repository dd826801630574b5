import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { useCommandForm } from '../../hooks/useCommandForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { FormIntro } from './FormIntro';

interface EmailFormProps {
  title: string;
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ title, initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const form = useCommandForm('requestEmailCode', {
    schema: commandContracts.requestEmailCode.input,
    defaultValues: { email: initialEmail },
    onSuccess: (_result, { email }) => onCodeSent(email),
  });

  return (
    <>
      <FormIntro
        title={title}
        message="We'll e-mail you a 6-digit code. There's no password to remember."
      />
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={form.error ? 'Try again' : 'Send code'} />
    </>
  );
}
