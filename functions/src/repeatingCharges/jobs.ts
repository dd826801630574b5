import { addDays } from '../../../domain/calendar/days';
import { buildPendingPurchasesQuery } from '../../../domain/cards/purchase';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { describeUpcomingCharge } from '../../../domain/repeatingCharges/chargeText';
import { detectRecurrences } from '../../../domain/repeatingCharges/detection';
import {
  buildRepeatingMerchantsQuery,
  merchantHistoriesCollection,
  type MerchantHistory,
} from '../../../domain/repeatingCharges/merchantHistory';
import {
  findNextCheckDay,
  isUncovered,
  listRepeatingCharges,
  type RepeatingCharge,
} from '../../../domain/repeatingCharges/repeatingCharge';
import { notifyMember, notifyParents } from '../alerts/notify';
import { loadSpendingState } from '../cards/spendingState';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineJob } from '../core/jobs';

function notifyOfShortfall(
  transaction: FamilyTransaction,
  kid: Kid,
  charge: RepeatingCharge,
): void {
  const shortfall = formatCents(charge.shortfallCents);
  const content = {
    title: describeUpcomingCharge(charge, transaction.today),
    refType: 'repeatingCharges',
    refId: kid.id,
  } as const;
  notifyMember(transaction, kid.id, {
    ...content,
    body: `You need ${shortfall} more, or your card will be declined.`,
  });
  notifyParents(transaction, {
    ...content,
    body: `${kid.firstName} is ${shortfall} short. Send money, or block the store.`,
  });
}

async function warnOfShortfalls(
  transaction: FamilyTransaction,
  { id: historyId, kidId, warnedDueDay }: MerchantHistory,
): Promise<void> {
  const [histories, pendingPurchases, state] = await Promise.all([
    transaction.query(buildRepeatingMerchantsQuery(kidId, transaction.today)),
    transaction.query(buildPendingPurchasesQuery(kidId)),
    loadSpendingState(transaction, kidId),
  ]);
  const uncoveredCharges = listRepeatingCharges(histories, pendingPurchases, state).filter(
    (charge) => charge.historyId === historyId && isUncovered(charge),
  );
  for (const charge of uncoveredCharges) {
    if (warnedDueDay !== null && charge.dueDay <= warnedDueDay) continue;
    notifyOfShortfall(transaction, state.kid, charge);
    transaction.update(merchantHistoriesCollection, historyId, { warnedDueDay: charge.dueDay });
  }
}

/** Runs daily during a charge's warning period, and warns at most once per due day. */
export const checkRepeatingChargesJob = defineJob({
  name: 'checkRepeatingCharges',
  collection: merchantHistoriesCollection,
  dueField: 'nextCheckAt',
  async process(transaction, history) {
    await warnOfShortfalls(transaction, history);

    const recurrences = detectRecurrences(history.charges, transaction.today);
    const nextCheckDay = findNextCheckDay(recurrences, addDays(transaction.today, 1));
    transaction.update(merchantHistoriesCollection, history.id, {
      nextCheckAt: nextCheckDay && transaction.getStartOfDay(nextCheckDay),
    });
  },
});
