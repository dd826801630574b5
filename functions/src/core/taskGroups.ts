import { z } from 'zod';
import type { Instant } from '../../../domain/calendar/timeZones';
import {
  attemptTask,
  claimEntry,
  createOutboxEntry,
  defineTask,
  outboxCollection,
  type OutboxEntry,
  outboxEntrySchema,
} from './outbox';
import { getNow } from './runtime';

/** Runs one commit's tasks in order. A task that fails gets an entry of its own, and retries alone. */
export const runTaskGroupTask = defineTask({
  name: 'runTaskGroup',
  payloadSchema: z.object({ entries: z.array(outboxEntrySchema) }),
  async run(runtime, { entries }, attemptCount) {
    for (const entry of entries) {
      const reference = runtime.firestore.collection(outboxCollection.name).doc(entry.id);
      // After a crash or timeout the group is split, so the task that caused it blocks no other.
      if (attemptCount > 1) {
        await reference.set(entry);
        continue;
      }
      const claimedEntry = claimEntry(entry, getNow(runtime));
      if (!(await attemptTask(runtime, claimedEntry))) await reference.set(claimedEntry);
    }
  },
});

/** Merges the entries that are not inline, so that they cost one write and one trigger call. */
export function groupEntries(
  entries: readonly OutboxEntry[],
  now: Instant,
): readonly OutboxEntry[] {
  const deferredEntries = entries.filter(({ attemptCount }) => attemptCount === 0);
  if (deferredEntries.length < 2) return entries;
  return [
    ...entries.filter((entry) => !deferredEntries.includes(entry)),
    createOutboxEntry(runTaskGroupTask, { entries: deferredEntries }, now),
  ];
}
