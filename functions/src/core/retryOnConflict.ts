import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { CommandError } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export class ConflictError extends CommandError {
  constructor() {
    super('aborted', 'Things are busy right now. Please try again');
  }
}

/** Awaits a write that carries a precondition, and marks its failure as retryable. */
export async function awaitConditionalWrite(write: Promise<unknown>): Promise<void> {
  try {
    await write;
  } catch (error) {
    const { code } = error as { code?: unknown };
    throw CONFLICT_CODES.includes(code) ? new ConflictError() : error;
  }
}

/** Repeats `attempt`, with jitter, while it throws `ConflictError` and `timeoutMs` allows. */
export function retryOnConflict<Result>(
  attempt: () => Promise<Result>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  return pRetry(attempt, {
    retries: Infinity,
    maxRetryTime: timeoutMs,
    minTimeout: 10,
    maxTimeout: 500,
    randomize: true,
    shouldRetry: ({ error }) => error instanceof ConflictError,
  });
}
