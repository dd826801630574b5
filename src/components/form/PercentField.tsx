import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { IconButton } from '../IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

const BUTTON_STEP = 5;

/** A whole percentage from 0 to 100. The buttons serve those who cannot drag the slider. */
export function PercentField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { colors } = useAppearance();
  const percent: number = field.value ?? 0;

  function changePercent(newPercent: number): void {
    field.onChange(Math.min(100, Math.max(0, Math.round(newPercent))));
  }

  return (
    <FieldFrame label={`${label}: ${percent}%`} hint={hint} error={fieldState.error}>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="remove"
          label={`${BUTTON_STEP}% less`}
          onPress={() => changePercent(percent - BUTTON_STEP)}
        />
        <Slider
          aria-label={label}
          accessibilityLabel={label}
          aria-valuenow={percent}
          value={percent}
          onValueChange={changePercent}
          minimumValue={0}
          maximumValue={100}
          step={1}
          tapToSeek
          minimumTrackTintColor={colors.saving}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.saving}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton
          icon="add"
          label={`${BUTTON_STEP}% more`}
          onPress={() => changePercent(percent + BUTTON_STEP)}
        />
      </View>
    </FieldFrame>
  );
}
