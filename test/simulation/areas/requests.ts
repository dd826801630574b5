import fc from 'fast-check';
import { amountArbitrary, indexArbitrary, pickItem, pickKid } from '../harness/choices';
import { authorizationsArea } from './authorizations';
import { isPassAvailable } from './decisionModel';
import { limitsArea } from './limits';
import { merchantArbitrary } from './purchaseModel';
import {
  addRequest,
  approveRequest,
  buildPassTerms,
  canAddRequest,
  canApproveRequest,
  canPassHelp,
  isRequestOpen,
} from './requestModel';

const PASS_CHOICES = {
  kidIndex: indexArbitrary,
  amount: amountArbitrary,
  merchant: merchantArbitrary,
  hasDescriptor: fc.boolean(),
};

function planPassRequest(world, { kidIndex, amount, merchant, hasDescriptor }) {
  const { model } = world;
  const kid = pickKid(model, kidIndex);
  const { block, channel } = merchant;
  const amountCents = amount.cents;
  const merchantFields = hasDescriptor ? merchant : { block };
  const attempt = { ...merchantFields, kid, heldCents: 0, clearedCents: 0 };
  const category = block && block !== 'online' ? block : 'other';
  const buildRequest = () => ({
    kid,
    amountCents,
    terms: buildPassTerms(attempt),
    requestedMerchant: merchant,
  });
  return world.createCommandAction(
    'requestPass',
    { kidId: kid.id, amountCents, category, channel, merchant: attempt.merchant },
    {
      member: kid.member,
      isAllowed: () =>
        canPassHelp(model, attempt, amountCents) && canAddRequest(model, buildRequest()),
      apply: ({ requestId }) => addRequest(model, buildRequest(), requestId),
    },
  );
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
    requestPass: { weight: 3, choices: PASS_CHOICES, plan: planPassRequest },
    /** Independent operations rarely complete these four steps before the pass expires. */
    grantAndUsePass: {
      weight: 4,
      choices: PASS_CHOICES,
      *planSequence(world, choices) {
        const { kidIndex, amount } = choices;
        yield limitsArea.operations.setSpendingLimit.plan(world, {
          kidIndex,
          field: 'perTxnCents',
          limitCents: amount.cents - 1,
        });
        yield planPassRequest(world, choices);
        const latestRequest = world.model.requests.at(-1);
        if (latestRequest?.isPending) yield planApproval(world, latestRequest);
        const authorization = authorizationsArea.operations.authorizeWithPass.plan(world, {
          index: kidIndex,
          offsetCents: 0,
        });
        if (authorization) yield authorization;
      },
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
