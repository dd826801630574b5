import { deleteMemberDevices } from '../auth/devices';
import { memberSecretsCollection } from '../auth/memberSecrets';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { removeFromSharedDevices } from '../household/sharedDevices';

/** Deletes the member's sessions, shared device memberships and PIN. */
export async function revokeMemberAccess(
  transaction: FamilyTransaction,
  memberId: string,
): Promise<void> {
  await deleteMemberDevices(transaction, memberId);
  await removeFromSharedDevices(transaction, memberId);
  transaction.delete(memberSecretsCollection, memberId);
}
