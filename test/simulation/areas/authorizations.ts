import assert from 'node:assert/strict';
import fc from 'fast-check';
import { handleAuthorizationRequest } from '../../../functions/src/cards/authorization';
import { shiftDay } from '../../backend/support/referenceCalendar';
import {
  amountArbitrary,
  createChanceArbitrary,
  indexArbitrary,
  pickItem,
  pickKid,
  resolveAmount,
} from '../harness/choices';
import { getCardState, pickIssuedCard } from './cards';
import { LIMIT_FIELDS_BY_REASON, recordDecline } from './declines';
import { createPurchase, getChargedCents, getLimitUsage, merchantArbitrary } from './purchaseModel';
import { createIssuerEventAction } from './purchases';

const MAX_INCREMENT_AGE_DAYS = 5;

const limitArbitrary = fc.option(fc.nat(2500), { freq: 2 });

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

function getExpectedDecision(model, purchase, amountCents) {
  const cardState = getCardState(purchase.card);
  if (purchase.isHoldClosed) return 'hold_closed';
  if (cardState !== 'active') return cardState === 'locked' ? 'card_locked' : 'card_inactive';
  if (purchase.block === 'gambling' || purchase.kid.blocks.includes(purchase.block))
    return 'blocked_category';
  return (
    listCaps(model, purchase).find(([, capCents]) => amountCents > capCents)?.[0] ?? 'approved'
  );
}

function applyDecision(world, purchase, amountCents, { approved, reason = 'hold_closed' }) {
  const { model } = world;
  const actual = approved ? 'approved' : reason;
  const expected = getExpectedDecision(model, purchase, amountCents);
  assert.ok(
    actual === expected,
    `The card decision was ${actual}, but the limits and balances give ${expected}`,
  );
  world.incrementCount(`decision ${actual}`);

  purchase.day ??= model.today;
  if (approved) {
    purchase.heldCents += amountCents;
    purchase.kid.spendCents -= amountCents;
  } else if (!purchase.isHoldClosed) {
    recordDecline(model, purchase, reason, amountCents);
  }
}

/** The decision has a real-time deadline, which a conflict can exceed on a busy machine. */
async function requestDecision(runtime, signedRequest, remainingAttemptCount = 5) {
  const response = await handleAuthorizationRequest(runtime, signedRequest);
  if (response.body.reason !== 'unavailable' || remainingAttemptCount === 1) return response;
  return requestDecision(runtime, signedRequest, remainingAttemptCount - 1);
}

function planAuthorization(world, purchase, { amount, isResponseLost = false }) {
  const { model } = world;
  const { issuer } = world.backend;
  const tightestCapCents = Math.min(...listCaps(model, purchase).map(([, capCents]) => capCents));
  const amountCents = resolveAmount(amount, tightestCapCents);
  const request = issuer.purchases.requestAuthorization(purchase.id, amountCents);
  return {
    name: 'authorization',
    input: {
      purchaseId: purchase.id,
      kidId: purchase.kid.id,
      merchant: purchase.merchant,
      amountCents,
    },
    execute: (runtime) => requestDecision(runtime, issuer.signAuthorization(request)),
    apply(response) {
      applyDecision(world, purchase, amountCents, response.body);
      const { events } = issuer.purchases.completeAuthorization(
        request,
        isResponseLost ? null : response,
      );
      world.delayedActions.push(...events.map((event) => createIssuerEventAction(world, event)));
    },
  };
}

export const authorizationsArea = {
  createKidState: () => ({ limits: {}, blocks: ['atm'] }),
  operations: {
    authorizePurchase: {
      weight: 26,
      choices: {
        index: indexArbitrary,
        merchant: merchantArbitrary,
        amount: amountArbitrary,
        isResponseLost: createChanceArbitrary(8),
      },
      plan(world, choices) {
        const card = pickIssuedCard(world, choices.index);
        return (
          card && planAuthorization(world, createPurchase(world, card, choices.merchant), choices)
        );
      },
    },
    incrementAuthorization: {
      weight: 6,
      choices: { index: indexArbitrary, amount: amountArbitrary },
      plan(world, choices) {
        const oldestDay = shiftDay(world.model.today, -MAX_INCREMENT_AGE_DAYS);
        const recentPurchases = world.model.purchases.filter(({ day }) => day && day >= oldestDay);
        const purchase = pickItem(
          recentPurchases,
          choices.index,
          (candidate) => getChargedCents(candidate) > 0,
        );
        return purchase && planAuthorization(world, purchase, choices);
      },
    },
    setLimits: {
      weight: 5,
      choices: {
        kidIndex: indexArbitrary,
        limits: fc.record({
          perTxnCents: limitArbitrary,
          dailyCents: limitArbitrary,
          weeklyCents: limitArbitrary,
        }),
        blocks: fc.subarray(['atm', 'online', 'gaming', 'fast_food']),
      },
      plan(world, { kidIndex, limits, blocks }) {
        const kid = pickKid(world.model, kidIndex);
        const input = {
          kidId: kid.id,
          ...limits,
          blockedCategories: blocks,
          atmAllowed: !blocks.includes('atm'),
        };
        return world.createCommandAction('setLimits', input, {
          isAllowed: () => kid.isActive,
          apply: () => Object.assign(kid, { limits, blocks }),
        });
      },
    },
  },
};
