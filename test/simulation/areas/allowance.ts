import { allowanceArbitrary } from '../../backend/support/allowanceArbitrary';
import { isPayday, shiftDay } from '../../backend/support/referenceCalendar';
import { indexArbitrary, pickItem, pickKid } from '../harness/choices';
import { compareCollection } from '../harness/invariants';

function findNextPayday(allowance, fromDay) {
  return isPayday(allowance, fromDay) ? fromDay : findNextPayday(allowance, shiftDay(fromDay, 1));
}

function hasPaydayRecord(model, kid, day) {
  return model.paydays.some((payday) => payday.id === `${kid.id}_${day}`);
}

function listDueKids(model) {
  return model.activeKids.filter((kid) => kid.nextPayday && kid.nextPayday <= model.today);
}

function payPayday(model, payday) {
  model.payKid(payday.kid, payday.amountCents, payday.vaultPercent);
  payday.status = 'paid';
  model.runHooks('onPaydayPaid', payday);
}

export function addWaitingPayday(model, fields) {
  const { today } = model;
  model.paydays.push({
    ...fields,
    status: 'waiting',
    lastAttemptDay: today,
    skipDay: shiftDay(today, 7),
  });
}

export function payWaitingPaydays(model) {
  const waitingPaydays = model.kids
    .flatMap((kid) =>
      model.paydays
        .filter((payday) => payday.kid === kid && payday.status === 'waiting')
        .sort((first, second) => first.kind.localeCompare(second.kind)),
    )
    .sort((first, second) => first.day.localeCompare(second.day));
  for (const payday of waitingPaydays) {
    if (payday.amountCents <= model.familyCents) payPayday(model, payday);
  }
}

function processDuePaydays(model) {
  const { today } = model;
  const previousCount = model.paydays.length;
  for (const kid of listDueKids(model)) {
    while (kid.nextPayday <= today) {
      const day = kid.nextPayday;
      kid.nextPayday = findNextPayday(kid.allowance, shiftDay(day, 1));
      if (hasPaydayRecord(model, kid, day)) continue;
      addWaitingPayday(model, {
        ...kid.allowance,
        id: `${kid.id}_${day}`,
        kind: 'allowance',
        kid,
        day,
      });
      model.runHooks('onPaydayRecorded', model.paydays.at(-1));
    }
  }
  if (model.paydays.length > previousCount) payWaitingPaydays(model);
}

function setAllowance(model, kid, allowance) {
  const { today } = model;
  if (listDueKids(model).includes(kid)) processDuePaydays(model);
  const fromDay = hasPaydayRecord(model, kid, today) ? shiftDay(today, 1) : today;
  kid.allowance = allowance;
  kid.nextPayday = allowance.enabled ? findNextPayday(allowance, fromDay) : null;
}

export const allowanceArea = {
  createState: () => ({ paydays: [] }),
  createKidState: () => ({ allowance: null, nextPayday: null }),
  onLoadSettled: payWaitingPaydays,
  onFamilyClosed: (model) => Object.assign(model, { paydays: [] }),
  onKidRemoved(model, kid) {
    for (const payday of model.paydays) {
      if (payday.kid === kid && payday.status !== 'paid') payday.status = 'deleted';
    }
  },
  jobs: {
    payAllowances: { listDue: listDueKids, process: processDuePaydays },
    retryPaydays: {
      listDue: ({ paydays, today }) =>
        paydays.filter(
          ({ status, lastAttemptDay }) => status === 'waiting' && lastAttemptDay < today,
        ),
      process(model, payday) {
        payWaitingPaydays(model);
        payday.lastAttemptDay = model.today;
        if (payday.status === 'waiting' && model.today >= payday.skipDay) payday.status = 'skipped';
      },
    },
  },
  operations: {
    setAllowance: {
      weight: 6,
      choices: { kidIndex: indexArbitrary, allowance: allowanceArbitrary },
      plan(world, { kidIndex, allowance }) {
        const kid = pickKid(world.model, kidIndex);
        return world.createCommandAction(
          'setAllowance',
          { kidId: kid.id, ...allowance },
          {
            isAllowed: () => kid.isActive,
            apply: () => setAllowance(world.model, kid, allowance),
          },
        );
      },
    },
    payPayday: {
      weight: 8,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const { model } = world;
        const isPayable = ({ status, amountCents }) =>
          ['waiting', 'skipped', 'withheld'].includes(status) && amountCents <= model.familyCents;
        const payday = pickItem(model.paydays, index, isPayable);
        if (!payday) return null;
        return world.createCommandAction(
          'payPayday',
          { paydayId: payday.id },
          {
            isAllowed: () => isPayable(payday),
            apply: () => payPayday(model, payday),
          },
        );
      },
    },
  },
  invariants: {
    'paydays match the model': (world) =>
      compareCollection(
        world,
        'paydays',
        world.model.paydays.filter(({ status }) => status !== 'deleted'),
        ['id', 'amountCents', 'vaultPercent', 'status'],
      ),
  },
};
