import type { Transfer } from '../bank/transfer';
import type { Purchase } from '../cards/purchase';
import type { Kid } from '../family/kid';
import type { Parent } from '../family/parent';
import type { EntryKind, LedgerEntry } from '../ledger/entry';

export type EntryStatus = 'completed' | 'pending' | 'canceled' | 'declined' | 'returned';

export const ENTRY_STATUS_LABELS: Record<EntryStatus, string> = {
  completed: 'Completed',
  pending: 'Pending',
  canceled: 'Canceled',
  declined: 'Declined',
  returned: 'Returned',
};

type SourceRecord = Pick<Purchase | Transfer, 'status'>;

/** The kinds that a provider can still undo after the entry is posted. */
const REVERSIBLE_KINDS: EntryKind[] = ['purchase', 'load', 'withdrawal'];

const STATUSES_BY_SOURCE_STATUS: Partial<Record<SourceRecord['status'], EntryStatus>> = {
  pending: 'pending',
  reversed: 'canceled',
  expired: 'canceled',
  declined: 'canceled',
  failed: 'returned',
  returned: 'returned',
};

/** `source` is the purchase or transfer behind `entry`, if it has one. */
export function getEntryStatus({ kind }: LedgerEntry, source: SourceRecord | null): EntryStatus {
  if (kind === 'decline') return 'declined';
  if (!source || !REVERSIBLE_KINDS.includes(kind)) return 'completed';
  return STATUSES_BY_SOURCE_STATUS[source.status] ?? 'completed';
}

interface ActorContext {
  viewerId: string;
  kid: Kid | null;
  /** The parent whom `actorId` names. Null for a kid viewer, who cannot read parents. */
  parent: Parent | null;
}

export function getActorName(
  { actorId }: LedgerEntry,
  { viewerId, kid, parent }: ActorContext,
): string {
  if (actorId === null) return 'Automatic';
  if (actorId === viewerId) return 'You';
  if (actorId === kid?.id) return kid.firstName;
  return parent?.legalName ?? kid?.parentNamesById[actorId] ?? 'A parent';
}
