import { z } from 'zod';
import {
  INVITATION_LIFETIME_DAYS,
  invitationsCollection,
} from '../../../domain/household/invitation';
import { readFamily } from '../core/commit';
import { defineTask } from '../core/outbox';
import { requireProvider } from '../core/runtime';

export const mailInvitationTask = defineTask({
  name: 'mailInvitation',
  payloadSchema: z.object({ familyId: z.string(), invitationId: z.string() }),
  isInline: true,
  // The address may not exist, and the owner can resend.
  maxAttemptCount: 5,
  async run(runtime, { familyId, invitationId }) {
    const reader = await readFamily(runtime, familyId, [[invitationsCollection, invitationId]]);
    const invitation = await reader.get(invitationsCollection, invitationId);
    if (!invitation) return;

    const { email, inviterName, inviterEmail } = invitation;
    await requireProvider(runtime, 'mailSender').send({
      to: email,
      subject: `${inviterName} invited you to Pennyburrow`,
      text: [
        `${inviterName} (${inviterEmail}) invited you to help with your kids' chores, allowances and cards as a second parent.`,
        `Open the Pennyburrow app and sign in as ${email} within ${INVITATION_LIFETIME_DAYS} days. You can accept or decline there.`,
        'Already have a family on Pennyburrow? An e-mail address can be in only one. You will find this invitation, and what to do, in Settings under Family members.',
        "If you don't know this person, ignore this message. Nothing happens unless you accept.",
      ].join('\n\n'),
    });
  },
});
