import { z } from 'zod';
import { addDays } from '../../../domain/calendar/days';
import { instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import type { FamilyTransaction } from '../core/FamilyTransaction';

/** Server-only. The id is the day of the change, so a later change cannot postpone a due request. */
export const reconciliationRequestsCollection = defineCollection(
  'reconciliationRequests',
  z.object({ id: z.string(), dueAt: instantSchema }),
);

/**
 * Requests a reconciliation at the family's next midnight, without a read. A change to the family
 * balance does this by itself; call it when a commit may change only a kid's balances.
 */
export function scheduleReconciliation(transaction: FamilyTransaction): void {
  transaction.set(reconciliationRequestsCollection, {
    id: transaction.today,
    dueAt: transaction.getStartOfDay(addDays(transaction.today, 1)),
  });
}
