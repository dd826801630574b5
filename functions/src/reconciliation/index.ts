import type { Feature } from '../core/feature';
import { reconcileLedgerJob, reportDiscrepanciesTask } from './reconcileLedger';
import { scheduleReconciliation } from './schedule';

export const reconciliationFeature: Feature = {
  jobs: [reconcileLedgerJob],
  tasks: [reportDiscrepanciesTask],
  onLedgerChange: scheduleReconciliation,
};
