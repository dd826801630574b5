import { z } from 'zod';
import { VERIFICATION_CODE_LIFETIME_MINUTES } from '../../../domain/auth/commands';
import { addMinutes, instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import { changeAtomically, updateAtomically } from '../core/atomicUpdate';
import { type CommandError, createFieldError } from '../core/errors';
import { computeKeyedHash } from '../core/hashing';
import type { DocumentKey } from '../core/prefetch';
import { AttemptCounter, consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { getNow, type Runtime } from '../core/runtime';
import { generateCode, MAX_CODE_ATTEMPT_COUNT } from './randomCode';

interface CodeRecipient {
  purpose: 'signIn' | 'resetPin' | 'confirmPhone';
  /** A normalized e-mail address or phone number. */
  address: string;
}

// Both limits count each purpose separately, so a signed-out caller cannot block a PIN reset.
const CODE_REQUESTS_PER_ADDRESS: RateLimit = {
  name: 'codeRequestsPerAddress',
  maxAttemptCount: 10,
  windowMinutes: 60,
  message: 'Too many codes were requested. Try again in an hour',
};

const CODE_FAILURES_PER_ADDRESS: RateLimit = {
  name: 'codeFailuresPerAddress',
  maxAttemptCount: 10,
  windowMinutes: 60,
  message: 'Too many wrong codes. Try again in an hour',
};

const verificationCodesCollection = defineCollection(
  'verificationCodes',
  z.object({
    id: z.string(),
    /** Null once the code has been used. */
    codeHash: z.string().nullable(),
    attemptCount: z.int(),
    deleteAt: instantSchema,
  }),
);

function createInvalidCodeError(): CommandError {
  return createFieldError(
    'code',
    'That code is wrong or has expired. Check it, or ask for a new one',
  );
}

/** Replaces any earlier code for the recipient. The caller delivers the returned code. */
export async function issueVerificationCode(
  runtime: Runtime,
  { purpose, address }: CodeRecipient,
): Promise<string> {
  const id = computeKeyedHash(runtime, purpose, address);
  await consumeRateLimit(runtime, CODE_REQUESTS_PER_ADDRESS, id);
  const code = generateCode();
  await updateAtomically(runtime, verificationCodesCollection, id, () => ({
    id,
    codeHash: computeKeyedHash(runtime, id, code),
    attemptCount: 0,
    deleteAt: addMinutes(getNow(runtime), VERIFICATION_CODE_LIFETIME_MINUTES),
  }));
  return code;
}

/**
 * Throws the same error for a wrong, expired, used or exhausted code. A failure counts against the
 * address and against each of `callerCounters`.
 */
export async function consumeVerificationCode(
  runtime: Runtime,
  { purpose, address }: CodeRecipient,
  code: string,
  callerCounters: readonly AttemptCounter[] = [],
): Promise<void> {
  const id = computeKeyedHash(runtime, purpose, address);
  const counters = [...callerCounters, new AttemptCounter(runtime, CODE_FAILURES_PER_ADDRESS, id)];
  const keys: DocumentKey[] = [
    [verificationCodesCollection, id],
    ...counters.map(({ key }) => key),
  ];

  // The attempt is counted in its own write first, so parallel guesses cannot exceed a limit.
  const isComparable = await changeAtomically(runtime, keys, (documents) => {
    for (const counter of counters) counter.countAttempt(documents);
    const record = documents.get(verificationCodesCollection, id);
    const isLive = record && record.deleteAt > getNow(runtime);
    if (!isLive || record.attemptCount >= MAX_CODE_ATTEMPT_COUNT) return false;
    documents.set(verificationCodesCollection, {
      ...record,
      attemptCount: record.attemptCount + 1,
    });
    return true;
  });
  if (!isComparable) throw createInvalidCodeError();

  await changeAtomically(runtime, keys, (documents) => {
    const record = documents.get(verificationCodesCollection, id);
    if (record?.codeHash !== computeKeyedHash(runtime, id, code)) throw createInvalidCodeError();
    documents.set(verificationCodesCollection, { ...record, codeHash: null });
    for (const counter of counters) counter.refundAttempt(documents);
  });
}
