import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { EMPTY_ADDRESS } from '../../../domain/input/address';
import { useCommandForm } from '../../hooks/useCommandForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import type { KidSheetProps } from '../KidSheetProps';
import { Sheet } from '../Sheet';
import { AvatarColorField } from './AvatarColorField';
import { ShippingAddressField } from './ShippingAddressField';

export function EditKidSheet({ kid, onClose }: KidSheetProps): ReactElement {
  const form = useCommandForm('updateKid', {
    schema: commandContracts.updateKid.input,
    defaultValues: {
      kidId: kid.id,
      firstName: kid.firstName,
      avatarColor: kid.avatarColor,
      address: { ...EMPTY_ADDRESS, ...kid.shippingAddress },
    },
    getSuccessMessage: () => 'Changes saved',
    onSuccess: onClose,
  });
  const { control } = form;

  return (
    <Sheet title="Edit details" isDirty={form.isDirty} onClose={onClose}>
      <TextField
        control={control}
        name="firstName"
        label="First name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <AvatarColorField control={control} name="avatarColor" label="Avatar and card color" />
      <ShippingAddressField control={control} name="address" label="Shipping address" />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}
