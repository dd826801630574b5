import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Role } from '../../../domain/auth/session';
import { commandContracts } from '../../../domain/commands';
import type { MemberProfile, SharedDeviceCredential } from '../../../domain/household/sharedDevice';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AppText } from '../AppText';
import { CodeField } from '../form/CodeField';
import { SubmitButton } from '../form/SubmitButton';
import { MemberAvatar } from '../MemberAvatar';
import { Screen } from '../Screen';

const FORGOTTEN_PIN_HINTS: Record<Role, string> = {
  kid: 'Forgot your PIN? A parent can give you a new one.',
  parent: 'Forgot your PIN? Go back, sign in with e-mail and reset it in Settings.',
};

interface UnlockFormProps {
  credential: SharedDeviceCredential;
  member: MemberProfile;
  onBack: () => void;
}

export function UnlockForm({ credential, member, onBack }: UnlockFormProps): ReactElement {
  const form = useCommandForm('unlockSharedDevice', {
    schema: commandContracts.unlockSharedDevice.input,
    defaultValues: { ...credential, memberId: member.id, pin: '' },
    onSuccess: useSignIn(),
    onError: (): void => form.resetField('pin'),
  });

  return (
    <Screen title="Enter your PIN" onBack={onBack}>
      <View className="items-center gap-2 py-2">
        <MemberAvatar name={member.firstName} color={member.avatarColor} size={80} />
        <AppText variant="title" className="max-w-full text-center">
          Hi, {member.firstName}
        </AppText>
      </View>
      <View className="w-full max-w-[264px] gap-4 self-center">
        <CodeField
          control={form.control}
          name="pin"
          kind="pin"
          label="Your PIN"
          autoFocus
          onFilled={form.submit}
        />
        <SubmitButton form={form} label="Unlock" icon="lock-open" />
        <AppText variant="caption" className="text-center">
          {FORGOTTEN_PIN_HINTS[member.role]}
        </AppText>
      </View>
    </Screen>
  );
}
