import type { Instant } from '../calendar/timeZones';
import type { Limits, Pass } from './limits';
import { isSameMerchant } from './merchantKey';
import type { PurchaseAttempt } from './purchaseAttempt';

export const PASS_LIFETIME_HOURS = 24;
export const MAX_PASS_COUNT = 10;

export function listUnexpiredPasses({ passes }: Limits, now: Instant): Pass[] {
  return passes.filter((pass) => pass.expiresAt > now);
}

/** Lists the passes that a new purchase can use. */
export function listAvailablePasses(limits: Limits, now: Instant): Pass[] {
  return listUnexpiredPasses(limits, now).filter((pass) => pass.purchaseId === null);
}

function matchesAttempt(pass: Pass, attempt: PurchaseAttempt): boolean {
  const { amountCents, chargedCents = 0, category, channel, merchant } = attempt;
  const isUnconsumed = pass.purchaseId === null || pass.purchaseId === attempt.purchaseId;
  const isWithinCeiling = chargedCents + amountCents <= pass.ceilingCents;
  const matchesMerchant =
    pass.merchant === null || (merchant !== undefined && isSameMerchant(pass.merchant, merchant));
  // A pass for a blocked category cannot be used to exceed a limit in another category.
  const matchesBlocks = pass.waivedBlocks.every((block) => block === category || block === channel);
  return isUnconsumed && isWithinCeiling && matchesMerchant && matchesBlocks;
}

/** Lists a pass that the purchase has already consumed first, then the rest by lowest ceiling. */
export function listMatchingPasses(attempt: PurchaseAttempt, limits: Limits, now: Instant): Pass[] {
  const passes = listUnexpiredPasses(limits, now)
    .filter((pass) => matchesAttempt(pass, attempt))
    .sort((first, second) => first.ceilingCents - second.ceilingCents);
  return [
    ...passes.filter((pass) => pass.purchaseId !== null),
    ...passes.filter((pass) => pass.purchaseId === null),
  ];
}

/** Returns `limits` without the restrictions that `pass` waives. */
export function applyPass(limits: Limits, pass: Pass): Limits {
  return {
    ...limits,
    perTxnCents: null,
    dailyCents: null,
    weeklyCents: null,
    blockedCategories: limits.blockedCategories.filter(
      (block) => !pass.waivedBlocks.some((waivedBlock) => waivedBlock === block),
    ),
    blockedMerchants: pass.waivesMerchantBlock ? [] : limits.blockedMerchants,
  };
}
