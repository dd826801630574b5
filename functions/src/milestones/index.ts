import type { Feature } from '../core/feature';
import { refreshMilestonesTask } from './refresh';
import { setMilestonesEnabled } from './settings';
import { closeMilestoneWeekJob, requestRefreshForEntries } from './triggers';

export const milestonesFeature: Feature = {
  commands: [setMilestonesEnabled],
  tasks: [refreshMilestonesTask],
  jobs: [closeMilestoneWeekJob],
  onLedgerChange: requestRefreshForEntries,
};
