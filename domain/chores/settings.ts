import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { centsSchema } from '../money/cents';
import { awayPeriodSchema } from './awayPeriods';

/** Stored on the kid document, which chore commands and paydays already read. */
export const choreSettingsSchema = z.object({
  awayPeriods: z.array(awayPeriodSchema),
  /** Null while every chore needs a parent's approval. */
  autoApproval: z.object({ delayHours: z.int(), maxRewardCents: centsSchema }).nullable(),
  /** Null while the allowance is unconditional. Chores due before `startDay` are not counted. */
  allowanceCondition: z.object({ requiredPercent: z.int(), startDay: daySchema }).nullable(),
});
export type ChoreSettings = z.infer<typeof choreSettingsSchema>;
export type AutoApproval = NonNullable<ChoreSettings['autoApproval']>;
export type AllowanceCondition = NonNullable<ChoreSettings['allowanceCondition']>;

export const DEFAULT_CHORE_SETTINGS: ChoreSettings = {
  awayPeriods: [],
  autoApproval: null,
  allowanceCondition: null,
};
