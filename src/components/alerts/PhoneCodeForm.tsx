import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commandContracts } from '../../../domain/commands';
import { formatPhone } from '../../../domain/input/phone';
import { useCommandForm } from '../../hooks/useCommandForm';
import { Button } from '../Button';
import { CommandButton } from '../CommandButton';
import { CodeField } from '../form/CodeField';
import { SubmitButton } from '../form/SubmitButton';

interface PhoneCodeFormProps {
  phone: string;
  onConfirmed: () => Promise<void>;
  onEditPhone: () => void;
}

export function PhoneCodeForm({
  phone,
  onConfirmed,
  onEditPhone,
}: PhoneCodeFormProps): ReactElement {
  const form = useCommandForm('confirmPhone', {
    schema: commandContracts.confirmPhone.input,
    defaultValues: { phone, code: '' },
    getSuccessMessage: () => 'Number confirmed',
    onSuccess: onConfirmed,
  });

  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        kind="code"
        label="6-digit code"
        hint={`Sent to ${formatPhone(phone)}`}
        onFilled={form.submit}
      />
      <SubmitButton form={form} label="Confirm number" />
      <View className="flex-row flex-wrap justify-center">
        <CommandButton
          command="requestPhoneCode"
          input={{ phone }}
          label="Resend code"
          variant="plain"
          size="compact"
          successMessage="We sent a new code"
        />
        <Button label="Edit number" variant="plain" size="compact" onPress={onEditPhone} />
      </View>
    </>
  );
}
