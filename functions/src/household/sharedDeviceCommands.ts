import { devicesCollection } from '../../../domain/auth/device';
import type { Session } from '../../../domain/auth/session';
import { kidsCollection } from '../../../domain/family/kid';
import {
  canManageSharedDevice,
  MAX_SHARED_DEVICE_COUNT,
  sharedDevicesCollection,
  sharedDevicesQuery,
} from '../../../domain/household/sharedDevice';
import { notifyParentsUrgently } from '../alerts/notify';
import { requireActiveKid } from '../core/access';
import { defineCommand, defineCommandWithResponder } from '../core/command';
import { CommandError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';
import type { DocumentKey } from '../core/prefetch';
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
  for (const memberId of memberIds) {
    if (!transaction.family.parentIds.includes(memberId))
      await requireActiveKid(transaction, memberId);
  }
}

function listKidDocuments(memberIds: readonly string[]): DocumentKey[] {
  return memberIds.map((memberId) => [kidsCollection, memberId]);
}

export const shareDevice = defineCommandWithResponder('shareDevice', {
  roles: ['parent'],
  prefetch: ({ memberIds }) => [...listKidDocuments(memberIds), sharedDevicesQuery],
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
  prefetch: ({ sharedDeviceId, memberIds }) => [
    [sharedDevicesCollection, sharedDeviceId],
    buildSharedSessionsQuery(sharedDeviceId),
    ...listKidDocuments(memberIds),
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
