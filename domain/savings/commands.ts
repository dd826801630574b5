import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { createAmountSchema } from '../input/amount';
import { percentSchema } from '../input/percent';
import { idSchema } from '../input/text';

export const matchCapSchema = createAmountSchema(0);

export const savingsCommands = {
  setSavings: {
    input: z.object({
      kidId: idSchema,
      interestPercent: percentSchema,
      matchPercent: percentSchema,
      roundUps: z.boolean(),
      matchCapCents: matchCapSchema.nullable().default(null),
    }),
  },
  /** Returns a reached gift goal's money to the family balance, for a parent to donate. */
  confirmGift: { input: z.object({ kidId: idSchema, goalId: idSchema }) },
} satisfies CommandContracts;
