import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAppearance } from '../context/AppearanceContext';

const PARTICLE_COUNT = 16;
const INNER_RADIUS = 56;
const OUTER_RADIUS = 70;
const ANIMATION_CONFIG = { duration: 900, easing: Easing.out(Easing.back(2)) };

function Particle({ index }: { index: number }): ReactElement {
  const { chartColors } = useAppearance();
  const progress = useSharedValue(0);
  const angle = (index * 360) / PARTICLE_COUNT;
  const radius = index % 2 === 0 ? OUTER_RADIUS : INNER_RADIUS;

  useEffect(() => progress.set(withTiming(1, ANIMATION_CONFIG)), [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${angle}deg` },
      { translateY: radius * progress.get() },
      { scale: progress.get() },
    ],
  }));
  const backgroundColor = chartColors[index % chartColors.length];
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 6, height: 12, borderRadius: 3, backgroundColor },
        animatedStyle,
      ]}
    />
  );
}

/** Bursts once around `children`. With reduced motion on, Reanimated skips to the last frame. */
export function Confetti({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="h-40 w-40 items-center justify-center">
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} />
      ))}
      {children}
    </View>
  );
}
