import assert from 'node:assert/strict';
import fc from 'fast-check';
import { handleAuthorizationRequest } from '../../../functions/src/cards/authorization';
import { shiftDay } from '../../backend/support/referenceCalendar';
import {
  amountArbitrary,
  createChanceArbitrary,
  createFixedAmount,
  indexArbitrary,
  pickItem,
  resolveAmount,
} from '../harness/choices';
import { pickIssuedCard } from './cards';
import { getExpectedDecision, getTightestCapCents, isPassAvailable } from './decisionModel';
import { recordDecline } from './declines';
import { createPurchase, getChargedCents, merchantArbitrary } from './purchaseModel';
import { createIssuerEventAction } from './purchases';

const MAX_INCREMENT_AGE_DAYS = 5;

function applyDecision(world, purchase, amountCents, { approved, reason = 'hold_closed' }) {
  const { model } = world;
  const actual = approved ? 'approved' : reason;
  const { outcome: expected, pass } = getExpectedDecision(model, purchase, amountCents);
  assert.ok(
    actual === expected,
    `The card decision was ${actual}, but the limits and balances give ${expected}`,
  );
  world.incrementCount(`decision ${actual}`);

  purchase.day ??= model.today;
  if (pass) {
    pass.purchase = purchase;
    world.incrementCount('approvals by pass');
  }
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

export function planAuthorization(world, purchase, { amount, isResponseLost = false }) {
  const { model } = world;
  const { issuer } = world.backend;
  const amountCents = resolveAmount(amount, getTightestCapCents(model, purchase));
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
    authorizeWithPass: {
      weight: 6,
      choices: { index: indexArbitrary, offsetCents: fc.constantFrom(-50, -1, 0, 0, 1) },
      plan(world, { index, offsetCents }) {
        const { model } = world;
        const pass = pickItem(model.passes, index, (candidate) =>
          isPassAvailable(model, candidate),
        );
        const card = pass && pickIssuedCard(world, index, pass.kid);
        if (!card) return null;
        const amount = createFixedAmount(Math.max(1, pass.ceilingCents + offsetCents));
        return planAuthorization(world, createPurchase(world, card, pass.requestedMerchant), {
          amount,
        });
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
  },
};
