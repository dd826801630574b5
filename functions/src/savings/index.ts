import type { Feature } from '../core/feature';
import { confirmGift } from './giving';
import { paySavingsJob } from './payouts';
import { setSavings } from './setSavings';

export const savingsFeature: Feature = {
  commands: [setSavings, confirmGift],
  jobs: [paySavingsJob],
};
