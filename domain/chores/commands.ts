import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { MAX_KID_COUNT } from '../family/kid';
import { createAmountSchema } from '../input/amount';
import { typedDateSchema } from '../input/date';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../input/text';
import { choreRepeatSchema } from './chore';

export const MAX_OPEN_CHORES_PER_KID = 100;
export const MAX_APPROVAL_BATCH_SIZE = 50;

export const choreFieldsSchema = z.object({
  title: createTextSchema(60, 'Say what the chore is'),
  rewardCents: createAmountSchema(25, 10_000),
  dueDate: typedDateSchema,
  repeat: choreRepeatSchema,
});
export type ChoreFields = z.infer<typeof choreFieldsSchema>;

const choreIdSchema = z.object({ choreId: idSchema });

export const choreCommands = {
  createChore: { input: choreFieldsSchema.extend({ kidId: idSchema }), result: choreIdSchema },
  /** Creates a separate chore for each kid. */
  assignChore: {
    input: choreFieldsSchema.extend({
      kidIds: z.array(idSchema).min(1, 'Pick at least one kid').max(MAX_KID_COUNT),
    }),
  },
  updateChore: { input: choreFieldsSchema.extend({ seriesId: idSchema }) },
  setChorePaused: { input: z.object({ seriesId: idSchema, isPaused: z.boolean() }) },
  deleteChore: { input: z.object({ seriesId: idSchema }) },
  submitChore: {
    input: choreIdSchema.extend({
      note: createOptionalTextSchema(200).optional(),
      photoUrl: z.string().min(1).max(300).optional(),
    }),
  },
  /** A parent submits and approves in one step, for a kid with no device. */
  completeChore: { input: choreIdSchema },
  approveChore: { input: choreIdSchema },
  /** Pays every listed chore that is still submitted, or none if the balance cannot cover all. */
  approveChores: {
    input: z.object({
      choreIds: z
        .array(idSchema)
        .min(1)
        .max(MAX_APPROVAL_BATCH_SIZE, `Approve up to ${MAX_APPROVAL_BATCH_SIZE} chores at a time`),
    }),
  },
  rejectChore: {
    input: choreIdSchema.extend({ reason: createTextSchema(200, 'Say what still needs doing') }),
  },
} satisfies CommandContracts;
