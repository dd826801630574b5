import fc from 'fast-check';
import { shiftDay } from '../../backend/support/referenceCalendar';
import { indexArbitrary, pickItem, pickKid } from '../harness/choices';
import { compareCollection } from '../harness/invariants';
import { isExcused } from './awayDays';
import {
  advanceSeries,
  deleteChores,
  deleteSeries,
  deleteSeriesChores,
  findChore,
  finishChore,
  listSeriesChores,
  updateSeries,
} from './choreModel';

const CHORE_CHOICES = {
  index: indexArbitrary,
  rewardCents: fc.integer({ min: 25, max: 2000 }),
  repeat: fc.constantFrom('none', 'daily', 'daily', 'weekly', 'weekdays'),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  daysUntilDue: fc.constantFrom(-1, 0, 0, 0, 0, 1, 3, 9),
};

/** The title is unique, so that it identifies the series that a command creates. */
function buildChoreFields(world, { rewardCents, repeat, weekdays, daysUntilDue }) {
  return {
    title: `Chore ${world.refIdCount}`,
    rewardCents,
    repeat,
    weekdays: repeat === 'weekdays' ? weekdays : [],
    dueDate: shiftDay(world.model.today, daysUntilDue),
  };
}

/** A null in `kids` stands for a claimable series. */
function planCreation(world, commandName, kids, input) {
  const { model, family } = world;
  const { title, rewardCents, repeat, weekdays, dueDate } = input;
  return world.createCommandAction(commandName, input, {
    isAllowed: () => dueDate >= model.today && kids.every((kid) => !kid || kid.isActive),
    async apply() {
      const documents = await family.listDocuments('choreSeries', { title });
      for (const kid of kids) {
        // Missing when a concurrent `removeKid` has already deleted the series.
        const id = documents.find(({ kidId }) => kidId === (kid?.id ?? null))?.id ?? 'deleted';
        const series = {
          id,
          kid,
          rewardCents,
          repeat,
          weekdays,
          firstDueDate: dueDate,
          isPaused: false,
        };
        model.choreSeries.push(series);
        advanceSeries(model, series);
      }
    },
  });
}

function pickSeries(model, index) {
  return pickItem(model.choreSeries, index, (series) => !series.isDeleted);
}

function isEditable(model, series) {
  const isUnclaimed = !series.kid && !findChore(model, `${series.id}_${series.firstDueDate}`);
  return (
    !series.isDeleted &&
    (series.repeat !== 'none' ||
      isUnclaimed ||
      listSeriesChores(model, series, ['open']).length > 0)
  );
}

export const choreSeriesArea = {
  createState: () => ({ choreSeries: [], chores: [] }),
  onFamilyClosed: (model) => Object.assign(model, { choreSeries: [], chores: [] }),
  onKidRemoved(model, kid) {
    for (const series of model.choreSeries) {
      if (series.kid === kid) deleteSeries(model, series, []);
    }
    model.chores = model.chores.filter(
      (chore) => chore.kid !== kid || ['approved', 'expired'].includes(chore.status),
    );
  },
  jobs: {
    expireChores: {
      listDue: ({ chores, today }) =>
        chores.filter(
          ({ status, lastDay }) => ['open', 'rejected'].includes(status) && lastDay < today,
        ),
      process(model, chore) {
        if (isExcused(chore)) deleteChores(model, [chore]);
        else finishChore(model, chore, 'expired');
      },
    },
    repeatChores: {
      listDue: ({ choreSeries, today }) =>
        choreSeries.filter(({ currentDueDate }) => currentDueDate && currentDueDate < today),
      process: advanceSeries,
    },
  },
  operations: {
    createChore: {
      weight: 6,
      choices: CHORE_CHOICES,
      plan(world, choices) {
        const kid = pickKid(world.model, choices.index);
        return planCreation(world, 'createChore', [kid], {
          kidId: kid.id,
          ...buildChoreFields(world, choices),
        });
      },
    },
    assignChore: {
      weight: 1,
      choices: CHORE_CHOICES,
      plan(world, choices) {
        const kids = world.model.kids.slice(-2);
        return planCreation(world, 'assignChore', kids, {
          kidIds: kids.map(({ id }) => id),
          ...buildChoreFields(world, choices),
        });
      },
    },
    createClaimableChore: {
      weight: 2,
      choices: CHORE_CHOICES,
      plan: (world, choices) =>
        planCreation(world, 'assignChore', [null], {
          kidIds: null,
          ...buildChoreFields(world, choices),
        }),
    },
    updateChore: {
      weight: 2,
      choices: CHORE_CHOICES,
      plan(world, choices) {
        const { model } = world;
        const series = pickSeries(model, choices.index);
        if (!series) return null;
        const input = { seriesId: series.id, ...buildChoreFields(world, choices) };
        return world.createCommandAction('updateChore', input, {
          isAllowed: () => input.dueDate >= model.today && isEditable(model, series),
          apply: () => updateSeries(model, series, input),
        });
      },
    },
    setChorePaused: {
      weight: 2,
      choices: { index: indexArbitrary, isPaused: fc.boolean() },
      plan(world, { index, isPaused }) {
        const series = pickSeries(world.model, index);
        if (!series) return null;
        return world.createCommandAction(
          'setChorePaused',
          { seriesId: series.id, isPaused },
          {
            isAllowed: () => !series.isDeleted && series.repeat !== 'none',
            apply() {
              series.isPaused = isPaused;
              if (isPaused) deleteSeriesChores(world.model, series, ['open']);
              advanceSeries(world.model, series);
            },
          },
        );
      },
    },
    deleteChore: {
      weight: 1,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const series = pickSeries(world.model, index);
        if (!series) return null;
        return world.createCommandAction(
          'deleteChore',
          { seriesId: series.id },
          {
            isAllowed: () => !series.isDeleted,
            apply: () => deleteSeries(world.model, series, ['open', 'rejected']),
          },
        );
      },
    },
  },
  invariants: {
    'chores match the model': (world) =>
      compareCollection(world, 'chores', world.model.chores, [
        'id',
        'rewardCents',
        'lastDay',
        'status',
      ]),
  },
};
