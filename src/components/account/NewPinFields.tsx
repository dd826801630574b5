import type { ReactElement } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { CodeField } from '../form/CodeField';

interface NewPinFieldsProps<Values extends { pinConfirmation: string }, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The PIN field `name`, followed by the form's `pinConfirmation` field. */
export function NewPinFields<Values extends { pinConfirmation: string }, Output>({
  form,
  name,
}: NewPinFieldsProps<Values, Output>): ReactElement {
  const confirmationName = 'pinConfirmation' as FieldPath<Values>;
  return (
    <>
      <CodeField
        control={form.control}
        name={name}
        kind="pin"
        label="New PIN"
        hint="Nothing easy to guess, like 1234 or 0000"
        onFilled={() => form.setFocus(confirmationName)}
      />
      <CodeField control={form.control} name={confirmationName} kind="pin" label="Confirm PIN" />
    </>
  );
}
