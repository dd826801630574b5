import { getMonth } from '../../../domain/calendar/days';
import { kidsCollection } from '../../../domain/family/kid';
import type { Cents } from '../../../domain/money/cents';
import { addVaultMoves } from '../../../domain/savings/match';
import { DEFAULT_SAVINGS_PLAN, type SavingsPlan } from '../../../domain/savings/plan';
import type { FamilyTransaction } from '../core/FamilyTransaction';

/** The kid document must already be loaded. */
export function storeSavingsPlan(
  transaction: FamilyTransaction,
  kidId: string,
  plan: SavingsPlan,
): void {
  transaction.update(kidsCollection, kidId, {
    savings: plan,
    nextSavingsRunAt: plan.nextPayday === null ? null : transaction.getStartOfDay(plan.nextPayday),
  });
}

/** Counts the caller's own move toward the match. `changeCents` is negative for a move out. */
export async function recordVaultMove(
  transaction: FamilyTransaction,
  kidId: string,
  changeCents: Cents,
): Promise<void> {
  const { savings } = await transaction.require(kidsCollection, kidId);
  const moves =
    transaction.origin.session?.role === 'kid'
      ? { kidCents: changeCents, parentCents: 0 }
      : { kidCents: 0, parentCents: changeCents };
  storeSavingsPlan(transaction, kidId, addVaultMoves(savings, getMonth(transaction.today), moves));
}

export function endKidSavings(transaction: FamilyTransaction, kidId: string): void {
  storeSavingsPlan(transaction, kidId, DEFAULT_SAVINGS_PLAN);
}
