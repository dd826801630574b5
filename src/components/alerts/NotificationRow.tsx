import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Notification, RefType } from '../../../domain/alerts/notification';
import { formatTime } from '../../../domain/calendar/timeLabels';
import { useTimeZone } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';

const ICONS_BY_REF_TYPE: Record<RefType, IconName> = {
  autoTopUp: 'autorenew',
  card: 'credit-card',
  chore: 'task-alt',
  choreOffer: 'front-hand',
  device: 'smartphone',
  family: 'account-balance-wallet',
  forecast: 'event',
  goal: 'flag',
  kid: 'person',
  ledger: 'swap-horiz',
  member: 'group',
  milestones: 'military-tech',
  payday: 'event-repeat',
  purchase: 'shopping-bag',
  recap: 'forum',
  sharedDevice: 'tablet',
  repeatingCharges: 'autorenew',
  request: 'front-hand',
  transfer: 'account-balance',
};

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { title, body, refType, read, createdAt } = notification;
  const timeZone = useTimeZone();
  return (
    <Pressable
      role="button"
      onPress={() => onPress(notification)}
      className="flex-row gap-3 py-2.5 active:opacity-60"
    >
      <IconTile icon={ICONS_BY_REF_TYPE[refType]} tone={read ? 'muted' : 'brand'} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label" weight={read ? 'medium' : 'bold'}>
          {title}
        </AppText>
        <AppText variant="caption">{body}</AppText>
        <AppText variant="small" weight="medium">
          {formatTime(createdAt, timeZone)}
        </AppText>
      </View>
      <View className="w-2.5 pt-1.5">
        {!read && <Icon name="circle" size={10} tone="brand" label="Unread" />}
      </View>
    </Pressable>
  );
}
