import { calculateAge } from '../../../domain/calendar/days';
import { DEFAULT_CHORE_SETTINGS } from '../../../domain/chores/settings';
import { createDefaultLimits, limitsCollection } from '../../../domain/cards/limits';
import type { ParsedCommandInput } from '../../../domain/commands';
import {
  KID_LIMIT_MESSAGE,
  kidsCollection,
  MAX_KID_AGE,
  MAX_KID_COUNT,
  MIN_KID_AGE,
  TEEN_AGE,
} from '../../../domain/family/kid';
import { DEFAULT_SAVINGS_PLAN } from '../../../domain/savings/plan';
import { storePinHash } from '../auth/memberSecrets';
import { issuePairingCode } from '../auth/pairingCodes';
import { hashPin } from '../auth/pinHash';
import { orderCard } from '../cards/cardOrders';
import { defineCommand, defineCommandWithResponder } from '../core/command';
import { createFieldError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';

function assertKidCanJoin(
  transaction: FamilyTransaction,
  { dob, consent }: ParsedCommandInput<'addKid'>,
): void {
  if (transaction.family.kidCount >= MAX_KID_COUNT) throw createStateError(KID_LIMIT_MESSAGE);

  const age = calculateAge(dob, transaction.today);
  if (age < MIN_KID_AGE || age > MAX_KID_AGE) {
    throw createFieldError('dob', `Kids must be ${MIN_KID_AGE} to ${MAX_KID_AGE} years old`);
  }
  if (age < TEEN_AGE && !consent) {
    throw createFieldError('consent', `We need your consent for a kid under ${TEEN_AGE}`);
  }
}

export const addKid = defineCommandWithResponder('addKid', {
  roles: ['parent'],
  rateLimit: {
    maxAttemptCount: 40,
    windowMinutes: 24 * 60,
    message: 'Too many tries to add a kid. Try again tomorrow',
  },
  providers: ['cardIssuer'],
  prepare: ({ runtime }, { pin }) => hashPin(runtime, pin),
  async execute(transaction, input, { session, prepared: pinHash }) {
    assertKidCanJoin(transaction, input);
    const { family, now } = transaction;
    const kid = transaction.set(kidsCollection, {
      id: generateId(),
      familyId: family.id,
      status: 'active',
      firstName: input.firstName,
      dob: input.dob,
      avatarColor: input.avatarColor,
      shippingAddress: input.address,
      timeZone: family.timeZone,
      parentNamesById: family.parentNamesById,
      choreSettings: DEFAULT_CHORE_SETTINGS,
      milestonesEnabled: false,
      spendCents: 0,
      vaultCents: 0,
      savings: DEFAULT_SAVINGS_PLAN,
      nextSavingsRunAt: null,
      mayHaveGiftShares: false,
      spentCentsByDay: {},
      cardLocked: false,
      lessonsEnabled: false,
      deviceLinked: false,
      pairingExpiresAt: null,
      consent: input.consent ? { parentId: session.memberId, givenAt: now } : null,
      createdAt: now,
    });
    transaction.updateFamily({ kidCount: family.kidCount + 1 });
    transaction.set(limitsCollection, createDefaultLimits(kid.id));
    storePinHash(transaction, kid.id, pinHash);
    await orderCard(transaction, kid, 'virtual');
    await orderCard(transaction, kid, 'physical');
    return kid.id;
  },
  respond: async (context, _input, kidId) => ({
    kidId,
    pairingCode: await issuePairingCode(context, kidId),
  }),
});

export const updateKid = defineCommand('updateKid', {
  roles: ['parent'],
  async execute(transaction, { kidId, firstName, avatarColor, address }) {
    transaction.update(kidsCollection, kidId, { firstName, avatarColor, shippingAddress: address });
  },
});
