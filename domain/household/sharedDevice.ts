import { z } from 'zod';
import { roleSchema } from '../auth/session';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import type { Family } from '../family/family';
import { avatarColorSchema, type Kid } from '../family/kid';
import { idSchema } from '../input/text';

export const MAX_SHARED_DEVICE_COUNT = 10;

/** A phone or tablet on which each of `memberIds` signs in with their PIN alone. */
const sharedDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  memberIds: z.array(z.string()),
  createdByParentId: z.string(),
  createdAt: instantSchema,
});
export type SharedDevice = z.infer<typeof sharedDeviceSchema>;

export const sharedDevicesCollection = defineCollection('sharedDevices', sharedDeviceSchema);

export const sharedDevicesQuery: CollectionQuery<SharedDevice> = {
  collection: sharedDevicesCollection,
  orderBy: ['createdAt', 'asc'],
  limit: MAX_SHARED_DEVICE_COUNT,
};

/** Held by a locked device. It can list the device's members and submit a PIN, and nothing else. */
export const sharedDeviceCredentialSchema = z.object({
  familyId: idSchema,
  sharedDeviceId: idSchema,
  secret: z.string().regex(/^[0-9a-f]{64}$/),
});
export type SharedDeviceCredential = z.infer<typeof sharedDeviceCredentialSchema>;

/** What the avatar picker shows of a member. */
export const memberProfileSchema = z.object({
  id: z.string(),
  role: roleSchema,
  firstName: z.string(),
  avatarColor: avatarColorSchema.optional(),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

/** Lists `kids`, then the verified parents. */
export function listMemberProfiles(
  { parentNamesById }: Pick<Family, 'parentNamesById'>,
  kids: readonly Kid[],
): MemberProfile[] {
  const kidProfiles = kids.map(({ id, firstName, avatarColor }): MemberProfile => ({
    id,
    role: 'kid',
    firstName,
    avatarColor,
  }));
  const parentProfiles = Object.entries(parentNamesById)
    .map(([id, firstName]): MemberProfile => ({ id, role: 'parent', firstName }))
    .sort((first, second) => first.firstName.localeCompare(second.firstName));
  return [...kidProfiles, ...parentProfiles];
}

/** Only the owner decides where the owner's PIN signs in, because that PIN also authorizes withdrawals. */
export function canManageSharedDevice(
  { ownerParentId }: Pick<Family, 'ownerParentId'>,
  parentId: string,
  memberIds: readonly string[],
): boolean {
  return parentId === ownerParentId || !memberIds.includes(ownerParentId);
}
