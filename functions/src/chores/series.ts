import { addDays, type Day, getLaterDay } from '../../../domain/calendar/days';
import {
  buildKidChoresQuery,
  type Chore,
  choresCollection,
  type ChoreStatus,
  getChoreId,
} from '../../../domain/chores/chore';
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
  dueDate: Day,
): Chore {
  return transaction.set(choresCollection, {
    id: getChoreId(series.id, dueDate),
    seriesId: series.id,
    kidId: series.kidId,
    title: series.title,
    rewardCents: series.rewardCents,
    repeat: series.repeat,
    status: 'open',
    dueDate,
    firstDay: getPeriodStart(series, dueDate, transaction.today),
    lastDay: dueDate,
    expiresAt: transaction.getStartOfDay(addDays(dueDate, 1)),
    note: null,
    photoUrl: null,
    rejectReason: null,
    submittedAt: null,
    updatedAt: transaction.now,
  });
}

async function ensureInstance(
  transaction: FamilyTransaction,
  series: ChoreSeries,
  dueDate: Day,
): Promise<void> {
  const existingChore = await transaction.get(choresCollection, getChoreId(series.id, dueDate));
  if (!existingChore) createInstance(transaction, series, dueDate);
}

/**
 * Ensures the first instance due today or later, and schedules the next check for its end.
 * Periods that passed during an outage get no instance, so they do not count against the kid.
 */
export async function advanceSeries(
  transaction: FamilyTransaction,
  series: ChoreSeries,
): Promise<void> {
  const dueDate = series.isPaused ? null : findDueDateFrom(series, transaction.today);
  if (dueDate) await ensureInstance(transaction, series, dueDate);

  const nextRunAt =
    dueDate && series.repeat !== 'none' ? transaction.getStartOfDay(addDays(dueDate, 1)) : null;
  transaction.update(choreSeriesCollection, series.id, { nextRunAt });
}

/** Gives `chore` its final status, counts it toward the completion rate and creates its successor. */
export async function finishChore(
  transaction: FamilyTransaction,
  chore: Chore,
  status: 'approved' | 'expired',
): Promise<void> {
  const { now, today } = transaction;
  transaction.update(choresCollection, chore.id, { status, expiresAt: null, updatedAt: now });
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
  const nextDueDate = findDueDateFrom(series, getLaterDay(addDays(chore.dueDate, 1), today));
  if (nextDueDate) await ensureInstance(transaction, series, nextDueDate);
}

export function listSeriesChores(
  transaction: FamilyTransaction,
  seriesId: string,
  statuses: readonly ChoreStatus[],
): Promise<Chore[]> {
  return transaction.query({
    collection: choresCollection,
    where: [
      ['seriesId', '==', seriesId],
      ['status', 'in', statuses],
    ],
  });
}

export async function endKidChores(transaction: FamilyTransaction, kidId: string): Promise<void> {
  const kidSeries = await transaction.query({
    collection: choreSeriesCollection,
    where: [['kidId', '==', kidId]],
  });
  for (const series of kidSeries) transaction.delete(choreSeriesCollection, series.id);

  const unfinishedChores = await transaction.query(
    buildKidChoresQuery(kidId, ['open', 'submitted', 'rejected']),
  );
  for (const chore of unfinishedChores) transaction.delete(choresCollection, chore.id);
}
