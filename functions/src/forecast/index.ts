import type { Feature } from '../core/feature';
import { updateForecastInputs } from './projection';
import { reviewFundingJob, scheduleReviewAfterChange } from './reviews';

export const forecastFeature: Feature = {
  jobs: [reviewFundingJob],
  beforeCommit(transaction) {
    updateForecastInputs(transaction);
    scheduleReviewAfterChange(transaction);
  },
};
