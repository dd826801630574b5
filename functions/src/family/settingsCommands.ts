import { activeKidsQuery, kidsCollection } from '../../../domain/family/kid';
import { parentsCollection } from '../../../domain/family/parent';
import { defineCommand, type FamilyCommand } from '../core/command';
import { buildScheduledDocumentsQuery, type Job, rescheduleJob } from '../core/jobs';

export const updateProfile = defineCommand('updateProfile', {
  roles: ['parent'],
  async execute(transaction, { familyName, address }, { session }) {
    transaction.updateFamily({ name: familyName });
    transaction.update(parentsCollection, session.memberId, { address });
  },
});

/** Takes the `jobs` of every feature, because their due instants follow the time zone. */
export function defineSetTimeZone(jobs: readonly Job[]): FamilyCommand {
  return defineCommand('setTimeZone', {
    roles: ['parent'],
    prefetch: () => [activeKidsQuery, ...jobs.map(buildScheduledDocumentsQuery)],
    async execute(transaction, { timeZone }) {
      transaction.updateFamily({ timeZone });
      for (const kid of await transaction.query(activeKidsQuery)) {
        transaction.update(kidsCollection, kid.id, { timeZone });
      }
      for (const job of jobs) await rescheduleJob(transaction, job);
    },
  });
}
