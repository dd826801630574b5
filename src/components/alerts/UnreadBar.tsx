import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMarkAllRead } from '../../hooks/alerts/useMarkAllRead';
import {
  formatUnreadCount,
  useUnreadNotifications,
} from '../../hooks/alerts/useUnreadNotifications';
import { AppText } from '../AppText';
import { Button } from '../Button';

export function UnreadBar(): ReactElement | null {
  const unreadCount = useUnreadNotifications().data?.length ?? 0;
  const { markAllRead, isPending } = useMarkAllRead();
  if (unreadCount === 0) return null;

  const countLabel = formatUnreadCount(unreadCount);
  return (
    <View className="flex-row items-center gap-3 pl-1">
      <AppText variant="label" className="flex-1">
        {countLabel} unread
      </AppText>
      <Button
        label="Mark all read"
        icon="done-all"
        variant="secondary"
        size="compact"
        requiresConnection
        isPending={isPending}
        onPress={markAllRead}
      />
    </View>
  );
}
