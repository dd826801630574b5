import fc from 'fast-check';
import { shiftDay } from '../../backend/support/referenceCalendar';
import { indexArbitrary, pickItem, pickKid } from '../harness/choices';
import { compareCollection } from '../harness/invariants';
import {
  advanceSeries,
  deleteSeries,
  deleteSeriesChores,
  finishChore,
  listSeriesChores,
  updateSeries,
} from './choreModel';

const CHORE_CHOICES = {
  index: indexArbitrary,
  rewardCents: fc.integer({ min: 25, max: 2000 }),
  repeat: fc.constantFrom('none', 'daily', 'daily', 'weekly'),
  daysUntilDue: fc.constantFrom(-1, 0, 0, 0, 0, 1, 3, 9),
};

/** The title is unique, so that it identifies the series that a command creates. */
function buildChoreFields(world, { rewardCents, repeat, daysUntilDue }) {
  return {
    title: `Chore ${world.refIdCount}`,
    rewardCents,
    repeat,
    dueDate: shiftDay(world.model.today, daysUntilDue),
  };
}

function planCreation(world, commandName, kids, input) {
  const { model, family } = world;
  const { title, rewardCents, repeat, dueDate } = input;
  return world.createCommandAction(commandName, input, {
    isAllowed: () => dueDate >= model.today && kids.every((kid) => kid.isActive),
    async apply() {
      const documents = await family.listDocuments('choreSeries', { title });
      for (const kid of kids) {
        // Missing when a concurrent `removeKid` has already deleted the series.
        const id = documents.find(({ kidId }) => kidId === kid.id)?.id ?? 'deleted';
        const series = { id, kid, rewardCents, repeat, firstDueDate: dueDate, isPaused: false };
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
  return (
    !series.isDeleted &&
    (series.repeat !== 'none' || listSeriesChores(model, series, ['open']).length > 0)
  );
}

export const choreSeriesArea = {
  createState: () => ({ choreSeries: [], chores: [] }),
  onFamilyClosed: (model) => Object.assign(model, { chores: [] }),
  onKidRemoved(model, kid) {
    for (const series of model.choreSeries) {
      if (series.kid === kid) deleteSeries(model, series, ['open', 'submitted', 'rejected']);
    }
  },
  jobs: {
    expireChores: {
      listDue: ({ chores, today }) =>
        chores.filter(
          ({ status, lastDay }) => ['open', 'rejected'].includes(status) && lastDay < today,
        ),
      process: (model, chore) => finishChore(model, chore, 'expired'),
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
