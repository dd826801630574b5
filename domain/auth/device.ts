import { z } from 'zod';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import { roleSchema } from './session';

/** One sign-in. ID tokens outlive revocation, so rules and functions check this document exists. */
const deviceSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  role: roleSchema,
  name: z.string(),
  /** False for an unverified second parent. Stored here because the rules already read this document. */
  hasFamilyAccess: z.boolean(),
  /** Set for a session on a shared device, which lasts only until that device locks. */
  sharedDeviceId: z.string().optional(),
  createdAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const devicesCollection = defineCollection('devices', deviceSchema);
