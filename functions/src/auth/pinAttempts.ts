import { z } from 'zod';
import {
  addHours,
  addMinutes,
  type Instant,
  instantSchema,
} from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import { formatCount } from '../../../domain/input/text';
import { deleteTopLevelDocument, updateAtomically } from '../core/atomicUpdate';
import { CommandError, createFieldError } from '../core/errors';
import { getNow, type Runtime } from '../core/runtime';
import { matchesPinHash } from './pinHash';

const MISSES_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_MINUTES = 5;
const LOCKOUT_GROWTH_FACTOR = 3;
const MAX_LOCKOUT_MINUTES = 24 * 60;
const COUNTER_RETENTION_HOURS = 90 * 24;
const WRONG_PIN_MESSAGE = "That PIN isn't right. Try again";

/** A kid's attempts at a parent's PIN have their own counter, so they cannot lock the parent out. */
interface PinCounterKey {
  memberId: string;
  /** Each shared device has its own counter for each member. */
  target: 'own' | 'parent' | `sharedDevice_${string}`;
}

const pinCounterSchema = z.object({
  id: z.string(),
  missCount: z.int(),
  lockedUntil: instantSchema.nullable(),
  deleteAt: instantSchema,
});
type PinCounter = z.infer<typeof pinCounterSchema>;

const pinCountersCollection = defineCollection('pinCounters', pinCounterSchema);

function getCounterId({ memberId, target }: PinCounterKey): string {
  return `${memberId}_${target}`;
}

function calculateLockedUntil(missCount: number, now: Instant): Instant | null {
  if (missCount % MISSES_PER_LOCKOUT !== 0) return null;
  const earlierLockoutCount = missCount / MISSES_PER_LOCKOUT - 1;
  const lockoutMinutes = FIRST_LOCKOUT_MINUTES * LOCKOUT_GROWTH_FACTOR ** earlierLockoutCount;
  return addMinutes(now, Math.min(lockoutMinutes, MAX_LOCKOUT_MINUTES));
}

function createLockoutError(lockedUntil: Instant, now: Instant): CommandError {
  const minuteCount = Math.max(1, Math.round((Date.parse(lockedUntil) - Date.parse(now)) / 60_000));
  const duration =
    minuteCount > 90
      ? formatCount(Math.ceil(minuteCount / 60), 'hour')
      : formatCount(minuteCount, 'minute');
  return new CommandError('resource-exhausted', `Too many wrong PINs. Try again in ${duration}`);
}

/** Counts an attempt as a miss before it is compared. Throws during a lockout. */
function recordPinAttempt(runtime: Runtime, key: PinCounterKey): Promise<PinCounter> {
  const id = getCounterId(key);
  const now = getNow(runtime);
  return updateAtomically(runtime, pinCountersCollection, id, (counter) => {
    if (counter?.lockedUntil && counter.lockedUntil > now) {
      throw createLockoutError(counter.lockedUntil, now);
    }
    const missCount = (counter?.missCount ?? 0) + 1;
    return {
      id,
      missCount,
      lockedUntil: calculateLockedUntil(missCount, now),
      deleteAt: addHours(now, COUNTER_RETENTION_HOURS),
    };
  });
}

export function resetPinCounter(runtime: Runtime, key: PinCounterKey): Promise<void> {
  return deleteTopLevelDocument(runtime, pinCountersCollection, getCounterId(key));
}

/** Undoes one `recordPinAttempt`, and the lockout that it started, if any. */
async function refundPinAttempt(runtime: Runtime, attempt: PinCounter): Promise<void> {
  await updateAtomically(
    runtime,
    pinCountersCollection,
    attempt.id,
    (counter) =>
      counter && {
        ...counter,
        missCount: Math.max(0, counter.missCount - 1),
        lockedUntil: attempt.lockedUntil ? null : counter.lockedUntil,
      },
  );
}

interface PinCheck {
  counterKey: PinCounterKey;
  pinHash: string;
  /** Also accepted, but without resetting the counter, or their holder could brute-force `pinHash`. */
  alternativePinHashes?: readonly string[];
  /** The input field that held the PIN. */
  field?: string;
  mismatchMessage?: string;
  onMismatch?(counter: PinCounter): Promise<void>;
}

/** Throws when `pin` matches no hash, and during a lockout of `counterKey`. */
export async function verifyPin(
  runtime: Runtime,
  pin: string,
  {
    counterKey,
    pinHash,
    alternativePinHashes = [],
    field = 'pin',
    mismatchMessage = WRONG_PIN_MESSAGE,
    onMismatch,
  }: PinCheck,
): Promise<void> {
  const counter = await recordPinAttempt(runtime, counterKey);
  if (await matchesPinHash(runtime, pin, pinHash)) return resetPinCounter(runtime, counterKey);
  for (const alternativeHash of alternativePinHashes) {
    if (await matchesPinHash(runtime, pin, alternativeHash))
      return refundPinAttempt(runtime, counter);
  }

  await onMismatch?.(counter);
  if (counter.lockedUntil) throw createLockoutError(counter.lockedUntil, getNow(runtime));
  throw createFieldError(field, mismatchMessage);
}
