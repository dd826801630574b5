import type { Day } from '../calendar/days';
import type { Kid } from '../family/kid';
import type { Cents } from '../money/cents';
import type { CardState } from './card';
import type { Category, Channel } from './categories';
import type { Decline, DeclineReason } from './decline';
import { type Block, type Limits, PERMANENT_BLOCKS } from './limits';
import { getSpentThisWeek, getSpentToday } from './spendingTotals';

export interface PurchaseAttempt {
  amountCents: Cents;
  category: Category;
  channel: Channel;
  cardState: CardState;
  /** For an incremental authorization, what the same purchase has already been charged. */
  chargedCents?: Cents;
}

export interface SpendingState {
  kid: Pick<Kid, 'spendCents' | 'spentCentsByDay'>;
  limits: Limits;
  today: Day;
}

export type CardDecision = { approved: true } | { approved: false; decline: Decline };

/** The largest purchase that the balance, or one limit, allows right now. */
export interface SpendingCap {
  reason: DeclineReason;
  /** Negative when spending already exceeds the limit. */
  remainingCents: Cents;
}

/** Lists the caps in the order in which they are checked. */
function listSpendingCaps(
  { kid, limits, today }: SpendingState,
  chargedCents: Cents = 0,
): SpendingCap[] {
  const caps: SpendingCap[] = [{ reason: 'insufficient_balance', remainingCents: kid.spendCents }];
  if (limits.perTxnCents !== null) {
    caps.push({ reason: 'per_purchase_limit', remainingCents: limits.perTxnCents - chargedCents });
  }
  if (limits.dailyCents !== null) {
    const remainingCents = limits.dailyCents - getSpentToday(kid.spentCentsByDay, today);
    caps.push({ reason: 'daily_limit', remainingCents });
  }
  if (limits.weeklyCents !== null) {
    const remainingCents = limits.weeklyCents - getSpentThisWeek(kid.spentCentsByDay, today);
    caps.push({ reason: 'weekly_limit', remainingCents });
  }
  return caps;
}

function findBlock({ category, channel }: PurchaseAttempt, limits: Limits): Block | undefined {
  const blocks = [...PERMANENT_BLOCKS, ...limits.blockedCategories];
  return blocks.find((block) => block === category || block === channel);
}

function findDecline(attempt: PurchaseAttempt, state: SpendingState): Decline | undefined {
  const amounts = { attemptedCents: attempt.amountCents, excessCents: 0 };
  if (attempt.cardState === 'locked') return { ...amounts, reason: 'card_locked' };
  if (attempt.cardState !== 'active') return { ...amounts, reason: 'card_inactive' };

  const block = findBlock(attempt, state.limits);
  if (block) return { ...amounts, reason: 'blocked_category', block };

  // A $0 card verification holds nothing, so no cap applies.
  if (attempt.amountCents === 0) return undefined;

  const exceededCap = listSpendingCaps(state, attempt.chargedCents).find(
    (cap) => attempt.amountCents > cap.remainingCents,
  );
  if (!exceededCap) return undefined;
  const excessCents = attempt.amountCents - exceededCap.remainingCents;
  return { ...amounts, reason: exceededCap.reason, excessCents };
}

/** The one card decision, used for real authorizations and for `checkPurchase`. */
export function decidePurchase(attempt: PurchaseAttempt, state: SpendingState): CardDecision {
  const decline = findDecline(attempt, state);
  return decline ? { approved: false, decline } : { approved: true };
}

/** Returns the tightest cap, floored at zero: what the kid can spend in one purchase now. */
export function getTightestSpendingCap(state: SpendingState): SpendingCap {
  const tightestCap = listSpendingCaps(state).reduce((tightest, cap) =>
    cap.remainingCents < tightest.remainingCents ? cap : tightest,
  );
  return { ...tightestCap, remainingCents: Math.max(0, tightestCap.remainingCents) };
}
