import { z } from 'zod';
import {
  alertKindSchema,
  alertRulesCollection,
  getAlertRuleId,
} from '../../../domain/alerts/alertRule';
import { preferencesCollection } from '../../../domain/alerts/preferences';
import { devicesCollection } from '../../../domain/auth/device';
import { activeKidsQuery } from '../../../domain/family/kid';
import { parentsCollection } from '../../../domain/family/parent';
import { sharedDevicesQuery } from '../../../domain/household/sharedDevice';
import { recapSubscriptionsCollection } from '../../../domain/recap/subscription';
import { notifyParents } from '../alerts/notify';
import { getAccountReference } from '../auth/accounts';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineTask } from '../core/outbox';
import type { PrefetchTarget } from '../core/prefetch';
import { requireProvider } from '../core/runtime';
import { syncParentAccess } from '../family/parentAccess';
import { eraseParentTask } from './eraseParent';
import { revokeMemberAccess } from './revokeMemberAccess';

const REMOVAL_QUERIES: PrefetchTarget[] = [
  { collection: parentsCollection },
  { collection: devicesCollection },
  sharedDevicesQuery,
  activeKidsQuery,
];

/** Ends the second parent's access and frees their e-mail address, in one commit. */
async function deleteCoParent(transaction: FamilyTransaction, parentId: string): Promise<void> {
  const { email, isOwner } = await transaction.require(parentsCollection, parentId);
  if (isOwner) throw createStateError("The account owner can't leave. Close the family instead");

  await revokeMemberAccess(transaction, parentId);
  for (const kind of alertKindSchema.options) {
    transaction.delete(alertRulesCollection, getAlertRuleId(parentId, kind));
  }
  transaction.delete(preferencesCollection, parentId);
  transaction.delete(recapSubscriptionsCollection, parentId);
  transaction.delete(parentsCollection, parentId);
  transaction.stageExternalWrite((batch, firestore) =>
    batch.delete(getAccountReference(firestore, email)),
  );
  await syncParentAccess(transaction);
  transaction.enqueue(eraseParentTask, { familyId: transaction.familyId, parentId });
}

export const mailRemovedParentTask = defineTask({
  name: 'mailRemovedParent',
  payloadSchema: z.object({ email: z.string() }),
  // Bounded, because the outbox entry is the last copy of `email`.
  maxAttemptCount: 5,
  run: (runtime, { email }) =>
    requireProvider(runtime, 'mailSender').send({
      to: email,
      subject: 'Your access to a Pennyburrow family has ended',
      text: 'The account owner removed you as second parent. We signed you out and erased your personal details. You can use this address to start a family account of your own.',
    }),
});

export const removeParent = defineCommand('removeParent', {
  roles: ['owner'],
  prefetch: () => REMOVAL_QUERIES,
  async execute(transaction, { parentId }) {
    const { email } = await transaction.require(parentsCollection, parentId);
    await deleteCoParent(transaction, parentId);
    transaction.enqueue(mailRemovedParentTask, { email });
  },
});

export const leaveFamily = defineCommand('leaveFamily', {
  roles: ['coParent'],
  allowsUnverified: true,
  prefetch: () => REMOVAL_QUERIES,
  async execute(transaction, _input, { session }) {
    await deleteCoParent(transaction, session.memberId);
    notifyParents(transaction, {
      title: 'The second parent left your family',
      body: 'Their access has ended and their personal details are erased.',
      refType: 'member',
      refId: transaction.family.ownerParentId,
    });
  },
});
