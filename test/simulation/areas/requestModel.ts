import { shiftDay } from '../../backend/support/referenceCalendar';
import { findPass, isBrandBlocked, isCategoryBlocked, listDeclineReasons } from './decisionModel';
import { getBrand } from './purchaseModel';

const MINUTE_MS = 60_000;
const PASS_LIFETIME_MS = 24 * 60 * MINUTE_MS;

export function isRequestOpen(model, { isPending, day }) {
  return isPending && shiftDay(day, 7) >= model.today;
}

/** Requests with equal keys are duplicates. */
function getRequestKey({ amountCents, terms }) {
  return JSON.stringify([
    amountCents,
    terms && [terms.block, terms.descriptor, terms.waivesBrandBlock],
  ]);
}

export function canAddRequest(model, request) {
  const openKeys = model.requests
    .filter((other) => other.kid === request.kid && isRequestOpen(model, other))
    .map(getRequestKey);
  return request.kid.isActive && openKeys.length < 3 && !openKeys.includes(getRequestKey(request));
}

export function addRequest(model, request, requestId) {
  model.requests.push({ ...request, id: requestId, day: model.today, isPending: true });
}

/** `attempt` is a merchant of `merchantArbitrary`, with `kid` and possibly without a descriptor. */
export function buildPassTerms(attempt) {
  return {
    block: isCategoryBlocked(attempt) ? attempt.block : null,
    descriptor: attempt.merchant,
    brand: getBrand(attempt),
    waivesBrandBlock: isBrandBlocked(attempt),
  };
}

export function canPassHelp(model, attempt, amountCents) {
  if (attempt.kid.isLocked || attempt.block === 'gambling') return false;
  if (findPass(model, attempt, amountCents)) return false;
  return listDeclineReasons(model, attempt, amountCents).some(
    (reason) => reason !== 'insufficient_balance',
  );
}

export function canApproveRequest(model, request) {
  if (!isRequestOpen(model, request)) return false;
  if (!request.terms) return request.amountCents <= model.familyCents;
  const unexpiredPasses = model.passes.filter(
    (pass) => pass.kid === request.kid && model.clock.nowMs < pass.expiresAtMs,
  );
  return unexpiredPasses.length < 10;
}

export function approveRequest(model, request) {
  const { id: requestId, kid, amountCents, terms, requestedMerchant } = request;
  request.isPending = false;
  if (!terms) return model.payKid(kid, amountCents);
  model.passes.push({
    ...terms,
    requestId,
    requestedMerchant,
    kid,
    ceilingCents: amountCents,
    expiresAtMs: model.clock.nowMs - (model.clock.nowMs % MINUTE_MS) + PASS_LIFETIME_MS,
    purchase: null,
  });
}
