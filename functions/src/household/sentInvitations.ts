import { addHours } from '../../../domain/calendar/timeZones';
import { parentsCollection } from '../../../domain/family/parent';
import {
  INVITATION_LIFETIME_DAYS,
  invitationsCollection,
  MAX_PARENT_COUNT,
} from '../../../domain/household/invitation';
import { defineCommand } from '../core/command';
import { createFieldError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { deriveId } from '../core/hashing';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { mailInvitationTask } from './invitationMail';

const INVITATION_RETENTION_DAYS = 30;

const INVITATIONS_PER_FAMILY: RateLimit = {
  name: 'invitationsPerFamily',
  maxAttemptCount: 5,
  windowMinutes: 24 * 60,
  message: 'You can send 5 invitations a day. Try again tomorrow',
};

async function deleteInvitations(transaction: FamilyTransaction): Promise<void> {
  for (const { id } of await transaction.query({ collection: invitationsCollection })) {
    transaction.delete(invitationsCollection, id);
  }
}

async function hasSecondParent(transaction: FamilyTransaction): Promise<boolean> {
  const parents = await transaction.query({ collection: parentsCollection });
  return parents.length >= MAX_PARENT_COUNT;
}

/** Never looks `email` up, so neither the reply nor its timing reveals whether it has an account. */
export const inviteParent = defineCommand('inviteParent', {
  roles: ['owner'],
  providers: ['mailSender'],
  prepare: ({ runtime, session }) =>
    consumeRateLimit(runtime, INVITATIONS_PER_FAMILY, session.familyId),
  async execute(transaction, { email }, { session }) {
    const { familyId, family, now } = transaction;
    const owner = await transaction.require(parentsCollection, session.memberId);
    if (email === owner.email) {
      throw createFieldError('email', "That's your own address. Enter the other parent's");
    }
    if (await hasSecondParent(transaction)) {
      throw createStateError(`Families can have up to ${MAX_PARENT_COUNT} parents`);
    }

    await deleteInvitations(transaction);
    const invitation = transaction.set(invitationsCollection, {
      // Stable across resends, so an invitation that is already on the invitee's screen stays valid.
      id: deriveId(familyId, email),
      familyId,
      email,
      familyName: family.name,
      inviterName: owner.legalName ?? owner.email,
      inviterEmail: owner.email,
      expiresAt: addHours(now, INVITATION_LIFETIME_DAYS * 24),
      deleteAt: addHours(now, INVITATION_RETENTION_DAYS * 24),
    });
    transaction.enqueue(mailInvitationTask, { familyId, invitationId: invitation.id });
  },
});

export const revokeInvitation = defineCommand('revokeInvitation', {
  roles: ['owner'],
  prefetch: () => [{ collection: invitationsCollection }],
  async execute(transaction) {
    const invitations = await transaction.query({ collection: invitationsCollection });
    if (invitations.length === 0 && (await hasSecondParent(transaction))) {
      throw createStateError('That invitation was already accepted. Remove the parent instead');
    }
    await deleteInvitations(transaction);
  },
});
