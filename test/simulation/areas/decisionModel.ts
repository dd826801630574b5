import { getCardState } from './cards';
import { LIMIT_FIELDS_BY_REASON } from './declines';
import { getBrand, getChargedCents, getLimitUsage } from './purchaseModel';

/** Lists `[declineReason, largestAllowedCents]` in the order in which the rules apply. */
function listCaps(model, purchase) {
  const { kid } = purchase;
  const usage = {
    ...getLimitUsage(model, kid, purchase.day ?? model.today),
    perTxnCents: getChargedCents(purchase),
  };
  return [
    ['insufficient_balance', kid.spendCents],
    ...Object.entries(LIMIT_FIELDS_BY_REASON).map(([reason, field]) => [
      reason,
      (kid.limits[field] ?? Infinity) - usage[field],
    ]),
  ];
}

export function getTightestCapCents(model, purchase) {
  return Math.min(...listCaps(model, purchase).map(([, capCents]) => capCents));
}

export function isCategoryBlocked({ kid, block }) {
  return block === 'gambling' || kid.blocks.includes(block);
}

export function isBrandBlocked(purchase) {
  return purchase.kid.blockedBrands.has(getBrand(purchase));
}

/** Ignores the card's state and passes. */
export function listDeclineReasons(model, purchase, amountCents) {
  const exceededCaps = listCaps(model, purchase).filter(([, capCents]) => amountCents > capCents);
  return [
    ...(isCategoryBlocked(purchase) ? ['blocked_category'] : []),
    ...(isBrandBlocked(purchase) ? ['blocked_merchant'] : []),
    ...exceededCaps.map(([reason]) => reason),
  ];
}

export function isPassAvailable(model, pass, purchase = null) {
  return model.clock.nowMs < pass.expiresAtMs && [null, purchase].includes(pass.purchase);
}

function coversPurchase(pass, purchase, amountCents) {
  if (pass.kid !== purchase.kid) return false;
  if (getChargedCents(purchase) + amountCents > pass.ceilingCents) return false;
  if (pass.brand && pass.brand !== getBrand(purchase)) return false;
  if (isBrandBlocked(purchase) && !pass.waivesBrandBlock) return false;
  return pass.block ? pass.block === purchase.block : !isCategoryBlocked(purchase);
}

export function findPass(model, purchase, amountCents) {
  const passes = model.passes
    .filter((pass) => isPassAvailable(model, pass, purchase))
    .filter((pass) => coversPurchase(pass, purchase, amountCents))
    .sort((first, second) => first.ceilingCents - second.ceilingCents);
  return passes.find((pass) => pass.purchase === purchase) ?? passes[0];
}

/** Returns `{ outcome }`, with `pass` when the approval consumes one. */
export function getExpectedDecision(model, purchase, amountCents) {
  const cardState = getCardState(purchase.card);
  if (purchase.isHoldClosed) return { outcome: 'hold_closed' };
  if (cardState === 'locked') return { outcome: 'card_locked' };
  if (cardState !== 'active') return { outcome: 'card_inactive' };

  const [reason] = listDeclineReasons(model, purchase, amountCents);
  if (!reason) return { outcome: 'approved' };
  const pass = findPass(model, purchase, amountCents);
  if (!pass) return { outcome: reason };
  if (amountCents > purchase.kid.spendCents) return { outcome: 'insufficient_balance' };
  return { outcome: 'approved', pass };
}
