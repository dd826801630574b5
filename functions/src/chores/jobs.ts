import { isChoreExcused } from '../../../domain/chores/awayPeriods';
import { choresCollection } from '../../../domain/chores/chore';
import { choreSeriesCollection } from '../../../domain/chores/series';
import { kidsCollection } from '../../../domain/family/kid';
import { defineJob } from '../core/jobs';
import { requestMilestoneRefresh } from '../milestones/refresh';
import { deleteInstance, finishChore } from './instances';
import { advanceSeries } from './series';

export const expireChoresJob = defineJob({
  name: 'expireChores',
  collection: choresCollection,
  dueField: 'expiresAt',
  async process(transaction, chore) {
    const kid = await transaction.require(kidsCollection, chore.kidId);
    const { awayPeriods } = kid.choreSettings;
    if (isChoreExcused(chore, awayPeriods)) await deleteInstance(transaction, chore);
    else await finishChore(transaction, chore, 'expired');
    requestMilestoneRefresh(transaction, kid);
  },
});

/** Keeps a series going while its latest instance is submitted, rejected or excused. */
export const repeatChoresJob = defineJob({
  name: 'repeatChores',
  collection: choreSeriesCollection,
  dueField: 'nextRunAt',
  process: advanceSeries,
});
