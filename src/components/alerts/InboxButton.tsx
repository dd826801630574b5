import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatUnreadCount,
  useUnreadNotifications,
} from '../../hooks/alerts/useUnreadNotifications';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export function InboxButton(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotifications().data?.length ?? 0;
  const countText = formatUnreadCount(unreadCount);

  return (
    <View>
      <IconButton
        icon="notifications"
        label={unreadCount > 0 ? `Inbox, ${countText} unread` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1.5 -top-1.5 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1"
        >
          <AppText variant="small" tone="onBrand" maxFontSizeMultiplier={1.2}>
            {countText}
          </AppText>
        </View>
      )}
    </View>
  );
}
