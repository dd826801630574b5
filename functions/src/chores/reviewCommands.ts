import { allowancesCollection } from '../../../domain/allowance/allowance';
import { addDays, getLaterDay } from '../../../domain/calendar/days';
import { type Chore, choresCollection } from '../../../domain/chores/chore';
import { kidsCollection } from '../../../domain/family/kid';
import { formatCents, sumCents } from '../../../domain/money/cents';
import { notifyMember, notifySubscribedParents } from '../alerts/notify';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { assertFamilyCanPay } from '../core/ledger';
import { describeEarningsSplit, payEarnings } from '../vault/earnings';
import { finishChore } from './series';
import { assertChoreStatus, assertChoreSubmittable } from './statusChecks';

async function payChore(transaction: FamilyTransaction, chore: Chore): Promise<void> {
  const { id, kidId, title, rewardCents: amountCents } = chore;
  const allowance = await transaction.get(allowancesCollection, kidId);
  const vaultPercent = allowance?.vaultPercent ?? 0;

  await payEarnings(transaction, {
    kind: 'chore',
    kidId,
    amountCents,
    vaultPercent,
    sourceId: id,
    description: title,
  });
  await finishChore(transaction, chore, 'approved');
  notifyMember(transaction, kidId, {
    title: `You earned ${formatCents(amountCents)}`,
    body: `“${title}” was approved. ${describeEarningsSplit(amountCents, vaultPercent)}`,
    refType: 'chore',
    refId: id,
  });
}

export const submitChore = defineCommand('submitChore', {
  roles: ['kid', 'parent'],
  prefetch: ({ choreId }) => [[choresCollection, choreId]],
  async execute(transaction, { choreId, note, photoUrl }, { session }) {
    const chore = await transaction.require(choresCollection, choreId);
    assertChoreSubmittable(chore, transaction.today);
    transaction.update(choresCollection, choreId, {
      status: 'submitted',
      note: note || null,
      photoUrl: photoUrl ?? null,
      expiresAt: null,
      submittedAt: transaction.now,
      updatedAt: transaction.now,
    });
    if (session.role === 'parent') return;

    const kid = await transaction.require(kidsCollection, chore.kidId);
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
  prefetch: ({ choreId }) => [[choresCollection, choreId]],
  async execute(transaction, { choreId }) {
    const chore = await transaction.require(choresCollection, choreId);
    assertChoreSubmittable(chore, transaction.today);
    await payChore(transaction, chore);
  },
});

export const approveChore = defineCommand('approveChore', {
  roles: ['parent'],
  prefetch: ({ choreId }) => [[choresCollection, choreId]],
  async execute(transaction, { choreId }) {
    const chore = await transaction.require(choresCollection, choreId);
    assertChoreStatus(chore, ['submitted']);
    await payChore(transaction, chore);
  },
});

export const approveChores = defineCommand('approveChores', {
  roles: ['parent'],
  prefetch: ({ choreIds }) => choreIds.map((choreId) => [choresCollection, choreId]),
  async execute(transaction, { choreIds }) {
    const chores = await Promise.all(
      [...new Set(choreIds)].map((id) => transaction.require(choresCollection, id)),
    );
    const submittedChores = chores.filter((chore) => chore.status === 'submitted');
    if (submittedChores.length === 0) throw createStateError('These chores were already answered');

    assertFamilyCanPay(transaction, sumCents(submittedChores.map((chore) => chore.rewardCents)));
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
      lastDay,
      expiresAt: transaction.getStartOfDay(addDays(lastDay, 1)),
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
