import { AccessibilityInfo, type View } from 'react-native';

/** A ref callback that moves the screen reader's focus to `view`. */
export function moveFocus(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
