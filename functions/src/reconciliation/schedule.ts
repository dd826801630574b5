import { z } from 'zod';
import { instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import type { FamilyTransaction } from '../core/FamilyTransaction';

/** Server-only. The document id is the family's id. */
export const reconciliationRequestsCollection = defineCollection(
  'reconciliationRequests',
  z.object({ id: z.string(), dueAt: instantSchema }),
);

/** Requests a reconciliation at the family's next midnight, unless one is already pending. */
export function scheduleReconciliation(transaction: FamilyTransaction): void {
  if (transaction.family.isReconciliationPending) return;
  transaction.updateFamily({ isReconciliationPending: true });
  transaction.set(reconciliationRequestsCollection, {
    id: transaction.familyId,
    dueAt: transaction.getEndOfDay(transaction.today),
  });
}
