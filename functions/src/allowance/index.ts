import type { Feature } from '../core/feature';
import { payPayday, setAllowance } from './commands';
import { payAllowancesJob, retryPaydaysJob } from './jobs';

export const allowanceFeature: Feature = {
  commands: [setAllowance, payPayday],
  jobs: [payAllowancesJob, retryPaydaysJob],
};
