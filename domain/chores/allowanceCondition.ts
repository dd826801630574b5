import { z } from 'zod';
import type { PaySchedule } from '../allowance/schedule';
import {
  addDays,
  addMonths,
  type Day,
  daySchema,
  getDayInMonth,
  getLaterDay,
  getMonth,
} from '../calendar/days';
import type { CollectionQuery } from '../data/query';
import { formatCount } from '../input/text';
import type { AwayPeriod } from './awayPeriods';
import { type Chore, choresCollection } from './chore';
import { getChoreOutcome } from './outcome';
import type { AllowanceCondition } from './settings';

/** The outcome of the chores due from `firstDay` through `lastDay`, against an allowance condition. */
export const choreTallySchema = z.object({
  firstDay: daySchema,
  lastDay: daySchema,
  requiredPercent: z.int(),
  doneCount: z.int(),
  missedCount: z.int(),
});
export type ChoreTally = z.infer<typeof choreTallySchema>;
type TallyTerms = Pick<ChoreTally, 'firstDay' | 'lastDay' | 'requiredPercent'>;

function getPreviousPayday({ frequency, dayOfPeriod }: PaySchedule, payday: Day): Day {
  if (frequency === 'monthly') return getDayInMonth(addMonths(getMonth(payday), -1), dayOfPeriod);
  return addDays(payday, frequency === 'weekly' ? -7 : -14);
}

/** An allowance is paid at the start of `payday`, so that day's chores count toward the next one. */
export function getTallyTerms(
  { requiredPercent, startDay }: AllowanceCondition,
  schedule: PaySchedule,
  payday: Day,
): TallyTerms {
  const firstDay = getLaterDay(getPreviousPayday(schedule, payday), startDay);
  return { firstDay, lastDay: addDays(payday, -1), requiredPercent };
}

export function buildDueChoresQuery(
  kidId: string,
  { firstDay, lastDay }: { firstDay: Day; lastDay: Day },
): CollectionQuery<Chore> {
  return {
    collection: choresCollection,
    where: [
      ['kidId', '==', kidId],
      ['dueDate', '>=', firstDay],
      ['dueDate', '<=', lastDay],
    ],
    orderBy: ['dueDate', 'asc'],
  };
}

export function tallyChores(
  terms: TallyTerms,
  chores: readonly Chore[],
  awayPeriods: readonly AwayPeriod[],
  today: Day,
): ChoreTally {
  const outcomes = chores.map((chore) => getChoreOutcome(chore, awayPeriods, today));
  return {
    ...terms,
    doneCount: outcomes.filter((outcome) => outcome === 'done').length,
    missedCount: outcomes.filter((outcome) => outcome === 'missed').length,
  };
}

/** True for a period without chores. */
export function isConditionMet({ doneCount, missedCount, requiredPercent }: ChoreTally): boolean {
  return doneCount * 100 >= (doneCount + missedCount) * requiredPercent;
}

/** "3 of 4 chores" */
export function formatTally({ doneCount, missedCount }: ChoreTally): string {
  return `${doneCount} of ${formatCount(doneCount + missedCount, 'chore')}`;
}

const REQUIREMENT_LABELS: Record<number, string> = {
  50: 'half of the chores',
  75: '3 out of every 4 chores',
  100: 'every chore',
};

export function describeRequirement(requiredPercent: number): string {
  return REQUIREMENT_LABELS[requiredPercent] ?? `${requiredPercent}% of the chores`;
}
