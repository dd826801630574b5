import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { createAmountSchema } from '../input/amount';
import { pinSchema } from '../input/credentials';
import { idSchema } from '../input/text';
import { MAX_MONTHLY_CAP_CENTS } from './autoTopUp';
import { MAX_LOAD_CENTS, MIN_LOAD_CENTS } from './transfer';

const bankAccountIdSchema = z.object({ bankAccountId: idSchema });
const transferIdSchema = z.object({ transferId: idSchema });
const loadAmountSchema = createAmountSchema(MIN_LOAD_CENTS, MAX_LOAD_CENTS);

export const bankCommands = {
  startBankLink: {
    input: z.object({ returnUrl: z.url({ protocol: /^(pennyburrow|https?)$/ }).max(500) }),
    result: z.object({ url: z.string() }),
  },
  finishBankLink: {
    input: z.object({ publicToken: z.string().min(1).max(2000) }),
    result: bankAccountIdSchema,
  },
  setDefaultBankAccount: { input: bankAccountIdSchema },
  removeBankAccount: { input: bankAccountIdSchema },
  createLoad: {
    input: bankAccountIdSchema.extend({
      amountCents: loadAmountSchema,
      /** True for a load that covers a shortfall, whose amount does not become the usual one. */
      isOneOff: z.boolean().default(false),
    }),
    result: transferIdSchema,
  },
  cancelLoad: { input: transferIdSchema },
  /** Repeats a failed or returned load, at most once for that load. */
  retryLoad: { input: transferIdSchema, result: transferIdSchema },
  dismissFailedLoad: { input: transferIdSchema },
  withdraw: {
    input: bankAccountIdSchema.extend({ amountCents: createAmountSchema(), pin: pinSchema }),
    result: transferIdSchema,
  },
  /** Turns automatic top-up on, changes it, or resumes it after a pause. */
  setAutoTopUp: {
    input: bankAccountIdSchema.extend({
      monthlyCapCents: createAmountSchema(MIN_LOAD_CENTS, MAX_MONTHLY_CAP_CENTS),
      lowBalanceRule: z
        .object({
          thresholdCents: createAmountSchema(1, MAX_LOAD_CENTS),
          amountCents: loadAmountSchema,
        })
        .nullable(),
    }),
  },
  disableAutoTopUp: { input: z.object({}) },
} satisfies CommandContracts;
