import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { formatLongDay } from '../../../domain/calendar/dayLabels';
import { parseDate } from '../../../domain/input/date';
import { TextField, type TextFieldProps } from './TextField';

/** A typed date, echoed in words so that a swapped month and day are noticed. */
export function BirthDateField<Values extends FieldValues, Output>({
  hint = 'Month, day, year',
  ...fieldProps
}: TextFieldProps<Values, Output>): ReactElement {
  const date = parseDate(useWatch({ control: fieldProps.control, name: fieldProps.name }) ?? '');
  return (
    <TextField
      placeholder="MM/DD/YYYY"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      hint={date.ok ? formatLongDay(date.value) : hint}
      {...fieldProps}
    />
  );
}
