import type { EntryKind, LedgerEntry } from '../ledger/entry';

export const ENTRY_KIND_LABELS: Record<EntryKind, string> = {
  load: 'Loaded from bank',
  load_return: 'Load returned',
  withdrawal: 'Sent to bank',
  withdrawal_return: 'Came back from bank',
  to_kid: 'Sent by a parent',
  from_kid: 'Returned to family',
  chore: 'Chore',
  allowance: 'Allowance',
  vault_in: 'Moved to vault',
  vault_out: 'Moved out of vault',
  purchase: 'Purchase',
  purchase_increase: 'Added to a purchase',
  purchase_release: 'Hold released',
  refund: 'Refund',
  decline: 'Declined',
};

const TRIGGER_LABELS: Record<NonNullable<LedgerEntry['trigger']>, string> = {
  allowance_split: 'Saved from allowance',
  chore_split: 'Saved from a chore',
  purchase_cover: 'Covered by the family',
  purchase_refund: 'Refund passed to family',
};

export interface EntryText {
  title: string;
  /** What `title` leaves unsaid, if anything. */
  detail?: string;
}

/** Describes `entry` in words that suit a kid, a parent and a statement. */
export function describeEntry({ kind, trigger, merchant, description }: LedgerEntry): EntryText {
  const subject = merchant ?? description;
  if (trigger) return { title: TRIGGER_LABELS[trigger], detail: subject };
  if (subject) return { title: subject, detail: ENTRY_KIND_LABELS[kind] };
  return { title: ENTRY_KIND_LABELS[kind] };
}
