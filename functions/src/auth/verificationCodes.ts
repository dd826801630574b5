import { z } from 'zod';
import { VERIFICATION_CODE_LIFETIME_MINUTES } from '../../../domain/auth/commands';
import { addMinutes, instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import { updateAtomically } from '../core/atomicUpdate';
import { type CommandError, createFieldError } from '../core/errors';
import { computeKeyedHash } from '../core/hashing';
import { consumeRateLimit, limitFailures, type RateLimit } from '../core/rateLimit';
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

/** Throws the same error for a wrong, expired, used or exhausted code. */
export async function consumeVerificationCode(
  runtime: Runtime,
  { purpose, address }: CodeRecipient,
  code: string,
): Promise<void> {
  const id = computeKeyedHash(runtime, purpose, address);
  await limitFailures(runtime, CODE_FAILURES_PER_ADDRESS, id, async () => {
    // The attempt is counted in its own write first, so parallel guesses cannot exceed the limit.
    await updateAtomically(runtime, verificationCodesCollection, id, (record) => {
      const isLive = record && record.deleteAt > getNow(runtime);
      if (!isLive || record.attemptCount >= MAX_CODE_ATTEMPT_COUNT) throw createInvalidCodeError();
      return { ...record, attemptCount: record.attemptCount + 1 };
    });
    await updateAtomically(runtime, verificationCodesCollection, id, (record) => {
      if (record?.codeHash !== computeKeyedHash(runtime, id, code)) throw createInvalidCodeError();
      return { ...record, codeHash: null };
    });
  });
}
