import {
  buildKidChoresQuery,
  type Chore,
  choresCollection,
  type ChoreStatus,
} from '../../../domain/chores/chore';
import {
  type ChoreSeries,
  choreSeriesCollection,
  findDueDateFrom,
} from '../../../domain/chores/series';
import { DEFAULT_CHORE_SETTINGS } from '../../../domain/chores/settings';
import type { CollectionQuery } from '../../../domain/data/query';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { deleteInstance, ensureInstance } from './instances';
import { updateChoreSettings } from './settings';

/** A claimable series needs the job only once: to delete a one-off after its due date. */
function advanceClaimableSeries(transaction: FamilyTransaction, series: ChoreSeries): void {
  const { id, repeat, firstDueDate } = series;
  if (repeat === 'none' && firstDueDate < transaction.today) {
    transaction.delete(choreSeriesCollection, id);
    return;
  }
  const nextRunAt = repeat === 'none' ? transaction.getEndOfDay(firstDueDate) : null;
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

  const nextRunAt = dueDate && series.repeat !== 'none' ? transaction.getEndOfDay(dueDate) : null;
  transaction.update(choreSeriesCollection, series.id, { nextRunAt });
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
