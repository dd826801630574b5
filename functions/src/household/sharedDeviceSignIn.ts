import { timingSafeEqual } from 'node:crypto';
import type { CommandResult, ParsedCommandInput } from '../../../domain/commands';
import { activeKidsQuery } from '../../../domain/family/kid';
import {
  listMemberProfiles,
  type SharedDevice,
  type SharedDeviceCredential,
  sharedDevicesCollection,
} from '../../../domain/household/sharedDevice';
import { createDeviceToken, registerDevice } from '../auth/devices';
import { memberSecretsCollection } from '../auth/memberSecrets';
import {
  commitFamilyChange,
  type DocumentKey,
  type FamilyReader,
  readFamily,
} from '../core/commit';
import { CommandError } from '../core/errors';
import type { Runtime } from '../core/runtime';
import { verifySharedDevicePin } from './sharedDevicePin';
import { deriveSharedDeviceSecret, endSharedSessions } from './sharedDevices';

function isAuthentic(
  runtime: Runtime,
  { familyId, sharedDeviceId, secret }: SharedDeviceCredential,
): boolean {
  const expectedSecret = deriveSharedDeviceSecret(runtime, familyId, sharedDeviceId);
  return timingSafeEqual(Buffer.from(secret), Buffer.from(expectedSecret));
}

function createNoAccessError(): CommandError {
  return new CommandError('permission-denied', "You can't use this device anymore. Ask a parent");
}

async function requireMembership(
  reader: FamilyReader,
  sharedDeviceId: string,
  memberId: string,
): Promise<SharedDevice> {
  const sharedDevice = await reader.get(sharedDevicesCollection, sharedDeviceId);
  if (!sharedDevice?.memberIds.includes(memberId)) throw createNoAccessError();
  return sharedDevice;
}

export async function lockSharedDevice(
  runtime: Runtime,
  credential: ParsedCommandInput<'lockSharedDevice'>,
): Promise<CommandResult<'lockSharedDevice'>> {
  if (!isAuthentic(runtime, credential)) return { members: [] };

  const { familyId, sharedDeviceId } = credential;
  const prefetch: DocumentKey[] = [[sharedDevicesCollection, sharedDeviceId]];
  const options = { familyId, prefetch, refId: 'lockSharedDevice' };
  return commitFamilyChange(runtime, options, async (transaction) => {
    const sharedDevice = await transaction.get(sharedDevicesCollection, sharedDeviceId);
    if (!sharedDevice) return { members: [] };

    await endSharedSessions(transaction, sharedDeviceId);
    const profiles = listMemberProfiles(
      transaction.family,
      await transaction.query(activeKidsQuery),
    );
    return { members: profiles.filter(({ id }) => sharedDevice.memberIds.includes(id)) };
  });
}

/** Raises no new-device alert, because `shareDevice` already raised one for this device. */
export async function unlockSharedDevice(
  runtime: Runtime,
  { memberId, pin, ...credential }: ParsedCommandInput<'unlockSharedDevice'>,
): Promise<CommandResult<'unlockSharedDevice'>> {
  if (!isAuthentic(runtime, credential)) throw createNoAccessError();

  const { familyId, sharedDeviceId } = credential;
  const reader = await readFamily(runtime, familyId, [
    [sharedDevicesCollection, sharedDeviceId],
    [memberSecretsCollection, memberId],
  ]);
  const sharedDevice = await requireMembership(reader, sharedDeviceId, memberId);
  await verifySharedDevicePin(runtime, reader, { sharedDevice, memberId, pin });

  const options = { familyId, refId: 'unlockSharedDevice' };
  const device = await commitFamilyChange(runtime, options, async (transaction) => {
    // Checked again, because the member may have been removed during the PIN comparison.
    const { name } = await requireMembership(transaction, sharedDeviceId, memberId);
    await endSharedSessions(transaction, sharedDeviceId);
    const role = transaction.family.parentIds.includes(memberId) ? 'parent' : 'kid';
    return registerDevice(transaction, { memberId, role, name, sharedDeviceId });
  });
  return createDeviceToken(runtime, familyId, device);
}
