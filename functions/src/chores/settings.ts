import type { ChoreSettings } from '../../../domain/chores/settings';
import { kidsCollection } from '../../../domain/family/kid';
import type { FamilyTransaction } from '../core/FamilyTransaction';

export async function loadChoreSettings(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<ChoreSettings> {
  const kid = await transaction.require(kidsCollection, kidId);
  return kid.choreSettings;
}

export async function updateChoreSettings(
  transaction: FamilyTransaction,
  kidId: string,
  changes: Partial<ChoreSettings>,
): Promise<void> {
  const settings = await loadChoreSettings(transaction, kidId);
  transaction.update(kidsCollection, kidId, { choreSettings: { ...settings, ...changes } });
}
