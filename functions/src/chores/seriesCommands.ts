import { choresCollection, type ChoreStatus } from '../../../domain/chores/chore';
import {
  choreSeriesCollection,
  isSameRecurrence,
  normalizeWeekdays,
} from '../../../domain/chores/series';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import type { PrefetchTarget } from '../core/prefetch';
import { deleteInstance } from './instances';
import { advanceSeries, buildSeriesChoresQuery } from './series';
import {
  listAssignmentTargets,
  resolveFirstDueDate,
  startClaimableSeries,
  startSeries,
} from './seriesCreation';

function listSeriesTargets(seriesId: string, statuses: readonly ChoreStatus[]): PrefetchTarget[] {
  return [[choreSeriesCollection, seriesId], buildSeriesChoresQuery(seriesId, statuses)];
}

async function deleteSeriesChores(
  transaction: FamilyTransaction,
  seriesId: string,
  statuses: readonly ChoreStatus[],
): Promise<void> {
  for (const chore of await transaction.query(buildSeriesChoresQuery(seriesId, statuses))) {
    await deleteInstance(transaction, chore);
  }
}

export const createChore = defineCommand('createChore', {
  roles: ['parent'],
  prefetch: ({ kidId }) => listAssignmentTargets(kidId),
  execute: async (transaction, input) => ({
    choreId: await startSeries(transaction, input.kidId, input),
  }),
});

export const assignChore = defineCommand('assignChore', {
  roles: ['parent'],
  prefetch: ({ kidIds }) => (kidIds ?? []).flatMap(listAssignmentTargets),
  async execute(transaction, input) {
    if (input.kidIds === null) return startClaimableSeries(transaction, input);
    for (const kidId of new Set(input.kidIds)) await startSeries(transaction, kidId, input);
  },
});

/** Changes open instances only: work that was handed in keeps its title and reward. */
export const updateChore = defineCommand('updateChore', {
  roles: ['parent'],
  prefetch: ({ seriesId }) => listSeriesTargets(seriesId, ['open']),
  async execute(transaction, input) {
    const { seriesId, title, rewardCents, repeat } = input;
    const dueDate = resolveFirstDueDate(input, transaction.today);
    const series = await transaction.require(choreSeriesCollection, seriesId);
    const openChores = await transaction.query(buildSeriesChoresQuery(seriesId, ['open']));
    const isUnclaimed =
      series.kidId === null && !series.claimedDueDates.includes(series.firstDueDate);
    if (series.repeat === 'none' && openChores.length === 0 && !isUnclaimed) {
      throw createStateError("This chore isn't open anymore, so it can't be changed");
    }

    const isSameSchedule =
      isSameRecurrence(input, series) && openChores.some((chore) => chore.dueDate === dueDate);
    for (const chore of openChores) {
      if (isSameSchedule) transaction.update(choresCollection, chore.id, { title, rewardCents });
      else await deleteInstance(transaction, chore);
    }
    const firstDueDate = isSameSchedule ? series.firstDueDate : dueDate;
    await advanceSeries(
      transaction,
      transaction.update(choreSeriesCollection, seriesId, {
        title,
        rewardCents,
        repeat,
        weekdays: normalizeWeekdays(input),
        firstDueDate,
        isPaused: series.isPaused && repeat !== 'none',
      }),
    );
  },
});

export const setChorePaused = defineCommand('setChorePaused', {
  roles: ['parent'],
  prefetch: ({ seriesId }) => listSeriesTargets(seriesId, ['open']),
  async execute(transaction, { seriesId, isPaused }) {
    const { repeat } = await transaction.require(choreSeriesCollection, seriesId);
    if (repeat === 'none') throw createStateError('Only a repeating chore can be paused');
    if (isPaused) await deleteSeriesChores(transaction, seriesId, ['open']);
    await advanceSeries(
      transaction,
      transaction.update(choreSeriesCollection, seriesId, { isPaused }),
    );
  },
});

/** A submitted instance stays, so that finished work can still be paid. */
export const deleteChore = defineCommand('deleteChore', {
  roles: ['parent'],
  prefetch: ({ seriesId }) => listSeriesTargets(seriesId, ['open', 'rejected']),
  async execute(transaction, { seriesId }) {
    await transaction.require(choreSeriesCollection, seriesId);
    await deleteSeriesChores(transaction, seriesId, ['open', 'rejected']);
    transaction.delete(choreSeriesCollection, seriesId);
  },
});
