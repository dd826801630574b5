import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Checkbox } from '../Checkbox';
import type { RowLabelProps } from '../ListRow';
import { ToggleRow } from '../ToggleRow';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame hint={hint} error={fieldState.error}>
      <Checkbox label={label} value={Boolean(field.value)} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...iconProps
}: FieldProps<Values, Output> & Pick<RowLabelProps, 'icon' | 'tone'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error}>
      <ToggleRow
        {...iconProps}
        title={label}
        subtitle={hint}
        requiresConnection={false}
        value={Boolean(field.value)}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
