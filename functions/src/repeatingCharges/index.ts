import type { Feature } from '../core/feature';
import { checkRepeatingChargesJob } from './jobs';

export const repeatingChargesFeature: Feature = { jobs: [checkRepeatingChargesJob] };
