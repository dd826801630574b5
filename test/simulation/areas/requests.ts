import {
  amountArbitrary,
  createFixedAmount,
  indexArbitrary,
  pickItem,
  pickKid,
} from '../harness/choices';
import { planAuthorization } from './authorizations';
import { pickIssuedCard } from './cards';
import { isPassAvailable } from './decisionModel';
import { familyArea } from './family';
import { limitsArea } from './limits';
import { planPurchaseCheck } from './purchaseChecks';
import { ATTEMPT_CHOICES, buildAttempt, buildAttemptInput, createPurchase } from './purchaseModel';
import {
  addRequest,
  approveRequest,
  buildPassTerms,
  canAddRequest,
  canApproveRequest,
  canPassHelp,
  isRequestOpen,
} from './requestModel';

function planPassRequest(world, choices) {
  const { model } = world;
  const { kidIndex, amount, merchant } = choices;
  const kid = pickKid(model, kidIndex);
  const amountCents = amount.cents;
  const attempt = buildAttempt(kid, choices);
  const buildRequest = () => ({
    kid,
    amountCents,
    terms: buildPassTerms(attempt),
    requestedMerchant: merchant,
  });
  return world.createCommandAction('requestPass', buildAttemptInput(attempt, amountCents), {
    member: kid.member,
    isAllowed: () =>
      canPassHelp(model, attempt, amountCents) && canAddRequest(model, buildRequest()),
    apply: ({ requestId }) => addRequest(model, buildRequest(), requestId),
  });
}

function planApproval(world, request) {
  return world.createCommandAction(
    'approveRequest',
    { requestId: request.id },
    {
      isAllowed: () => canApproveRequest(world.model, request),
      apply: () => approveRequest(world.model, request),
    },
  );
}

function planClosure(world, request, { name, member }) {
  return world.createCommandAction(
    name,
    { requestId: request.id },
    {
      member,
      isAllowed: () => isRequestOpen(world.model, request),
      apply: () => Object.assign(request, { isPending: false }),
    },
  );
}

/** Independent operations rarely complete these steps before the pass expires. */
function* grantAndUsePass(world, choices) {
  const { kidIndex, merchant, field } = choices;
  const amount = createFixedAmount(choices.amount.cents);
  const kid = pickKid(world.model, kidIndex);
  /** Funds the purchase first, so that the balance does not hide the limit or the pass. */
  function* checkFundedPurchase() {
    if (kid.spendCents < amount.cents)
      yield familyArea.operations.sendToKid.plan(world, { kidIndex, amount });
    yield planPurchaseCheck(world, { ...choices, amount, callerRole: 'kid' });
  }

  const limitCents = amount.cents - 1;
  yield limitsArea.operations.setSpendingLimit.plan(world, { kidIndex, field, limitCents });
  yield* checkFundedPurchase();
  yield planPassRequest(world, choices);
  const latestRequest = world.model.requests.at(-1);
  if (!latestRequest?.isPending) return;
  yield planApproval(world, latestRequest);

  const card = pickIssuedCard(world, kidIndex, kid);
  if (!card) return;
  // The second attempt shows whether the first consumed the pass.
  for (let attemptCount = 0; attemptCount < 2; attemptCount += 1) {
    yield* checkFundedPurchase();
    yield planAuthorization(world, createPurchase(world, card, merchant), { amount });
  }
}

function defineRequestOperation(weight, planAction) {
  return {
    weight,
    choices: { index: indexArbitrary },
    plan(world, { index }) {
      const { model } = world;
      const request = pickItem(model.requests, index, (candidate) =>
        isRequestOpen(model, candidate),
      );
      return request && planAction(world, request);
    },
  };
}

export const requestsArea = {
  createState: () => ({ requests: [], passes: [] }),
  onKidRemoved(model, kid) {
    for (const request of model.requests) if (request.kid === kid) request.isPending = false;
  },
  onPurchaseEvent(model, { purchase, event, wasHoldClosed }) {
    if (event.type !== 'purchase_declined' || wasHoldClosed || purchase.clearedCents > 0) return;
    for (const pass of model.passes) if (pass.purchase === purchase) pass.purchase = null;
  },
  operations: {
    requestMoney: {
      weight: 2,
      choices: { kidIndex: indexArbitrary, amount: amountArbitrary },
      plan(world, { kidIndex, amount }) {
        const kid = pickKid(world.model, kidIndex);
        const request = { kid, amountCents: amount.cents, terms: null };
        return world.createCommandAction(
          'requestMoney',
          { kidId: kid.id, amountCents: amount.cents },
          {
            member: kid.member,
            isAllowed: () => canAddRequest(world.model, request),
            apply: ({ requestId }) => addRequest(world.model, request, requestId),
          },
        );
      },
    },
    requestPass: { weight: 3, choices: ATTEMPT_CHOICES, plan: planPassRequest },
    grantAndUsePass: {
      weight: 4,
      choices: { ...ATTEMPT_CHOICES, field: limitsArea.operations.setSpendingLimit.choices.field },
      planSequence: grantAndUsePass,
    },
    approveRequest: defineRequestOperation(4, planApproval),
    denyRequest: defineRequestOperation(1, (world, request) =>
      planClosure(world, request, { name: 'denyRequest' }),
    ),
    cancelRequest: defineRequestOperation(1, (world, request) =>
      planClosure(world, request, { name: 'cancelRequest', member: request.kid.member }),
    ),
    revokePass: {
      weight: 1,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const { model } = world;
        const pass = pickItem(model.passes, index, (candidate) =>
          isPassAvailable(model, candidate),
        );
        if (!pass) return null;
        return world.createCommandAction(
          'revokePass',
          { kidId: pass.kid.id, requestId: pass.requestId },
          {
            isAllowed: () => pass.kid.isActive && isPassAvailable(model, pass),
            apply: () => Object.assign(pass, { expiresAtMs: 0 }),
          },
        );
      },
    },
  },
};
