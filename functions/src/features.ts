import { alertsFeature } from './alerts';
import { allowanceFeature } from './allowance';
import { authFeature } from './auth';
import { bankFeature } from './bank';
import { cardsFeature } from './cards';
import { choresFeature } from './chores';
import type { Feature } from './core/feature';
import { listJobs, processJobPageTask } from './core/jobs';
import { runTaskGroupTask } from './core/taskGroups';
import { familyFeature } from './family';
import { defineSetTimeZone } from './family/settingsCommands';
import { forecastFeature } from './forecast';
import { householdFeature } from './household';
import { leavingFeature } from './leaving';
import { lessonsFeature } from './lessons';
import { milestonesFeature } from './milestones';
import { recapFeature } from './recap';
import { reconciliationFeature } from './reconciliation';
import { repeatingChargesFeature } from './repeatingCharges';
import { reportsFeature } from './reports';
import { requestsFeature } from './requests';
import { savingsFeature } from './savings';
import { vaultFeature } from './vault';

const independentFeatures: readonly Feature[] = [
  { tasks: [processJobPageTask, runTaskGroupTask] },
  alertsFeature,
  allowanceFeature,
  authFeature,
  bankFeature,
  cardsFeature,
  choresFeature,
  familyFeature,
  forecastFeature,
  householdFeature,
  leavingFeature,
  lessonsFeature,
  milestonesFeature,
  recapFeature,
  reconciliationFeature,
  repeatingChargesFeature,
  reportsFeature,
  requestsFeature,
  savingsFeature,
  vaultFeature,
];

export const features: readonly Feature[] = [
  ...independentFeatures,
  { commands: [defineSetTimeZone(listJobs({ features: independentFeatures }))] },
];
