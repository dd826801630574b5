import type { Device } from '../../../domain/auth/device';
import type { CommandResult, ParsedCommandInput } from '../../../domain/commands';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import { notifyParentsUrgently } from '../alerts/notify';
import { updateAtomically } from '../core/atomicUpdate';
import { commitFamilyChange, readFamily } from '../core/commit';
import { CommandError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { limitFailures, type RateLimit } from '../core/rateLimit';
import { getNow, type Runtime } from '../core/runtime';
import { createDeviceToken, registerDevice } from './devices';
import { memberSecretsCollection } from './memberSecrets';
import { hashPairingCode, type Pairing, pairingCodesCollection } from './pairingCodes';
import { hashPin, matchesPinHash } from './pinHash';
import { MAX_CODE_ATTEMPT_COUNT } from './randomCode';

const PAIRING_FAILURES_PER_CALLER: RateLimit = {
  name: 'pairingFailuresPerCaller',
  maxAttemptCount: 30,
  windowMinutes: 15,
  message: 'Too many tries. Wait 15 minutes, then try again',
};

/** One error for every cause, so that a guess reveals nothing about which number was wrong. */
function createPairingError(): CommandError {
  return new CommandError('permission-denied', 'Code expired; ask a parent for a new one');
}

/** Returns null for a code that is unknown, expired or out of attempts. */
function recordPairingAttempt(runtime: Runtime, code: string): Promise<Pairing | null> {
  return updateAtomically(
    runtime,
    pairingCodesCollection,
    hashPairingCode(runtime, code),
    (pairing) => {
      const isLive = pairing && pairing.deleteAt > getNow(runtime);
      if (!isLive || pairing.attemptCount >= MAX_CODE_ATTEMPT_COUNT) return null;
      return { ...pairing, attemptCount: pairing.attemptCount + 1 };
    },
  );
}

async function matchesKidPin(
  runtime: Runtime,
  { familyId, kidId }: Pairing,
  pin: string,
): Promise<boolean> {
  const reader = await readFamily(runtime, familyId, [[memberSecretsCollection, kidId]]);
  const secret = await reader.get(memberSecretsCollection, kidId);
  return secret !== null && matchesPinHash(runtime, pin, secret.pinHash);
}

/** Throws if the code was already used, revoked or superseded. */
async function invalidatePairing(
  transaction: FamilyTransaction,
  { id, kidId }: Pairing,
): Promise<Kid> {
  const secret = await transaction.get(memberSecretsCollection, kidId);
  if (secret?.pairingCodeHash !== id) throw createPairingError();

  await transaction.require(kidsCollection, kidId);
  transaction.update(memberSecretsCollection, kidId, { pairingCodeHash: null });
  return transaction.update(kidsCollection, kidId, { pairingExpiresAt: null });
}

async function revokeGuessedPairing(
  transaction: FamilyTransaction,
  pairing: Pairing,
): Promise<void> {
  const kid = await invalidatePairing(transaction, pairing);
  notifyParentsUrgently(transaction, {
    title: `${kid.firstName}'s pairing code was canceled`,
    body: `The wrong PIN was entered ${MAX_CODE_ATTEMPT_COUNT} times. Make a new code to try again.`,
    refType: 'kid',
    refId: kid.id,
  });
}

async function linkKidDevice(
  transaction: FamilyTransaction,
  pairing: Pairing,
  name: string,
): Promise<Device> {
  if (!transaction.family.parentIds.includes(pairing.issuedByParentId)) throw createPairingError();

  const kid = await invalidatePairing(transaction, pairing);
  const device = await registerDevice(transaction, { memberId: kid.id, role: 'kid', name });
  transaction.update(kidsCollection, kid.id, { deviceLinked: true });
  notifyParentsUrgently(transaction, {
    title: `${kid.firstName} signed in on a new device`,
    body: `${name} is now paired. If you didn't expect this, unlink it.`,
    refType: 'device',
    refId: device.id,
  });
  return device;
}

export function pairKid(
  runtime: Runtime,
  { code, pin, deviceName }: ParsedCommandInput<'pairKid'>,
  callerAddress: string,
): Promise<CommandResult<'pairKid'>> {
  return limitFailures(runtime, PAIRING_FAILURES_PER_CALLER, callerAddress, async () => {
    const pairing = await recordPairingAttempt(runtime, code);
    if (!pairing) {
      // Costs about as long as a PIN comparison, so that timing does not reveal a live code.
      await hashPin(runtime, pin);
      throw createPairingError();
    }

    const options = { familyId: pairing.familyId, refId: 'pairKid' };
    if (!(await matchesKidPin(runtime, pairing, pin))) {
      if (pairing.attemptCount === MAX_CODE_ATTEMPT_COUNT) {
        await commitFamilyChange(runtime, options, (transaction) =>
          revokeGuessedPairing(transaction, pairing),
        );
      }
      throw createPairingError();
    }

    const device = await commitFamilyChange(runtime, options, (transaction) =>
      linkKidDevice(transaction, pairing, deviceName),
    );
    return createDeviceToken(runtime, pairing.familyId, device);
  });
}
