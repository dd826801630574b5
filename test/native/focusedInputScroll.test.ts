import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { KEYBOARD_CLEARANCE, useFocusedInputScroll } from '../../src/hooks/useFocusedInputScroll';

const INPUT_TOP = 500;
const INPUT_HEIGHT = 48;
const VIEWPORT_HEIGHT = 300;

/** Lays out a scroll view around a focused input, and returns its `scrollTo` mock. */
function layOutScrollView({ isKeyboardVisible, scrollOffset }) {
  jest.mocked(KeyboardController.isVisible).mockReturnValue(isKeyboardVisible);
  TextInput.State.currentlyFocusedInput = () => ({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, INPUT_TOP, 320, INPUT_HEIGHT),
  });
  const scrollTo = jest.fn();
  const { contentRef, scrollViewProps } = renderHook(useFocusedInputScroll).result.current;
  contentRef.current = {};
  scrollViewProps.ref.current = { scrollTo };

  scrollViewProps.onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  scrollViewProps.onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  return scrollTo;
}

test('scrolls to an input that is below the viewport', () => {
  const scrollTo = layOutScrollView({ isKeyboardVisible: true, scrollOffset: 0 });

  const expectedOffset = INPUT_TOP + INPUT_HEIGHT + KEYBOARD_CLEARANCE - VIEWPORT_HEIGHT;
  expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: false });
});

test('keeps the offset when the input is already visible', () => {
  const scrollTo = layOutScrollView({ isKeyboardVisible: true, scrollOffset: INPUT_TOP });

  expect(scrollTo).not.toHaveBeenCalled();
});

test('keeps the offset when the keyboard is hidden', () => {
  const scrollTo = layOutScrollView({ isKeyboardVisible: false, scrollOffset: 0 });

  expect(scrollTo).not.toHaveBeenCalled();
});
