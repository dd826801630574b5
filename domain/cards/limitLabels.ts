import { CATEGORY_LABELS } from './categories';
import type { Block, LimitField } from './limits';

/** `title` heads a row, and `name` fits inside a sentence. */
export const LIMIT_LABELS: Record<LimitField, { title: string; name: string }> = {
  perTxnCents: { title: 'Each purchase', name: 'purchase limit' },
  dailyCents: { title: 'Each day', name: 'daily limit' },
  weeklyCents: { title: 'Each week', name: 'weekly limit' },
};

export const BLOCK_LABELS: Record<Block, string> = {
  atm: 'ATM',
  online: 'Online',
  gaming: CATEGORY_LABELS.gaming,
  fast_food: CATEGORY_LABELS.fast_food,
  gambling: CATEGORY_LABELS.gambling,
  adult: CATEGORY_LABELS.adult,
};
