import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { z } from 'zod';
import { addMinutes, type Instant, instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import { deleteTopLevelDocument, updateAtomically } from './atomicUpdate';
import { generateId } from './hashing';
import { paginateQuery } from './pagination';
import { redactError } from './redactError';
import { getNow, type Runtime } from './runtime';

/** A side effect that must not be lost. It runs at least once, so `run` must be idempotent. */
export interface Task<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Runs before the request that enqueued it responds, instead of in the outbox trigger. */
  isInline?: boolean;
  /** Unlimited by default. */
  maxAttemptCount?: number;
  run(runtime: Runtime, payload: Payload, attemptCount: number): Promise<void>;
}

export function defineTask<Payload>(task: Task<Payload>): Task<Payload> {
  return task;
}

export const outboxEntrySchema = z.object({
  id: z.string(),
  taskName: z.string(),
  payload: z.unknown(),
  attemptCount: z.int(),
  /** Serves as both the lease of a running attempt and the backoff after a failed one. */
  nextAttemptAt: instantSchema,
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export const outboxCollection = defineCollection('outbox', outboxEntrySchema);

const MAX_BACKOFF_MINUTES = 60;
const SWEEP_CONCURRENCY = 8;

export function claimEntry(entry: OutboxEntry, now: Instant): OutboxEntry {
  const backoffMinutes = Math.min(2 ** entry.attemptCount, MAX_BACKOFF_MINUTES);
  return {
    ...entry,
    attemptCount: entry.attemptCount + 1,
    nextAttemptAt: addMinutes(now, backoffMinutes),
  };
}

/** An inline entry is stored already claimed, so the outbox trigger skips it. */
export function createOutboxEntry<Payload>(
  task: Task<Payload>,
  payload: Payload,
  now: Instant,
): OutboxEntry {
  const entry = {
    id: generateId(),
    taskName: task.name,
    payload,
    attemptCount: 0,
    nextAttemptAt: now,
  };
  return task.isInline ? claimEntry(entry, now) : entry;
}

function logFailure({ id, taskName, attemptCount }: OutboxEntry, error: unknown): void {
  logger.error('Outbox task failed', redactError(error), { id, taskName, attemptCount });
}

/** Returns false, and logs the error, when the task needs another attempt. */
export async function attemptTask(runtime: Runtime, entry: OutboxEntry): Promise<boolean> {
  const { id, taskName, attemptCount } = entry;
  try {
    const tasks = runtime.features.flatMap((feature) => feature.tasks ?? []);
    const task = tasks.find(({ name }) => name === taskName);
    if (!task) throw new Error(`No task is registered with name "${taskName}"`);

    if (attemptCount > (task.maxAttemptCount ?? Infinity)) {
      logger.error('Outbox task dropped after maxAttemptCount', { id, taskName });
    } else {
      await task.run(runtime, task.payloadSchema.parse(entry.payload), attemptCount);
    }
    return true;
  } catch (error) {
    logFailure(entry, error);
    return false;
  }
}

/** Never throws: the entry of a failed attempt stays in the outbox for the sweep. */
async function runClaimedEntry(runtime: Runtime, entry: OutboxEntry): Promise<void> {
  if (!(await attemptTask(runtime, entry))) return;
  await deleteTopLevelDocument(runtime, outboxCollection, entry.id).catch((error: unknown) =>
    logFailure(entry, error),
  );
}

export async function runInlineEntries(
  runtime: Runtime,
  committedEntries: readonly OutboxEntry[],
): Promise<void> {
  for (const entry of committedEntries) {
    if (entry.attemptCount > 0) await runClaimedEntry(runtime, entry);
  }
}

/** Claims and runs the entry, unless it is finished, claimed elsewhere or backing off. */
export async function processOutboxEntry(runtime: Runtime, entryId: string): Promise<void> {
  const now = getNow(runtime);
  const claimedEntry = await updateAtomically(runtime, outboxCollection, entryId, (entry) => {
    const isClaimable = entry && (entry.attemptCount === 0 || entry.nextAttemptAt <= now);
    return isClaimable ? claimEntry(entry, now) : null;
  });
  if (claimedEntry) await runClaimedEntry(runtime, claimedEntry);
}

/** Processes every due entry, and returns how many there were. */
export async function sweepOutbox(runtime: Runtime): Promise<number> {
  const dueEntriesQuery = runtime.firestore
    .collection(outboxCollection.name)
    .where('nextAttemptAt', '<=', getNow(runtime))
    .orderBy('nextAttemptAt')
    .select('nextAttemptAt');

  let dueEntryCount = 0;
  for await (const page of paginateQuery(dueEntriesQuery)) {
    await pMap(page, ({ id }) => processOutboxEntry(runtime, id), {
      concurrency: SWEEP_CONCURRENCY,
    });
    dueEntryCount += page.length;
  }
  return dueEntryCount;
}
