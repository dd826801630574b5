import fc from 'fast-check';
import {
  amountArbitrary,
  getPickIndex,
  indexArbitrary,
  pickItem,
  pickKid,
} from '../harness/choices';
import { sumBy } from '../harness/invariants';
import { familyArea } from './family';
import { vaultArea } from './vault';

const { sendToKid } = familyArea.operations;
const { moveVault } = vaultArea.operations;

function isShareAvailable(kid, allowancePercent) {
  const givingPercent = sumBy(kid.goals, (goal) => goal.allowancePercent ?? 0);
  const totalPercent = (kid.allowance?.vaultPercent ?? 0) + givingPercent + allowancePercent;
  return allowancePercent === 0 || totalPercent <= 100;
}

function isReachedGift({ kid, goal }) {
  return kid.goals.includes(goal) && goal.isGift === true && goal.savedCents === goal.targetCents;
}

function payGiftShares(_model, { kind, kid, amountCents, vaultPercent }) {
  if (kind !== 'allowance') return;
  let availableCents = Math.ceil((amountCents * (100 - vaultPercent)) / 100);
  for (const goal of kid.goals.filter(({ isGift }) => isGift)) {
    const shareCents = Math.floor((amountCents * goal.allowancePercent) / 100);
    const movedCents = Math.min(shareCents, goal.targetCents - goal.savedCents, availableCents);
    availableCents -= movedCents;
    goal.savedCents += movedCents;
    kid.spendCents -= movedCents;
    kid.vaultCents += movedCents;
  }
}

export const givingArea = {
  onPaydayPaid: payGiftShares,
  operations: {
    createGiftGoal: {
      weight: 4,
      choices: { kidIndex: indexArbitrary, amount: amountArbitrary, allowancePercent: fc.nat(50) },
      plan(world, { kidIndex, amount, allowancePercent }) {
        const kid = pickKid(world.model, kidIndex);
        const fields = { isGift: true, targetCents: amount.cents, allowancePercent };
        return world.createCommandAction(
          'saveGoal',
          { kidId: kid.id, name: 'Animal shelter', ...fields },
          {
            isAllowed: () => kid.isActive && isShareAvailable(kid, allowancePercent),
            apply: ({ goalId }) => kid.goals.push({ id: goalId, savedCents: 0, ...fields }),
          },
        );
      },
    },
    /** Random steps seldom fill a gift goal, so this sequence does. */
    fillAndConfirmGift: {
      weight: 2,
      choices: { kidIndex: indexArbitrary, cents: fc.integer({ min: 1, max: 1000 }) },
      *planSequence(world, { kidIndex, cents }) {
        const { createGiftGoal, confirmGift } = givingArea.operations;
        const amount = { cents, boundaryOffset: null };
        const goalIndex = getPickIndex(pickKid(world.model, kidIndex).goals.length);
        yield createGiftGoal.plan(world, { kidIndex, amount, allowancePercent: 0 });
        yield sendToKid.plan(world, { kidIndex, amount });
        yield moveVault.plan(world, {
          kidIndex,
          goalIndex,
          amount,
          direction: 'in',
          isByKid: true,
        });
        const confirmation = confirmGift.plan(world, { index: kidIndex });
        if (confirmation) yield confirmation;
      },
    },
    confirmGift: {
      weight: 6,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const { model } = world;
        const candidates = model.kids.flatMap((kid) => kid.goals.map((goal) => ({ kid, goal })));
        const target = pickItem(candidates, index, isReachedGift);
        if (!target) return null;
        const { kid, goal } = target;
        return world.createCommandAction(
          'confirmGift',
          { kidId: kid.id, goalId: goal.id },
          {
            isAllowed: () => isReachedGift(target),
            apply() {
              model.familyCents += goal.savedCents;
              kid.vaultCents -= goal.savedCents;
              goal.savedCents = 0;
            },
          },
        );
      },
    },
  },
};
