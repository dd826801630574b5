import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { TextTone } from '../theme/tones';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`, for avatar, chart and gradient colors. */
  color?: string;
  /** Set it when no nearby text says the same. Without it, screen readers skip the icon. */
  label?: string;
}

export function Icon({
  name,
  size = 22,
  tone = 'foreground',
  color,
  label,
}: IconProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={{ width: size, height: size }}
    >
      <MaterialIcons name={name} size={size} color={color ?? colors[tone]} />
    </View>
  );
}
