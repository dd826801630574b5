import type { Feature } from '../core/feature';
import { sendRecapMailTask, sendWeeklyRecapsJob } from './sendWeeklyRecaps';
import { setWeeklyRecap } from './subscriptions';

export const recapFeature: Feature = {
  commands: [setWeeklyRecap],
  tasks: [sendRecapMailTask],
  jobs: [sendWeeklyRecapsJob],
};
