import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { defineCollection } from '../data/collection';
import { addressSchema } from '../input/address';

export const MIN_PARENT_AGE = 18;

/** The identity fields and `kycStatus` are null until the parent submits the onboarding form. */
const parentSchema = z.object({
  id: z.string(),
  authUserId: z.string(),
  familyId: z.string(),
  /** False for the second parent, who cannot read `ownerParentId` until verified. */
  isOwner: z.boolean(),
  email: z.string(),
  /** A confirmed mobile number in E.164. */
  phone: z.string().nullable(),
  legalName: z.string().nullable(),
  dob: daySchema.nullable(),
  address: addressSchema.nullable(),
  kycStatus: z.enum(['pending', 'verified', 'rejected']).nullable(),
  issuerCardholderRef: z.string().nullable(),
});
export type Parent = z.infer<typeof parentSchema>;

export const parentsCollection = defineCollection('parents', parentSchema);

export const IDENTITY_REJECTED_MESSAGE = 'We could not verify you; contact support';

/** The owner has access from sign-up, when the family is still empty. */
export function hasFamilyAccess({ isOwner, kycStatus }: Parent): boolean {
  return isOwner || kycStatus === 'verified';
}

export function getFirstName({ legalName }: Parent): string {
  return legalName?.split(' ')[0] ?? 'Parent';
}
