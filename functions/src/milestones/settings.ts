import { kidsCollection } from '../../../domain/family/kid';
import { milestoneProgressCollection } from '../../../domain/milestones/progress';
import { defineCommand } from '../core/command';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { refreshMilestones } from './refresh';

/** Turning milestones off keeps the progress document, so that none is announced twice. */
export const setMilestonesEnabled = defineCommand('setMilestonesEnabled', {
  roles: ['parent'],
  prefetch: ({ kidId }) => [[milestoneProgressCollection, kidId]],
  async execute(transaction, { kidId, enabled }) {
    transaction.update(kidsCollection, kidId, { milestonesEnabled: enabled });
    if (enabled) await refreshMilestones(transaction, kidId);
    else if (await transaction.get(milestoneProgressCollection, kidId)) {
      transaction.update(milestoneProgressCollection, kidId, { nextRunAt: null });
    }
  },
});

/** The kid document must already be loaded. */
export function deleteKidMilestones(transaction: FamilyTransaction, kidId: string): void {
  transaction.update(kidsCollection, kidId, { milestonesEnabled: false });
  transaction.delete(milestoneProgressCollection, kidId);
}
