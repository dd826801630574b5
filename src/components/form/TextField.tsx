import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useSheetInputFocus } from '../../hooks/useSheetInputFocus';
import { AppText } from '../AppText';
import { FieldFrame, type FieldProps, getInputBoxClasses } from './FieldFrame';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  /** Fixed text before the value, such as "$". */
  prefix?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  autoFocus,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { scheme } = useAppearance();
  const { isInSheet, reportFocus } = useSheetInputFocus();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View className={getInputBoxClasses(fieldState.invalid, isFocused)}>
        {prefix ? (
          <AppText aria-hidden variant="amount" tone="muted">
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            reportFocus();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          // Focus during a sheet's opening animation would interrupt it.
          autoFocus={autoFocus && !isInSheet}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          className="min-h-12 min-w-0 flex-1 py-3 text-[16px] text-foreground placeholder:text-muted web:outline-none"
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}
