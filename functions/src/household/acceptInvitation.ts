import { devicesCollection } from '../../../domain/auth/device';
import type { Session } from '../../../domain/auth/session';
import { getFamilyPath } from '../../../domain/data/collection';
import { parentsCollection } from '../../../domain/family/parent';
import { invitationsCollection } from '../../../domain/household/invitation';
import { notifyParentsUrgently } from '../alerts/notify';
import { buildParent, getAccountReference } from '../auth/accounts';
import { createDeviceToken, registerDevice } from '../auth/devices';
import { defineCommandWithResponder } from '../core/command';
import { commitFamilyChange, readFamily } from '../core/commit';
import { createSignedOutError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { getParentId } from '../core/recordIds';
import type { Runtime } from '../core/runtime';
import { CLOSED_FAMILY_FIELDS, eraseUnusedFamilyTask } from '../leaving/eraseFamily';
import {
  consumeInvitation,
  getJoinBlockerMessage,
  requireOpenInvitation,
} from './receivedInvitations';

/** Closes the family that sign-up created for the invitee, in the inviting family's `transaction`. */
async function closeUnusedFamily(
  runtime: Runtime,
  transaction: FamilyTransaction,
  { familyId, memberId }: Session,
): Promise<void> {
  // Read before the checks, so that any later commit to that family fails the precondition.
  const { ref, updateTime } = await runtime.firestore.doc(getFamilyPath(familyId)).get();
  const reader = await readFamily(runtime, familyId, [[parentsCollection, memberId]]);
  if (reader.family.status === 'closed') throw createSignedOutError();
  const blockerMessage = await getJoinBlockerMessage(reader, memberId);
  if (blockerMessage) throw createStateError(blockerMessage);

  transaction.stageExternalWrite((batch) =>
    batch.update(ref, CLOSED_FAMILY_FIELDS, { lastUpdateTime: updateTime }),
  );
  transaction.enqueue(eraseUnusedFamilyTask, { familyId, memberIds: [memberId] });
}

/** Moves the caller's account to the inviting family in one batch, as an unverified parent. */
export const acceptInvitation = defineCommandWithResponder('acceptInvitation', {
  roles: ['parent'],
  allowsUnverified: true,
  // Success ends the calling session, so a refId record could never be replayed.
  isReadOnly: true,
  async respond(context, { invitationId }) {
    const { runtime, reader, session, refId } = context;
    const { familyId, email } = await requireOpenInvitation(context, invitationId);
    const { name } = await reader.require(devicesCollection, session.deviceId);

    const options = { familyId, refId, prefetch: [[invitationsCollection, invitationId] as const] };
    const device = await commitFamilyChange(runtime, options, async (transaction) => {
      await consumeInvitation(transaction, invitationId);
      await closeUnusedFamily(runtime, transaction, session);
      const parentSequence = transaction.family.parentSequence + 1;
      const parentId = getParentId(familyId, parentSequence);
      transaction.updateFamily({ parentSequence });
      transaction.stageExternalWrite((batch) =>
        batch.update(getAccountReference(runtime.firestore, email), { familyId, parentId }),
      );
      transaction.set(
        parentsCollection,
        buildParent({ id: parentId, familyId, email, isOwner: false }),
      );
      notifyParentsUrgently(transaction, {
        title: 'Your invitation was accepted',
        body: `${email} gets access once their identity is verified.`,
        refType: 'member',
        refId: parentId,
      });
      return registerDevice(transaction, { memberId: parentId, role: 'parent', name });
    });
    return createDeviceToken(runtime, familyId, device);
  },
});
