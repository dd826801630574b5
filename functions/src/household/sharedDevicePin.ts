import type { SharedDevice } from '../../../domain/household/sharedDevice';
import { notifyParentsUrgently } from '../alerts/notify';
import { memberSecretsCollection } from '../auth/memberSecrets';
import {
  createLockoutError,
  type PinCounterKey,
  recordPinAttempt,
  resetPinCounter,
} from '../auth/pinAttempts';
import { matchesPinHash } from '../auth/pinHash';
import { WRONG_PIN_MESSAGE } from '../auth/verifyPin';
import { commitFamilyChange, type FamilyReader } from '../core/commit';
import { createFieldError } from '../core/errors';
import { computeKeyedHash } from '../core/hashing';
import type { Runtime } from '../core/runtime';

interface PinAttempt {
  sharedDevice: SharedDevice;
  memberId: string;
  pin: string;
}

/** Throws unless `pin` is the member's. Misses lock out only that member on that shared device. */
export async function verifySharedDevicePin(
  runtime: Runtime,
  reader: FamilyReader,
  { sharedDevice, memberId, pin }: PinAttempt,
): Promise<void> {
  const { familyId, family, now } = reader;
  const { pinHash } = await reader.require(memberSecretsCollection, memberId);
  // The key includes `pinHash`, so setting a new PIN also ends a lockout.
  const counterKey: PinCounterKey = {
    memberId,
    target: `sharedDevice_${computeKeyedHash(runtime, sharedDevice.id, pinHash)}`,
  };
  const { missCount, lockedUntil } = await recordPinAttempt(runtime, counterKey);
  if (await matchesPinHash(runtime, pin, pinHash)) return resetPinCounter(runtime, counterKey);
  if (!lockedUntil) throw createFieldError('pin', WRONG_PIN_MESSAGE);

  // Only a lockout is reported, because a single miss is usually the parent's own typo.
  if (family.parentIds.includes(memberId)) {
    const content = {
      title: `Wrong parent PIN on ${sharedDevice.name}`,
      body: `It was entered wrong ${missCount} times. Your other devices are not affected.`,
      refType: 'sharedDevice',
      refId: sharedDevice.id,
    } as const;
    await commitFamilyChange(
      runtime,
      { familyId, refId: 'unlockSharedDevice' },
      async (transaction) => notifyParentsUrgently(transaction, content, [memberId]),
    );
  }
  throw createLockoutError(lockedUntil, now);
}
