import { addDays, countDaysBetween, type Day } from '../../../domain/calendar/days';
import { buildDueChoresQuery } from '../../../domain/chores/allowanceCondition';
import {
  AWAY_CYCLE_DAYS,
  type AwayPeriod,
  isChoreExcused,
  listCurrentAwayPeriods,
  MAX_AWAY_PERIOD_COUNT,
  MAX_BACKDATED_DAYS,
} from '../../../domain/chores/awayPeriods';
import { kidsCollection } from '../../../domain/family/kid';
import { requireActiveKid } from '../core/access';
import { defineCommand } from '../core/command';
import { createFieldError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';
import { requestMilestoneRefresh } from '../milestones/refresh';
import { deleteInstance } from './instances';
import { loadChoreSettings, updateChoreSettings } from './settings';

const MAX_DAYS_UNTIL_RETURN = 366;

function assertPeriodInRange({ firstDay, lastDay, repeat }: AwayPeriod, today: Day): void {
  if (firstDay < addDays(today, -MAX_BACKDATED_DAYS)) {
    throw createFieldError('firstDay', `Go back no more than ${MAX_BACKDATED_DAYS} days`);
  }
  if (lastDay < firstDay)
    throw createFieldError('lastDay', 'Pick the first day away or a later one');
  if (lastDay > addDays(today, MAX_DAYS_UNTIL_RETURN)) {
    throw createFieldError('lastDay', 'Pick a day within the next year');
  }
  const maxDayCount = AWAY_CYCLE_DAYS[repeat] - 1;
  if (countDaysBetween(firstDay, lastDay) + 1 > maxDayCount) {
    throw createFieldError('lastDay', `To repeat this often, pick up to ${maxDayCount} days`);
  }
}

/** Removes from the completion rate the chores that expired before a backdated period was added. */
async function excuseExpiredChores(
  transaction: FamilyTransaction,
  kidId: string,
  firstDay: Day,
): Promise<void> {
  const { awayPeriods } = await loadChoreSettings(transaction, kidId);
  const chores = await transaction.query(
    buildDueChoresQuery(kidId, { firstDay, lastDay: transaction.today }),
  );
  for (const chore of chores) {
    if (chore.status !== 'expired' || !isChoreExcused(chore, awayPeriods)) continue;
    await deleteInstance(transaction, chore);
    transaction.incrementRollup({
      kidId,
      day: chore.dueDate,
      counter: 'count_chore_expired',
      amount: -1,
    });
  }
}

export const addAwayPeriod = defineCommand('addAwayPeriod', {
  roles: ['parent'],
  prefetch: ({ kidIds }) => kidIds.map((kidId) => [kidsCollection, kidId]),
  async execute(transaction, { kidIds, ...fields }) {
    const { today } = transaction;
    const period = { ...fields, id: generateId() };
    assertPeriodInRange(period, today);

    for (const kidId of new Set(kidIds)) {
      const kid = await requireActiveKid(transaction, kidId);
      const periods = listCurrentAwayPeriods(kid.choreSettings.awayPeriods, today);
      if (periods.length >= MAX_AWAY_PERIOD_COUNT) {
        throw createStateError(`A kid can have up to ${MAX_AWAY_PERIOD_COUNT} sets of away days`);
      }
      await updateChoreSettings(transaction, kidId, { awayPeriods: [...periods, period] });
      if (period.firstDay < today) await excuseExpiredChores(transaction, kidId, period.firstDay);
      requestMilestoneRefresh(transaction, kid);
    }
  },
});

export const removeAwayPeriod = defineCommand('removeAwayPeriod', {
  roles: ['parent'],
  async execute(transaction, { kidId, periodId }) {
    const { awayPeriods } = await loadChoreSettings(transaction, kidId);
    await updateChoreSettings(transaction, kidId, {
      awayPeriods: awayPeriods.filter(({ id }) => id !== periodId),
    });
  },
});
