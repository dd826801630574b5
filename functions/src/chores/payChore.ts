import { allowancesCollection } from '../../../domain/allowance/allowance';
import type { Chore } from '../../../domain/chores/chore';
import { formatCents } from '../../../domain/money/cents';
import { notifyMember } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { describeEarningsSplit, payEarnings } from '../vault/earnings';
import { listDependentDocuments } from './choreDocuments';
import { finishChore } from './instances';

export async function payChore(transaction: FamilyTransaction, chore: Chore): Promise<void> {
  const { id, kidId, title, rewardCents: amountCents } = chore;
  await transaction.prefetch(listDependentDocuments(chore, transaction.today));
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
