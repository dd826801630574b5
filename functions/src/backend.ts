import { initializeApp } from 'firebase-admin/app';
import type { CloudFunction } from 'firebase-functions';
import {
  type FirestoreEvent,
  onDocumentCreated,
  type QueryDocumentSnapshot,
} from 'firebase-functions/firestore';
import { type HttpsFunction, onCall, onRequest } from 'firebase-functions/https';
import { defineSecret } from 'firebase-functions/params';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { runSignInCommand } from './auth/signInRunner';
import { handleBankWebhook } from './bank/bankWebhook';
import { handleAuthorizationRequest } from './cards/authorization';
import { handleIssuerWebhook } from './cards/issuerWebhook';
import { discardUndecodableData } from './core/callableDecoding';
import { getCallerAddress } from './core/callerAddress';
import { runFamilyCommand } from './core/commandRunner';
import {
  type CallableHandler,
  createCallableHandler,
  createWebhookHandler,
} from './core/httpHandlers';
import { dispatchJob, listJobs } from './core/jobs';
import { processOutboxEntry, sweepOutbox } from './core/outbox';
import { createRuntime } from './createRuntime';
import type { Providers } from './providers/Providers';

export type Secret = ReturnType<typeof defineSecret>;

export interface Backend {
  signIn: HttpsFunction;
  family: HttpsFunction;
  authorizeCard: HttpsFunction;
  issuerWebhook: HttpsFunction;
  bankWebhook: HttpsFunction;
  outbox: CloudFunction<FirestoreEvent<QueryDocumentSnapshot | undefined, { entryId: string }>>;
  /** Deployed as `jobs-<name>`. */
  jobs: Record<string, ScheduleFunction>;
}

// Midnight falls on a quarter hour in every time zone.
const JOB_SCHEDULE = '*/15 * * * *';
const BACKGROUND_TIMEOUT_SECONDS = 300;

const hashingKey = defineSecret('HASHING_KEY');

/** Builds every Cloud Function. `providerSecrets` lists the secrets that the adapters read. */
export function createBackend(providers: Providers, providerSecrets: Secret[] = []): Backend {
  const runtime = createRuntime(initializeApp(), providers, () => hashingKey.value());
  // A page of job work peaks near the default of 256 MiB.
  const options = { secrets: [hashingKey, ...providerSecrets], memory: '512MiB' as const };
  const backgroundOptions = { ...options, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS };

  function createCallable(handle: CallableHandler): HttpsFunction {
    return discardUndecodableData(onCall(options, createCallableHandler(handle)));
  }

  const jobs: Backend['jobs'] = {
    sweepOutbox: onSchedule({ ...backgroundOptions, schedule: '* * * * *' }, async () => {
      await sweepOutbox(runtime);
    }),
  };
  for (const job of listJobs(runtime)) {
    jobs[job.name] = onSchedule({ ...backgroundOptions, schedule: JOB_SCHEDULE }, async () => {
      await dispatchJob(runtime, job);
    });
  }

  return {
    signIn: createCallable(({ data, rawRequest }) =>
      runSignInCommand(runtime, { data, callerAddress: getCallerAddress(rawRequest) }),
    ),
    family: createCallable((request) => runFamilyCommand(runtime, request)),
    // A cold start would outlast the issuer's timeout, so one instance stays warm.
    authorizeCard: onRequest(
      { ...options, minInstances: 1 },
      createWebhookHandler((request) => handleAuthorizationRequest(runtime, request)),
    ),
    issuerWebhook: onRequest(
      options,
      createWebhookHandler((request) => handleIssuerWebhook(runtime, request)),
    ),
    bankWebhook: onRequest(
      options,
      createWebhookHandler((request) => handleBankWebhook(runtime, request)),
    ),
    outbox: onDocumentCreated(
      { ...backgroundOptions, document: 'outbox/{entryId}' as const },
      (event) => processOutboxEntry(runtime, event.params.entryId),
    ),
    jobs,
  };
}
