import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAppearance } from '../context/AppearanceContext';
import type { Tone } from '../theme/tones';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  /** A `max` of 0 draws a full bar. */
  max: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, max, tone = 'brand' }: ProgressBarProps): ReactElement {
  const { colors } = useAppearance();
  const percent = value >= max ? 100 : Math.max(0, Math.floor((value * 100) / max));
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2.5 overflow-hidden rounded-full bg-raised"
    >
      <Animated.View
        style={[{ flex: 1, borderRadius: 5, backgroundColor: colors[tone] }, fillStyle]}
      />
    </View>
  );
}
