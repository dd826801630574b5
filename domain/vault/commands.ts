import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { createAmountSchema } from '../input/amount';
import { percentSchema } from '../input/percent';
import { createTextSchema, idSchema } from '../input/text';
import { goalIconSchema } from './goal';

export const vaultCommands = {
  moveVault: {
    input: z.object({
      kidId: idSchema,
      direction: z.enum(['in', 'out']),
      amountCents: createAmountSchema(),
      goalId: idSchema.optional(),
    }),
  },
  /** Earmarks money that is already in the vault. */
  assignToGoal: {
    input: z.object({ kidId: idSchema, goalId: idSchema, amountCents: createAmountSchema() }),
  },
  saveGoal: {
    input: z.object({
      kidId: idSchema,
      goalId: idSchema.optional(),
      name: createTextSchema(60, 'Name your goal'),
      targetCents: createAmountSchema(),
      icon: goalIconSchema.optional(),
      isGift: z.boolean().optional(),
      allowancePercent: percentSchema.optional(),
    }),
    result: z.object({ goalId: z.string() }),
  },
  deleteGoal: { input: z.object({ kidId: idSchema, goalId: idSchema }) },
} satisfies CommandContracts;
