import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import { centsSchema } from '../money/cents';

export const frequencySchema = z.enum(
  ['weekly', 'biweekly', 'monthly'],
  'Pick how often it is paid',
);
export type Frequency = z.infer<typeof frequencySchema>;

/** The document id is the kid's id. */
const allowanceSchema = z.object({
  id: z.string(),
  kidId: z.string(),
  amountCents: centsSchema,
  frequency: frequencySchema,
  /** The ISO weekday, or the day of the month when `frequency` is monthly. */
  dayOfPeriod: z.int(),
  startDate: daySchema,
  /** Also applies to chore rewards, whether or not the allowance is enabled. */
  vaultPercent: z.int(),
  enabled: z.boolean(),
  /** The earliest payday that has no record yet. Null while disabled. */
  nextPayday: daySchema.nullable(),
  /** The start of `nextPayday` in the family's time zone. */
  nextRunAt: instantSchema.nullable(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

export const allowancesCollection = defineCollection('allowances', allowanceSchema);
