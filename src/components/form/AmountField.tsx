import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** The field's value is the typed text. Parse it with `createTypedAmountSchema`. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField prefix="$" inputMode="decimal" autoComplete="off" {...props} />;
}
