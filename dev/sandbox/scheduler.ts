import pRetry from 'p-retry';
import { outboxCollection } from '../../functions/src/core/outbox';
import type { Sandbox } from './createSandbox';
import { settleDueTransfers } from './transferEvents';

const SCHEDULER_INTERVAL_MS = 60_000;
const OUTBOX_POLL_OPTIONS = { retries: Infinity, factor: 1, minTimeout: 100, maxRetryTime: 60_000 };

async function assertOutboxEmpty({ runtime }: Sandbox): Promise<void> {
  const { docs } = await runtime.firestore.collection(outboxCollection.name).limit(1).get();
  const [entry] = docs;
  if (entry) throw new Error(`Outbox task "${entry.get('taskName')}" has not finished`);
}

/** Runs every scheduled job once, and resolves when the outbox is empty. */
export async function runJobs(sandbox: Sandbox): Promise<void> {
  const response = await fetch(`${sandbox.urls.functions}/runJobs`, { method: 'POST' });
  if (!response.ok) throw new Error(`runJobs returned HTTP ${response.status}`);
  await pRetry(() => assertOutboxEmpty(sandbox), OUTBOX_POLL_OPTIONS);
}

/** Settles due transfers and runs the jobs, now and each minute. Returns a function that stops it. */
export function startScheduler(sandbox: Sandbox): () => void {
  function runDueWork(): void {
    settleDueTransfers(sandbox)
      .then(() => runJobs(sandbox))
      .catch((error: Error) => console.error(`Scheduled run failed: ${error.message}`));
  }

  runDueWork();
  const interval = setInterval(runDueWork, SCHEDULER_INTERVAL_MS);
  return () => clearInterval(interval);
}
