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
import { DEFAULT_CHORE_SETTINGS } from '../../../domain/chores/settings';
import type { CollectionQuery } from '../../../domain/data/query';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import type { DocumentKey } from '../core/prefetch';
import { updateChoreSettings } from './settings';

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
    expiresAt: transaction.getStartOfDay(addDays(dueDate, 1)),
    note: null,
    photoUrl: null,
    rejectReason: null,
    submittedAt: null,
    autoApproveAt: null,
    isWaitingForFunds: false,
    updatedAt: transaction.now,
  });
}

async function ensureInstance(
  transaction: FamilyTransaction,
  series: ChoreSeries,
  dueDate: Day,
): Promise<void> {
  if (series.kidId === null) return;
  const existingChore = await transaction.get(choresCollection, getChoreId(series.id, dueDate));
  if (!existingChore) createInstance(transaction, series, series.kidId, dueDate);
}

/** A claimable series needs the job only once: to delete a one-off after its due date. */
function advanceClaimableSeries(transaction: FamilyTransaction, series: ChoreSeries): void {
  const { id, repeat, firstDueDate } = series;
  if (repeat === 'none' && firstDueDate < transaction.today) {
    transaction.delete(choreSeriesCollection, id);
    return;
  }
  const nextRunAt = repeat === 'none' ? transaction.getStartOfDay(addDays(firstDueDate, 1)) : null;
  transaction.update(choreSeriesCollection, id, { nextRunAt });
}

/**
 * Ensures the first instance due today or later, and schedules the next check for its end.
 * Periods that passed during an outage get no instance, so they do not count against the kid.
 */
export async function advanceSeries(
  transaction: FamilyTransaction,
  series: ChoreSeries,
): Promise<void> {
  if (series.kidId === null) return advanceClaimableSeries(transaction, series);

  const dueDate = series.isPaused ? null : findDueDateFrom(series, transaction.today);
  if (dueDate) await ensureInstance(transaction, series, dueDate);

  const nextRunAt =
    dueDate && series.repeat !== 'none' ? transaction.getStartOfDay(addDays(dueDate, 1)) : null;
  transaction.update(choreSeriesCollection, series.id, { nextRunAt });
}

function getEarliestSuccessorDay(chore: Chore, today: Day): Day {
  return getLaterDay(addDays(chore.dueDate, 1), today);
}

/** Lists what `finishChore` reads, assuming that the series still has the schedule of `chore`. */
export function listSuccessorDocuments(chore: Chore, today: Day): DocumentKey[] {
  const { seriesId } = chore;
  const schedule = { ...chore, firstDueDate: chore.dueDate };
  const nextDueDate = findDueDateFrom(schedule, getEarliestSuccessorDay(chore, today));
  if (!nextDueDate) return [];
  return [
    [choreSeriesCollection, seriesId],
    [choresCollection, getChoreId(seriesId, nextDueDate)],
  ];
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

export function buildSeriesChoresQuery(
  seriesId: string,
  statuses: readonly ChoreStatus[],
): CollectionQuery<Chore> {
  return {
    collection: choresCollection,
    where: [
      ['seriesId', '==', seriesId],
      ['status', 'in', statuses],
    ],
  };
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
  for (const chore of unfinishedChores) await deleteInstance(transaction, chore);
  await updateChoreSettings(transaction, kidId, DEFAULT_CHORE_SETTINGS);
}
