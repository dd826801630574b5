import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commandContracts } from '../../../domain/commands';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useCommandForm } from '../../hooks/useCommandForm';
import { getDeviceName } from '../../services/deviceInfo';
import { Button } from '../Button';
import { CommandButton } from '../CommandButton';
import { CodeField } from '../form/CodeField';
import { SubmitButton } from '../form/SubmitButton';
import { CODE_RESENT_MESSAGE, EMAIL_CODE_HINT } from './emailCodeText';
import { FormIntro } from './FormIntro';

interface EmailCodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function EmailCodeForm({ email, onChangeEmail }: EmailCodeFormProps): ReactElement {
  const form = useCommandForm('verifyEmailCode', {
    schema: commandContracts.verifyEmailCode.input,
    defaultValues: { email, code: '', deviceName: getDeviceName() },
    onSuccess: useSignIn(),
  });

  return (
    <>
      <FormIntro title="Check your e-mail" message={`We sent a code to ${email}.`} />
      <CodeField
        control={form.control}
        name="code"
        kind="code"
        label="6-digit code"
        hint={EMAIL_CODE_HINT}
        autoFocus
        onFilled={form.submit}
      />
      <SubmitButton form={form} label={form.error ? 'Try again' : 'Continue'} />
      <View className="flex-row flex-wrap justify-center">
        <CommandButton
          command="requestEmailCode"
          input={{ email }}
          label="Resend code"
          variant="plain"
          size="compact"
          successMessage={CODE_RESENT_MESSAGE}
          onSuccess={() => form.resetField('code')}
        />
        <Button label="Change e-mail" variant="plain" size="compact" onPress={onChangeEmail} />
      </View>
    </>
  );
}
