import { type Allowance, allowancesCollection } from '../../../domain/allowance/allowance';
import {
  getPaydayId,
  type Payday,
  PAYDAY_RETRY_DAYS,
  paydaysCollection,
  waitingPaydaysQuery,
} from '../../../domain/allowance/payday';
import { findPaydayFrom, listPaydaysBetween } from '../../../domain/allowance/schedule';
import { addDays, type Day } from '../../../domain/calendar/days';
import { activeKidsQuery, kidsCollection } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { notifyMember, notifyParentsUrgently } from '../alerts/notify';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { describeEarningsSplit, payEarnings } from '../vault/earnings';

export async function settlePayday(transaction: FamilyTransaction, payday: Payday): Promise<void> {
  const { id, kidId, amountCents, vaultPercent } = payday;
  await payEarnings(transaction, {
    kind: 'allowance',
    kidId,
    amountCents,
    vaultPercent,
    sourceId: id,
  });
  transaction.update(paydaysCollection, id, {
    status: 'paid',
    nextRetryAt: null,
    paidAt: transaction.now,
  });
  notifyMember(transaction, kidId, {
    title: `Payday! You got ${formatCents(amountCents)}`,
    body: describeEarningsSplit(amountCents, vaultPercent),
    refType: 'payday',
    refId: id,
  });
}

/** Oldest first. Siblings with the same payday are ordered by when they were added. */
async function listWaitingPaydays(transaction: FamilyTransaction): Promise<Payday[]> {
  const paydays = await transaction.query(waitingPaydaysQuery);
  if (paydays.length < 2) return paydays;
  const kidIds = (await transaction.query(activeKidsQuery)).map((kid) => kid.id);
  return paydays.sort(
    (first, second) =>
      first.day.localeCompare(second.day) ||
      kidIds.indexOf(first.kidId) - kidIds.indexOf(second.kidId),
  );
}

/** Pays, oldest first, each waiting payday that the family balance covers in full. */
export async function payWaitingPaydays(transaction: FamilyTransaction): Promise<void> {
  for (const payday of await listWaitingPaydays(transaction)) {
    if (payday.amountCents <= transaction.family.familyBalanceCents)
      await settlePayday(transaction, payday);
  }
}

export function scheduleNextPayday(
  transaction: FamilyTransaction,
  allowance: Allowance,
  fromDay: Day,
): void {
  const nextPayday = findPaydayFrom(allowance, fromDay);
  transaction.update(allowancesCollection, allowance.id, {
    nextPayday,
    nextRunAt: transaction.getStartOfDay(nextPayday),
  });
}

/** Creates a waiting record for each payday up to today, including any that the job missed. */
async function recordDuePaydays(
  transaction: FamilyTransaction,
  allowance: Allowance,
): Promise<string[]> {
  const { today } = transaction;
  const { kidId, amountCents, vaultPercent, nextPayday } = allowance;
  if (nextPayday === null || nextPayday > today) return [];

  const paydayIds: string[] = [];
  for (const day of listPaydaysBetween(allowance, nextPayday, today)) {
    const id = getPaydayId(kidId, day);
    // An edit after a westward time zone change can reach a day that is already recorded.
    if (await transaction.get(paydaysCollection, id)) continue;
    transaction.set(paydaysCollection, {
      id,
      kidId,
      day,
      amountCents,
      vaultPercent,
      status: 'waiting',
      lastRetryDay: addDays(today, PAYDAY_RETRY_DAYS),
      nextRetryAt: transaction.getStartOfDay(addDays(today, 1)),
      paidAt: null,
    });
    paydayIds.push(id);
  }
  scheduleNextPayday(transaction, allowance, addDays(today, 1));
  return paydayIds;
}

async function notifyIfWaiting(transaction: FamilyTransaction, paydayId: string): Promise<void> {
  const { status, kidId, amountCents } = await transaction.require(paydaysCollection, paydayId);
  if (status !== 'waiting') return;
  const kid = await transaction.require(kidsCollection, kidId);
  notifyParentsUrgently(transaction, {
    title: `${kid.firstName}'s allowance is waiting for funds`,
    body: `The family balance can't cover ${formatCents(amountCents)}. We'll keep trying for ${PAYDAY_RETRY_DAYS} days.`,
    refType: 'payday',
    refId: paydayId,
  });
}

/** Records every kid's due paydays before paying any, so the family's oldest is paid first. */
export async function processDuePaydays(transaction: FamilyTransaction): Promise<void> {
  const allowances = await transaction.query({ collection: allowancesCollection });
  const paydayIds: string[] = [];
  for (const allowance of allowances)
    paydayIds.push(...(await recordDuePaydays(transaction, allowance)));
  if (paydayIds.length === 0) return;

  await payWaitingPaydays(transaction);
  for (const paydayId of paydayIds) await notifyIfWaiting(transaction, paydayId);
}

export async function endKidAllowance(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<void> {
  transaction.delete(allowancesCollection, kidId);
  const unpaidPaydays = await transaction.query({
    collection: paydaysCollection,
    where: [
      ['kidId', '==', kidId],
      ['status', 'in', ['waiting', 'skipped']],
    ],
  });
  for (const payday of unpaidPaydays) transaction.delete(paydaysCollection, payday.id);
}
