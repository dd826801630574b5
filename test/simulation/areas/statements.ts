import assert from 'node:assert/strict';
import fc from 'fast-check';
import { shiftDay } from '../../backend/support/referenceCalendar';
import { indexArbitrary, pickKid } from '../harness/choices';
import { callerRoleArbitrary, getCaller } from './callers';

function parseClosingBalances(csvText) {
  return csvText
    .split('\n')
    .filter((row) => row.includes('Closing balance'))
    .map((row) => Number(row.split(',').at(-1).replace('.', '')));
}

export const statementsArea = {
  operations: {
    exportStatement: {
      weight: 2,
      choices: {
        kidIndex: indexArbitrary,
        callerRole: callerRoleArbitrary,
        isForKid: fc.boolean(),
      },
      plan(world, { kidIndex, callerRole, isForKid }) {
        const { model } = world;
        const month = model.today.slice(0, 7);
        // Near a month's start or end, a time zone change can move today into another month.
        if ([-2, 2].some((offset) => !shiftDay(model.today, offset).startsWith(month))) return null;

        const kid = pickKid(model, kidIndex);
        const { member, hasRole } = getCaller(world, callerRole, kid);
        return world.createCommandAction(
          'exportStatement',
          { kidId: isForKid ? kid.id : null, month },
          {
            member,
            isReadOnly: true,
            isAllowed: () => hasRole(['owner', 'coParent']) && (kid.isActive || !isForKid),
            apply: ({ text }) =>
              assert.deepEqual(
                parseClosingBalances(text),
                isForKid ? [kid.spendCents, kid.vaultCents] : [model.familyCents],
              ),
          },
        );
      },
    },
  },
};
