import type { Cents } from '../money/cents';
import type { CardState } from './card';
import type { Category, Channel } from './categories';

export interface PurchaseAttempt {
  amountCents: Cents;
  category: Category;
  channel: Channel;
  cardState: CardState;
  /** The card descriptor, when the merchant is known. */
  merchant?: string;
  /** Set for a real authorization. */
  purchaseId?: string;
  /** For an incremental authorization, what the same purchase has already been charged. */
  chargedCents?: Cents;
}
