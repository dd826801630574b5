import { type Device, devicesCollection } from '../../domain/auth/device';
import { kidsCollection } from '../../domain/family/kid';
import { createDeviceToken, registerDevice } from '../../functions/src/auth/devices';
import { commitFamilyChange } from '../../functions/src/core/commit';
import type { FamilyTransaction } from '../../functions/src/core/FamilyTransaction';
import type { Sandbox } from './createSandbox';

export const SANDBOX_DEVICE_NAME = 'Sandbox browser';

async function findOrRegisterDevice(
  transaction: FamilyTransaction,
  memberId: string,
): Promise<Device> {
  const name = SANDBOX_DEVICE_NAME;
  const devices = await transaction.query({
    collection: devicesCollection,
    where: [['memberId', '==', memberId]],
  });
  const existingDevice = devices.find((device) => device.name === name);
  if (existingDevice) return existingDevice;

  if (transaction.family.parentIds.includes(memberId)) {
    return registerDevice(transaction, { memberId, role: 'parent', name });
  }
  await transaction.require(kidsCollection, memberId);
  transaction.update(kidsCollection, memberId, { deviceLinked: true });
  return registerDevice(transaction, { memberId, role: 'kid', name });
}

/** Reuses one device per member and raises no new-device alert. Each member has its own profile. */
export async function createSignInLink(
  { runtime, urls }: Sandbox,
  { familyId, memberId }: { familyId: string; memberId: string },
): Promise<string> {
  const device = await commitFamilyChange(runtime, { familyId, refId: 'sandbox' }, (transaction) =>
    findOrRegisterDevice(transaction, memberId),
  );
  const { token } = await createDeviceToken(runtime, familyId, device);
  return `${urls.app}/?${new URLSearchParams({ profile: memberId, token })}`;
}
