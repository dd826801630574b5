import { shiftDay } from '../../backend/support/referenceCalendar';
import { indexArbitrary, pickItem } from '../harness/choices';
import { sumBy } from '../harness/invariants';
import { isAway } from './awayDays';
import { findChore, payChore } from './choreModel';

function isSubmittable({ status, firstDay, lastDay }, today) {
  return ['open', 'rejected'].includes(status) && firstDay <= today && today <= lastDay;
}

function isSubmitted({ status }) {
  return status === 'submitted';
}

function submitChore(model, chore) {
  chore.status = 'submitted';
  model.runHooks('onChoreSubmitted', chore);
}

function rejectChore(model, chore) {
  const tomorrow = shiftDay(model.today, 1);
  chore.status = 'rejected';
  chore.wasRejected = true;
  chore.lastDay = chore.dueDate > tomorrow ? chore.dueDate : tomorrow;
}

/** Looks the chore up again by id, because a concurrent edit can delete it or create it anew. */
function defineReviewOperation(
  commandName,
  { weight, isReady, isByKid = false, isPayout = false, apply },
) {
  return {
    weight,
    choices: { index: indexArbitrary },
    plan(world, { index }) {
      const { model } = world;
      const { today } = model;
      const target = pickItem(model.chores, index, (chore) => isReady(chore, today));
      if (!target) return null;
      return world.createCommandAction(
        commandName,
        { choreId: target.id, reason: 'Not finished' },
        {
          member: isByKid ? target.kid.member : undefined,
          isAllowed() {
            const chore = findChore(model, target.id);
            if (!chore || !isReady(chore, model.today)) return false;
            if (isByKid && (chore.kid !== target.kid || isAway(chore.kid, model.today)))
              return false;
            return !isPayout || chore.rewardCents <= model.familyCents;
          },
          apply: () => apply(model, findChore(model, target.id)),
        },
      );
    },
  };
}

export const choreReviewArea = {
  operations: {
    submitChore: defineReviewOperation('submitChore', {
      weight: 14,
      isReady: isSubmittable,
      isByKid: true,
      apply: submitChore,
    }),
    completeChore: defineReviewOperation('completeChore', {
      weight: 3,
      isReady: isSubmittable,
      isPayout: true,
      apply: payChore,
    }),
    approveChore: defineReviewOperation('approveChore', {
      weight: 10,
      isReady: isSubmitted,
      isPayout: true,
      apply: payChore,
    }),
    rejectChore: defineReviewOperation('rejectChore', {
      weight: 3,
      isReady: isSubmitted,
      apply: rejectChore,
    }),
    approveChores: {
      weight: 3,
      plan(world) {
        const { model } = world;
        const choreIds = model.chores
          .filter(({ status }) => status !== 'expired')
          .slice(-20)
          .map(({ id }) => id);
        const listSubmitted = () =>
          choreIds.flatMap((id) => findChore(model, id) ?? []).filter(isSubmitted);
        return world.createCommandAction(
          'approveChores',
          { choreIds },
          {
            isAllowed() {
              // A racing edit can delete an open chore.
              if (!choreIds.every((id) => findChore(model, id))) return false;
              const totalCents = sumBy(listSubmitted(), (chore) => chore.rewardCents);
              return totalCents > 0 && totalCents <= model.familyCents;
            },
            apply: () => listSubmitted().forEach((chore) => payChore(model, chore)),
          },
        );
      },
    },
  },
};
