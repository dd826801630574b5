import type { Feature } from '../core/feature';
import { acceptInvitation } from './acceptInvitation';
import { mailInvitationTask } from './invitationMail';
import { declineInvitation, listInvitations } from './receivedInvitations';
import { inviteParent, revokeInvitation } from './sentInvitations';
import { shareDevice, unlinkSharedDevice, updateSharedDevice } from './sharedDeviceCommands';

export const householdFeature: Feature = {
  commands: [
    inviteParent,
    revokeInvitation,
    listInvitations,
    acceptInvitation,
    declineInvitation,
    shareDevice,
    updateSharedDevice,
    unlinkSharedDevice,
  ],
  tasks: [mailInvitationTask],
};
