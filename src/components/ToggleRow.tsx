import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { type AvailabilityProps, useDisabledReason } from '../hooks/useDisabledReason';
import { ROW_CLASSES, RowLabel, type RowLabelProps } from './ListRow';
import { Spinner } from './Spinner';

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends RowLabelProps, AvailabilityProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  isPending?: boolean;
}

/** A row that is one switch. Most toggles save at once, so `requiresConnection` defaults to true. */
export function ToggleRow(props: ToggleRowProps): ReactElement {
  const { title, value, onChange, isPending = false } = props;
  const disabledReason = useDisabledReason({ requiresConnection: true, ...props });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      aria-busy={isPending}
      accessibilityHint={disabledReason ?? undefined}
      disabled={isPending || disabledReason !== null}
      onPress={() => onChange(!value)}
      className={`active:opacity-70 ${ROW_CLASSES}`}
    >
      <RowLabel {...props} subtitle={props.disabledReason ?? props.subtitle} />
      {isPending && <Spinner />}
      <View
        className={`w-[50px] items-start rounded-full p-[3px] ${value ? 'bg-brand' : 'bg-outline'} ${disabledReason ? 'opacity-40' : ''}`}
      >
        <Animated.View style={thumbStyle}>
          <View className={`h-6 w-6 rounded-full ${value ? 'bg-on-brand' : 'bg-white'}`} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
