import { type Device, devicesCollection } from '../../../domain/auth/device';
import type { CollectionQuery } from '../../../domain/data/query';
import { kidsCollection } from '../../../domain/family/kid';
import { defineCommand } from '../core/command';
import { CommandError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';
import type { Runtime } from '../core/runtime';

const MAX_DEVICES_PER_MEMBER = 20;

export function buildMemberDevicesQuery(memberId: string): CollectionQuery<Device> {
  return {
    collection: devicesCollection,
    where: [['memberId', '==', memberId]],
    orderBy: ['createdAt', 'desc'],
  };
}

/** Past `MAX_DEVICES_PER_MEMBER` the oldest is signed out, so a lost phone never blocks a new one. */
export async function registerDevice(
  transaction: FamilyTransaction,
  fields: Pick<Device, 'memberId' | 'role' | 'name' | 'sharedDeviceId'>,
): Promise<Device> {
  const existingDevices = await transaction.query(buildMemberDevicesQuery(fields.memberId));
  for (const { id } of existingDevices.slice(MAX_DEVICES_PER_MEMBER - 1)) {
    transaction.delete(devicesCollection, id);
  }
  return transaction.set(devicesCollection, {
    ...fields,
    id: generateId(),
    hasFamilyAccess:
      fields.role === 'kid' || transaction.family.parentIds.includes(fields.memberId),
    createdAt: transaction.now,
  });
}

export async function createDeviceToken(
  runtime: Runtime,
  familyId: string,
  { id: deviceId, memberId, role }: Device,
): Promise<{ token: string }> {
  const claims = { familyId, deviceId, role, ...(role === 'kid' && { kidId: memberId }) };
  return { token: await runtime.auth.createCustomToken(memberId, claims) };
}

export async function deleteMemberDevices(
  transaction: FamilyTransaction,
  memberId: string,
): Promise<void> {
  for (const { id } of await transaction.query(buildMemberDevicesQuery(memberId))) {
    transaction.delete(devicesCollection, id);
  }
}

async function deleteDevice(transaction: FamilyTransaction, deviceId: string): Promise<void> {
  const { memberId, role } = await transaction.require(devicesCollection, deviceId);
  transaction.delete(devicesCollection, deviceId);
  if (role !== 'kid') return;

  await transaction.require(kidsCollection, memberId);
  const remainingDevices = await transaction.query(buildMemberDevicesQuery(memberId));
  const deviceLinked = remainingDevices.some((device) => !device.sharedDeviceId);
  transaction.update(kidsCollection, memberId, { deviceLinked });
}

export const unlinkDevice = defineCommand('unlinkDevice', {
  roles: ['parent'],
  prefetch: ({ deviceId }) => [[devicesCollection, deviceId]],
  async execute(transaction, { deviceId }, { session }) {
    const { memberId } = await transaction.require(devicesCollection, deviceId);
    if (memberId === transaction.family.ownerParentId && memberId !== session.memberId) {
      throw new CommandError('permission-denied', 'Only the account owner can unlink that device');
    }
    await deleteDevice(transaction, deviceId);
  },
});

export const signOut = defineCommand('signOut', {
  roles: ['parent', 'kid'],
  allowsUnverified: true,
  execute: (transaction, _input, { session }) => deleteDevice(transaction, session.deviceId),
});

/** Ends all of the calling parent's own sign-ins. Kids' devices stay linked. */
export const signOutEverywhere = defineCommand('signOutEverywhere', {
  roles: ['parent'],
  allowsUnverified: true,
  prefetch: (_input, { memberId }) => [buildMemberDevicesQuery(memberId)],
  execute: (transaction, _input, { session }) => deleteMemberDevices(transaction, session.memberId),
});
