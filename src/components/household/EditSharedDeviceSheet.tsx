import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import type { MemberProfile, SharedDevice } from '../../../domain/household/sharedDevice';
import { useCommandForm } from '../../hooks/useCommandForm';
import { CommandButton } from '../CommandButton';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';
import { SharedMembersField } from './SharedMembersField';

interface EditSharedDeviceSheetProps {
  sharedDevice: SharedDevice;
  selectableMembers: readonly MemberProfile[];
  onClose: () => void;
}

export function EditSharedDeviceSheet({
  sharedDevice: { id: sharedDeviceId, name, memberIds },
  selectableMembers,
  onClose,
}: EditSharedDeviceSheetProps): ReactElement {
  const form = useCommandForm('updateSharedDevice', {
    schema: commandContracts.updateSharedDevice.input,
    defaultValues: {
      sharedDeviceId,
      name,
      memberIds: selectableMembers.map(({ id }) => id).filter((id) => memberIds.includes(id)),
    },
    getSuccessMessage: () => 'Shared device updated',
    onSuccess: onClose,
  });

  return (
    <Sheet title="Shared device" isDirty={form.isDirty} onClose={onClose}>
      <TextField control={form.control} name="name" label="Device name" />
      <SharedMembersField control={form.control} name="memberIds" members={selectableMembers} />
      <SubmitButton form={form} label="Save" />
      <CommandButton
        command="unlinkSharedDevice"
        input={{ sharedDeviceId }}
        label="Unlink device"
        variant="danger"
        confirmation={{
          title: `Unlink ${name}?`,
          message:
            'It stops being shared, and whoever is using it is signed out. Chore photos on it are erased.',
          confirmLabel: 'Unlink',
          isDestructive: true,
        }}
        successMessage="Device unlinked"
        onSuccess={onClose}
      />
    </Sheet>
  );
}
