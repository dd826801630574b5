import type { SpendingState } from '../../../domain/cards/decision';
import { createDefaultLimits, limitsCollection } from '../../../domain/cards/limits';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import type { FamilyReader } from '../core/commit';
import type { DocumentKey } from '../core/prefetch';

export function listLimitsDocuments({ kidId }: { kidId: string }): DocumentKey[] {
  return [[limitsCollection, kidId]];
}

export async function loadSpendingState(
  reader: FamilyReader,
  kidId: string,
): Promise<SpendingState & { kid: Kid }> {
  const kid = await reader.require(kidsCollection, kidId);
  // A closed family has no limits document, but its cancelled cards can still be presented.
  const limits = (await reader.get(limitsCollection, kidId)) ?? createDefaultLimits(kidId);
  return { kid, limits, today: reader.today, now: reader.now };
}
