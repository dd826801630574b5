import fc from 'fast-check';
import { indexArbitrary } from '../harness/choices';
import { backgroundArea } from './background';
import { familyArea } from './family';
import { savingsArea } from './savings';
import { vaultArea } from './vault';

const { advanceClock } = backgroundArea.operations;
const { sendToKid } = familyArea.operations;
const { setSavings } = savingsArea.operations;
const { moveVault } = vaultArea.operations;

/** Random steps seldom withdraw matched money and put it back in a later month, so this sequence does. */
export const redepositsArea = {
  operations: {
    redepositAcrossMonths: {
      weight: 1,
      choices: {
        kidIndex: indexArbitrary,
        terms: setSavings.choices.terms,
        cents: fc.integer({ min: 2, max: 2000 }),
      },
      async *planSequence(world, { kidIndex, terms, cents }) {
        const amount = { cents, boundaryOffset: null };
        yield setSavings.plan(world, { kidIndex, terms: { ...terms, matchPercent: 50 } });
        yield sendToKid.plan(world, { kidIndex, amount });
        for (const direction of ['in', 'out', 'in']) {
          yield moveVault.plan(world, {
            kidIndex,
            direction,
            amount,
            isByKid: true,
            usesGoal: false,
          });
          yield* advanceClock.planSequence(world, { elapsedHours: 31 * 24 });
        }
      },
    },
  },
};
