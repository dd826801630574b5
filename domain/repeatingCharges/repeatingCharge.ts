import { addDays, type Day, getLaterDay } from '../calendar/days';
import type { SpendingState } from '../cards/decision';
import { isMerchantBlocked } from '../cards/limits';
import { isSameMerchant } from '../cards/merchantKey';
import type { Purchase } from '../cards/purchase';
import { type Cents, sumCents } from '../money/cents';
import { detectRecurrences, type Recurrence } from './detection';
import { type MerchantHistory, upsertCharge } from './merchantHistory';

const WARNING_PERIOD_DAYS = 3;

interface MerchantRecurrence extends Recurrence {
  historyId: string;
  merchant: string;
  isBlocked: boolean;
}

export interface RepeatingCharge extends MerchantRecurrence {
  /** What spend lacks for this charge and those due before it. Zero before the warning period. */
  shortfallCents: Cents;
}

function getFirstWarningDay({ dueDay }: Recurrence): Day {
  return addDays(dueDay, -WARNING_PERIOD_DAYS);
}

/** Counts a pending purchase as a charge, because its hold has already debited spend. */
function listMerchantRecurrences(
  { id: historyId, merchant, charges }: MerchantHistory,
  pendingPurchases: readonly Purchase[],
  { limits, today }: SpendingState,
): MerchantRecurrence[] {
  const allCharges = pendingPurchases
    .filter((purchase) => isSameMerchant(purchase.merchant, merchant))
    .reduce(upsertCharge, charges);
  const isBlocked = isMerchantBlocked(limits, merchant);
  return detectRecurrences(allCharges, today).map((recurrence) => ({
    ...recurrence,
    historyId,
    merchant,
    isBlocked,
  }));
}

/** Lists one kid's repeating charges by due day. */
export function listRepeatingCharges(
  histories: readonly MerchantHistory[],
  pendingPurchases: readonly Purchase[],
  state: SpendingState,
): RepeatingCharge[] {
  const recurrences = histories
    .flatMap((history) => listMerchantRecurrences(history, pendingPurchases, state))
    .sort((first, second) => first.dueDay.localeCompare(second.dueDay));

  let remainingCents = state.kid.spendCents;
  return recurrences.map((recurrence) => {
    if (recurrence.isBlocked || state.today < getFirstWarningDay(recurrence)) {
      return { ...recurrence, shortfallCents: 0 };
    }
    remainingCents -= recurrence.amountCents;
    return { ...recurrence, shortfallCents: Math.max(0, -remainingCents) };
  });
}

export function isUncovered({ shortfallCents }: RepeatingCharge): boolean {
  return shortfallCents > 0;
}

/** Excludes blocked merchants. */
export function sumYearlyCents(charges: readonly RepeatingCharge[]): Cents {
  return sumCents(
    charges.filter(({ isBlocked }) => !isBlocked).map((charge) => charge.yearlyCents),
  );
}

/** Returns the first day on or after `fromDay` that is in a recurrence's warning period. */
export function findNextCheckDay(recurrences: readonly Recurrence[], fromDay: Day): Day | null {
  const checkDays = recurrences
    .filter(({ dueDay }) => dueDay >= fromDay)
    .map((recurrence) => getLaterDay(getFirstWarningDay(recurrence), fromDay));
  return checkDays.sort()[0] ?? null;
}
