import { type ReactElement, useState } from 'react';
import { commandContracts } from '../../../domain/commands';
import { useCommandForm } from '../../hooks/useCommandForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';
import { PhoneCodeForm } from './PhoneCodeForm';

interface PhoneSheetProps {
  onConfirmed: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a mobile number, and then for the code that was texted to it. */
export function PhoneSheet({ onConfirmed, onClose }: PhoneSheetProps): ReactElement {
  const [unconfirmedPhone, setUnconfirmedPhone] = useState<string | null>(null);
  const form = useCommandForm('requestPhoneCode', {
    schema: commandContracts.requestPhoneCode.input,
    defaultValues: { phone: '' },
    onSuccess: (_result, { phone }) => setUnconfirmedPhone(phone),
  });

  return (
    <Sheet
      title="Alerts by text"
      isDirty={form.isDirty || unconfirmedPhone !== null}
      onClose={onClose}
    >
      {unconfirmedPhone ? (
        <PhoneCodeForm
          phone={unconfirmedPhone}
          onConfirmed={() => onConfirmed().then(onClose)}
          onEditPhone={() => setUnconfirmedPhone(null)}
        />
      ) : (
        <>
          <TextField
            control={form.control}
            name="phone"
            label="Mobile number"
            hint="We'll text you a code. Message rates may apply."
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} label="Text me a code" />
        </>
      )}
    </Sheet>
  );
}
