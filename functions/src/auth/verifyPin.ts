import { kidsCollection } from '../../../domain/family/kid';
import { notifyParentsUrgently } from '../alerts/notify';
import type { CommandContext } from '../core/command';
import { commitFamilyChange } from '../core/commit';
import { createFieldError } from '../core/errors';
import { memberSecretsCollection } from './memberSecrets';
import { createLockoutError, recordPinAttempt, resetPinCounter } from './pinAttempts';
import { matchesPinHash } from './pinHash';

export const WRONG_PIN_MESSAGE = "That PIN isn't right. Try again";

async function matchesAnyMemberPin(
  { runtime, reader }: CommandContext,
  memberIds: readonly string[],
  pin: string,
): Promise<boolean> {
  for (const memberId of memberIds) {
    const secret = await reader.get(memberSecretsCollection, memberId);
    if (secret && (await matchesPinHash(runtime, pin, secret.pinHash))) return true;
  }
  return false;
}

/** Throws unless `pin` is the caller's own. `field` names the input that held it. */
export async function verifyOwnPin(
  context: CommandContext,
  pin: string,
  field: string = 'pin',
): Promise<void> {
  const { runtime, reader, session } = context;
  const counterKey = { memberId: session.memberId, target: 'own' } as const;
  const { lockedUntil } = await recordPinAttempt(runtime, counterKey);
  if (await matchesAnyMemberPin(context, [session.memberId], pin)) {
    return resetPinCounter(runtime, counterKey);
  }
  if (lockedUntil) throw createLockoutError(lockedUntil, reader.now);
  throw createFieldError(field, WRONG_PIN_MESSAGE);
}

function reportParentPinMiss(
  { runtime, session, refId }: CommandContext,
  missCount: number,
): Promise<void> {
  return commitFamilyChange(runtime, { familyId: session.familyId, refId }, async (transaction) => {
    const kid = await transaction.require(kidsCollection, session.memberId);
    const frequency = missCount === 1 ? 'once' : `${missCount} times`;
    notifyParentsUrgently(transaction, {
      title: `Wrong parent PIN on ${kid.firstName}'s device`,
      body: `It was entered wrong ${frequency}. Your own PIN entry is not affected.`,
      refType: 'kid',
      refId: kid.id,
    });
  });
}

/** Throws unless `pin`, entered on a kid's device, is a parent's. */
export async function verifyParentPinOnKidDevice(
  context: CommandContext,
  pin: string,
): Promise<void> {
  const { runtime, reader, session } = context;
  const counterKey = { memberId: session.memberId, target: 'parent' } as const;
  const { missCount, lockedUntil } = await recordPinAttempt(runtime, counterKey);
  if (await matchesAnyMemberPin(context, reader.family.parentIds, pin)) {
    return resetPinCounter(runtime, counterKey);
  }
  // Reporting only the first miss and each lockout keeps a run of guesses from flooding the inbox.
  if (missCount === 1 || lockedUntil) await reportParentPinMiss(context, missCount);
  if (lockedUntil) throw createLockoutError(lockedUntil, reader.now);
  throw createFieldError('pin', "That isn't a parent's PIN. Try again");
}
