import fc from 'fast-check';
import { NO_SAVINGS } from '../../backend/support/inputs';
import { shiftDay } from '../../backend/support/referenceCalendar';
import { createChanceArbitrary, indexArbitrary, pickKid } from '../harness/choices';
import { sumBy } from '../harness/invariants';
import { addWaitingPayday, payWaitingPaydays } from './allowance';

const percentArbitrary = fc.option(fc.integer({ min: 1, max: 100 }), { nil: 0, freq: 5 });
const termsArbitrary = fc.record({
  interestPercent: percentArbitrary,
  matchPercent: percentArbitrary,
  matchCapCents: fc.option(fc.nat(500), { freq: 2 }),
  roundUps: createChanceArbitrary(75),
});

function findNextFirst(day) {
  const nextDay = shiftDay(day, 1);
  return nextDay.endsWith('-01') ? nextDay : findNextFirst(nextDay);
}

function sumChanges(changes) {
  return sumBy(changes, ({ changeCents }) => changeCents);
}

/** Replays every vault change for each day of the month that ends before `payday`. */
function calculateInterest(kid, payday) {
  const dayCount = Number(shiftDay(payday, -1).slice(8));
  const days = Array.from({ length: dayCount }, (_, index) => shiftDay(payday, -1 - index));
  const centDays = sumBy(days, (day) =>
    sumChanges(kid.vaultChanges.filter((change) => change.day <= day)),
  );
  return Number((BigInt(centDays) * BigInt(kid.savings.interestPercent)) / BigInt(dayCount * 1200));
}

/** Raises the kid's highest level of own savings, over all moves before `day`. Returns the rise. */
function raiseSavingsPeak(kid, day) {
  const moves = (kid.manualMoves ?? []).filter((move) => move.day < day);
  const levelCents = Math.min(sumChanges(moves), sumChanges(moves.filter((move) => move.isByKid)));
  const riseCents = Math.max(0, levelCents - kid.savingsPeakCents);
  kid.savingsPeakCents += riseCents;
  // A counted move stays counted, even if a time zone change reopens an earlier month.
  for (const move of moves) move.day = '';
  return riseCents;
}

function forgoMatchIfOff(model, kid) {
  if (kid.savings.matchPercent === 0) raiseSavingsPeak(kid, findNextFirst(model.today));
}

function closeMonth(model, kid, day) {
  const { matchPercent, matchCapCents } = kid.savings;
  const uncappedCents = Math.floor((raiseSavingsPeak(kid, day) * matchPercent) / 100);
  const centsByKind = {
    interest: calculateInterest(kid, day),
    match: Math.min(uncappedCents, matchCapCents ?? Infinity),
  };
  for (const [kind, amountCents] of Object.entries(centsByKind)) {
    const id = `${kid.id}_${day}_${kind}`;
    if (amountCents > 0 && !model.paydays.some((payday) => payday.id === id))
      addWaitingPayday(model, { id, kind, kid, day, amountCents, vaultPercent: 100 });
  }
}

function listDueKids(model) {
  return model.activeKids.filter((kid) => kid.savingsPayday && kid.savingsPayday <= model.today);
}

function processDueSavings(model) {
  const previousCount = model.paydays.length;
  for (const kid of listDueKids(model)) {
    while (kid.savingsPayday <= model.today) {
      closeMonth(model, kid, kid.savingsPayday);
      kid.savingsPayday = findNextFirst(kid.savingsPayday);
    }
  }
  if (model.paydays.length > previousCount) payWaitingPaydays(model);
}

function setSavings(model, kid, terms) {
  if (listDueKids(model).includes(kid)) processDueSavings(model);
  kid.savings = terms;
  kid.savingsPayday ??= findNextFirst(model.today);
  if (terms.interestPercent + terms.matchPercent === 0) kid.savingsPayday = null;
  if (terms.matchPercent > 0) kid.manualMoves ??= [];
  forgoMatchIfOff(model, kid);
}

function roundUpPurchase(_model, { purchase }) {
  const { kid, heldCents, clearedCents, refundedCents } = purchase;
  if (purchase.hasCleared || heldCents > 0 || clearedCents <= refundedCents) return;
  purchase.hasCleared = true;

  const changeCents = Math.ceil(clearedCents / 100) * 100 - clearedCents;
  if (!kid.savings.roundUps || changeCents > kid.spendCents) return;
  kid.spendCents -= changeCents;
  kid.vaultCents += changeCents;
}

export const savingsArea = {
  createKidState: () => ({
    savings: NO_SAVINGS,
    savingsPayday: null,
    vaultChanges: [],
    manualMoves: null,
    savingsPeakCents: 0,
  }),
  onActionApplied(model) {
    for (const kid of model.kids) {
      const changeCents = kid.vaultCents - sumChanges(kid.vaultChanges);
      if (changeCents !== 0) kid.vaultChanges.push({ day: model.today, changeCents });
    }
  },
  onVaultMoved(model, kid, move) {
    kid.manualMoves?.push({ ...move, day: model.today });
    forgoMatchIfOff(model, kid);
  },
  onPurchaseEvent: roundUpPurchase,
  onKidRemoved: (_model, kid) => Object.assign(kid, { savings: NO_SAVINGS }),
  jobs: { paySavings: { listDue: listDueKids, process: processDueSavings } },
  operations: {
    setSavings: {
      weight: 6,
      choices: { kidIndex: indexArbitrary, terms: termsArbitrary },
      plan(world, { kidIndex, terms }) {
        const kid = pickKid(world.model, kidIndex);
        return world.createCommandAction(
          'setSavings',
          { kidId: kid.id, ...terms },
          { isAllowed: () => kid.isActive, apply: () => setSavings(world.model, kid, terms) },
        );
      },
    },
  },
};
