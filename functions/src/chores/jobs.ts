import { choresCollection } from '../../../domain/chores/chore';
import { choreSeriesCollection } from '../../../domain/chores/series';
import { defineJob } from '../core/jobs';
import { advanceSeries, finishChore } from './series';

export const expireChoresJob = defineJob({
  name: 'expireChores',
  collection: choresCollection,
  dueField: 'expiresAt',
  process: (transaction, chore) => finishChore(transaction, chore, 'expired'),
});

/** Keeps a series going while its latest instance is submitted or rejected. */
export const repeatChoresJob = defineJob({
  name: 'repeatChores',
  collection: choreSeriesCollection,
  dueField: 'nextRunAt',
  process: advanceSeries,
});
