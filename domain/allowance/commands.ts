import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { createAmountSchema } from '../input/amount';
import { typedDateSchema } from '../input/date';
import { percentSchema } from '../input/percent';
import { idSchema } from '../input/text';
import { frequencySchema } from './allowance';

const setAllowanceSchema = z
  .object({
    kidId: idSchema,
    amountCents: createAmountSchema(100, 50_000),
    frequency: frequencySchema,
    dayOfPeriod: z.int('Pick a payday').min(1).max(31),
    startDate: typedDateSchema,
    vaultPercent: percentSchema.default(0),
    enabled: z.boolean(),
  })
  .refine(({ frequency, dayOfPeriod }) => frequency === 'monthly' || dayOfPeriod <= 7, {
    path: ['dayOfPeriod'],
    error: 'Pick a day of the week',
  });

export const allowanceCommands = {
  setAllowance: { input: setAllowanceSchema },
  /** Pays a waiting, skipped or withheld payday now. */
  payPayday: { input: z.object({ paydayId: idSchema }) },
} satisfies CommandContracts;
