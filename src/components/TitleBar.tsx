import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDismissKey } from '../hooks/useDismissKey';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  actions?: ReactNode;
  /** Replaces the back action, Android's included, such as between the steps of one screen. */
  onBack?: () => void;
}

/** A component, so that a screen without `onBack` leaves Android's back button to the navigator. */
function BackKeyHandler({ onBack }: { onBack: () => void }): null {
  useDismissKey(onBack);
  return null;
}

/** A large title on a tab, and a centered one with a back button on a pushed screen. */
export function TitleBar({ title, actions, onBack }: TitleBarProps): ReactElement {
  const navigation = useAppNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const isPushed = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0]?.key !== route.key,
  );
  const hasBackButton = isPushed || onBack !== undefined;

  return (
    <View className="min-h-12 flex-row items-center gap-3">
      {onBack && isFocused && <BackKeyHandler onBack={onBack} />}
      {hasBackButton && (
        <IconButton
          icon="chevron-left"
          label="Back"
          tone="foreground"
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <AppText
        role="heading"
        variant={hasBackButton ? 'heading' : 'title'}
        numberOfLines={2}
        className={`flex-1 ${hasBackButton ? 'text-center' : ''}`}
      >
        {title}
      </AppText>
      <View className="min-w-11 flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  );
}
