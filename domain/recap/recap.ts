import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { avatarColorSchema } from '../family/kid';
import { centsSchema } from '../money/cents';

const talkingPointSchema = z.object({
  /** The `kind` of the insight that it came from. Null when the week supported no insight. */
  insightKind: z.string().nullable(),
  title: z.string(),
  /** A question for the parent to ask the kid. */
  question: z.string(),
});
export type TalkingPoint = z.infer<typeof talkingPointSchema>;

const kidRecapSchema = z.object({
  kidId: z.string(),
  firstName: z.string(),
  avatarColor: avatarColorSchema,
  incomeCents: centsSchema,
  savedCents: centsSchema,
  spentCents: centsSchema,
  approvedChoreCount: z.int(),
  finishedChoreCount: z.int(),
  talkingPoint: talkingPointSchema,
});
export type KidRecap = z.infer<typeof kidRecapSchema>;

/** A snapshot, so that it still matches its e-mail after a late refund. The id is `weekStart`. */
const recapSchema = z.object({
  id: z.string(),
  weekStart: daySchema,
  kids: z.array(kidRecapSchema),
});
export type Recap = z.infer<typeof recapSchema>;

export const recapsCollection = defineCollection('recaps', recapSchema);

export const latestRecapQuery: CollectionQuery<Recap> = {
  collection: recapsCollection,
  orderBy: ['weekStart', 'desc'],
  limit: 1,
};
