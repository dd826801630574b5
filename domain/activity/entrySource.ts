import type { Notification, RefType } from '../alerts/notification';
import type { LedgerEntry } from '../ledger/entry';

export type RecordReference = Pick<Notification, 'refType' | 'refId'>;

export type SourceType = Extract<RefType, 'chore' | 'goal' | 'payday' | 'purchase' | 'transfer'>;

interface EntrySource extends RecordReference {
  refType: SourceType;
}

function getSourceType({ kind, trigger, kidId, purchaseDay }: LedgerEntry): SourceType {
  if (kidId === null) return 'transfer';
  if (purchaseDay || trigger === 'round_up') return 'purchase';
  if (kind === 'chore' || trigger === 'chore_split') return 'chore';
  if (kind === 'allowance' || trigger === 'allowance_split') return 'payday';
  if (kind === 'interest' || kind === 'match') return 'payday';
  return 'goal';
}

/** Returns the record that `entry.sourceId` names, or null when there is none. */
export function getEntrySource(entry: LedgerEntry): EntrySource | null {
  return entry.sourceId ? { refType: getSourceType(entry), refId: entry.sourceId } : null;
}
