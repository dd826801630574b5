import { indexArbitrary, pickItem, pickKid } from '../harness/choices';
import { isAway } from './awayDays';
import { buildInstance, deleteChores, findChore, findDueDate } from './choreModel';

function isReleasable(chore, today) {
  return (
    !chore.series.kid &&
    chore.status === 'open' &&
    chore.firstDay <= today &&
    today <= chore.lastDay
  );
}

export const choreClaimsArea = {
  operations: {
    claimChore: {
      weight: 6,
      choices: { index: indexArbitrary, kidIndex: indexArbitrary },
      plan(world, { index, kidIndex }) {
        const { model } = world;
        const kid = pickKid(model, kidIndex);
        const series = pickItem(
          model.choreSeries,
          index,
          (candidate) => !candidate.kid && !candidate.isDeleted,
        );
        if (!series) return null;
        const dueDate = findDueDate(series, model.today) ?? model.today;
        return world.createCommandAction(
          'claimChore',
          { kidId: kid.id, seriesId: series.id, dueDate },
          {
            member: kid.member,
            isAllowed() {
              const { today } = model;
              if (series.kid || !kid.isActive || isAway(kid, today)) return false;
              const { id, firstDay } = buildInstance(model, series, kid, dueDate);
              return (
                findDueDate(series, today) === dueDate && firstDay <= today && !findChore(model, id)
              );
            },
            apply: () => model.chores.push(buildInstance(model, series, kid, dueDate)),
          },
        );
      },
    },
    releaseChore: {
      weight: 2,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const { model } = world;
        const choreId = pickItem(model.chores, index, (chore) =>
          isReleasable(chore, model.today),
        )?.id;
        if (!choreId) return null;
        return world.createCommandAction(
          'releaseChore',
          { choreId },
          {
            isAllowed: () =>
              model.chores.some(
                (chore) => chore.id === choreId && isReleasable(chore, model.today),
              ),
            apply: () => deleteChores(model, [findChore(model, choreId)]),
          },
        );
      },
    },
  },
};
