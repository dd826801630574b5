import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SliderControl } from '../SliderControl';
import { FieldFrame, type FieldProps } from './FieldFrame';

const DEFAULT_BUTTON_STEP = 5;

/** A whole percentage from 0 to 100. */
export function PercentField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  buttonStep = DEFAULT_BUTTON_STEP,
}: FieldProps<Values, Output> & { buttonStep?: number }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const percent: number = field.value ?? 0;
  return (
    <FieldFrame label={`${label}: ${percent}%`} hint={hint} error={fieldState.error}>
      <SliderControl
        label={label}
        value={percent}
        maxValue={100}
        buttonStep={buttonStep}
        formatValue={(value) => `${value}%`}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
