import { type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Leaves room under the focused field for its error and the next control. */
export const KEYBOARD_CLEARANCE = 96;

interface FocusedInputScroll {
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & {
    ref: RefObject<ScrollView | null>;
  };
}

/** Keeps the focused input visible in a scroll view that shrinks to fit above the keyboard. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;

    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + KEYBOARD_CLEARANCE - viewportHeight;
      if (scrollOffsetRef.current >= minOffset) return;
      scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: scrollToFocusedInput,
      onScroll: ({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
    },
  };
}
