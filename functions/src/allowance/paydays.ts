import {
  getPaydayId,
  type Payday,
  PAYDAY_RETRY_DAYS,
  paydaysCollection,
} from '../../../domain/allowance/payday';
import { formatPaydayTitle } from '../../../domain/allowance/paydayText';
import { describeArrival } from '../../../domain/bank/transferLabels';
import { addDays } from '../../../domain/calendar/days';
import { activeKidsQuery, kidsCollection } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { notifyParentsUrgently } from '../alerts/notify';
import { applyChoreCondition } from '../chores/allowanceCondition';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { evaluateQuery } from '../core/queries';
import { settlePayday } from './settlement';

/** A payment that has fallen due and has no record yet. */
export type DuePayday = Omit<
  Payday,
  'id' | 'givingCents' | 'status' | 'lastRetryDay' | 'nextRetryAt' | 'paidAt'
>;

/** Oldest first, then by when the kid was added, then by id: allowance, interest, match. */
async function listWaitingPaydays(transaction: FamilyTransaction): Promise<Payday[]> {
  const candidateIds = [
    ...transaction.family.forecastInputs.waitingPaydays,
    ...transaction.listStaged(paydaysCollection),
  ].map(({ id }) => id);
  const candidates = await transaction.getAll(paydaysCollection, candidateIds);
  const paydays = candidates.filter(({ status }) => status === 'waiting');
  const kids = await transaction.getAll(
    kidsCollection,
    paydays.map(({ kidId }) => kidId),
  );
  const kidIds = evaluateQuery(kids, activeKidsQuery).map(({ id }) => id);
  return paydays.sort(
    (first, second) =>
      first.day.localeCompare(second.day) ||
      kidIds.indexOf(first.kidId) - kidIds.indexOf(second.kidId) ||
      first.id.localeCompare(second.id),
  );
}

/** Pays, oldest first, each waiting payday that the family balance covers in full. */
export async function payWaitingPaydays(transaction: FamilyTransaction): Promise<void> {
  for (const payday of await listWaitingPaydays(transaction)) {
    if (payday.amountCents <= transaction.family.familyBalanceCents)
      await settlePayday(transaction, payday);
  }
}

/** Mentions a pending load, so that a parent who acted on the forecast does not load again. */
function describeNextAttempt({ family, today }: FamilyTransaction): string {
  const [nextLoad] = family.forecastInputs.pendingLoads;
  if (!nextLoad) return `We'll keep trying for ${PAYDAY_RETRY_DAYS} days.`;
  const arrival = describeArrival(nextLoad.expectedAt, today);
  return `Your ${formatCents(nextLoad.amountCents)} load ${arrival}. We'll try again as soon as it's in.`;
}

async function notifyIfWaiting(transaction: FamilyTransaction, paydayId: string): Promise<void> {
  const payday = await transaction.require(paydaysCollection, paydayId);
  if (payday.status !== 'waiting') return;
  const kid = await transaction.require(kidsCollection, payday.kidId);
  notifyParentsUrgently(transaction, {
    title: `${formatPaydayTitle(payday, kid.firstName)} is waiting for funds`,
    body: `The family balance can't cover ${formatCents(payday.amountCents)}. ${describeNextAttempt(transaction)}`,
    refType: 'payday',
    refId: paydayId,
  });
}

/** Records all of `duePaydays` before paying any, so the family's oldest is paid first. */
export async function recordAndPayPaydays(
  transaction: FamilyTransaction,
  duePaydays: readonly DuePayday[],
): Promise<void> {
  const { today } = transaction;
  const getId = ({ kidId, day, kind }: DuePayday): string => getPaydayId(kidId, day, kind);
  await transaction.prefetch(duePaydays.map((duePayday) => [paydaysCollection, getId(duePayday)]));

  const paydayIds: string[] = [];
  for (const duePayday of duePaydays) {
    const id = getId(duePayday);
    // An edit after a westward time zone change can reach a day that is already recorded.
    if (await transaction.get(paydaysCollection, id)) continue;
    transaction.set(paydaysCollection, {
      ...duePayday,
      id,
      givingCents: 0,
      status: 'waiting',
      lastRetryDay: addDays(today, PAYDAY_RETRY_DAYS),
      nextRetryAt: transaction.getEndOfDay(today),
      paidAt: null,
    });
    if (duePayday.kind === 'allowance') await applyChoreCondition(transaction, id);
    paydayIds.push(id);
  }
  if (paydayIds.length === 0) return;

  await payWaitingPaydays(transaction);
  for (const paydayId of paydayIds) await notifyIfWaiting(transaction, paydayId);
}
