import { z } from 'zod';
import { defineCollection } from '../../../domain/data/collection';
import { getBalanceChange, type LedgerEntry } from '../../../domain/ledger/entry';
import { centsSchema } from '../../../domain/money/cents';

/** What the ledger adds up to through `sequence`. The document id is the family's id. */
const checkpointSchema = z.object({
  id: z.string(),
  sequence: z.int(),
  /** Equals `sequence` unless an entry is missing or duplicated. */
  entryCount: z.int(),
  /** Keyed by `family`, `spend_<kidId>` and `vault_<kidId>`. */
  balances: z.record(z.string(), centsSchema),
  /** What the latest reconciliation reported to the operator. */
  discrepancies: z.array(z.string()),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Server-only. */
export const checkpointsCollection = defineCollection('ledgerCheckpoints', checkpointSchema);

export function createEmptyCheckpoint(familyId: string): Checkpoint {
  return { id: familyId, sequence: 0, entryCount: 0, balances: {}, discrepancies: [] };
}

export function replayEntries(checkpoint: Checkpoint, entries: readonly LedgerEntry[]): Checkpoint {
  const balances = { ...checkpoint.balances };
  for (const entry of entries) {
    for (const account of [entry.from, entry.to]) {
      if (account === 'bank' || account === 'merchant') continue;
      const key = account === 'family' ? account : `${account}_${entry.kidId}`;
      balances[key] = (balances[key] ?? 0) + getBalanceChange(entry, account);
    }
  }
  return {
    ...checkpoint,
    balances,
    sequence: entries.at(-1)?.sequence ?? checkpoint.sequence,
    entryCount: checkpoint.entryCount + entries.length,
  };
}
