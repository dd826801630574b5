import type { Cents } from '../money/cents';
import type { SpendingState } from './decision';
import type { Decline } from './decline';
import { type Block, type LimitField, PERMANENT_BLOCKS } from './limits';
import { getSpentThisWeek, getSpentToday } from './spendingTotals';

export type DeclineFix =
  | { type: 'send_money'; amountCents: Cents }
  | { type: 'raise_limit'; field: LimitField; limitCents: Cents }
  | { type: 'remove_block'; block: Block }
  | { type: 'unlock' };

function getLimitFix(
  field: LimitField,
  limitCents: Cents,
  state: SpendingState,
): DeclineFix | null {
  const currentLimitCents = state.limits[field];
  if (currentLimitCents === null || currentLimitCents >= limitCents) return null;
  return { type: 'raise_limit', field, limitCents };
}

function getBlockFix(block: Block | undefined, { limits }: SpendingState): DeclineFix | null {
  if (!block || PERMANENT_BLOCKS.includes(block)) return null;
  return limits.blockedCategories.includes(block) ? { type: 'remove_block', block } : null;
}

/** Returns the smallest change that removes the cause of `decline`, or null if none applies now. */
export function getDeclineFix(decline: Decline, state: SpendingState): DeclineFix | null {
  const { attemptedCents } = decline;
  const { kid, today } = state;
  switch (decline.reason) {
    case 'card_inactive':
      return null;
    case 'blocked_merchant':
      // The decline is the block's purpose, and a blocked subscription retries for weeks.
      return null;
    case 'card_locked':
      return { type: 'unlock' };
    case 'blocked_category':
      return getBlockFix(decline.block, state);
    case 'insufficient_balance':
      return { type: 'send_money', amountCents: decline.excessCents };
    case 'per_purchase_limit':
      return getLimitFix('perTxnCents', attemptedCents, state);
    case 'daily_limit':
      return getLimitFix(
        'dailyCents',
        getSpentToday(kid.spentCentsByDay, today) + attemptedCents,
        state,
      );
    case 'weekly_limit':
      return getLimitFix(
        'weeklyCents',
        getSpentThisWeek(kid.spentCentsByDay, today) + attemptedCents,
        state,
      );
  }
}
