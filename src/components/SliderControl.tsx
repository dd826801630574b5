import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { IconButton } from './IconButton';

interface SliderControlProps {
  label: string;
  /** An integer from 0 to `maxValue`. */
  value: number;
  maxValue: number;
  buttonStep: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** The step buttons are the accessible alternative to dragging. */
export function SliderControl(props: SliderControlProps): ReactElement {
  const { label, value, maxValue, buttonStep, formatValue, onChange } = props;
  const { colors } = useAppearance();

  function changeValue(newValue: number): void {
    onChange(Math.min(maxValue, Math.max(0, Math.round(newValue))));
  }

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="remove"
        label={`${formatValue(buttonStep)} less: ${label}`}
        onPress={() => changeValue(value - buttonStep)}
      />
      <Slider
        aria-label={label}
        accessibilityLabel={label}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        value={value}
        onValueChange={changeValue}
        minimumValue={0}
        maximumValue={maxValue}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.saving}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.saving}
        style={{ flex: 1, height: 44 }}
      />
      <IconButton
        icon="add"
        label={`${formatValue(buttonStep)} more: ${label}`}
        onPress={() => changeValue(value + buttonStep)}
      />
    </View>
  );
}
