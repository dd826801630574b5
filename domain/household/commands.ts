import { z } from 'zod';
import { deviceNameSchema, tokenResultSchema } from '../auth/commands';
import type { CommandContracts } from '../commands/contract';
import { MAX_KID_COUNT } from '../family/kid';
import { emailSchema } from '../input/credentials';
import { idSchema } from '../input/text';
import { invitationSchema, MAX_PARENT_COUNT } from './invitation';
import { sharedDeviceCredentialSchema } from './sharedDevice';

const MAX_MEMBER_COUNT = MAX_KID_COUNT + MAX_PARENT_COUNT;

const sharedDeviceFields = {
  name: deviceNameSchema,
  memberIds: z
    .array(idSchema)
    .min(1, 'Pick who can use this device')
    .max(MAX_MEMBER_COUNT, `Pick up to ${MAX_MEMBER_COUNT} people`),
};

export const householdCommands = {
  /** Replaces the family's invitation, so repeating an address resends it with a new expiry. */
  inviteParent: { input: z.object({ email: emailSchema }) },
  revokeInvitation: { input: z.object({}) },
  /** The open invitations to the caller's own e-mail address. */
  listInvitations: {
    input: z.object({}),
    result: z.object({
      invitations: z.array(invitationSchema),
      /** Why the caller cannot accept one. Null when they can, or when there is none. */
      blockerMessage: z.string().nullable(),
    }),
  },
  /** Ends the caller's sessions. The token signs them in to the family that they joined. */
  acceptInvitation: { input: z.object({ invitationId: idSchema }), result: tokenResultSchema },
  declineInvitation: { input: z.object({ invitationId: idSchema }) },
  removeParent: { input: z.object({ parentId: idSchema }) },
  leaveFamily: { input: z.object({}) },
  shareDevice: { input: z.object(sharedDeviceFields), result: sharedDeviceCredentialSchema },
  updateSharedDevice: { input: z.object({ sharedDeviceId: idSchema, ...sharedDeviceFields }) },
  unlinkSharedDevice: { input: z.object({ sharedDeviceId: idSchema }) },
} satisfies CommandContracts;
