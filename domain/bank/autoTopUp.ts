import { z } from 'zod';
import { type Day, getMonth, monthSchema } from '../calendar/days';
import { type Cents, centsSchema } from '../money/cents';

export const MAX_MONTHLY_CAP_CENTS = 1_000_000;

const pauseReasonSchema = z.enum([
  'load_failed',
  'top_up_cancelled',
  'withdrawal',
  'account_unavailable',
]);
export type PauseReason = z.infer<typeof pauseReasonSchema>;

/** While it is on, it always loads ahead of a forecast shortfall. */
export const autoTopUpSchema = z.object({
  bankAccountId: z.string(),
  monthlyCapCents: centsSchema,
  /** Also loads `amountCents` when the balance plus pending loads is below `thresholdCents`. */
  lowBalanceRule: z.object({ thresholdCents: centsSchema, amountCents: centsSchema }).nullable(),
  /** Null while it is running. Only the owner clears it, by saving the settings again. */
  pauseReason: pauseReasonSchema.nullable(),
});
export type AutoTopUp = z.infer<typeof autoTopUpSchema>;

/** The total of the top-ups started in `month`, except those that never settled. */
export const topUpUsageSchema = z.object({ month: monthSchema, loadedCents: centsSchema });
type TopUpUsage = z.infer<typeof topUpUsageSchema>;

export interface TopUpState {
  autoTopUp: AutoTopUp | null;
  topUpUsage: TopUpUsage | null;
}

/** Returns null while automatic top-up is off or paused. */
export function getActiveTopUp({ autoTopUp }: TopUpState): AutoTopUp | null {
  return autoTopUp?.pauseReason === null ? autoTopUp : null;
}

/** Keeps a later month's usage, so that a westward time zone change cannot reset the cap. */
export function getTopUpUsage({ topUpUsage }: TopUpState, day: Day): TopUpUsage {
  const month = getMonth(day);
  return topUpUsage && topUpUsage.month >= month ? topUpUsage : { month, loadedCents: 0 };
}

/** Returns what top-ups can still load in the month of `day`: zero while off or paused. */
export function getRemainingCapCents(state: TopUpState, day: Day): Cents {
  const capCents = getActiveTopUp(state)?.monthlyCapCents ?? 0;
  return Math.max(0, capCents - getTopUpUsage(state, day).loadedCents);
}
