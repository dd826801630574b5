import { activeKidsQuery, kidsCollection } from '../../../domain/family/kid';
import { parentsCollection } from '../../../domain/family/parent';
import { defineCommand } from '../core/command';
import { listJobs, rescheduleJob } from '../core/jobs';

export const updateProfile = defineCommand('updateProfile', {
  roles: ['parent'],
  async execute(transaction, { familyName, address }, { session }) {
    transaction.updateFamily({ name: familyName });
    transaction.update(parentsCollection, session.memberId, { address });
  },
});

export const setTimeZone = defineCommand('setTimeZone', {
  roles: ['parent'],
  prepare: async ({ runtime }) => listJobs(runtime),
  async execute(transaction, { timeZone }, { prepared: jobs }) {
    transaction.updateFamily({ timeZone });
    const [kids] = await Promise.all([
      transaction.query(activeKidsQuery),
      ...jobs.map((job) => rescheduleJob(transaction, job)),
    ]);
    for (const kid of kids) transaction.update(kidsCollection, kid.id, { timeZone });
  },
});
