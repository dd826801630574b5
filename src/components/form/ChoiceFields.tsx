import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChips, type ChoiceOption, MultiChoiceChips } from '../ChoiceChips';
import { Panel } from '../Panel';
import { RadioRow } from '../RadioRow';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly ChoiceOption<unknown>[];
  isScrollable?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...chipProps
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={chipProps.label} hint={hint} error={fieldState.error}>
      <ChoiceChips {...chipProps} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...chipProps
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={chipProps.label} hint={hint} error={fieldState.error}>
      <MultiChoiceChips {...chipProps} values={field.value ?? []} onChange={field.onChange} />
    </FieldFrame>
  );
}

interface RadioFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly (ChoiceOption<unknown> & { subtitle?: string })[];
}

/** A single choice shown as rows, such as a bank account. */
export function RadioField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: RadioFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Panel>
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <RadioRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.subtitle}
              icon={option.icon}
              isSelected={option.value === field.value}
              onSelect={() => field.onChange(option.value)}
            />
          ))}
        </View>
      </Panel>
    </FieldFrame>
  );
}
