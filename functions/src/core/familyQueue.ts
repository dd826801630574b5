import { setTimeout as sleep } from 'node:timers/promises';
import type { Runtime } from './runtime';

/** Bounds the wait, so that one stalled request cannot block those behind it. */
const MAX_WAIT_MS = 1500;

const queuesByRuntime = new WeakMap<Runtime, Map<string, Promise<unknown>>>();

/**
 * Runs `action` after this instance's earlier actions for `familyId`, so that a burst commits in
 * turn instead of conflicting. It only saves retries: the commit's precondition keeps totals exact.
 */
export async function runInFamilyQueue<Result>(
  runtime: Runtime,
  familyId: string,
  action: () => Promise<Result>,
): Promise<Result> {
  const lastRunsByFamilyId = queuesByRuntime.get(runtime) ?? new Map<string, Promise<unknown>>();
  queuesByRuntime.set(runtime, lastRunsByFamilyId);

  const run = Promise.race([
    Promise.allSettled([lastRunsByFamilyId.get(familyId)]),
    sleep(MAX_WAIT_MS, undefined, { ref: false }),
  ]).then(action);
  lastRunsByFamilyId.set(familyId, run);
  try {
    return await run;
  } finally {
    if (lastRunsByFamilyId.get(familyId) === run) lastRunsByFamilyId.delete(familyId);
  }
}
