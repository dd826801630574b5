import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { addKidFormSchema } from '../../../domain/auth/formSchemas';
import { isConsentRequired, suggestAvatarColor } from '../../../domain/family/addKidForm';
import {
  type Kid,
  KID_LIMIT_MESSAGE,
  MAX_KID_AGE,
  MAX_KID_COUNT,
  MIN_KID_AGE,
} from '../../../domain/family/kid';
import { type Address, EMPTY_ADDRESS } from '../../../domain/input/address';
import { useToday } from '../../hooks/useClock';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { NewPinFields } from '../account/NewPinFields';
import { AppText } from '../AppText';
import { BirthDateField } from '../form/BirthDateField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';
import { Section } from '../Section';
import type { AddedKid } from './AddedKidSummary';
import { AvatarColorField } from './AvatarColorField';
import { ConsentField } from './ConsentField';
import { ShippingAddressField } from './ShippingAddressField';

interface AddKidFormProps {
  homeAddress: Address | null;
  siblings: readonly Kid[];
  onSuccess: (addedKid: AddedKid) => void;
}

export function AddKidForm({ homeAddress, siblings, onSuccess }: AddKidFormProps): ReactElement {
  const form = useCommandForm('addKid', {
    schema: addKidFormSchema,
    defaultValues: {
      firstName: '',
      dob: '',
      avatarColor: suggestAvatarColor(siblings),
      address: { ...EMPTY_ADDRESS, ...homeAddress },
      pin: '',
      pinConfirmation: '',
      consent: false,
    },
    onSuccess: (result, { firstName, avatarColor }) =>
      onSuccess({ ...result, firstName, avatarColor }),
  });
  const { control } = form;
  const needsConsent = isConsentRequired(useWatch({ control, name: 'dob' }), useToday());
  // While the command is pending, `siblings` may already include the new kid.
  const isAtKidLimit = siblings.length >= MAX_KID_COUNT && !form.isPending;
  useDiscardGuard(form);

  return (
    <>
      {isAtKidLimit && <Notice tone="warning" message={KID_LIMIT_MESSAGE} />}
      <TextField
        control={control}
        name="firstName"
        label="First name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <BirthDateField
        control={control}
        name="dob"
        label="Date of birth"
        hint={`For ages ${MIN_KID_AGE} to ${MAX_KID_AGE}`}
      />
      <AvatarColorField control={control} name="avatarColor" label="Avatar and card color" />
      <ShippingAddressField control={control} name="address" label="Shipping address" />
      <Section title="Their turn">
        <AppText tone="muted" className="px-1">
          Hand over your phone so your kid can pick 4 secret digits to sign in with.
        </AppText>
        <NewPinFields form={form} name="pin" />
      </Section>
      {needsConsent && (
        <ConsentField
          control={control}
          name="consent"
          label="I am this kid's parent or guardian, and I consent"
        />
      )}
      <SubmitButton form={form} label="Add kid and order card" />
    </>
  );
}
