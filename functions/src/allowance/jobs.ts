import { allowancesCollection } from '../../../domain/allowance/allowance';
import { type Payday, paydaysCollection } from '../../../domain/allowance/payday';
import { formatPaydayTitle } from '../../../domain/allowance/paydayText';
import { formatDay } from '../../../domain/calendar/days';
import { kidsCollection } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { notifyParentsUrgently } from '../alerts/notify';
import { listAlertRuleDocuments } from '../alerts/subscriptions';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineJob } from '../core/jobs';
import { processDuePaydays } from './allowances';
import { payWaitingPaydays } from './paydays';

export const payAllowancesJob = defineJob({
  name: 'payAllowances',
  collection: allowancesCollection,
  dueField: 'nextRunAt',
  prefetch: (kidId, familyId) => [
    [kidsCollection, kidId],
    ...listAlertRuleDocuments(familyId, 'balance_change'),
  ],
  process: processDuePaydays,
});

async function skipPayday(transaction: FamilyTransaction, payday: Payday): Promise<void> {
  transaction.update(paydaysCollection, payday.id, { status: 'skipped', nextRetryAt: null });
  const kid = await transaction.require(kidsCollection, payday.kidId);
  notifyParentsUrgently(transaction, {
    title: `${formatPaydayTitle(payday, kid.firstName)} was skipped`,
    body: `There wasn't enough for the ${formatCents(payday.amountCents)} due ${formatDay(payday.day)}. Load money, then tap Pay now.`,
    refType: 'payday',
    refId: payday.id,
  });
}

export const retryPaydaysJob = defineJob({
  name: 'retryPaydays',
  collection: paydaysCollection,
  dueField: 'nextRetryAt',
  async process(transaction, { id }) {
    await payWaitingPaydays(transaction);
    const payday = await transaction.require(paydaysCollection, id);
    if (payday.status !== 'waiting') return;

    const { today } = transaction;
    if (today >= payday.lastRetryDay) await skipPayday(transaction, payday);
    else
      transaction.update(paydaysCollection, id, {
        nextRetryAt: transaction.getEndOfDay(today),
      });
  },
});
