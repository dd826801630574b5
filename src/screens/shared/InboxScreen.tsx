import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import { NotificationRow } from '../../components/alerts/NotificationRow';
import { PushPermissionNotice } from '../../components/alerts/PushPermissionNotice';
import { UnreadBar } from '../../components/alerts/UnreadBar';
import { DayList } from '../../components/DayList';
import { IconButton } from '../../components/IconButton';
import { Placeholder } from '../../components/Placeholder';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import { useInbox } from '../../hooks/alerts/useInbox';
import { useOpenNotification } from '../../hooks/alerts/useOpenNotification';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useTimeZone } from '../../hooks/useClock';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { role } = useSession();
  const { query, paging } = useInbox();
  const openNotification = useOpenNotification();
  const timeZone = useTimeZone();

  return (
    <Screen
      title="Inbox"
      isScrollable={false}
      actions={
        role === 'parent' && (
          <IconButton
            icon="tune"
            label="Alert settings"
            onPress={() => navigation.navigate('AlertSettings')}
          />
        )
      }
    >
      <QueryView query={query} loadingRowCount={5}>
        {(notifications) => (
          <DayList
            items={notifications}
            paging={paging}
            getKey={({ id }) => id}
            getDay={({ createdAt }) => getDayInTimeZone(createdAt, timeZone)}
            renderItem={(notification) => (
              <NotificationRow notification={notification} onPress={openNotification} />
            )}
            header={
              <View className="gap-3 pb-2">
                <PushPermissionNotice />
                <UnreadBar />
              </View>
            }
            placeholder={
              <Placeholder
                icon="notifications-none"
                title="No alerts yet"
                message="News about money, cards and chores shows up here."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
