import type { SharedDevice } from '../../../domain/household/sharedDevice';
import { notifyParentsUrgently } from '../alerts/notify';
import { loadPinHash } from '../auth/memberSecrets';
import { verifyPin } from '../auth/pinAttempts';
import { commitFamilyChange, type FamilyReader } from '../core/commit';
import { computeKeyedHash } from '../core/hashing';
import type { Runtime } from '../core/runtime';

interface PinAttempt {
  sharedDevice: SharedDevice;
  memberId: string;
  pin: string;
}

function reportParentLockout(
  runtime: Runtime,
  familyId: string,
  { sharedDevice, memberId }: PinAttempt,
  missCount: number,
): Promise<void> {
  const content = {
    title: `Wrong parent PIN on ${sharedDevice.name}`,
    body: `It was entered wrong ${missCount} times. Your other devices are not affected.`,
    refType: 'sharedDevice',
    refId: sharedDevice.id,
  } as const;
  return commitFamilyChange(
    runtime,
    { familyId, refId: 'unlockSharedDevice' },
    async (transaction) => notifyParentsUrgently(transaction, content, [memberId]),
  );
}

/** Throws unless the PIN is the member's. Misses lock out only that member on that shared device. */
export async function verifySharedDevicePin(
  runtime: Runtime,
  reader: FamilyReader,
  attempt: PinAttempt,
): Promise<void> {
  const { sharedDevice, memberId, pin } = attempt;
  const pinHash = await loadPinHash(reader, memberId);
  await verifyPin(runtime, pin, {
    // The key includes `pinHash`, so setting a new PIN also ends a lockout.
    counterKey: {
      memberId,
      target: `sharedDevice_${computeKeyedHash(runtime, sharedDevice.id, pinHash)}`,
    },
    pinHash,
    async onMismatch({ missCount, lockedUntil }) {
      // Only a lockout is reported, because a single miss is usually the parent's own typo.
      if (lockedUntil && reader.family.parentIds.includes(memberId)) {
        await reportParentLockout(runtime, reader.familyId, attempt, missCount);
      }
    },
  });
}
