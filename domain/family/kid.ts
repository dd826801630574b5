import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { choreSettingsSchema, DEFAULT_CHORE_SETTINGS } from '../chores/settings';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { addressSchema } from '../input/address';
import { centsSchema } from '../money/cents';
import { savingsPlanSchema } from '../savings/plan';

export const MAX_KID_COUNT = 5;
export const KID_LIMIT_MESSAGE = `Families can have up to ${MAX_KID_COUNT} kids`;
export const MIN_KID_AGE = 6;
export const MAX_KID_AGE = 17;
/** Below this age, adding a kid needs parental consent and revealing a card needs a parent's PIN. */
export const TEEN_AGE = 13;
/** The sentinel that overwrites a removed kid's `dob`. */
export const ERASED_DOB = '1900-01-01';

export const avatarColorSchema = z.enum(
  ['pink', 'teal', 'amber', 'violet', 'blue', 'green'],
  'Pick a color',
);
export type AvatarColor = z.infer<typeof avatarColorSchema>;

const kidSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  /** A removed kid's document stays, because late clearings and refunds still refer to it. */
  status: z.enum(['active', 'removed']),
  firstName: z.string(),
  dob: daySchema,
  avatarColor: avatarColorSchema,
  shippingAddress: addressSchema.nullable(),
  /** A copy of the family's time zone, since a kid cannot read the family document. */
  timeZone: z.string(),
  /** A copy of the family's `parentNamesById`, for the same reason. Empty once the kid is removed. */
  parentNamesById: z.record(z.string(), z.string()),
  choreSettings: choreSettingsSchema.default(DEFAULT_CHORE_SETTINGS),
  milestonesEnabled: z.boolean().default(false),
  spendCents: centsSchema,
  vaultCents: centsSchema,
  savings: savingsPlanSchema,
  /** The start of `savings.nextPayday` in the family's time zone. */
  nextSavingsRunAt: instantSchema.nullable(),
  /** False until a gift goal first takes a share of the allowance. Until then, paydays read no goals. */
  mayHaveGiftShares: z.boolean().default(true),
  /** Running totals of recent card spending, holds included, keyed by day. */
  spentCentsByDay: z.record(z.string(), centsSchema),
  /** One lock covers all of the kid's cards. */
  cardLocked: z.boolean(),
  lessonsEnabled: z.boolean(),
  deviceLinked: z.boolean(),
  pairingExpiresAt: instantSchema.nullable(),
  consent: z.object({ parentId: z.string(), givenAt: instantSchema }).nullable(),
  createdAt: instantSchema,
});
export type Kid = z.infer<typeof kidSchema>;

export const kidsCollection = defineCollection('kids', kidSchema);

export const activeKidsQuery: CollectionQuery<Kid> = {
  collection: kidsCollection,
  where: [['status', '==', 'active']],
  orderBy: ['createdAt', 'asc'],
};
