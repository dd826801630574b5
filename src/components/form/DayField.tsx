import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { DayPicker } from './DayPicker';
import type { DayPickerProps } from './DayPickerProps';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** A day chosen from a calendar. The field's value is YYYY-MM-DD. */
export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...dayRange
}: FieldProps<Values, Output> & Pick<DayPickerProps, 'minDay' | 'maxDay'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <DayPicker
        label={label}
        value={field.value ?? ''}
        onChange={field.onChange}
        hasError={fieldState.invalid}
        {...dayRange}
      />
    </FieldFrame>
  );
}
