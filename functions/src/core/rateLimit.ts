import { z } from 'zod';
import { addMinutes, instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import { updateAtomically } from './atomicUpdate';
import { CommandError } from './errors';
import { computeKeyedHash } from './hashing';
import { getNow, type Runtime } from './runtime';

/** A fixed window that opens with the first attempt. */
export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMinutes: number;
  /** Shown to the user when the limit is reached. */
  message: string;
}

const rateLimitsCollection = defineCollection(
  'rateLimits',
  z.object({ id: z.string(), attemptCount: z.int(), deleteAt: instantSchema }),
);

/** Counts one attempt by `subject`, or throws when `limit` is already reached. */
export async function consumeRateLimit(
  runtime: Runtime,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const id = computeKeyedHash(runtime, limit.name, subject);
  const now = getNow(runtime);
  await updateAtomically(runtime, rateLimitsCollection, id, (window) => {
    if (!window || window.deleteAt <= now) {
      return { id, attemptCount: 1, deleteAt: addMinutes(now, limit.windowMinutes) };
    }
    if (window.attemptCount >= limit.maxAttemptCount) {
      throw new CommandError('resource-exhausted', limit.message);
    }
    return { ...window, attemptCount: window.attemptCount + 1 };
  });
}

/**
 * Limits failures of `attempt`. It is counted before it runs and refunded on success, because
 * counting afterwards would let parallel guesses through uncounted.
 */
export async function limitFailures<Result>(
  runtime: Runtime,
  limit: RateLimit,
  subject: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(runtime, limit, subject);
  const result = await attempt();
  const id = computeKeyedHash(runtime, limit.name, subject);
  await updateAtomically(
    runtime,
    rateLimitsCollection,
    id,
    (window) => window && { ...window, attemptCount: Math.max(0, window.attemptCount - 1) },
  );
  return result;
}
