import { formatCents } from '../../../domain/money/cents';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { notifySubscribedParents } from './notify';

export async function notifyOnLowBalance(transaction: FamilyTransaction): Promise<void> {
  const beforeCents = transaction.initialFamily.familyBalanceCents;
  const afterCents = transaction.family.familyBalanceCents;
  if (afterCents > beforeCents) return;

  await notifySubscribedParents(
    transaction,
    { type: 'balance_change', beforeCents, afterCents },
    {
      title: 'The family balance is low',
      body: `It is down to ${formatCents(afterCents)}. Load money to keep payouts on time.`,
      refType: 'family',
      refId: transaction.familyId,
    },
  );
}
