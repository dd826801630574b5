import { addHours } from '../../../domain/calendar/timeZones';
import { getMerchantKey, removeProcessorPrefix } from '../../../domain/cards/merchantKey';
import { type Purchase, purchasesCollection } from '../../../domain/cards/purchase';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import { describeYearlyCost } from '../../../domain/repeatingCharges/chargeText';
import {
  canBeSubscription,
  detectRecurrences,
  type Recurrence,
} from '../../../domain/repeatingCharges/detection';
import {
  merchantHistoriesCollection,
  upsertCharge,
} from '../../../domain/repeatingCharges/merchantHistory';
import { findNextCheckDay } from '../../../domain/repeatingCharges/repeatingCharge';
import { notifyMember, notifyParents } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { deriveId } from '../core/hashing';

/** Exceeds the interval of a yearly charge. */
const RETENTION_HOURS = 400 * 24;

export function getMerchantHistoryId({
  kidId,
  merchant,
}: Pick<Purchase, 'kidId' | 'merchant'>): string {
  return deriveId(kidId, getMerchantKey(merchant));
}

function selectMerchantName(descriptor: string, previousName: string | undefined): string {
  const name = removeProcessorPrefix(descriptor);
  return previousName && previousName.length <= name.length ? previousName : name;
}

function notifyRepeatingChargeDetected(
  transaction: FamilyTransaction,
  { kid, merchant, recurrence }: { kid: Kid; merchant: string; recurrence: Recurrence },
): void {
  const { intervalUnit } = recurrence;
  const content = {
    body: `${describeYearlyCost(recurrence)}.`,
    refType: 'repeatingCharges',
    refId: kid.id,
  } as const;
  notifyMember(transaction, kid.id, {
    ...content,
    title: `${merchant} charges you every ${intervalUnit}`,
  });
  notifyParents(transaction, {
    ...content,
    title: `${merchant} charges ${kid.firstName} every ${intervalUnit}`,
  });
}

/** Adds a cleared purchase to its merchant's history, and reports a new recurrence. */
export async function recordCharge(
  transaction: FamilyTransaction,
  purchaseId: string,
): Promise<void> {
  const purchase = await transaction.require(purchasesCollection, purchaseId);
  const kid = await transaction.require(kidsCollection, purchase.kidId);
  if (kid.status === 'removed' || purchase.clearedCents === 0) return;
  if (!canBeSubscription(purchase)) return;

  const { today } = transaction;
  const historyId = getMerchantHistoryId(purchase);
  const previousHistory = await transaction.get(merchantHistoriesCollection, historyId);
  const previousCharges = previousHistory?.charges ?? [];
  const charges = upsertCharge(previousCharges, purchase);
  const recurrences = detectRecurrences(charges, today);
  const lastActiveDays = recurrences.map(({ lastActiveDay }) => lastActiveDay).sort();
  const nextCheckDay = findNextCheckDay(recurrences, today);
  const { merchant } = transaction.set(merchantHistoriesCollection, {
    id: historyId,
    kidId: kid.id,
    merchant: selectMerchantName(purchase.merchant, previousHistory?.merchant),
    charges,
    lastActiveDay: lastActiveDays.at(-1) ?? null,
    nextCheckAt: nextCheckDay && transaction.getStartOfDay(nextCheckDay),
    warnedDueDay: previousHistory?.warnedDueDay ?? null,
    deleteAt: addHours(transaction.now, RETENTION_HOURS),
  });

  const isNewRecurrence = recurrences.length > detectRecurrences(previousCharges, today).length;
  // When clearings arrive out of order, `purchaseId` is not the recurrence's latest purchase.
  const recurrence =
    recurrences.find(({ latestPurchaseId }) => latestPurchaseId === purchaseId) ??
    recurrences.at(-1);
  if (isNewRecurrence && recurrence) {
    notifyRepeatingChargeDetected(transaction, { kid, merchant, recurrence });
  }
}
