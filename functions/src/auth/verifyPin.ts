import { kidsCollection } from '../../../domain/family/kid';
import { notifyParentsUrgently } from '../alerts/notify';
import type { CommandContext } from '../core/command';
import { commitFamilyChange } from '../core/commit';
import { loadPinHash } from './memberSecrets';
import { verifyPin } from './pinAttempts';

/** Throws unless `pin` is the caller's own. `field` names the input that held it. */
export async function verifyOwnPin(
  { runtime, reader, session: { memberId } }: CommandContext,
  pin: string,
  field?: string,
): Promise<void> {
  await verifyPin(runtime, pin, {
    counterKey: { memberId, target: 'own' },
    pinHash: await loadPinHash(reader, memberId),
    field,
  });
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
  const { ownerParentId, parentIds } = reader.family;
  const coParentIds = parentIds.filter((id) => id !== ownerParentId);
  await verifyPin(runtime, pin, {
    counterKey: { memberId: session.memberId, target: 'parent' },
    pinHash: await loadPinHash(reader, ownerParentId),
    alternativePinHashes: await Promise.all(coParentIds.map((id) => loadPinHash(reader, id))),
    mismatchMessage: "That isn't a parent's PIN. Try again",
    async onMismatch({ missCount, lockedUntil }) {
      // Reporting only the first miss and each lockout bounds the notifications that guessing causes.
      if (missCount === 1 || lockedUntil) await reportParentPinMiss(context, missCount);
    },
  });
}
