import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { AvatarColor } from '../../domain/family/kid';
import { AVATAR_COLORS, PALETTES } from '../theme/colors';

interface MemberAvatarProps {
  name: string;
  /** Omit it for a parent. */
  color?: AvatarColor;
  size?: number;
}

export function MemberAvatar({ name, color, size = 42 }: MemberAvatarProps): ReactElement {
  const [initial = ''] = splitGraphemes(name.trim());
  const backgroundColor = color ? AVATAR_COLORS[color] : PALETTES.light.brand;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold text-white"
        style={{ fontSize: size * 0.4 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
