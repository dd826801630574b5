import { z } from 'zod';
import { addDays, type Day, daySchema } from '../calendar/days';
import { addHours, getStartOfDay, type Instant, instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';

const DELIVERY_HOUR = 8;

/** Exists only while a parent has the recap turned on. The document id is the parent's id. */
const recapSubscriptionSchema = z.object({
  id: z.string(),
  byEmail: z.boolean(),
  /** The Monday of the earliest week that has not been delivered. */
  weekStart: daySchema,
  nextRunAt: instantSchema,
});
export type RecapSubscription = z.infer<typeof recapSubscriptionSchema>;

export const recapSubscriptionsCollection = defineCollection(
  'recapSubscriptions',
  recapSubscriptionSchema,
);

/** A week's recap is due on the following Monday morning. */
export function getDeliveryInstant(weekStart: Day, timeZone: string): Instant {
  return addHours(getStartOfDay(addDays(weekStart, 7), timeZone), DELIVERY_HOUR);
}
