import { addHours, truncateToMinute } from '../../../domain/calendar/timeZones';
import { type Limits, limitsCollection, type PassTerms } from '../../../domain/cards/limits';
import {
  listAvailablePasses,
  listUnexpiredPasses,
  MAX_PASS_COUNT,
  PASS_LIFETIME_HOURS,
} from '../../../domain/cards/pass';
import type { Purchase } from '../../../domain/cards/purchase';
import { notifyMember } from '../alerts/notify';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { listLimitsDocuments } from './spendingState';

/** Also deletes the kid's expired passes. */
export async function grantPass(
  transaction: FamilyTransaction,
  { kidId, requestId, terms }: { kidId: string; requestId: string; terms: PassTerms },
): Promise<void> {
  const limits = await transaction.require(limitsCollection, kidId);
  const passes = listUnexpiredPasses(limits, transaction.now);
  if (passes.length >= MAX_PASS_COUNT) {
    throw createStateError(`A kid can get up to ${MAX_PASS_COUNT} passes a day`);
  }
  // Truncated, so that the pass expires at exactly the time that the app shows.
  const expiresAt = addHours(truncateToMinute(transaction.now), PASS_LIFETIME_HOURS);
  transaction.update(limitsCollection, kidId, {
    passes: [...passes, { ...terms, requestId, expiresAt, purchaseId: null }],
  });
}

export function consumePass(
  transaction: FamilyTransaction,
  limits: Limits,
  { requestId, purchaseId }: { requestId: string; purchaseId: string },
): void {
  transaction.update(limitsCollection, limits.id, {
    passes: limits.passes.map((pass) =>
      pass.requestId === requestId ? { ...pass, purchaseId } : pass,
    ),
  });
}

/** Makes the passes that `purchase` consumed available again, with their original expiry. */
export async function releasePasses(
  transaction: FamilyTransaction,
  purchase: Purchase,
): Promise<void> {
  const limits = await transaction.get(limitsCollection, purchase.kidId);
  if (!limits?.passes.some((pass) => pass.purchaseId === purchase.id)) return;
  transaction.update(limitsCollection, limits.id, {
    passes: limits.passes.map((pass) =>
      pass.purchaseId === purchase.id ? { ...pass, purchaseId: null } : pass,
    ),
  });
}

export const revokePass = defineCommand('revokePass', {
  roles: ['parent'],
  prefetch: listLimitsDocuments,
  async execute(transaction, { kidId, requestId }) {
    const limits = await transaction.require(limitsCollection, kidId);
    const availablePasses = listAvailablePasses(limits, transaction.now);
    if (!availablePasses.some((pass) => pass.requestId === requestId)) {
      throw createStateError('This pass was already used or has ended');
    }
    transaction.update(limitsCollection, kidId, {
      passes: limits.passes.filter((pass) => pass.requestId !== requestId),
    });
    notifyMember(transaction, kidId, {
      title: 'A parent took back your pass',
      body: "Your card's usual rules apply.",
      refType: 'request',
      refId: requestId,
    });
  },
});
