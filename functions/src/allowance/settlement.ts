import { type Payday, paydaysCollection } from '../../../domain/allowance/payday';
import { describePaydayBasis, PAYDAY_KIND_NAMES } from '../../../domain/allowance/paydayText';
import { formatCents } from '../../../domain/money/cents';
import { type NotificationContent, notifyMember } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import { payGiftShares } from '../savings/giving';
import { describeEarningsSplit, payEarnings } from '../vault/earnings';

async function postPaydayEntries(transaction: FamilyTransaction, payday: Payday): Promise<void> {
  const { id, kind, kidId, amountCents, vaultPercent } = payday;
  if (kind !== 'allowance') {
    await postEntry(transaction, { kind, kidId, amountCents, sourceId: id });
    return;
  }
  await payEarnings(transaction, { kind, kidId, amountCents, vaultPercent, sourceId: id });
  const givingCents = await payGiftShares(transaction, payday);
  transaction.update(paydaysCollection, id, { givingCents });
}

function describePaidPayday(payday: Payday): Pick<NotificationContent, 'title' | 'body'> {
  const { kind, amountCents, vaultPercent, givingCents } = payday;
  const amount = formatCents(amountCents);
  return {
    title:
      kind === 'allowance'
        ? `Payday! You got ${amount}`
        : `Your ${PAYDAY_KIND_NAMES[kind]} added ${amount} to your vault`,
    body:
      describePaydayBasis(payday) ?? describeEarningsSplit(amountCents, vaultPercent, givingCents),
  };
}

export async function settlePayday(transaction: FamilyTransaction, payday: Payday): Promise<void> {
  await postPaydayEntries(transaction, payday);
  const paidPayday = transaction.update(paydaysCollection, payday.id, {
    status: 'paid',
    nextRetryAt: null,
    paidAt: transaction.now,
  });
  notifyMember(transaction, payday.kidId, {
    ...describePaidPayday(paidPayday),
    refType: 'payday',
    refId: payday.id,
  });
}
