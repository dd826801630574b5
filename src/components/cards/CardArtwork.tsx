import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { GRADIENTS, PALETTES } from '../../theme/colors';

const COIN_CENTER = { cx: 256, cy: 84 };
const RING_RADII = [52, 80, 112, 148];
const HILL_PATH = 'M0 112 C70 84 130 122 200 108 C245 99 285 98 320 108 V202 H0 Z';
const { white, saving: coinColor, background: shadowColor } = PALETTES.dark;
const [, coinDetailColor] = GRADIENTS.saving;

/** The card's background: a penny rising behind a hill. It is the same in both color schemes. */
export function CardArtwork({ color }: { color: string }): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0" style={{ backgroundColor: color }}>
      <Svg width="100%" height="100%" viewBox="0 0 320 202" preserveAspectRatio="xMidYMid slice">
        {RING_RADII.map((radius) => (
          <Circle key={radius} {...COIN_CENTER} r={radius} fill={white} opacity={0.045} />
        ))}
        <Circle {...COIN_CENTER} r={30} fill={coinColor} />
        <Circle
          {...COIN_CENTER}
          r={24}
          fill="none"
          stroke={coinDetailColor}
          strokeWidth={1.5}
          opacity={0.35}
        />
        <Circle cx={247} cy={79} r={2.8} fill={coinDetailColor} />
        <Circle cx={265} cy={79} r={2.8} fill={coinDetailColor} />
        <Path
          d="M249 88 Q256 95 263 88"
          fill="none"
          stroke={coinDetailColor}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
        <Path d={HILL_PATH} fill={color} />
        <Path d={HILL_PATH} fill={shadowColor} opacity={0.3} />
        <Path d="M0 176 C90 146 190 200 320 156 V202 H0 Z" fill={shadowColor} opacity={0.16} />
      </Svg>
    </View>
  );
}
