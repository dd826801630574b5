import { ledgerCollection, type LedgerEntry } from '../../../domain/ledger/entry';
import type { QueryResult } from '../queryResult';
import { useDocument } from '../useDocument';

export function useLedgerEntry(entryId: string): QueryResult<LedgerEntry | null> {
  return useDocument(ledgerCollection, entryId);
}
