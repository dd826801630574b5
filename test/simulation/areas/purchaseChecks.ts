import assert from 'node:assert/strict';
import { pickKid, resolveAmount } from '../harness/choices';
import { callerRoleArbitrary, getCaller } from './callers';
import { getExpectedDecision, getTightestCapCents } from './decisionModel';
import { ATTEMPT_CHOICES, buildAttempt, buildAttemptInput } from './purchaseModel';

function assertAnswerMatchesModel(world, attempt, amountCents, answer) {
  const { outcome, pass } = getExpectedDecision(world.model, attempt, amountCents);
  assert.deepEqual(
    { checkPurchase: answer.approved ? 'approved' : answer.reason, pass: answer.pass?.requestId },
    { checkPurchase: outcome, pass: pass?.requestId },
  );
  world.incrementCount(`check ${outcome}${pass ? ' by pass' : ''}`);
}

export function planPurchaseCheck(world, choices) {
  const { model } = world;
  const kid = pickKid(model, choices.kidIndex);
  const attempt = buildAttempt(kid, choices);
  const amountCents = resolveAmount(choices.amount, getTightestCapCents(model, attempt));
  const caller = getCaller(world, choices.callerRole, kid);
  return world.createCommandAction('checkPurchase', buildAttemptInput(attempt, amountCents), {
    member: caller.member,
    isReadOnly: true,
    isAllowed: () => kid.isActive && caller.hasRole(['owner', 'coParent', 'kid']),
    apply: (answer) => assertAnswerMatchesModel(world, attempt, amountCents, answer),
  });
}

export const purchaseChecksArea = {
  operations: {
    checkPurchase: {
      weight: 12,
      choices: { ...ATTEMPT_CHOICES, callerRole: callerRoleArbitrary },
      plan: planPurchaseCheck,
    },
  },
};
