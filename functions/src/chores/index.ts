import type { Feature } from '../core/feature';
import { expireChoresJob, repeatChoresJob } from './jobs';
import {
  approveChore,
  approveChores,
  completeChore,
  rejectChore,
  submitChore,
} from './reviewCommands';
import {
  assignChore,
  createChore,
  deleteChore,
  setChorePaused,
  updateChore,
} from './seriesCommands';

export const choresFeature: Feature = {
  commands: [
    createChore,
    assignChore,
    updateChore,
    setChorePaused,
    deleteChore,
    submitChore,
    completeChore,
    approveChore,
    approveChores,
    rejectChore,
  ],
  jobs: [expireChoresJob, repeatChoresJob],
};
