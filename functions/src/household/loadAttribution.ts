import { transfersCollection } from '../../../domain/bank/transfer';
import { formatCents } from '../../../domain/money/cents';
import { notifyMember } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';

/** Records who started a staged load, and notifies the owner, whose bank it debits, if they did not. */
export function attributeLoad(
  transaction: FamilyTransaction,
  transferId: string,
  parentId: string,
): void {
  const { amountCents } = transaction.update(transfersCollection, transferId, {
    actorId: parentId,
  });
  const { ownerParentId } = transaction.family;
  if (parentId === ownerParentId) return;

  // The text has no name, because this notification outlives the second parent's removal.
  notifyMember(transaction, ownerParentId, {
    title: `${formatCents(amountCents)} is being loaded from your bank`,
    body: 'The second parent started this load.',
    refType: 'transfer',
    refId: transferId,
  });
}
