import fc from 'fast-check';
import {
  amountArbitrary,
  indexArbitrary,
  pickItem,
  pickKid,
  resolveAmount,
} from '../harness/choices';
import { compareCollection, sumBy } from '../harness/invariants';

const GOAL_CHOICES = {
  kidIndex: indexArbitrary,
  goalIndex: indexArbitrary,
  amount: amountArbitrary,
  usesGoal: fc.boolean(),
};

function pickKidAndGoal(model, { kidIndex, goalIndex, usesGoal = true }) {
  const kid = pickKid(model, kidIndex);
  return { kid, goal: usesGoal ? pickItem(kid.goals, goalIndex) : undefined };
}

function isTargetPresent(kid, goal) {
  return kid.isActive && (!goal || kid.goals.includes(goal));
}

function getUnassignedCents(kid) {
  return kid.vaultCents - sumBy(kid.goals, (goal) => goal.savedCents);
}

function getMovableCents(kid, goal, direction) {
  if (direction === 'in') return kid.spendCents;
  return goal ? goal.savedCents : getUnassignedCents(kid);
}

function changeSavings(goal, changeCents) {
  goal.savedCents = Math.min(goal.savedCents + changeCents, goal.targetCents);
}

export const vaultArea = {
  createKidState: () => ({ goals: [] }),
  onVaultEmptied: (_model, kid) =>
    kid.goals.forEach((goal) => changeSavings(goal, -goal.savedCents)),
  onKidRemoved: (_model, kid) => Object.assign(kid, { goals: [] }),
  operations: {
    moveVault: {
      weight: 14,
      choices: { ...GOAL_CHOICES, direction: fc.constantFrom('in', 'out'), isByKid: fc.boolean() },
      plan(world, { direction, isByKid, amount, ...choices }) {
        const { kid, goal } = pickKidAndGoal(world.model, choices);
        const amountCents = resolveAmount(amount, getMovableCents(kid, goal, direction));
        const changeCents = direction === 'in' ? amountCents : -amountCents;
        return world.createCommandAction(
          'moveVault',
          { kidId: kid.id, direction, amountCents, goalId: goal?.id },
          {
            member: isByKid ? kid.member : undefined,
            isAllowed: () =>
              isTargetPresent(kid, goal) && amountCents <= getMovableCents(kid, goal, direction),
            apply() {
              kid.spendCents -= changeCents;
              kid.vaultCents += changeCents;
              if (goal) changeSavings(goal, changeCents);
              world.model.runHooks('onVaultMoved', kid, { changeCents, isByKid });
            },
          },
        );
      },
    },
    saveGoal: {
      weight: 5,
      choices: GOAL_CHOICES,
      plan(world, { amount: { cents: targetCents }, ...choices }) {
        const { kid, goal } = pickKidAndGoal(world.model, choices);
        return world.createCommandAction(
          'saveGoal',
          { kidId: kid.id, goalId: goal?.id, name: 'Bike', targetCents },
          {
            isAllowed: () => isTargetPresent(kid, goal),
            apply({ goalId }) {
              if (goal)
                Object.assign(goal, {
                  targetCents,
                  savedCents: Math.min(goal.savedCents, targetCents),
                });
              else kid.goals.push({ id: goalId, targetCents, savedCents: 0 });
            },
          },
        );
      },
    },
    assignToGoal: {
      weight: 5,
      choices: { kidIndex: indexArbitrary, goalIndex: indexArbitrary, amount: amountArbitrary },
      plan(world, { amount, ...choices }) {
        const { kid, goal } = pickKidAndGoal(world.model, choices);
        if (!goal) return null;
        const amountCents = resolveAmount(amount, getUnassignedCents(kid));
        return world.createCommandAction(
          'assignToGoal',
          { kidId: kid.id, goalId: goal.id, amountCents },
          {
            isAllowed: () => isTargetPresent(kid, goal) && amountCents <= getUnassignedCents(kid),
            apply: () => changeSavings(goal, amountCents),
          },
        );
      },
    },
    deleteGoal: {
      weight: 2,
      choices: { kidIndex: indexArbitrary, goalIndex: indexArbitrary },
      plan(world, choices) {
        const { kid, goal } = pickKidAndGoal(world.model, choices);
        if (!goal) return null;
        return world.createCommandAction(
          'deleteGoal',
          { kidId: kid.id, goalId: goal.id },
          {
            isAllowed: () => isTargetPresent(kid, goal),
            apply: () => kid.goals.splice(kid.goals.indexOf(goal), 1),
          },
        );
      },
    },
  },
  invariants: {
    'goals match the model': (world) =>
      compareCollection(
        world,
        'goals',
        world.model.kids.flatMap((kid) => kid.goals),
        ['id', 'targetCents', 'savedCents'],
      ),
    'goals fit in the vault': async ({ family }) => {
      const goals = await family.listDocuments('goals');
      return (await family.listDocuments('kids'))
        .map(({ id, vaultCents }) => ({
          id,
          vaultCents,
          goals: goals.filter(({ kidId }) => kidId === id),
        }))
        .filter((kid) => getUnassignedCents(kid) < 0);
    },
  },
};
