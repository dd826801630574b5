import { type Cents, formatCents } from '../money/cents';
import type { Decline } from './decline';
import { type Block, PERMANENT_BLOCKS } from './limits';

export const BLOCK_NAMES: Record<Block, string> = {
  gambling: 'gambling',
  adult: 'adults-only places',
  atm: 'getting cash',
  online: 'online shopping',
  gaming: 'games',
  fast_food: 'fast food',
};

/** Why the purchase was declined, in words that suit a kid and a parent. */
export function describeDecline({ reason, excessCents, block }: Decline): string {
  const excess = formatCents(excessCents);
  switch (reason) {
    case 'card_locked':
      return 'The card is locked';
    case 'card_inactive':
      return 'That card is not active';
    case 'blocked_category':
      return `The card is blocked for ${block ? BLOCK_NAMES[block] : 'this kind of store'}`;
    case 'blocked_merchant':
      return 'The card is blocked at this store';
    case 'insufficient_balance':
      return `Not enough money: ${excess} short`;
    case 'per_purchase_limit':
      return `${excess} over the limit for one purchase`;
    case 'daily_limit':
      return `${excess} over the daily limit`;
    case 'weekly_limit':
      return `${excess} over the weekly limit`;
  }
}

/** What the kid can do about a decline. Suggests the vault only if `vaultCents` covers it. */
export function describeRemedy({ reason, excessCents, block }: Decline, vaultCents: Cents): string {
  switch (reason) {
    case 'card_locked':
      return 'Ask a parent to unlock it';
    case 'card_inactive':
      return 'Use a card that is active';
    case 'blocked_category':
      return block && PERMANENT_BLOCKS.includes(block)
        ? 'The card never works there'
        : 'Ask a parent to allow it';
    case 'blocked_merchant':
      return 'If you want to pay there, ask a parent';
    case 'insufficient_balance':
      return vaultCents >= excessCents
        ? `Move ${formatCents(excessCents)} from your vault, or ask a parent`
        : 'Save up for it, or ask a parent';
    case 'per_purchase_limit':
      return 'Pick something cheaper, or ask a parent';
    case 'daily_limit':
      return 'The limit starts over at midnight. Or ask a parent';
    case 'weekly_limit':
      return 'The limit starts over on Monday. Or ask a parent';
  }
}
