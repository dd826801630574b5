import { z } from 'zod';
import { addHours, instantSchema } from '../../../domain/calendar/timeZones';
import { defineCollection } from '../../../domain/data/collection';
import { CommandError } from './errors';
import type { FamilyTransaction } from './FamilyTransaction';
import type { RateLimit } from './rateLimit';

// Longer than any provider redelivers, and than the 120 days that a closed family stays reachable.
const RETENTION_HOURS = 180 * 24;

const REPLAY_MISMATCH_MESSAGE =
  'Your first try already went through, with different details. Check before trying again';

export const REPLAY_MISMATCHES_PER_RECORD: RateLimit = {
  name: 'replayMismatchesPerRecord',
  maxAttemptCount: 5,
  windowMinutes: RETENTION_HOURS * 60,
  message: REPLAY_MISMATCH_MESSAGE,
};

export const idempotencyRecordsCollection = defineCollection(
  'idempotencyRecords',
  z.object({
    id: z.string(),
    inputHash: z.string().nullable(),
    result: z.unknown(),
    deleteAt: instantSchema,
  }),
);

/**
 * Runs `action` once per `recordId` and returns the stored result afterwards. The record is part
 * of the same commit, so an action that throws leaves `recordId` unused.
 */
export async function runOnce(
  transaction: FamilyTransaction,
  { recordId, inputHash }: { recordId: string; inputHash: string | null },
  action: () => Promise<unknown>,
): Promise<unknown> {
  const record = await transaction.get(idempotencyRecordsCollection, recordId);
  if (record) {
    if (record.inputHash === inputHash) return record.result;
    throw new CommandError('already-exists', REPLAY_MISMATCH_MESSAGE);
  }

  const result = (await action()) ?? null;
  const deleteAt = addHours(transaction.now, RETENTION_HOURS);
  transaction.set(idempotencyRecordsCollection, { id: recordId, inputHash, result, deleteAt });
  return result;
}
