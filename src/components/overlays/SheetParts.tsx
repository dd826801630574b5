import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { moveFocus } from '../../services/moveFocus';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

// The library's default backdrop, background and handle announce themselves as sliders and buttons.

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} className="flex-1 bg-black/60" />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-[32px] bg-surface" />;
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-outline/60" />
    </View>
  );
}

interface SheetContentProps {
  title: string;
  onClosePress: () => void;
  children: ReactNode;
}

export function SheetContent({ title, onClosePress, children }: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { contentRef, scrollViewProps } = useFocusedInputScroll();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollViewProps}>
      <View
        ref={contentRef}
        role="dialog"
        aria-modal
        aria-label={title}
        className="gap-4 px-5"
        style={{ paddingBottom: insets.bottom + 24 }}
      >
        <View className="flex-row items-center gap-3">
          <View ref={moveFocus} accessible tabIndex={-1} className="flex-1 web:outline-none">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          </View>
          <IconButton icon="close" label="Close" tone="foreground" onPress={onClosePress} />
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
