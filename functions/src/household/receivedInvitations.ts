import { bankAccountsCollection } from '../../../domain/bank/bankAccount';
import { kidsCollection } from '../../../domain/family/kid';
import { parentsCollection } from '../../../domain/family/parent';
import {
  type Invitation,
  invitationSchema,
  invitationsCollection,
  isInvitationOpen,
} from '../../../domain/household/invitation';
import { notifyMember } from '../alerts/notify';
import { type CommandContext, defineCommand, defineCommandWithResponder } from '../core/command';
import { commitFamilyChange, type FamilyReader } from '../core/commit';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';

const MAX_LISTED_INVITATION_COUNT = 20;
const CLOSED_INVITATION_MESSAGE = 'That invitation has expired or was canceled. Ask for a new one';

/** The caller proved at sign-in that they own the address, so no other secret is needed. */
async function fetchOpenInvitations({
  runtime,
  reader,
  session,
}: CommandContext): Promise<Invitation[]> {
  const { email } = await reader.require(parentsCollection, session.memberId);
  const snapshot = await runtime.firestore
    .collectionGroup(invitationsCollection.name)
    .where('email', '==', email)
    .limit(MAX_LISTED_INVITATION_COUNT)
    .get();
  return snapshot.docs
    .map((document) => invitationSchema.parse(document.data()))
    .filter((invitation) => isInvitationOpen(invitation, reader.now));
}

export async function requireOpenInvitation(
  context: CommandContext,
  invitationId: string,
): Promise<Invitation> {
  const invitations = await fetchOpenInvitations(context);
  const invitation = invitations.find(({ id }) => id === invitationId);
  if (!invitation) throw createStateError(CLOSED_INVITATION_MESSAGE);
  return invitation;
}

/** Deletes the invitation in the inviting family's `transaction`. Throws if it is already gone. */
export async function consumeInvitation(
  transaction: FamilyTransaction,
  invitationId: string,
): Promise<void> {
  const invitation = await transaction.get(invitationsCollection, invitationId);
  if (!invitation || transaction.family.status === 'closed') {
    throw createStateError(CLOSED_INVITATION_MESSAGE);
  }
  transaction.delete(invitationsCollection, invitationId);
}

/** Joining erases the family of `parentId`, so it must be their own and unused. Null when it is. */
export async function getJoinBlockerMessage(
  reader: FamilyReader,
  parentId: string,
): Promise<string | null> {
  if (reader.family.ownerParentId !== parentId) {
    return 'An e-mail address can be in only one family. To accept, leave your current family first.';
  }
  // Until they submit their identity, an owner can add no kid, bank account or second parent.
  const { kycStatus } = await reader.require(parentsCollection, parentId);
  if (kycStatus === null) return null;

  const [parents, kids, bankAccounts] = await Promise.all([
    reader.query({ collection: parentsCollection }),
    reader.query({ collection: kidsCollection, limit: 1 }),
    reader.query({ collection: bankAccountsCollection, limit: 1 }),
  ]);
  const isInUse = parents.length > 1 || kids.length > 0 || bankAccounts.length > 0;
  return isInUse
    ? 'This e-mail address already has its own family. Ask for an invitation to another address, or close your family account first.'
    : null;
}

export const listInvitations = defineCommandWithResponder('listInvitations', {
  roles: ['parent'],
  allowsUnverified: true,
  isReadOnly: true,
  async respond(context) {
    const invitations = await fetchOpenInvitations(context);
    if (invitations.length === 0) return { invitations, blockerMessage: null };
    const blockerMessage = await getJoinBlockerMessage(context.reader, context.session.memberId);
    return { invitations, blockerMessage };
  },
});

export const declineInvitation = defineCommand('declineInvitation', {
  roles: ['parent'],
  allowsUnverified: true,
  // In `prepare`, because it commits to the inviting family and `execute` commits to the caller's.
  async prepare(context, { invitationId }) {
    const { runtime, refId } = context;
    const { familyId } = await requireOpenInvitation(context, invitationId);
    const prefetch = [[invitationsCollection, invitationId] as const];
    await commitFamilyChange(runtime, { familyId, refId, prefetch }, async (transaction) => {
      await consumeInvitation(transaction, invitationId);
      notifyMember(transaction, transaction.family.ownerParentId, {
        title: 'Your invitation was declined',
        body: 'The person you invited chose not to join your family.',
        refType: 'member',
        refId: invitationId,
      });
    });
  },
});
