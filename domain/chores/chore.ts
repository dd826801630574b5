import { z } from 'zod';
import { type Day, daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { centsSchema } from '../money/cents';

export const choreRepeatSchema = z.enum(
  ['none', 'daily', 'weekly', 'weekdays'],
  'Pick how often it repeats',
);
export type ChoreRepeat = z.infer<typeof choreRepeatSchema>;

/** One instance of a series. Its id is `getChoreId(seriesId, dueDate)`. */
const choreSchema = z.object({
  id: z.string(),
  seriesId: z.string(),
  kidId: z.string(),
  title: z.string(),
  rewardCents: centsSchema,
  repeat: choreRepeatSchema,
  weekdays: z.array(z.int()),
  /** True when the kid claimed it from a series that is open to every kid. */
  isClaimed: z.boolean(),
  status: z.enum(['open', 'submitted', 'approved', 'rejected', 'expired']),
  dueDate: daySchema,
  /** The first and last day on which it can be submitted. A rejection extends the last. */
  firstDay: daySchema,
  lastDay: daySchema,
  /** The end of `lastDay` while the status is open or rejected; otherwise null. */
  expiresAt: instantSchema.nullable(),
  note: z.string().nullable(),
  /** Names a file in the submitting device's own storage. Photos are never uploaded. */
  photoUrl: z.string().nullable(),
  rejectReason: z.string().nullable(),
  submittedAt: instantSchema.nullable(),
  /** When the server next tries to approve it. Null unless submitted and eligible. */
  autoApproveAt: instantSchema.nullable(),
  /** True once an automatic approval has found the family balance short. */
  isWaitingForFunds: z.boolean(),
  /** When `status` last changed. */
  updatedAt: instantSchema,
});
export type Chore = z.infer<typeof choreSchema>;
export type ChoreStatus = Chore['status'];

export const choresCollection = defineCollection('chores', choreSchema);

export function getChoreId(seriesId: string, dueDate: string): string {
  return `${seriesId}_${dueDate}`;
}

/** The inverse of `getChoreId`. Null when `choreId` does not have that form. */
export function parseChoreId(choreId: string): { seriesId: string; dueDate: Day } | null {
  const [, seriesId, dueDate] = /^(.+)_(\d{4}-\d{2}-\d{2})$/.exec(choreId) ?? [];
  return seriesId && dueDate ? { seriesId, dueDate } : null;
}

export function buildKidChoresQuery(
  kidId: string,
  statuses: readonly ChoreStatus[],
): CollectionQuery<Chore> {
  return {
    collection: choresCollection,
    where: [
      ['kidId', '==', kidId],
      ['status', 'in', statuses],
    ],
  };
}
