import { devicesCollection } from '../../../domain/auth/device';
import type { Session } from '../../../domain/auth/session';
import { activeKidsQuery } from '../../../domain/family/kid';
import {
  canManageSharedDevice,
  MAX_SHARED_DEVICE_COUNT,
  sharedDevicesCollection,
  sharedDevicesQuery,
} from '../../../domain/household/sharedDevice';
import { notifyParentsUrgently } from '../alerts/notify';
import { defineCommand, defineCommandWithResponder } from '../core/command';
import { CommandError, createNotFoundError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';
import {
  buildSharedSessionsQuery,
  deleteSharedDevice,
  deriveSharedDeviceSecret,
  endSharedSessions,
} from './sharedDevices';

function assertCanManage(
  { family }: FamilyTransaction,
  session: Session,
  memberIds: readonly string[],
): void {
  if (!canManageSharedDevice(family, session.memberId, memberIds)) {
    const message = 'Only the account owner can manage a device that they use';
    throw new CommandError('permission-denied', message);
  }
}

async function assertActiveMembers(
  transaction: FamilyTransaction,
  memberIds: readonly string[],
): Promise<void> {
  const kids = await transaction.query(activeKidsQuery);
  const activeMemberIds = [...transaction.family.parentIds, ...kids.map((kid) => kid.id)];
  if (!memberIds.every((id) => activeMemberIds.includes(id))) throw createNotFoundError();
}

export const shareDevice = defineCommandWithResponder('shareDevice', {
  roles: ['parent'],
  prefetch: () => [activeKidsQuery, sharedDevicesQuery],
  async execute(transaction, { name, memberIds }, { session }) {
    assertCanManage(transaction, session, memberIds);
    await assertActiveMembers(transaction, memberIds);
    const existingDevices = await transaction.query(sharedDevicesQuery);
    if (existingDevices.length >= MAX_SHARED_DEVICE_COUNT) {
      throw createStateError(`Families can have up to ${MAX_SHARED_DEVICE_COUNT} shared devices`);
    }

    const { id: sharedDeviceId } = transaction.set(sharedDevicesCollection, {
      id: generateId(),
      name,
      memberIds,
      createdByParentId: session.memberId,
      createdAt: transaction.now,
    });
    // The caller's session becomes the shared device's first, so the first lock revokes it.
    transaction.update(devicesCollection, session.deviceId, { sharedDeviceId });
    notifyParentsUrgently(transaction, {
      title: 'A device is now shared',
      body: `${name} now opens with a PIN. If you didn't expect this, unlink it.`,
      refType: 'sharedDevice',
      refId: sharedDeviceId,
    });
    return sharedDeviceId;
  },
  respond: async ({ runtime, session: { familyId } }, _input, sharedDeviceId) => ({
    familyId,
    sharedDeviceId,
    secret: deriveSharedDeviceSecret(runtime, familyId, sharedDeviceId),
  }),
});

export const updateSharedDevice = defineCommand('updateSharedDevice', {
  roles: ['parent'],
  prefetch: ({ sharedDeviceId }) => [
    [sharedDevicesCollection, sharedDeviceId],
    buildSharedSessionsQuery(sharedDeviceId),
    activeKidsQuery,
  ],
  async execute(transaction, { sharedDeviceId, name, memberIds }, { session }) {
    const sharedDevice = await transaction.require(sharedDevicesCollection, sharedDeviceId);
    assertCanManage(transaction, session, [...sharedDevice.memberIds, ...memberIds]);
    await assertActiveMembers(transaction, memberIds);
    transaction.update(sharedDevicesCollection, sharedDeviceId, { name, memberIds });
    await endSharedSessions(transaction, sharedDeviceId, memberIds);
  },
});

export const unlinkSharedDevice = defineCommand('unlinkSharedDevice', {
  roles: ['parent'],
  prefetch: ({ sharedDeviceId }) => [
    [sharedDevicesCollection, sharedDeviceId],
    buildSharedSessionsQuery(sharedDeviceId),
  ],
  async execute(transaction, { sharedDeviceId }, { session }) {
    const { memberIds } = await transaction.require(sharedDevicesCollection, sharedDeviceId);
    assertCanManage(transaction, session, memberIds);
    await deleteSharedDevice(transaction, sharedDeviceId);
  },
});
