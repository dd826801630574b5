import { z } from 'zod';
import { addMinutes, instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import { type AtomicDocuments, changeAtomically } from './atomicUpdate';
import { CommandError } from './errors';
import { computeKeyedHash } from './hashing';
import type { DocumentKey } from './prefetch';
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

/** The attempts of one subject under one limit, for use inside `changeAtomically`. */
export class AttemptCounter {
  private readonly id: string;

  constructor(
    private readonly runtime: Runtime,
    private readonly limit: RateLimit,
    subject: string,
  ) {
    this.id = computeKeyedHash(runtime, limit.name, subject);
  }

  get key(): DocumentKey {
    return [rateLimitsCollection, this.id];
  }

  /** Throws when the limit is already reached. */
  countAttempt(documents: AtomicDocuments): void {
    const { id, limit } = this;
    const now = getNow(this.runtime);
    const storedWindow = documents.get(rateLimitsCollection, id);
    const window =
      storedWindow && storedWindow.deleteAt > now
        ? storedWindow
        : { id, attemptCount: 0, deleteAt: addMinutes(now, limit.windowMinutes) };
    if (window.attemptCount >= limit.maxAttemptCount) {
      throw new CommandError('resource-exhausted', limit.message);
    }
    documents.set(rateLimitsCollection, { ...window, attemptCount: window.attemptCount + 1 });
  }

  refundAttempt(documents: AtomicDocuments): void {
    const window = documents.get(rateLimitsCollection, this.id);
    if (!window || window.attemptCount === 0) return;
    documents.set(rateLimitsCollection, { ...window, attemptCount: window.attemptCount - 1 });
  }
}

/** Counts one attempt by `subject`, or throws when `limit` is already reached. */
export function consumeRateLimit(
  runtime: Runtime,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const counter = new AttemptCounter(runtime, limit, subject);
  return changeAtomically(runtime, [counter.key], (documents) => counter.countAttempt(documents));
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
  const counter = new AttemptCounter(runtime, limit, subject);
  await changeAtomically(runtime, [counter.key], (documents) => counter.refundAttempt(documents));
  return result;
}
