import type { Cents } from '../money/cents';
import { getChargedCents, type Purchase } from './purchase';

/** The amount that represents `purchase`: its net cost if it has one, else the amount involved. */
export function getPurchaseDisplayCents(purchase: Purchase): Cents {
  switch (purchase.status) {
    case 'pending':
    case 'cleared':
      return Math.max(0, getChargedCents(purchase) - purchase.refundedCents);
    case 'refunded':
      return purchase.refundedCents;
    case 'declined':
      return purchase.decline?.attemptedCents ?? purchase.authorizedCents;
    case 'reversed':
    case 'expired':
    case 'verified':
      return purchase.authorizedCents;
  }
}
