import { findRecord } from '../fakes/records';
import type { PostBody, PostResults } from './api';
import type { Sandbox } from './createSandbox';
import { publishEvent } from './eventDelivery';

const AUTOMATIC_REVIEW_DELAY_MS = 4000;

/** Before the family submits an identity, this sets the result of its automatic review. */
export async function setIdentityResult(
  sandbox: Sandbox,
  { familyId, result, delivery }: PostBody<'/identity'>,
): Promise<PostResults['/identity']> {
  const { cardIssuer, state } = sandbox;
  state.identityResults[familyId] = result;
  const hasSubmitted = Object.values(state.cardIssuer.cardholders).some(
    (cardholder) => cardholder.familyId === familyId,
  );
  if (!hasSubmitted || result === 'pending') return {};

  const event = cardIssuer.reviewIdentity(familyId, result);
  return publishEvent(sandbox, { source: 'issuer', event }, delivery);
}

export function scheduleIdentityReview(sandbox: Sandbox, idempotencyKey: string): void {
  const { cardIssuer, state } = sandbox;
  setTimeout(() => {
    const cardholder = state.cardIssuer.cardholders[idempotencyKey];
    if (cardholder?.status !== 'pending') return;
    const result = findRecord(state.identityResults, cardholder.familyId) ?? 'verified';
    if (result === 'pending') return;

    const event = cardIssuer.reviewIdentity(cardholder.familyId, result, cardholder.parentId);
    publishEvent(sandbox, { source: 'issuer', event }).catch(console.error);
  }, AUTOMATIC_REVIEW_DELAY_MS);
}

/** Schedules the reviews that were still pending when the sandbox last stopped. */
export function resumeIdentityReviews(sandbox: Sandbox): void {
  for (const idempotencyKey of Object.keys(sandbox.state.cardIssuer.cardholders)) {
    scheduleIdentityReview(sandbox, idempotencyKey);
  }
}
