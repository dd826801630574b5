import { z } from 'zod';
import { transfersCollection } from '../../../domain/bank/transfer';
import { commitFamilyChange, readFamily } from '../core/commit';
import { defineTask } from '../core/outbox';
import { requireProvider, type Runtime } from '../core/runtime';
import { pauseTopUpAndNotify, releaseTopUpUsage } from './autoTopUpState';
import { bankTokensCollection } from './bankTokens';
import { applyTransferOutcome } from './transferOutcomes';

const payloadSchema = z.object({ familyId: z.string(), transferId: z.string() });

/**
 * Returns the provider's reference, or null if the transfer failed. When the provider throws, the
 * outcome is unknown: nothing is restored, and the outbox asks again under the same key.
 */
async function ensureTransferSubmitted(
  runtime: Runtime,
  { familyId, transferId }: z.infer<typeof payloadSchema>,
): Promise<string | null> {
  const reader = await readFamily(runtime, familyId, [[transfersCollection, transferId]]);
  const transfer = await reader.require(transfersCollection, transferId);
  if (transfer.providerRef !== null || transfer.status !== 'pending') return transfer.providerRef;

  const { accessToken } = await reader.require(bankTokensCollection, transfer.bankAccountId);
  const submission = await requireProvider(runtime, 'bankLink').createTransfer({
    transferId,
    familyId,
    accessToken,
    direction: transfer.direction,
    amountCents: transfer.amountCents,
  });

  return commitFamilyChange(runtime, { familyId, refId: transferId }, async (transaction) => {
    if (submission.status === 'failed') {
      await applyTransferOutcome(transaction, {
        transferId,
        type: 'failed',
        returnCode: submission.returnCode,
      });
      return null;
    }
    await transaction.require(transfersCollection, transferId);
    transaction.update(transfersCollection, transferId, { providerRef: submission.providerRef });
    return submission.providerRef;
  });
}

export const submitTransferTask = defineTask({
  name: 'submitTransfer',
  payloadSchema,
  isInline: true,
  async run(runtime, payload) {
    await ensureTransferSubmitted(runtime, payload);
  },
});

export const cancelLoadTask = defineTask({
  name: 'cancelLoad',
  payloadSchema,
  isInline: true,
  async run(runtime, { familyId, transferId }) {
    // A submission that timed out may have reached the provider, so it is completed first.
    const providerRef = await ensureTransferSubmitted(runtime, { familyId, transferId });
    const { isCancelled } = providerRef
      ? await requireProvider(runtime, 'bankLink').cancelTransfer({ providerRef })
      : { isCancelled: false };

    await commitFamilyChange(runtime, { familyId, refId: transferId }, async (transaction) => {
      const transfer = await transaction.require(transfersCollection, transferId);
      transaction.update(transfersCollection, transferId, { isCancelling: false });
      if (isCancelled && transfer.status === 'pending') {
        transaction.update(transfersCollection, transferId, {
          status: 'cancelled',
          updatedAt: transaction.now,
        });
        releaseTopUpUsage(transaction, transfer);
        // Otherwise the next review would start the same top-up again.
        if (transfer.isAutomatic) pauseTopUpAndNotify(transaction, 'top_up_cancelled');
      }
    });
  },
});
