import { z } from 'zod';
import { idSchema } from '../input/text';

export const roleSchema = z.enum(['parent', 'kid']);
export type Role = z.infer<typeof roleSchema>;

const sessionFields = {
  /** The Firebase Auth uid, which is also the id of the parent or kid document. */
  memberId: idSchema,
  familyId: idSchema,
  deviceId: idSchema,
};

/** A signed-in member: the token's uid as `memberId`, plus its custom claims. */
export const sessionSchema = z.discriminatedUnion('role', [
  z.object({ ...sessionFields, role: z.literal('parent') }),
  z.object({ ...sessionFields, role: z.literal('kid'), kidId: idSchema }),
]);
export type Session = z.infer<typeof sessionSchema>;
