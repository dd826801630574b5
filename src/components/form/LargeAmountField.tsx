import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Pressable, TextInput, View } from 'react-native';
import { formatAmountInput, parseAmount } from '../../../domain/input/amount';
import { type Cents, formatCompactCents } from '../../../domain/money/cents';
import { useAppearance } from '../../context/AppearanceContext';
import { useSheetInputFocus } from '../../hooks/useSheetInputFocus';
import { AppText } from '../AppText';
import { ChoiceChips, type ChoiceOption } from '../ChoiceChips';
import { FieldMessage, type FieldProps } from './FieldFrame';

const PLACEHOLDER = '0';

interface LargeAmountFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** Amounts offered as chips. An option such as `{ value: 825, label: 'All' }` sets its label. */
  presets?: readonly (Cents | ChoiceOption<Cents>)[];
}

function createPresetOption(preset: Cents | ChoiceOption<Cents>): ChoiceOption<Cents> {
  return typeof preset === 'number' ? { value: preset, label: formatCompactCents(preset) } : preset;
}

/** The centered amount of a money sheet. Like `AmountField`, its value is the typed text. */
export function LargeAmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  presets = [],
}: LargeAmountFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { scheme } = useAppearance();
  const { reportFocus } = useSheetInputFocus();
  const text: string = value ?? '';
  const amount = parseAmount(text);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current);

  return (
    <View className="gap-3.5">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className="items-center gap-0.5"
      >
        <View className="max-w-full flex-row items-center pl-3">
          {!text.includes('$') && (
            <AppText aria-hidden variant="display">
              $
            </AppText>
          )}
          <View className="min-w-11 shrink">
            {/* An input does not grow with its text, so an invisible copy sets the width. */}
            <AppText
              aria-hidden
              variant="display"
              numberOfLines={1}
              className="py-1 pr-3 opacity-0"
            >
              {text || PLACEHOLDER}
            </AppText>
            <TextInput
              ref={inputRef}
              aria-label={label}
              aria-invalid={fieldState.invalid}
              value={text}
              onChangeText={onChange}
              onFocus={reportFocus}
              onBlur={onBlur}
              inputMode="decimal"
              autoComplete="off"
              selectTextOnFocus
              placeholder={PLACEHOLDER}
              keyboardAppearance={scheme}
              maxFontSizeMultiplier={1.2}
              className="absolute h-full w-full p-0 text-[42px] font-black tracking-[-1px] text-foreground placeholder:text-outline web:outline-none"
            />
          </View>
        </View>
        <FieldMessage hint={hint ?? label} error={fieldState.error} />
      </Pressable>
      {presets.length > 0 && (
        <ChoiceChips
          label="Suggestions"
          options={presets.map(createPresetOption)}
          value={amount.ok ? amount.value : null}
          onChange={(cents) => onChange(formatAmountInput(cents))}
        />
      )}
    </View>
  );
}
