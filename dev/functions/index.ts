import { onRequest } from 'firebase-functions/https';
import { createBackend } from '../../functions/src/backend';
import { createLocalPushSender } from './localPushSender';
import { sandboxProviders } from './sandboxProviders';

const { clock } = sandboxProviders;
const backend = createBackend({ ...sandboxProviders, pushSender: createLocalPushSender(clock) });

export const { signIn, family, authorizeCard, issuerWebhook, bankWebhook, outbox } = backend;

/** Runs every scheduled function once, because the emulator never fires a schedule. */
export const runJobs = onRequest({ timeoutSeconds: 300 }, async (_request, response) => {
  const scheduleTime = clock.getCurrentInstant();
  for (const job of Object.values(backend.jobs)) await job.run({ scheduleTime });
  response.sendStatus(204);
});
