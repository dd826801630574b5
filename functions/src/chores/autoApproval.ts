import { getAutoApprovalInstant } from '../../../domain/chores/autoApproval';
import { buildKidChoresQuery, type Chore, choresCollection } from '../../../domain/chores/chore';
import { kidsCollection } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { notifyParents } from '../alerts/notify';
import { defineCommand } from '../core/command';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineJob } from '../core/jobs';
import { evaluateQuery } from '../core/queries';
import { payChore } from './payChore';
import { updateChoreSettings } from './settings';

/** Restarts the delay of every submitted chore, so that saving never pays anything at once. */
export const setAutoApproval = defineCommand('setAutoApproval', {
  roles: ['parent'],
  prefetch: ({ kidId }) => [buildKidChoresQuery(kidId, ['submitted'])],
  async execute(transaction, { kidId, autoApproval }) {
    await updateChoreSettings(transaction, kidId, { autoApproval });
    for (const chore of await transaction.query(buildKidChoresQuery(kidId, ['submitted']))) {
      transaction.update(choresCollection, chore.id, {
        autoApproveAt: getAutoApprovalInstant(chore, autoApproval, transaction.now),
        isWaitingForFunds: false,
      });
    }
  },
});

/** Schedules a retry for the next midnight. Only the first deferral notifies the parents. */
async function deferApproval(transaction: FamilyTransaction, chore: Chore): Promise<void> {
  transaction.update(choresCollection, chore.id, {
    autoApproveAt: transaction.getEndOfDay(transaction.today),
    isWaitingForFunds: true,
  });
  if (chore.isWaitingForFunds) return;

  const kid = await transaction.require(kidsCollection, chore.kidId);
  notifyParents(transaction, {
    title: `${kid.firstName}'s chore is waiting for funds`,
    body: `The family balance can't cover ${formatCents(chore.rewardCents)} for “${chore.title}”. We'll pay it when it can.`,
    refType: 'chore',
    refId: chore.id,
  });
}

/** Pays, oldest submission first, each chore that the family balance covers, and defers the rest. */
async function payOrDeferChores(
  transaction: FamilyTransaction,
  chores: readonly Chore[],
): Promise<void> {
  const sortedChores = evaluateQuery(chores, {
    collection: choresCollection,
    orderBy: ['submittedAt', 'asc'],
  });
  for (const chore of sortedChores) {
    if (chore.rewardCents <= transaction.family.familyBalanceCents)
      await payChore(transaction, chore);
    else await deferApproval(transaction, chore);
  }
}

/** A parent's approval or rejection clears `autoApproveAt`, so an answered chore is never due. */
export const autoApproveChoresJob = defineJob({
  name: 'autoApproveChores',
  collection: choresCollection,
  dueField: 'autoApproveAt',
  async process(transaction) {
    const dueChores = await transaction.query({
      collection: choresCollection,
      where: [['autoApproveAt', '<=', transaction.now]],
    });
    await payOrDeferChores(transaction, dueChores);
  },
});

export async function payDeferredChores(transaction: FamilyTransaction): Promise<void> {
  const deferredChores = await transaction.query({
    collection: choresCollection,
    where: [['isWaitingForFunds', '==', true]],
  });
  await payOrDeferChores(transaction, deferredChores);
}
