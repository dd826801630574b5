import type { Allowance } from '../allowance/allowance';
import { listPaydaysBetween } from '../allowance/schedule';
import { addDays, type Day, listDays } from '../calendar/days';
import { type Cents, splitEarnings, sumCents } from '../money/cents';
import { listGiftShares, sumGiftShares } from '../savings/giving';
import type { Goal } from '../vault/goal';
import { decidePurchase, type SpendingState } from './decision';
import type { PurchaseAttempt } from './purchaseAttempt';

const HORIZON_DAYS = 92;
/** Every daily and weekly total has reset after this many days. */
const LIMIT_RESET_DAYS = 7;

export interface ExpectedDeposit {
  day: Day;
  amountCents: Cents;
}

/** Lists what each payday within the horizon adds to spend, after the vault and gift shares. */
export function listExpectedDeposits(
  allowance: Allowance,
  goals: readonly Goal[],
  today: Day,
): ExpectedDeposit[] {
  if (allowance.nextPayday === null) return [];
  const { spendCents } = splitEarnings(allowance.amountCents, allowance.vaultPercent);
  const givingCents = sumGiftShares(listGiftShares(goals, allowance));
  const paydays = listPaydaysBetween(allowance, allowance.nextPayday, addDays(today, HORIZON_DAYS));
  return paydays.map((day) => ({ day, amountCents: spendCents - givingCents }));
}

/**
 * Returns the first day after today on which `attempt` would be approved if the kid spent nothing
 * until then, or null if there is none. Passes are ignored, because they expire within a day.
 */
export function findApprovalDay(
  attempt: PurchaseAttempt,
  state: SpendingState,
  deposits: readonly ExpectedDeposit[],
): Day | null {
  function isApprovedOn(day: Day): boolean {
    const receivedDeposits = deposits.filter((deposit) => deposit.day <= day);
    const depositedCents = sumCents(receivedDeposits.map(({ amountCents }) => amountCents));
    return decidePurchase(attempt, {
      ...state,
      kid: { ...state.kid, spendCents: state.kid.spendCents + depositedCents },
      limits: { ...state.limits, passes: [] },
      today: day,
    }).approved;
  }

  const candidateDays = [
    ...listDays(state.today, addDays(state.today, LIMIT_RESET_DAYS)),
    ...deposits.map(({ day }) => day),
  ];
  return candidateDays.sort().find((day) => day > state.today && isApprovedOn(day)) ?? null;
}
