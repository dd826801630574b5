import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 40 }: IconTileProps): ReactElement {
  return (
    <View
      className={`items-center justify-center ${TINT_CLASSES[tone]}`}
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
