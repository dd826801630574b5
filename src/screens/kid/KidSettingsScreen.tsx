import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SignOutButton } from '../../components/account/SignOutButton';
import { AppText } from '../../components/AppText';
import { MemberAvatar } from '../../components/MemberAvatar';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { PrivacyNoticeRow } from '../../components/settings/PrivacyNoticeRow';
import { ThemeRow } from '../../components/settings/ThemeRow';
import { useCurrentKid } from '../../hooks/useFamily';

export function KidSettingsScreen(): ReactElement {
  const kidQuery = useCurrentKid();
  return (
    <Screen title="Settings">
      <QueryView query={kidQuery} loadingRowCount={1}>
        {(kid) => (
          <View className="items-center gap-2 py-2">
            <MemberAvatar name={kid.firstName} color={kid.avatarColor} size={80} />
            <AppText variant="title" className="max-w-full text-center">
              {kid.firstName}
            </AppText>
          </View>
        )}
      </QueryView>
      <Panel>
        <ThemeRow />
        <PrivacyNoticeRow />
      </Panel>
      <SignOutButton />
    </Screen>
  );
}
