import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { KEYBOARD_CLEARANCE } from '../hooks/useFocusedInputScroll';
import { OfflineBanner } from './OfflineBanner';
import { TitleBar, type TitleBarProps } from './TitleBar';

const COLUMN_CLASSES = 'w-full max-w-column self-center px-3 xs:px-5';

interface ScreenLayoutProps extends Partial<TitleBarProps> {
  /** Stays fixed below the title, or replaces it: a `HomeHeader`, `SegmentedTabs` or filters. */
  header?: ReactNode;
  /** Pass false when the content is a FlashList, and pad that with `useBottomClearance`. */
  isScrollable?: boolean;
  /** The scroll offset resets when this changes, such as between tabs. */
  scrollKey?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  actions,
  onBack,
  header,
  isScrollable = true,
  scrollKey,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className={`${COLUMN_CLASSES} gap-3 pb-3 pt-4`}>
        {title !== undefined && <TitleBar title={title} actions={actions} onBack={onBack} />}
        {header}
        <OfflineBanner />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          key={scrollKey}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          // An iPhone's number pad has no key that dismisses it.
          keyboardDismissMode="interactive"
          tabIndex={0}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomClearance }}
        >
          <View className={`${COLUMN_CLASSES} grow gap-4 pt-1`}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={`${COLUMN_CLASSES} flex-1 gap-4 pt-1`}>{children}</View>
      )}
    </View>
  );
}
