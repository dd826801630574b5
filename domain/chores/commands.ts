import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { MAX_KID_COUNT } from '../family/kid';
import { createAmountSchema } from '../input/amount';
import { typedDateSchema } from '../input/date';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../input/text';
import { awayRepeatSchema } from './awayPeriods';
import { choreRepeatSchema } from './chore';

export const MAX_OPEN_CHORES_PER_KID = 100;
export const MAX_CLAIMABLE_SERIES_COUNT = 30;
export const MAX_APPROVAL_BATCH_SIZE = 50;

export const choreFieldsSchema = z.object({
  title: createTextSchema(60, 'Say what the chore is'),
  rewardCents: createAmountSchema(25, 10_000),
  dueDate: typedDateSchema,
  repeat: choreRepeatSchema,
  /** ISO weekdays. Read only when `repeat` is "weekdays", where `dueDate` is the start date. */
  weekdays: z.array(z.int().min(1).max(7)).max(7).optional(),
});
export type ChoreFields = z.infer<typeof choreFieldsSchema>;

export const autoApprovalFieldsSchema = z.object({
  delayHours: z
    .int('Pick how long to wait')
    .min(1)
    .max(7 * 24),
  maxRewardCents: choreFieldsSchema.shape.rewardCents,
});

const choreIdSchema = z.object({ choreId: idSchema });
const kidIdsSchema = z.array(idSchema).min(1, 'Pick at least one kid').max(MAX_KID_COUNT);

export const choreCommands = {
  createChore: { input: choreFieldsSchema.extend({ kidId: idSchema }), result: choreIdSchema },
  /** Creates a separate chore for each kid or, when `kidIds` is null, one claimable chore. */
  assignChore: {
    input: choreFieldsSchema.extend({
      kidIds: kidIdsSchema.nullable(),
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
  claimChore: {
    input: z.object({ kidId: idSchema, seriesId: idSchema, dueDate: typedDateSchema }),
    result: choreIdSchema,
  },
  /** Makes a claimed chore claimable again. */
  releaseChore: { input: choreIdSchema },
  addAwayPeriod: {
    input: z.object({
      kidIds: kidIdsSchema,
      firstDay: typedDateSchema,
      lastDay: typedDateSchema,
      repeat: awayRepeatSchema,
    }),
  },
  removeAwayPeriod: { input: z.object({ kidId: idSchema, periodId: idSchema }) },
  /** A null `autoApproval` turns it off. */
  setAutoApproval: {
    input: z.object({ kidId: idSchema, autoApproval: autoApprovalFieldsSchema.nullable() }),
  },
  /** A null `requiredPercent` makes the allowance unconditional. */
  setAllowanceCondition: {
    input: z.object({ kidId: idSchema, requiredPercent: z.int().min(1).max(100).nullable() }),
  },
} satisfies CommandContracts;
