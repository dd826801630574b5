import fc from 'fast-check';
import { shiftDay } from '../../backend/support/referenceCalendar';
import { indexArbitrary, pickKid } from '../harness/choices';
import { deleteChores } from './choreModel';

const CYCLE_DAYS = { weekly: 7, biweekly: 14 };

function coversDay(period, day) {
  if (day <= period.lastDay) return day >= period.firstDay;
  return period.repeat !== 'none' && coversDay(period, shiftDay(day, -CYCLE_DAYS[period.repeat]));
}

export function isAway(kid, day) {
  return kid.awayPeriod !== null && coversDay(kid.awayPeriod, day);
}

export function isExcused({ kid, firstDay, lastDay }) {
  let awayDayMargin = 0;
  for (let day = firstDay; day <= lastDay; day = shiftDay(day, 1)) {
    awayDayMargin += isAway(kid, day) ? 1 : -1;
  }
  return isAway(kid, lastDay) || awayDayMargin >= 0;
}

function addAwayPeriod(model, kid, period) {
  kid.awayPeriod = period;
  if (period.firstDay >= model.today) return;
  const expiredChores = model.chores.filter(
    (chore) => chore.kid === kid && chore.status === 'expired' && chore.dueDate >= period.firstDay,
  );
  deleteChores(model, expiredChores.filter(isExcused));
}

async function* planRemoval(world, { kidIndex }) {
  const kid = pickKid(world.model, kidIndex);
  if (!kid.isActive || !kid.awayPeriod) return;
  const { choreSettings } = await world.family.getDocument('kids', kid.id);
  yield world.createCommandAction(
    'removeAwayPeriod',
    { kidId: kid.id, periodId: choreSettings.awayPeriods[0].id },
    { apply: () => Object.assign(kid, { awayPeriod: null }) },
  );
}

/** The model holds one period per kid, so adding one first removes the previous one. */
export const awayDaysArea = {
  createKidState: () => ({ awayPeriod: null }),
  operations: {
    addAwayPeriod: {
      weight: 2,
      choices: {
        kidIndex: indexArbitrary,
        dayOffset: fc.integer({ min: -10, max: 5 }),
        extraDayCount: fc.nat(5),
        repeat: fc.constantFrom('none', 'weekly', 'biweekly'),
      },
      async *planSequence(world, { kidIndex, dayOffset, extraDayCount, repeat }) {
        yield* planRemoval(world, { kidIndex });
        const kid = pickKid(world.model, kidIndex);
        const firstDay = shiftDay(world.model.today, dayOffset);
        const period = { firstDay, lastDay: shiftDay(firstDay, extraDayCount), repeat };
        yield world.createCommandAction(
          'addAwayPeriod',
          { kidIds: [kid.id], ...period },
          { isAllowed: () => kid.isActive, apply: () => addAwayPeriod(world.model, kid, period) },
        );
      },
    },
    removeAwayPeriod: {
      weight: 1,
      choices: { kidIndex: indexArbitrary },
      planSequence: planRemoval,
    },
  },
};
