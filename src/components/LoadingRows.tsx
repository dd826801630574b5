import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { ROW_CLASSES } from './ListRow';
import { Panel } from './Panel';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A skeleton in the shape of a panel of rows. */
export function LoadingRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Panel>
      <Animated.View
        accessible
        role="progressbar"
        aria-label="Loading"
        style={isMotionReduced ? undefined : PULSE_ANIMATION}
      >
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className={ROW_CLASSES}>
            <View className="h-10 w-10 rounded-[13px] bg-raised" />
            <View className="flex-1 gap-2">
              <View className="h-3 w-3/5 rounded-full bg-raised" />
              <View className="h-2.5 w-2/5 rounded-full bg-raised" />
            </View>
          </View>
        ))}
      </Animated.View>
    </Panel>
  );
}
