import { calculateAge } from '../../../domain/calendar/days';
import { suggestFamilyName } from '../../../domain/family/family';
import {
  IDENTITY_REJECTED_MESSAGE,
  MIN_PARENT_AGE,
  parentsCollection,
} from '../../../domain/family/parent';
import { storePinHash } from '../auth/memberSecrets';
import { hashPin } from '../auth/pinHash';
import { defineCommand } from '../core/command';
import type { FamilyReader } from '../core/commit';
import { CommandError, createFieldError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { computeKeyedHash } from '../core/hashing';
import { requireProvider } from '../core/runtime';
import type { IssuerEventOf } from '../providers/issuerEvents';
import { syncParentAccess } from './parentAccess';

async function assertIdentityNotSubmitted(reader: FamilyReader, parentId: string): Promise<void> {
  const { kycStatus } = await reader.require(parentsCollection, parentId);
  if (kycStatus === 'rejected') throw createStateError(IDENTITY_REJECTED_MESSAGE);
  if (kycStatus !== null) throw createStateError('We already have your details');
}

export const submitIdentity = defineCommand('submitIdentity', {
  roles: ['parent'],
  allowsUnverified: true,
  providers: ['cardIssuer'],
  // Calls the issuer directly, not through the outbox, so that `idLast4` is never stored.
  async prepare({ runtime, reader, session }, { legalName, dob, address, idLast4, pin }) {
    const { familyId, memberId: parentId } = session;
    await assertIdentityNotSubmitted(reader, parentId);
    if (calculateAge(dob, reader.today) < MIN_PARENT_AGE) {
      throw createFieldError('dob', `You must be ${MIN_PARENT_AGE} or older to open an account`);
    }

    const identity = { familyId, parentId, legalName, dob, address, idLast4 };
    const idempotencyKey = computeKeyedHash(runtime, JSON.stringify(identity));
    const submission = await requireProvider(runtime, 'cardIssuer').submitIdentity({
      ...identity,
      idempotencyKey,
    });
    return { submission, pinHash: await hashPin(runtime, pin) };
  },
  async execute(transaction, { legalName, dob, address, timeZone }, { session, prepared }) {
    await assertIdentityNotSubmitted(transaction, session.memberId);
    const { isOwner } = transaction.update(parentsCollection, session.memberId, {
      legalName,
      dob,
      address,
      kycStatus: prepared.submission.status,
      issuerCardholderRef: prepared.submission.cardholderRef,
    });
    storePinHash(transaction, session.memberId, prepared.pinHash);
    if (isOwner) transaction.updateFamily({ name: suggestFamilyName(legalName), timeZone });
    await syncParentAccess(transaction);
  },
});

export async function applyIdentityReview(
  transaction: FamilyTransaction,
  { parentId, cardholderRef, result }: IssuerEventOf<'identity_reviewed'>,
): Promise<void> {
  const parent = await transaction.get(parentsCollection, parentId);
  // The parent left, was removed or closed the family during the review.
  if (!parent || transaction.family.status === 'closed') return;
  if (parent.kycStatus === null) {
    // The event arrived before the commit of `submitIdentity`. Failing makes the issuer redeliver it.
    throw new CommandError(
      'unavailable',
      `Parent ${parentId} has no committed identity submission`,
    );
  }
  if (parent.issuerCardholderRef === cardholderRef) {
    transaction.update(parentsCollection, parentId, { kycStatus: result });
    await syncParentAccess(transaction);
  }
}
