import type { ReactElement } from 'react';
import type { OnboardingForm, OnboardingStepName } from '../../hooks/account/useOnboarding';
import { AddressFields } from '../form/AddressFields';
import { BirthDateField } from '../form/BirthDateField';
import { CodeField } from '../form/CodeField';
import { TextField } from '../form/TextField';
import { NewPinFields } from './NewPinFields';
import { TimeZoneField } from './TimeZoneField';

function IdentityFields({ form }: { form: OnboardingForm }): ReactElement {
  return (
    <>
      <TextField
        control={form.control}
        name="legalName"
        label="Legal name"
        hint="As it appears on your ID"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('dob')}
      />
      <BirthDateField
        control={form.control}
        name="dob"
        label="Date of birth"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('idLast4')}
      />
      <CodeField
        control={form.control}
        name="idLast4"
        kind="last4"
        label="Last 4 digits of your SSN or ITIN"
        hint="They go to our card issuer. We don't keep them."
      />
    </>
  );
}

interface OnboardingFieldsProps {
  form: OnboardingForm;
  stepName: OnboardingStepName;
}

export function OnboardingFields({ form, stepName }: OnboardingFieldsProps): ReactElement {
  switch (stepName) {
    case 'identity':
      return <IdentityFields form={form} />;
    case 'address':
      return <AddressFields control={form.control} name="address" />;
    case 'pin':
      return <NewPinFields form={form} name="pin" />;
    case 'timeZone':
      return <TimeZoneField control={form.control} name="timeZone" />;
  }
}
