import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { AppText } from '../AppText';
import type { DayPickerProps } from './DayPickerProps';
import { getInputBoxClasses } from './FieldFrame';

export function DayPicker({
  label,
  value,
  onChange,
  hasError,
  minDay,
  maxDay,
}: DayPickerProps): ReactElement {
  const { scheme } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={getInputBoxClasses(hasError, isFocused)}>
      {/* The input inherits its typeface and color from this element. */}
      <AppText className="flex-1">
        <input
          type="date"
          aria-label={label}
          aria-invalid={hasError}
          value={value}
          min={minDay}
          max={maxDay}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="block h-12 w-full bg-transparent text-[16px] outline-none"
          style={{ colorScheme: scheme }}
        />
      </AppText>
    </View>
  );
}
