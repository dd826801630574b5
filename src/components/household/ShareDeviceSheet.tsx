import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { IDLE_TIMEOUT_MINUTES } from '../../../domain/household/autoLock';
import type { MemberProfile } from '../../../domain/household/sharedDevice';
import { useFirebase } from '../../context/FirebaseContext';
import { useSession } from '../../context/SessionContext';
import { useSharedDevice } from '../../context/SharedDeviceContext';
import { useCommandForm } from '../../hooks/useCommandForm';
import { getDeviceName } from '../../services/deviceInfo';
import { endSession } from '../../services/session';
import { AppText } from '../AppText';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';
import { SharedMembersField } from './SharedMembersField';

interface ShareDeviceSheetProps {
  selectableMembers: readonly MemberProfile[];
  onClose: () => void;
}

export function ShareDeviceSheet({
  selectableMembers,
  onClose,
}: ShareDeviceSheetProps): ReactElement {
  const { auth } = useFirebase();
  const session = useSession();
  const { saveRegistration } = useSharedDevice();
  const defaultMembers = selectableMembers.filter(
    ({ id, role }) => role === 'kid' || id === session.memberId,
  );
  const form = useCommandForm('shareDevice', {
    schema: commandContracts.shareDevice.input,
    defaultValues: { name: getDeviceName() ?? '', memberIds: defaultMembers.map(({ id }) => id) },
    onSuccess: (credential, { memberIds }) =>
      Promise.all([saveRegistration({ credential, memberIds }), endSession(auth, session)]),
  });

  return (
    <Sheet title="Share this device" isDirty={form.isDirty} onClose={onClose}>
      <AppText tone="muted">
        Each person opens their own account with their PIN. It locks after {IDLE_TIMEOUT_MINUTES}{' '}
        idle minutes. Alerts show only in each person&apos;s inbox, not as notifications.
      </AppText>
      <TextField
        control={form.control}
        name="name"
        label="Device name"
        placeholder="Kitchen tablet"
      />
      <SharedMembersField control={form.control} name="memberIds" members={selectableMembers} />
      <SubmitButton form={form} label="Share and lock" icon="lock" />
    </Sheet>
  );
}
