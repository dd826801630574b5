import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { type Address, EMPTY_ADDRESS } from '../../../domain/input/address';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { AddressFields } from '../form/AddressFields';
import { FieldMessage } from '../form/FieldFrame';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Section } from '../Section';

interface ProfileFormProps {
  familyName: string;
  address: Address | null;
  onSaved: () => void;
}

export function ProfileForm({ familyName, address, onSaved }: ProfileFormProps): ReactElement {
  const form = useCommandForm('updateProfile', {
    schema: commandContracts.updateProfile.input,
    defaultValues: { familyName, address: { ...EMPTY_ADDRESS, ...address } },
    getSuccessMessage: () => 'Profile saved',
    onSuccess: onSaved,
  });
  useDiscardGuard(form);

  return (
    <>
      <TextField
        control={form.control}
        name="familyName"
        label="Family name"
        hint="Shown at the top of Home"
      />
      <Section title="Home address">
        <AddressFields control={form.control} name="address" />
        <FieldMessage hint="Each kid has their own shipping address for cards. This doesn't change it." />
      </Section>
      <SubmitButton form={form} label="Save" />
    </>
  );
}
