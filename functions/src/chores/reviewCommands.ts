import { addDays, getLaterDay } from '../../../domain/calendar/days';
import { getAutoApprovalInstant } from '../../../domain/chores/autoApproval';
import { choresCollection } from '../../../domain/chores/chore';
import { kidsCollection } from '../../../domain/family/kid';
import { formatCents, sumCents } from '../../../domain/money/cents';
import { notifyMember, notifySubscribedParents } from '../alerts/notify';
import { listAlertRuleDocuments } from '../alerts/subscriptions';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import { assertFamilyCanPay } from '../core/ledger';
import { listChoreDocuments, listDependentDocuments, listPayoutDocuments } from './choreDocuments';
import { payChore } from './payChore';
import { assertChoreStatus, assertChoreSubmittable, assertKidNotAway } from './statusChecks';

export const submitChore = defineCommand('submitChore', {
  roles: ['kid', 'parent'],
  prefetch: ({ choreId }, { familyId }) => [
    ...listChoreDocuments(choreId),
    ...listAlertRuleDocuments(familyId, 'chore_submitted'),
  ],
  async execute(transaction, { choreId, note, photoUrl }, { session }) {
    const chore = await transaction.require(choresCollection, choreId);
    assertChoreSubmittable(chore, transaction.today);
    const kid = await transaction.require(kidsCollection, chore.kidId);
    if (session.role === 'kid') assertKidNotAway(kid, transaction.today);

    transaction.update(choresCollection, choreId, {
      status: 'submitted',
      note: note || null,
      photoUrl: photoUrl ?? null,
      expiresAt: null,
      submittedAt: transaction.now,
      autoApproveAt: getAutoApprovalInstant(chore, kid.choreSettings.autoApproval, transaction.now),
      updatedAt: transaction.now,
    });
    if (session.role === 'parent') return;

    await notifySubscribedParents(
      transaction,
      { type: 'chore_submitted' },
      {
        title: `${kid.firstName} finished a chore`,
        body: `Approve “${chore.title}” to pay ${formatCents(chore.rewardCents)}.`,
        refType: 'chore',
        refId: choreId,
      },
    );
  },
});

export const completeChore = defineCommand('completeChore', {
  roles: ['parent'],
  prefetch: ({ choreId }, { familyId }) => listPayoutDocuments(familyId, [choreId]),
  async execute(transaction, { choreId }) {
    const chore = await transaction.require(choresCollection, choreId);
    assertChoreSubmittable(chore, transaction.today);
    await payChore(transaction, chore);
  },
});

export const approveChore = defineCommand('approveChore', {
  roles: ['parent'],
  prefetch: ({ choreId }, { familyId }) => listPayoutDocuments(familyId, [choreId]),
  async execute(transaction, { choreId }) {
    const chore = await transaction.require(choresCollection, choreId);
    assertChoreStatus(chore, ['submitted']);
    await payChore(transaction, chore);
  },
});

export const approveChores = defineCommand('approveChores', {
  roles: ['parent'],
  prefetch: ({ choreIds }, { familyId }) => listPayoutDocuments(familyId, choreIds),
  async execute(transaction, { choreIds }) {
    const chores = await Promise.all(
      [...new Set(choreIds)].map((id) => transaction.require(choresCollection, id)),
    );
    const submittedChores = chores.filter((chore) => chore.status === 'submitted');
    if (submittedChores.length === 0) throw createStateError('These chores were already answered');

    assertFamilyCanPay(transaction, sumCents(submittedChores.map((chore) => chore.rewardCents)));
    await transaction.prefetch(
      submittedChores.flatMap((chore) => listDependentDocuments(chore, transaction.today)),
    );
    for (const chore of submittedChores) await payChore(transaction, chore);
  },
});

export const rejectChore = defineCommand('rejectChore', {
  roles: ['parent'],
  prefetch: ({ choreId }) => [[choresCollection, choreId]],
  async execute(transaction, { choreId, reason }) {
    const chore = await transaction.require(choresCollection, choreId);
    assertChoreStatus(chore, ['submitted']);

    const lastDay = getLaterDay(chore.dueDate, addDays(transaction.today, 1));
    transaction.update(choresCollection, choreId, {
      status: 'rejected',
      rejectReason: reason,
      autoApproveAt: null,
      isWaitingForFunds: false,
      lastDay,
      expiresAt: transaction.getEndOfDay(lastDay),
      updatedAt: transaction.now,
    });
    notifyMember(transaction, chore.kidId, {
      title: `“${chore.title}” needs another try`,
      body: reason,
      refType: 'chore',
      refId: choreId,
    });
  },
});
