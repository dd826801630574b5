import fc from 'fast-check';
import { allowanceArbitrary } from '../../backend/support/allowanceArbitrary';
import { indexArbitrary } from '../harness/choices';
import { allowanceArea } from './allowance';
import { backgroundArea } from './background';
import { familyArea } from './family';
import { leavingArea } from './leaving';

const { setAllowance, payPayday } = allowanceArea.operations;
const { advanceClock } = backgroundArea.operations;
const { sendToKid } = familyArea.operations;
const { returnKidFunds } = leavingArea.operations;

/** Random steps seldom leave a payday unfunded and then fund it without a load, so this sequence does. */
export const unfundedPaydaysArea = {
  operations: {
    payAfterShortfall: {
      weight: 2,
      choices: { index: indexArbitrary, allowance: allowanceArbitrary, retryDayCount: fc.nat(10) },
      async *planSequence(world, { index, allowance, retryDayCount }) {
        const { familyCents } = world.model;
        if (familyCents <= 0) return;
        yield setAllowance.plan(world, {
          kidIndex: index,
          allowance: { ...allowance, enabled: true },
        });
        yield sendToKid.plan(world, {
          kidIndex: index,
          amount: { cents: familyCents, boundaryOffset: null },
        });
        yield* advanceClock.planSequence(world, { elapsedHours: 31 * 24 });
        yield* advanceClock.planSequence(world, { elapsedHours: retryDayCount * 24 });
        yield returnKidFunds.plan(world, { kidIndex: index });
        yield payPayday.plan(world, { index });
      },
    },
  },
};
