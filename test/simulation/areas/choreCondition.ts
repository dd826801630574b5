import fc from 'fast-check';
import { isPayday, shiftDay } from '../../backend/support/referenceCalendar';
import { indexArbitrary, pickKid } from '../harness/choices';
import { isExcused } from './awayDays';

function findPeriodStart(allowance, payday) {
  // An even number of weeks keeps a biweekly schedule's phase.
  const earlierAllowance = { ...allowance, startDate: shiftDay(allowance.startDate, -42) };
  let day = shiftDay(payday, -1);
  while (!isPayday(earlierAllowance, day)) day = shiftDay(day, -1);
  return day;
}

function isConditionMet(model, { kid, day }) {
  const { requiredPercent, startDay } = kid.allowanceCondition;
  const periodStart = findPeriodStart(kid.allowance, day);
  let doneCount = 0;
  let missedCount = 0;
  for (const chore of model.chores) {
    const { dueDate, status, lastDay } = chore;
    if (chore.kid !== kid || dueDate < periodStart || dueDate < startDay || dueDate >= day)
      continue;
    if (status === 'submitted' || status === 'approved') doneCount += 1;
    else if ((status === 'expired' || lastDay < model.today) && !isExcused(chore)) missedCount += 1;
  }
  return doneCount * (100 - requiredPercent) >= missedCount * requiredPercent;
}

export const choreConditionArea = {
  createKidState: () => ({ allowanceCondition: null }),
  onPaydayRecorded(model, payday) {
    const isAllowance = payday.id === `${payday.kid.id}_${payday.day}`;
    if (isAllowance && payday.kid.allowanceCondition && !isConditionMet(model, payday)) {
      payday.status = 'withheld';
    }
  },
  operations: {
    setAllowanceCondition: {
      weight: 2,
      choices: { kidIndex: indexArbitrary, requiredPercent: fc.constantFrom(null, 10, 50, 100) },
      plan(world, { kidIndex, requiredPercent }) {
        const kid = pickKid(world.model, kidIndex);
        return world.createCommandAction(
          'setAllowanceCondition',
          { kidId: kid.id, requiredPercent },
          {
            isAllowed: () => kid.isActive,
            apply() {
              const isStricter = requiredPercent > (kid.allowanceCondition?.requiredPercent ?? 0);
              const startDay = isStricter ? world.model.today : kid.allowanceCondition?.startDay;
              kid.allowanceCondition = requiredPercent && { requiredPercent, startDay };
            },
          },
        );
      },
    },
  },
};
