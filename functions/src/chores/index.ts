import type { Feature } from '../core/feature';
import { setAllowanceCondition } from './allowanceCondition';
import { autoApproveChoresJob, setAutoApproval } from './autoApproval';
import { addAwayPeriod, removeAwayPeriod } from './awayCommands';
import { claimChore, releaseChore } from './claimCommands';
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
    claimChore,
    releaseChore,
    addAwayPeriod,
    removeAwayPeriod,
    setAutoApproval,
    setAllowanceCondition,
  ],
  jobs: [expireChoresJob, repeatChoresJob, autoApproveChoresJob],
};
