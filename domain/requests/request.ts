import { z } from 'zod';
import { addDays, type Day, daySchema } from '../calendar/days';
import { getStartOfDay, instantSchema } from '../calendar/timeZones';
import { categorySchema } from '../cards/categories';
import { passTermsSchema } from '../cards/limits';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { centsSchema } from '../money/cents';

export const MAX_OPEN_REQUEST_COUNT = 3;
/** A pending request can be answered through this many days after its `day`. */
const REQUEST_LIFETIME_DAYS = 7;

const kidRequestSchema = z.object({
  id: z.string(),
  kidId: z.string(),
  /** The amount to send, or the price that the pass is for. */
  amountCents: centsSchema,
  /** Null, as is `category`, in a request for money. */
  passTerms: passTermsSchema.nullable(),
  category: categorySchema.nullable(),
  note: z.string(),
  /** Expiry is not stored. See `isRequestOpen`. */
  status: z.enum(['pending', 'approved', 'denied', 'cancelled']),
  /** The parent's optional reason for a denial. */
  reply: z.string(),
  day: daySchema,
  createdAt: instantSchema,
});
export type KidRequest = z.infer<typeof kidRequestSchema>;

export const requestsCollection = defineCollection('requests', kidRequestSchema);

function getOldestOpenDay(today: Day): Day {
  return addDays(today, -REQUEST_LIFETIME_DAYS);
}

/** Whether `request` is pending and has not expired. */
export function isRequestOpen(request: KidRequest, today: Day): boolean {
  return request.status === 'pending' && request.day >= getOldestOpenDay(today);
}

/** The open requests of all kids, newest first. For parents only. */
export function buildOpenRequestsQuery(today: Day, timeZone: string): CollectionQuery<KidRequest> {
  return {
    collection: requestsCollection,
    where: [
      ['status', '==', 'pending'],
      ['createdAt', '>=', getStartOfDay(getOldestOpenDay(today), timeZone)],
    ],
    orderBy: ['createdAt', 'desc'],
  };
}

/** A superset of the kid's open requests, which does not depend on the day and can be prefetched. */
export function buildLatestPendingRequestsQuery(kidId: string): CollectionQuery<KidRequest> {
  return {
    collection: requestsCollection,
    where: [
      ['kidId', '==', kidId],
      ['status', '==', 'pending'],
    ],
    orderBy: ['day', 'desc'],
    limit: MAX_OPEN_REQUEST_COUNT,
  };
}
