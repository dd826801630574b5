import { addDays, type Day, formatDay } from '../../../domain/calendar/days';
import {
  buildKidChoresQuery,
  choresCollection,
  type ChoreStatus,
} from '../../../domain/chores/chore';
import { type ChoreFields, MAX_OPEN_CHORES_PER_KID } from '../../../domain/chores/commands';
import { choreSeriesCollection } from '../../../domain/chores/series';
import { kidsCollection } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { notifyMember } from '../alerts/notify';
import { defineCommand } from '../core/command';
import { createFieldError, createNotFoundError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';
import { advanceSeries, createInstance, listSeriesChores } from './series';

const MAX_DAYS_UNTIL_DUE = 366;

function assertDueDateInRange(dueDate: Day, today: Day): void {
  if (dueDate < today) throw createFieldError('dueDate', 'Pick today or a later day');
  if (dueDate > addDays(today, MAX_DAYS_UNTIL_DUE)) {
    throw createFieldError('dueDate', 'Pick a day within the next year');
  }
}

/** Returns the id of the series' first instance. */
async function startSeries(
  transaction: FamilyTransaction,
  kidId: string,
  { title, rewardCents, repeat, dueDate }: ChoreFields,
): Promise<string> {
  assertDueDateInRange(dueDate, transaction.today);
  const kid = await transaction.require(kidsCollection, kidId);
  if (kid.status !== 'active') throw createNotFoundError();
  const openChores = await transaction.query(buildKidChoresQuery(kidId, ['open']));
  if (openChores.length >= MAX_OPEN_CHORES_PER_KID) {
    throw createStateError(`A kid can have up to ${MAX_OPEN_CHORES_PER_KID} open chores`);
  }

  const series = transaction.set(choreSeriesCollection, {
    id: generateId(),
    kidId,
    title,
    rewardCents,
    repeat,
    firstDueDate: dueDate,
    isPaused: false,
    nextRunAt: null,
  });
  const chore = createInstance(transaction, series, dueDate);
  await advanceSeries(transaction, series);
  notifyMember(transaction, kidId, {
    title: `New chore: ${title}`,
    body: `Earn ${formatCents(rewardCents)}. It's due ${formatDay(dueDate)}.`,
    refType: 'chore',
    refId: chore.id,
  });
  return chore.id;
}

async function deleteSeriesChores(
  transaction: FamilyTransaction,
  seriesId: string,
  statuses: readonly ChoreStatus[],
): Promise<void> {
  for (const chore of await listSeriesChores(transaction, seriesId, statuses)) {
    transaction.delete(choresCollection, chore.id);
  }
}

export const createChore = defineCommand('createChore', {
  roles: ['parent'],
  execute: async (transaction, input) => ({
    choreId: await startSeries(transaction, input.kidId, input),
  }),
});

export const assignChore = defineCommand('assignChore', {
  roles: ['parent'],
  prefetch: ({ kidIds }) => kidIds.map((kidId) => [kidsCollection, kidId]),
  async execute(transaction, input) {
    for (const kidId of new Set(input.kidIds)) await startSeries(transaction, kidId, input);
  },
});

/** Changes open instances only: work that was handed in keeps its title and reward. */
export const updateChore = defineCommand('updateChore', {
  roles: ['parent'],
  prefetch: ({ seriesId }) => [[choreSeriesCollection, seriesId]],
  async execute(transaction, { seriesId, title, rewardCents, repeat, dueDate }) {
    assertDueDateInRange(dueDate, transaction.today);
    const series = await transaction.require(choreSeriesCollection, seriesId);
    const openChores = await listSeriesChores(transaction, seriesId, ['open']);
    if (series.repeat === 'none' && openChores.length === 0) {
      throw createStateError("This chore isn't open anymore, so it can't be changed");
    }

    const isSameSchedule =
      repeat === series.repeat && openChores.some((chore) => chore.dueDate === dueDate);
    for (const { id } of openChores) {
      if (isSameSchedule) transaction.update(choresCollection, id, { title, rewardCents });
      else transaction.delete(choresCollection, id);
    }
    const firstDueDate = isSameSchedule ? series.firstDueDate : dueDate;
    await advanceSeries(
      transaction,
      transaction.update(choreSeriesCollection, seriesId, {
        title,
        rewardCents,
        repeat,
        firstDueDate,
        isPaused: series.isPaused && repeat !== 'none',
      }),
    );
  },
});

export const setChorePaused = defineCommand('setChorePaused', {
  roles: ['parent'],
  prefetch: ({ seriesId }) => [[choreSeriesCollection, seriesId]],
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
  prefetch: ({ seriesId }) => [[choreSeriesCollection, seriesId]],
  async execute(transaction, { seriesId }) {
    await transaction.require(choreSeriesCollection, seriesId);
    await deleteSeriesChores(transaction, seriesId, ['open', 'rejected']);
    transaction.delete(choreSeriesCollection, seriesId);
  },
});
