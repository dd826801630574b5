import { z } from 'zod';
import { type Instant, instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';

export const INVITATION_LIFETIME_DAYS = 7;
export const MAX_PARENT_COUNT = 2;

/** An offer to join as the second parent. A family has at most one. */
export const invitationSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  email: z.string(),
  /** The next three are copies, because the invitee cannot read the family. */
  familyName: z.string(),
  inviterName: z.string(),
  inviterEmail: z.string(),
  expiresAt: instantSchema,
  /** Later than `expiresAt`, so the owner can see that it expired and send it again. */
  deleteAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationsCollection = defineCollection('invitations', invitationSchema);

export function isInvitationOpen({ expiresAt }: Invitation, now: Instant): boolean {
  return now < expiresAt;
}
