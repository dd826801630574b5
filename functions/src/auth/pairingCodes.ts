import { z } from 'zod';
import { PAIRING_CODE_LIFETIME_HOURS } from '../../../domain/auth/commands';
import { addHours, instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import { kidsCollection } from '../../../domain/family/kid';
import { updateAtomically } from '../core/atomicUpdate';
import { type CommandContext, defineCommandWithResponder } from '../core/command';
import { commitFamilyChange } from '../core/commit';
import { computeKeyedHash } from '../core/hashing';
import { getNow, type Runtime } from '../core/runtime';
import { memberSecretsCollection, storePinHash } from './memberSecrets';
import { resetPinCounter } from './pinAttempts';
import { hashPin } from './pinHash';
import { generateCode } from './randomCode';

const MAX_RESERVATION_ATTEMPT_COUNT = 20;

/** The document id is the code's keyed hash, which makes a live code unique across families. */
const pairingSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  kidId: z.string(),
  /** The code works only while this parent has family access. */
  issuedByParentId: z.string(),
  attemptCount: z.int(),
  deleteAt: instantSchema,
});
export type Pairing = z.infer<typeof pairingSchema>;

export const pairingCodesCollection = defineCollection('pairingCodes', pairingSchema);

export function hashPairingCode(runtime: Runtime, code: string): string {
  return computeKeyedHash(runtime, 'pairingCode', code);
}

async function reservePairingCode(
  runtime: Runtime,
  fields: Pick<Pairing, 'familyId' | 'kidId' | 'issuedByParentId'>,
): Promise<{ code: string; pairing: Pairing }> {
  const now = getNow(runtime);
  const deleteAt = addHours(now, PAIRING_CODE_LIFETIME_HOURS);
  for (let attempt = 0; attempt < MAX_RESERVATION_ATTEMPT_COUNT; attempt += 1) {
    const code = generateCode();
    const id = hashPairingCode(runtime, code);
    const pairing = await updateAtomically(runtime, pairingCodesCollection, id, (existing) =>
      existing && existing.deleteAt > now ? null : { ...fields, id, attemptCount: 0, deleteAt },
    );
    if (pairing) return { code, pairing };
  }
  throw new Error(`No unused pairing code in ${MAX_RESERVATION_ATTEMPT_COUNT} attempts`);
}

/** Returns a new code for the kid, which supersedes any earlier one. */
export async function issuePairingCode(
  { runtime, session: { familyId, memberId }, refId }: CommandContext,
  kidId: string,
): Promise<string> {
  const { code, pairing } = await reservePairingCode(runtime, {
    familyId,
    kidId,
    issuedByParentId: memberId,
  });
  await commitFamilyChange(runtime, { familyId, refId }, async (transaction) => {
    await transaction.require(memberSecretsCollection, kidId);
    await transaction.require(kidsCollection, kidId);
    transaction.update(memberSecretsCollection, kidId, { pairingCodeHash: pairing.id });
    transaction.update(kidsCollection, kidId, { pairingExpiresAt: pairing.deleteAt });
  });
  return code;
}

export const renewPairingCode = defineCommandWithResponder('renewPairingCode', {
  roles: ['parent'],
  async prepare({ runtime }, { kidId, pin }) {
    await resetPinCounter(runtime, { memberId: kidId, target: 'own' });
    return hashPin(runtime, pin);
  },
  async execute(transaction, { kidId }, { prepared: pinHash }) {
    storePinHash(transaction, kidId, pinHash);
  },
  respond: async (context, { kidId }) => ({ pairingCode: await issuePairingCode(context, kidId) }),
});
