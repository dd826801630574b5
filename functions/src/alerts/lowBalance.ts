import { notificationsCollection } from '../../../domain/alerts/notification';
import { formatCents } from '../../../domain/money/cents';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { notifyMember } from './notify';
import { listSubscribedParentIds } from './subscriptions';

/** One event makes one row, so the warning is appended to any row that this commit has staged. */
function warnParent(transaction: FamilyTransaction, parentId: string): void {
  const balance = formatCents(transaction.family.familyBalanceCents);
  const stagedNotification = transaction
    .listStaged(notificationsCollection)
    .find(({ recipientId }) => recipientId === parentId);
  if (stagedNotification) {
    transaction.update(notificationsCollection, stagedNotification.id, {
      body: `${stagedNotification.body} The family balance is down to ${balance}.`,
    });
    return;
  }
  notifyMember(transaction, parentId, {
    title: 'The family balance is low',
    body: `It is down to ${balance}. Load money to keep payouts on time.`,
    refType: 'family',
    refId: transaction.familyId,
  });
}

export async function notifyOnLowBalance(transaction: FamilyTransaction): Promise<void> {
  const beforeCents = transaction.initialFamily.familyBalanceCents;
  const afterCents = transaction.family.familyBalanceCents;
  if (afterCents > beforeCents) return;

  const event = { type: 'balance_change', beforeCents, afterCents } as const;
  for (const parentId of await listSubscribedParentIds(transaction, event)) {
    warnParent(transaction, parentId);
  }
}
