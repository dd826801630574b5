import { z } from 'zod';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';

/** The type of record that a notification opens. `refId` is that record's id. */
const refTypeSchema = z.enum([
  'autoTopUp',
  'card',
  'chore',
  'choreOffer',
  'device',
  'family',
  'forecast',
  'goal',
  'kid',
  'ledger',
  'member',
  'milestones',
  'payday',
  'purchase',
  'recap',
  'sharedDevice',
  /** `refId` is the kid's id. */
  'repeatingCharges',
  'request',
  'transfer',
]);
export type RefType = z.infer<typeof refTypeSchema>;

const notificationSchema = z.object({
  id: z.string(),
  recipientId: z.string(),
  title: z.string(),
  body: z.string(),
  refType: refTypeSchema,
  refId: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationsCollection = defineCollection('notifications', notificationSchema);
