import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CommandResult } from '../../../domain/commands';
import type { Kid } from '../../../domain/family/kid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PairingCodePanel } from '../account/PairingCodePanel';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { MemberAvatar } from '../MemberAvatar';

export type AddedKid = CommandResult<'addKid'> & Pick<Kid, 'firstName' | 'avatarColor'>;

export function AddedKidSummary({ addedKid }: { addedKid: AddedKid }): ReactElement {
  const navigation = useAppNavigation();
  const { firstName, avatarColor, pairingCode } = addedKid;

  return (
    <>
      <View className="items-center gap-2">
        <MemberAvatar name={firstName} color={avatarColor} size={64} />
        <AppText role="heading" aria-level={2} variant="title" className="max-w-full text-center">
          {`Welcome, ${firstName}!`}
        </AppText>
        <AppText tone="muted" className="text-center">
          The virtual card is ready, and the physical card is ordered.
        </AppText>
      </View>
      <PairingCodePanel pairingCode={pairingCode} kidName={firstName} />
      <Button label="Done" onPress={navigation.goBack} />
      <AppText variant="caption" className="text-center">
        {`No device yet? Share one in Settings, under Devices, or get a new code from ${firstName}'s page any time.`}
      </AppText>
    </>
  );
}
