import { z } from 'zod';
import { defineCollection } from '../../../domain/data/collection';
import type { FamilyReader } from '../core/commit';
import type { FamilyTransaction } from '../core/FamilyTransaction';

/** Server-only, because rules cannot hide a field. The document id is the member's id. */
export const memberSecretsCollection = defineCollection(
  'memberSecrets',
  z.object({
    id: z.string(),
    pinHash: z.string(),
    /** The only pairing code that this kid can use. Null once it is used or revoked. */
    pairingCodeHash: z.string().nullable(),
  }),
);

export async function loadPinHash(reader: FamilyReader, memberId: string): Promise<string> {
  const { pinHash } = await reader.require(memberSecretsCollection, memberId);
  return pinHash;
}

/** Also invalidates any pairing code that was issued for the previous PIN. */
export function storePinHash(
  transaction: FamilyTransaction,
  memberId: string,
  pinHash: string,
): void {
  transaction.set(memberSecretsCollection, { id: memberId, pinHash, pairingCodeHash: null });
}
