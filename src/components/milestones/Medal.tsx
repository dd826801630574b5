import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';
import type { TrackId } from '../../../domain/milestones/tracks';
import { useAppearance } from '../../context/AppearanceContext';
import { GRADIENTS } from '../../theme/colors';
import { Icon } from '../Icon';
import { TRACK_STYLES } from './trackStyles';

const VERTEX_COUNT = 24;

// Vertices alternate between two radii, which gives the scalloped edge.
const OUTLINE_POINTS = Array.from({ length: VERTEX_COUNT }, (_, index) => {
  const radius = index % 2 === 0 ? 46 : 40;
  const angle = (2 * Math.PI * index) / VERTEX_COUNT;
  return `${50 + radius * Math.sin(angle)},${50 - radius * Math.cos(angle)}`;
}).join(' ');

interface MedalProps {
  trackId: TrackId;
  isEarned: boolean;
  size: number;
}

export function Medal({ trackId, isEarned, size }: MedalProps): ReactElement {
  const { colors } = useAppearance();
  const gradientId = useId();
  const { icon, tone } = TRACK_STYLES[trackId];
  const [startColor, endColor] = GRADIENTS[tone];
  const fill = isEarned ? `url(#${gradientId})` : colors.raised;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={OUTLINE_POINTS}
          fill={fill}
          stroke={fill}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        {isEarned && (
          <Circle
            cx={50}
            cy={50}
            r={33}
            fill="none"
            stroke={colors.white}
            strokeOpacity={0.45}
            strokeWidth={2}
          />
        )}
      </Svg>
      <Icon
        name={isEarned ? icon : 'lock-outline'}
        tone={isEarned ? 'white' : 'muted'}
        size={Math.round(size * (isEarned ? 0.44 : 0.34))}
      />
    </View>
  );
}
