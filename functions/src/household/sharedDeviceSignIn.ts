import { timingSafeEqual } from 'node:crypto';
import type { Role } from '../../../domain/auth/session';
import type { CommandResult, ParsedCommandInput } from '../../../domain/commands';
import { activeKidsQuery } from '../../../domain/family/kid';
import {
  listMemberProfiles,
  type MemberProfile,
  type SharedDevice,
  type SharedDeviceCredential,
  sharedDevicesCollection,
} from '../../../domain/household/sharedDevice';
import { createDeviceToken, registerDevice } from '../auth/devices';
import { memberSecretsCollection } from '../auth/memberSecrets';
import { commitFamilyChange, type FamilyReader, readFamily } from '../core/commit';
import { CommandError } from '../core/errors';
import type { PrefetchTarget } from '../core/prefetch';
import type { Runtime } from '../core/runtime';
import { verifySharedDevicePin } from './sharedDevicePin';
import {
  buildSharedSessionsQuery,
  deriveSharedDeviceSecret,
  endSharedSessions,
} from './sharedDevices';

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

/** Omits a parent in `memberIds` whose identity the issuer has since rejected. */
async function listActiveMembers(
  reader: FamilyReader,
  { memberIds }: SharedDevice,
): Promise<MemberProfile[]> {
  const profiles = listMemberProfiles(reader.family, await reader.query(activeKidsQuery));
  return profiles.filter(({ id }) => memberIds.includes(id));
}

async function requireMembership(
  reader: FamilyReader,
  sharedDeviceId: string,
  memberId: string,
): Promise<{ sharedDevice: SharedDevice; role: Role }> {
  const sharedDevice = await reader.get(sharedDevicesCollection, sharedDeviceId);
  if (!sharedDevice) throw createNoAccessError();
  const member = (await listActiveMembers(reader, sharedDevice)).find(({ id }) => id === memberId);
  if (!member) throw createNoAccessError();
  return { sharedDevice, role: member.role };
}

function listMembershipTargets(sharedDeviceId: string): PrefetchTarget[] {
  return [[sharedDevicesCollection, sharedDeviceId], activeKidsQuery];
}

function listSessionChangeTargets(sharedDeviceId: string): PrefetchTarget[] {
  return [...listMembershipTargets(sharedDeviceId), buildSharedSessionsQuery(sharedDeviceId)];
}

export async function lockSharedDevice(
  runtime: Runtime,
  credential: ParsedCommandInput<'lockSharedDevice'>,
): Promise<CommandResult<'lockSharedDevice'>> {
  if (!isAuthentic(runtime, credential)) return { members: [] };

  const { familyId, sharedDeviceId } = credential;
  const prefetch = listSessionChangeTargets(sharedDeviceId);
  const options = { familyId, prefetch, refId: 'lockSharedDevice' };
  return commitFamilyChange(runtime, options, async (transaction) => {
    const sharedDevice = await transaction.get(sharedDevicesCollection, sharedDeviceId);
    if (!sharedDevice) return { members: [] };

    await endSharedSessions(transaction, sharedDeviceId);
    return { members: await listActiveMembers(transaction, sharedDevice) };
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
    ...listMembershipTargets(sharedDeviceId),
    [memberSecretsCollection, memberId],
  ]);
  const { sharedDevice } = await requireMembership(reader, sharedDeviceId, memberId);
  await verifySharedDevicePin(runtime, reader, { sharedDevice, memberId, pin });

  const prefetch = listSessionChangeTargets(sharedDeviceId);
  const options = { familyId, prefetch, refId: 'unlockSharedDevice' };
  const device = await commitFamilyChange(runtime, options, async (transaction) => {
    // Checked again, because the member may have been removed during the PIN comparison.
    const { role } = await requireMembership(transaction, sharedDeviceId, memberId);
    await endSharedSessions(transaction, sharedDeviceId);
    return registerDevice(transaction, { memberId, role, name: sharedDevice.name, sharedDeviceId });
  });
  return createDeviceToken(runtime, familyId, device);
}
