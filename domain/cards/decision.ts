import type { Day } from '../calendar/days';
import type { Instant } from '../calendar/timeZones';
import type { Kid } from '../family/kid';
import type { Cents } from '../money/cents';
import type { Decline, DeclineReason } from './decline';
import {
  type Block,
  isMerchantBlocked,
  isOptionalBlock,
  type Limits,
  type Pass,
  type PassTerms,
  PERMANENT_BLOCKS,
} from './limits';
import { applyPass, listMatchingPasses } from './pass';
import type { PurchaseAttempt } from './purchaseAttempt';
import { getSpentThisWeek, getSpentToday } from './spendingTotals';

export interface SpendingState {
  kid: Pick<Kid, 'spendCents' | 'vaultCents' | 'spentCentsByDay'>;
  limits: Limits;
  today: Day;
  now: Instant;
}

/** `pass` is set only when the approval depends on it. */
export type CardDecision = { approved: true; pass?: Pass } | { approved: false; decline: Decline };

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

/** Lists permanent blocks first. */
function listMatchingBlocks({ category, channel }: PurchaseAttempt, limits: Limits): Block[] {
  const blocks = [...PERMANENT_BLOCKS, ...limits.blockedCategories];
  return blocks.filter((block) => block === category || block === channel);
}

function findDecline(attempt: PurchaseAttempt, state: SpendingState): Decline | undefined {
  const amounts = { attemptedCents: attempt.amountCents, excessCents: 0 };
  if (attempt.cardState === 'locked') return { ...amounts, reason: 'card_locked' };
  if (attempt.cardState !== 'active') return { ...amounts, reason: 'card_inactive' };

  const [block] = listMatchingBlocks(attempt, state.limits);
  if (block) return { ...amounts, reason: 'blocked_category', block };
  if (isMerchantBlocked(state.limits, attempt.merchant)) {
    return { ...amounts, reason: 'blocked_merchant' };
  }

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
  if (!decline) return { approved: true };

  for (const pass of listMatchingPasses(attempt, state.limits, state.now)) {
    const declineWithPass = findDecline(attempt, {
      ...state,
      limits: applyPass(state.limits, pass),
    });
    if (!declineWithPass) return { approved: true, pass };
    // Reports the balance, which is the remaining cause, instead of a block that the pass waives.
    if (declineWithPass.reason === 'insufficient_balance') {
      return { approved: false, decline: declineWithPass };
    }
  }
  return { approved: false, decline };
}

/** Returns the narrowest pass for `attempt`, or null when no pass can approve it. */
export function getPassTerms(attempt: PurchaseAttempt, limits: Limits): PassTerms | null {
  const waivedBlocks = listMatchingBlocks(attempt, limits);
  if (attempt.cardState !== 'active' || !waivedBlocks.every(isOptionalBlock)) return null;
  return {
    ceilingCents: attempt.amountCents,
    waivedBlocks,
    merchant: attempt.merchant ?? null,
    waivesMerchantBlock: isMerchantBlocked(limits, attempt.merchant),
  };
}

/** Returns the tightest cap, floored at zero: what the kid can spend in one purchase now. */
export function getTightestSpendingCap(state: SpendingState): SpendingCap {
  const tightestCap = listSpendingCaps(state).reduce((tightest, cap) =>
    cap.remainingCents < tightest.remainingCents ? cap : tightest,
  );
  return { ...tightestCap, remainingCents: Math.max(0, tightestCap.remainingCents) };
}
