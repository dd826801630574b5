import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { MemberProfile, SharedDeviceCredential } from '../../../domain/household/sharedDevice';
import { useLockedDeviceMembers } from '../../hooks/household/useLockedDeviceMembers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Logo } from '../Logo';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';
import { MemberGrid } from './MemberGrid';
import { UnlockForm } from './UnlockForm';

export function MemberPicker({ credential }: { credential: SharedDeviceCredential }): ReactElement {
  const navigation = useAppNavigation();
  const membersQuery = useLockedDeviceMembers(credential);
  const [selectedMember, setSelectedMember] = useState<MemberProfile | null>(null);

  if (selectedMember) {
    return (
      <UnlockForm
        credential={credential}
        member={selectedMember}
        onBack={() => setSelectedMember(null)}
      />
    );
  }
  return (
    <Screen>
      <View className="items-center gap-1 py-2">
        <Logo size={64} />
        <AppText role="heading" variant="title" className="mt-2 text-center">
          Who&apos;s here?
        </AppText>
        <AppText tone="muted" className="text-center">
          Tap your name, then type your PIN.
        </AppText>
      </View>
      <QueryView query={membersQuery}>
        {(members) => <MemberGrid members={members} onSelect={setSelectedMember} />}
      </QueryView>
      <Button
        label="Parent? Sign in with e-mail"
        variant="plain"
        size="compact"
        className="mt-auto"
        onPress={() => navigation.navigate('ParentSignIn')}
      />
    </Screen>
  );
}
