import { addDays, type Day, getLaterDay } from '../../../domain/calendar/days';
import { type Chore, choresCollection, getChoreId } from '../../../domain/chores/chore';
import {
  type ChoreSeries,
  choreSeriesCollection,
  findDueDateFrom,
  getPeriodStart,
} from '../../../domain/chores/series';
import type { FamilyTransaction } from '../core/FamilyTransaction';

export function createInstance(
  transaction: FamilyTransaction,
  series: ChoreSeries,
  kidId: string,
  dueDate: Day,
): Chore {
  return transaction.set(choresCollection, {
    id: getChoreId(series.id, dueDate),
    seriesId: series.id,
    kidId,
    title: series.title,
    rewardCents: series.rewardCents,
    repeat: series.repeat,
    weekdays: series.weekdays,
    isClaimed: series.kidId === null,
    status: 'open',
    dueDate,
    firstDay: getPeriodStart(series, dueDate, transaction.today),
    lastDay: dueDate,
    expiresAt: transaction.getEndOfDay(dueDate),
    note: null,
    photoUrl: null,
    rejectReason: null,
    submittedAt: null,
    autoApproveAt: null,
    isWaitingForFunds: false,
    updatedAt: transaction.now,
  });
}

export async function ensureInstance(
  transaction: FamilyTransaction,
  series: ChoreSeries,
  dueDate: Day,
): Promise<void> {
  if (series.kidId === null) return;
  const existingChore = await transaction.get(choresCollection, getChoreId(series.id, dueDate));
  if (!existingChore) createInstance(transaction, series, series.kidId, dueDate);
}

export function getEarliestSuccessorDay(chore: Chore, today: Day): Day {
  return getLaterDay(addDays(chore.dueDate, 1), today);
}

/** Gives `chore` its final status, counts it toward the completion rate and creates its successor. */
export async function finishChore(
  transaction: FamilyTransaction,
  chore: Chore,
  status: 'approved' | 'expired',
): Promise<void> {
  const { now, today } = transaction;
  transaction.update(choresCollection, chore.id, {
    status,
    expiresAt: null,
    autoApproveAt: null,
    isWaitingForFunds: false,
    updatedAt: now,
  });
  const day = chore.dueDate < today ? chore.dueDate : today;
  transaction.incrementRollup({
    kidId: chore.kidId,
    day,
    counter: `count_chore_${status}`,
    amount: 1,
  });
  if (chore.repeat === 'none') return;

  const series = await transaction.get(choreSeriesCollection, chore.seriesId);
  if (!series || series.isPaused) return;
  const nextDueDate = findDueDateFrom(series, getEarliestSuccessorDay(chore, today));
  if (nextDueDate) await ensureInstance(transaction, series, nextDueDate);
}

/** Deletes `chore` without counting it. If it was claimed, its due date becomes claimable again. */
export async function deleteInstance(transaction: FamilyTransaction, chore: Chore): Promise<void> {
  transaction.delete(choresCollection, chore.id);
  const series = chore.isClaimed && (await transaction.get(choreSeriesCollection, chore.seriesId));
  if (!series) return;
  transaction.update(choreSeriesCollection, series.id, {
    claimedDueDates: series.claimedDueDates.filter((dueDate) => dueDate !== chore.dueDate),
  });
}
