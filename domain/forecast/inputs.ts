import { z } from 'zod';
import { frequencySchema } from '../allowance/allowance';
import { paydayKindSchema } from '../allowance/payday';
import { daySchema } from '../calendar/days';
import { centsSchema } from '../money/cents';
import { savingsPlanSchema } from '../savings/plan';

/** Bounds the family document. The forecast omits any chore submitted beyond this count. */
export const MAX_FORECAST_CHORE_COUNT = 200;

/** An enabled allowance. `id` is the kid's id. */
const allowanceInputSchema = z.object({
  id: z.string(),
  amountCents: centsSchema,
  vaultPercent: z.int(),
  frequency: frequencySchema,
  dayOfPeriod: z.int(),
  startDate: daySchema,
  nextPayday: daySchema,
});
export type AllowanceInput = z.infer<typeof allowanceInputSchema>;

/** A vault that earns interest or a match. `id` is the kid's id. */
const vaultInputSchema = z.object({
  id: z.string(),
  plan: savingsPlanSchema,
  balanceCents: centsSchema,
  /** The net change on each day since the start of the earliest unpaid month. */
  changeCentsByDay: z.record(z.string(), centsSchema),
});
export type VaultInput = z.infer<typeof vaultInputSchema>;

const amountRecordSchema = z.object({ id: z.string(), amountCents: centsSchema });

/**
 * A projection of every record that the forecast depends on. Each commit keeps it current on the
 * family document, so neither Home nor the server reads anything else to compute the forecast.
 * The payday jobs also find a family's due allowances and waiting paydays here, without a query.
 */
export const forecastInputsSchema = z.object({
  allowances: z.array(allowanceInputSchema),
  vaults: z.array(vaultInputSchema),
  waitingPaydays: z.array(amountRecordSchema.extend({ kidId: z.string(), kind: paydayKindSchema })),
  submittedChores: z.array(amountRecordSchema),
  pendingLoads: z.array(
    amountRecordSchema.extend({ expectedAt: daySchema, isAutomatic: z.boolean() }),
  ),
});
export type ForecastInputs = z.infer<typeof forecastInputsSchema>;

export const EMPTY_FORECAST_INPUTS: ForecastInputs = {
  allowances: [],
  vaults: [],
  waitingPaydays: [],
  submittedChores: [],
  pendingLoads: [],
};
