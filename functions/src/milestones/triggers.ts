import { kidsCollection } from '../../../domain/family/kid';
import { ledgerCollection } from '../../../domain/ledger/entry';
import { milestoneProgressCollection } from '../../../domain/milestones/progress';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineJob } from '../core/jobs';
import { refreshMilestones, requestMilestoneRefresh } from './refresh';

/** A saving streak changes when a week ends, with no commit to trigger it. */
export const closeMilestoneWeekJob = defineJob({
  name: 'closeMilestoneWeek',
  collection: milestoneProgressCollection,
  dueField: 'nextRunAt',
  process: (transaction, { kidId }) => refreshMilestones(transaction, kidId),
});

/** Requests a refresh for each kid with a chore payment or a vault deposit in this commit. */
export function requestRefreshForEntries(transaction: FamilyTransaction): void {
  const kidIds = transaction
    .listStaged(ledgerCollection)
    .filter(({ kind }) => kind === 'chore' || kind === 'vault_in')
    .map(({ kidId }) => kidId);
  for (const kid of transaction.listStaged(kidsCollection)) {
    if (kidIds.includes(kid.id)) requestMilestoneRefresh(transaction, kid);
  }
}
