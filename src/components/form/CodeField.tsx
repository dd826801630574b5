import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { OtpInput, type OtpInputRef, type Theme } from 'react-native-otp-entry';
import { CODE_LENGTH, PIN_LENGTH } from '../../../domain/input/credentials';
import { useAppearance } from '../../context/AppearanceContext';
import { useSheetInputFocus } from '../../hooks/useSheetInputFocus';
import type { Palette } from '../../theme/colors';
import { FieldFrame, type FieldProps } from './FieldFrame';

const NO_AUTOFILL: TextInputProps = { autoComplete: 'off', textContentType: 'none' };

// TalkBack skips a view with the library's opacity of 0. These are the values that it uses on iOS.
const HIDDEN_INPUT_PROPS = Platform.select<TextInputProps>({
  android: { caretHidden: true, style: { opacity: 0.02, color: 'transparent' } },
});

const KINDS = {
  code: { digitCount: CODE_LENGTH, isMasked: false, inputProps: {} },
  pin: { digitCount: PIN_LENGTH, isMasked: true, inputProps: NO_AUTOFILL },
  last4: { digitCount: 4, isMasked: false, inputProps: NO_AUTOFILL },
};

interface CodeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  kind: keyof typeof KINDS;
  autoFocus?: boolean;
  /** Called when the user enters the last digit. */
  onFilled?: () => void;
}

function createOtpTheme(colors: Palette, hasError: boolean): Theme {
  return {
    containerStyle: { justifyContent: 'flex-start', gap: 8 },
    pinCodeContainerStyle: {
      flex: 1,
      maxWidth: 60,
      height: 56,
      borderRadius: 16,
      borderWidth: 1.5,
      borderColor: hasError ? colors.danger : `${colors.outline}80`,
      backgroundColor: colors.surface,
    },
    pinCodeTextStyle: { color: colors.foreground, fontSize: 24, fontWeight: '700' },
  };
}

export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind,
  autoFocus = false,
  onFilled,
}: CodeFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { colors, scheme } = useAppearance();
  const { isInSheet, reportFocus } = useSheetInputFocus();
  const otpRef = useRef<OtpInputRef>(null);
  const { digitCount, isMasked, inputProps } = KINDS[kind];
  const digits: string = value ?? '';

  useImperativeHandle(ref, () => ({ focus: () => otpRef.current?.focus() }));
  // `OtpInput` has no value prop, so its boxes are kept in sync with the form.
  useLayoutEffect(() => otpRef.current?.setValue(digits), [digits]);

  // Replaces the library's handler and `maxLength`, which reject a pasted "123 456".
  function handleTextChange(text: string): void {
    const newDigits = text.normalize('NFKC').replace(/\D/g, '').slice(0, digitCount);
    onChange(newDigits);
    if (newDigits.length === digitCount && newDigits !== digits) onFilled?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <OtpInput
        ref={otpRef}
        numberOfDigits={digitCount}
        secureTextEntry={isMasked}
        autoFocus={autoFocus && !isInSheet}
        hideStick
        focusColor={colors.brand}
        theme={createOtpTheme(colors, fieldState.invalid)}
        onFocus={reportFocus}
        onBlur={onBlur}
        textProps={{ maxFontSizeMultiplier: 1.3, 'aria-hidden': true }}
        textInputProps={{
          ...inputProps,
          ...HIDDEN_INPUT_PROPS,
          'aria-label': label,
          value: digits,
          maxLength: undefined,
          keyboardAppearance: scheme,
          onChangeText: handleTextChange,
        }}
      />
    </FieldFrame>
  );
}
