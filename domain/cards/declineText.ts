import { formatCents } from '../money/cents';
import type { Decline } from './decline';
import { type Block, PERMANENT_BLOCKS } from './limits';

export interface DeclineText {
  /** Why the purchase was declined, in words that suit a kid and a parent. */
  explanation: string;
  /** What the kid can do about it. */
  remedy: string;
}

export const BLOCK_NAMES: Record<Block, string> = {
  gambling: 'gambling',
  adult: 'adults-only places',
  atm: 'getting cash',
  online: 'online shopping',
  gaming: 'games',
  fast_food: 'fast food',
};

function describeBlock(block: Block | undefined): DeclineText {
  const isPermanent = block !== undefined && PERMANENT_BLOCKS.includes(block);
  return {
    explanation: `The card is blocked for ${block ? BLOCK_NAMES[block] : 'this kind of shop'}`,
    remedy: isPermanent ? 'The card never works there' : 'Ask a parent to allow it',
  };
}

export function describeDecline({ reason, excessCents, block }: Decline): DeclineText {
  const excess = formatCents(excessCents);
  switch (reason) {
    case 'card_locked':
      return { explanation: 'The card is locked', remedy: 'Ask a parent to unlock it' };
    case 'card_inactive':
      return { explanation: 'That card is not active', remedy: 'Use a card that is active' };
    case 'blocked_category':
      return describeBlock(block);
    case 'insufficient_balance':
      return {
        explanation: `Not enough money: ${excess} short`,
        remedy: `Move ${excess} from your vault, or ask a parent`,
      };
    case 'per_purchase_limit':
      return {
        explanation: `${excess} over the limit for one purchase`,
        remedy: 'Pick something cheaper, or ask a parent',
      };
    case 'daily_limit':
      return {
        explanation: `${excess} over the daily limit`,
        remedy: 'The limit starts over at midnight. Or ask a parent',
      };
    case 'weekly_limit':
      return {
        explanation: `${excess} over the weekly limit`,
        remedy: 'The limit starts over on Monday. Or ask a parent',
      };
  }
}
