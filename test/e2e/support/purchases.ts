import { sandbox } from './testStack';

interface PurchaseOptions {
  merchant?: string;
  mcc?: string;
  channel?: 'in_person' | 'online' | 'atm';
}

/** Requests an authorization on the kid's card, by default at a restaurant named Corner Deli. */
export function attemptPurchase(
  { familyId, kidId }: { familyId: string; kidId: string },
  amountCents: number,
  options: PurchaseOptions = {},
) {
  return sandbox.post('/card/purchase', {
    familyId,
    kidId,
    amountCents,
    merchant: 'Corner Deli',
    mcc: '5812',
    ...options,
  });
}
