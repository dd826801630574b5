import { type Device, devicesCollection } from '../../../domain/auth/device';
import type { CollectionQuery } from '../../../domain/data/query';
import {
  sharedDevicesCollection,
  sharedDevicesQuery,
} from '../../../domain/household/sharedDevice';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { computeKeyedHash } from '../core/hashing';
import type { Runtime } from '../core/runtime';

/** Derived under the server's key, so it is never stored. Deleting the shared device revokes it. */
export function deriveSharedDeviceSecret(
  runtime: Runtime,
  familyId: string,
  sharedDeviceId: string,
): string {
  return computeKeyedHash(runtime, 'sharedDevice', familyId, sharedDeviceId);
}

export function buildSharedSessionsQuery(sharedDeviceId: string): CollectionQuery<Device> {
  return {
    collection: devicesCollection,
    where: [['sharedDeviceId', '==', sharedDeviceId]],
  };
}

/** Ends the sessions on the shared device, except those of `retainedMemberIds`. */
export async function endSharedSessions(
  transaction: FamilyTransaction,
  sharedDeviceId: string,
  retainedMemberIds: readonly string[] = [],
): Promise<void> {
  const devices = await transaction.query(buildSharedSessionsQuery(sharedDeviceId));
  for (const { id, memberId } of devices) {
    if (!retainedMemberIds.includes(memberId)) transaction.delete(devicesCollection, id);
  }
}

export async function deleteSharedDevice(
  transaction: FamilyTransaction,
  sharedDeviceId: string,
): Promise<void> {
  transaction.delete(sharedDevicesCollection, sharedDeviceId);
  await endSharedSessions(transaction, sharedDeviceId);
}

/** Also unlinks the devices that `memberId` set up: a parent may keep one, and know the kids' PINs. */
export async function removeFromSharedDevices(
  transaction: FamilyTransaction,
  memberId: string,
): Promise<void> {
  for (const sharedDevice of await transaction.query(sharedDevicesQuery)) {
    const memberIds = sharedDevice.memberIds.filter((id) => id !== memberId);
    if (memberIds.length === 0 || sharedDevice.createdByParentId === memberId) {
      await deleteSharedDevice(transaction, sharedDevice.id);
    } else {
      transaction.update(sharedDevicesCollection, sharedDevice.id, { memberIds });
    }
  }
}
