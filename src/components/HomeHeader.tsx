import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { getGreeting } from '../../domain/calendar/timeLabels';
import type { AvatarColor } from '../../domain/family/kid';
import { useIsSharedDevice } from '../context/SharedDeviceContext';
import { useNow, useTimeZone } from '../hooks/useClock';
import { InboxButton } from './alerts/InboxButton';
import { AppText } from './AppText';
import { SwitchMemberButton } from './household/SwitchMemberButton';
import { MemberAvatar } from './MemberAvatar';

interface HomeHeaderProps {
  title: string;
  memberName: string;
  avatarColor?: AvatarColor;
  /** Makes the avatar a button labelled "Your profile". */
  onAvatarPress?: () => void;
}

export function HomeHeader({
  title,
  memberName,
  avatarColor,
  onAvatarPress,
}: HomeHeaderProps): ReactElement {
  const greeting = getGreeting(useNow(), useTimeZone());
  const isSharedDevice = useIsSharedDevice();
  const avatar = <MemberAvatar name={memberName} color={avatarColor} size={46} />;

  return (
    <View className="min-h-12 flex-row items-center gap-3">
      {onAvatarPress ? (
        <Pressable
          role="button"
          aria-label="Your profile"
          onPress={onAvatarPress}
          className="active:opacity-70"
        >
          {avatar}
        </Pressable>
      ) : (
        avatar
      )}
      <View className="flex-1">
        <AppText variant="overline" numberOfLines={1}>
          {greeting}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {isSharedDevice && <SwitchMemberButton />}
      <InboxButton />
    </View>
  );
}
