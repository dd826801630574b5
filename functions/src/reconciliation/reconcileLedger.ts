import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { kidsCollection } from '../../../domain/family/kid';
import { ledgerCollection } from '../../../domain/ledger/entry';
import { defineJob } from '../core/jobs';
import { defineTask } from '../core/outbox';
import { checkpointsCollection, createEmptyCheckpoint, replayEntries } from './checkpoints';
import { listDiscrepancies } from './discrepancies';
import { reconciliationRequestsCollection } from './schedule';

/** A task, because a commit can run several times and must not log for an attempt that conflicts. */
export const reportDiscrepanciesTask = defineTask({
  name: 'reportDiscrepancies',
  payloadSchema: z.object({ familyId: z.string(), discrepancies: z.array(z.string()) }),
  async run(_runtime, report) {
    logger.error('Ledger reconciliation found discrepancies', report);
  },
});

/** Replays the entries since the last checkpoint. It reports drift and never corrects it. */
export const reconcileLedgerJob = defineJob({
  name: 'reconcileLedger',
  collection: reconciliationRequestsCollection,
  dueField: 'dueAt',
  async process(transaction) {
    const { family, familyId } = transaction;
    const lastCheckpoint =
      (await transaction.get(checkpointsCollection, familyId)) ?? createEmptyCheckpoint(familyId);
    const [entries, kids] = await Promise.all([
      transaction.query({
        collection: ledgerCollection,
        where: [['sequence', '>=', lastCheckpoint.sequence + 1]],
        orderBy: ['sequence', 'asc'],
      }),
      transaction.query({ collection: kidsCollection }),
    ]);

    const checkpoint = replayEntries(lastCheckpoint, entries);
    const discrepancies = listDiscrepancies(checkpoint, family, kids);
    if (discrepancies.length > 0)
      transaction.enqueue(reportDiscrepanciesTask, { familyId, discrepancies });
    transaction.set(checkpointsCollection, { ...checkpoint, discrepancies });
    transaction.delete(reconciliationRequestsCollection, familyId);
    transaction.updateFamily({ isReconciliationPending: false });
  },
});
