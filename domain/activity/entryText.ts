import type { EntryKind, LedgerEntry } from '../ledger/entry';

const ENTRY_KIND_LABELS: Record<EntryKind, string> = {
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
  interest: 'Interest',
  match: 'Savings match',
  donation: 'Gift to a cause',
  purchase: 'Purchase',
  purchase_increase: 'Added to a purchase',
  purchase_release: 'Hold released',
  refund: 'Refund',
  decline: 'Declined',
};

const TRIGGER_LABELS: Record<NonNullable<LedgerEntry['trigger']>, string> = {
  allowance_split: 'Saved from allowance',
  chore_split: 'Saved from a chore',
  giving_split: 'Set aside to give',
  round_up: 'Round-up',
  purchase_cover: 'Covered by the family',
  purchase_refund: 'Refund passed to family',
};

interface EntryText {
  title: string;
  /** What `title` leaves unsaid, if anything. */
  detail?: string;
}

function getEntryLabel({ kind, trigger }: LedgerEntry): string {
  return trigger ? TRIGGER_LABELS[trigger] : ENTRY_KIND_LABELS[kind];
}

/** The merchant, the chore's title or the goal's name. */
function getEntrySubject({ merchant, description }: LedgerEntry): string | undefined {
  return merchant ?? description;
}

/** Describes `entry` in words that suit both a kid and a parent. */
export function describeEntry(entry: LedgerEntry): EntryText {
  const label = getEntryLabel(entry);
  const subject = getEntrySubject(entry);
  if (entry.trigger || !subject) return { title: label, detail: subject };
  return { title: subject, detail: label };
}

/** "Purchase: Corner Deli". The label comes first, so a spreadsheet reads any subject as text. */
export function formatEntryDescription(entry: LedgerEntry): string {
  const subject = getEntrySubject(entry);
  return subject ? `${getEntryLabel(entry)}: ${subject}` : getEntryLabel(entry);
}
