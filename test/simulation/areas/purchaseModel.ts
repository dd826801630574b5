import fc from 'fast-check';
import { getMonday } from '../../backend/support/referenceCalendar';
import { amountArbitrary, indexArbitrary } from '../harness/choices';
import { sumBy } from '../harness/invariants';

/**
 * `block` names the block that applies to the merchant's category or channel. `brand` is set on a
 * variant of another merchant's descriptor.
 */
export const merchantArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      { merchant: 'Deli', mcc: '5812' },
      { merchant: 'Kiosk', mcc: '0001' },
      { merchant: 'SQ *KIOSK #0042', mcc: '0001', brand: 'Kiosk' },
    ),
  },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      { merchant: 'Arcade', mcc: '7994', block: 'gaming' },
      { merchant: 'Burgers', mcc: '5814', block: 'fast_food' },
      { merchant: 'Web books', mcc: '5942', channel: 'online', block: 'online' },
      { merchant: 'Cash machine', mcc: '6011', channel: 'atm', block: 'atm' },
      { merchant: 'Casino', mcc: '7995', block: 'gambling' },
    ),
  },
);

export function getBrand({ brand, merchant }) {
  return brand ?? merchant;
}

/** Creates the purchase at the issuer. `day` stays null until the product first hears of it. */
export function createPurchase({ backend: { issuer }, model }, card, merchant) {
  const purchase = {
    ...merchant,
    id: issuer.purchases.createPurchase(issuer.getCard(card.id), merchant),
    card,
    kid: card.kid,
    day: null,
    heldCents: 0,
    clearedCents: 0,
    refundedCents: 0,
    coveredCents: 0,
    isHoldClosed: false,
    needsAttention: false,
  };
  model.purchases.push(purchase);
  return purchase;
}

export const ATTEMPT_CHOICES = {
  kidIndex: indexArbitrary,
  amount: amountArbitrary,
  merchant: merchantArbitrary,
  hasDescriptor: fc.boolean(),
};

/** A purchase that the kid only describes, as if on an activated card. */
export function buildAttempt(kid, { merchant, hasDescriptor }) {
  const { block, channel } = merchant;
  const merchantFields = hasDescriptor ? merchant : { block, channel };
  return {
    ...merchantFields,
    kid,
    card: { kid, isActivated: true },
    heldCents: 0,
    clearedCents: 0,
  };
}

export function buildAttemptInput({ kid, block, channel, merchant }, amountCents) {
  const category = block && block !== 'online' ? block : 'other';
  return { kidId: kid.id, amountCents, category, channel, merchant };
}

export function getChargedCents(purchase) {
  return purchase.heldCents + purchase.clearedCents;
}

/** What counts toward each of the kid's limits on `day`, recounted from all their purchases. */
export function getLimitUsage(model, kid, day) {
  const purchases = model.purchases.filter((purchase) => purchase.kid === kid && purchase.day);
  const sumCharges = (isCounted) => sumBy(purchases.filter(isCounted), getChargedCents);
  return {
    perTxnCents: 0,
    dailyCents: sumCharges((purchase) => purchase.day === day),
    weeklyCents: sumCharges((purchase) => getMonday(purchase.day) === getMonday(day)),
  };
}

function releaseHold(purchase, amountCents) {
  const releasedCents = Math.min(amountCents, purchase.heldCents);
  purchase.heldCents -= releasedCents;
  purchase.kid.spendCents += releasedCents;
}

function closeHold(purchase) {
  releaseHold(purchase, purchase.heldCents);
  purchase.isHoldClosed = true;
}

function applyClearing(model, purchase, { amountCents, isFinal }) {
  const { kid } = purchase;
  if (isFinal) closeHold(purchase);
  else releaseHold(purchase, amountCents);

  const shortfallCents = Math.max(0, amountCents - kid.spendCents);
  model.payKid(kid, shortfallCents);
  purchase.coveredCents += shortfallCents;
  purchase.clearedCents += amountCents;
  kid.spendCents -= amountCents;
}

function applyRefund(model, purchase, { amountCents }) {
  const { kid } = purchase;
  const repaidCents = Math.min(amountCents, purchase.coveredCents);
  purchase.coveredCents -= repaidCents;
  purchase.refundedCents += amountCents;
  kid.spendCents += amountCents;
  model.payKid(kid, kid.isActive ? -repaidCents : -amountCents);
}

export function applyPurchaseEvent(model, purchase, event) {
  const previousFamilyCents = model.familyCents;
  const wasHoldClosed = purchase.isHoldClosed;
  purchase.day ??= model.today;
  if (event.type === 'purchase_cleared') applyClearing(model, purchase, event);
  else if (event.type === 'purchase_refunded') applyRefund(model, purchase, event);
  else if (event.type === 'purchase_reversed') releaseHold(purchase, event.amountCents);
  else if (event.type !== 'dispute_closed') closeHold(purchase);
  model.runHooks('onPurchaseEvent', { purchase, event, previousFamilyCents, wasHoldClosed });
}
