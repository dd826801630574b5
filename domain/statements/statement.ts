import { type Account, getBalanceChange, type LedgerEntry } from '../ledger/entry';
import { listDailyCounters, type Rollup } from '../ledger/rollup';
import { type Cents, sumCents } from '../money/cents';

export type BalanceAccount = 'family' | 'spend' | 'vault';

export const ACCOUNT_LABELS: Record<Account, string> = {
  bank: 'Bank account',
  family: 'Family balance',
  spend: 'Spending money',
  vault: 'Vault',
  merchant: 'Store',
};

export interface StatementLine {
  entry: LedgerEntry;
  /** The signed change in the statement's account. */
  amountCents: Cents;
  balanceCents: Cents;
}

/** One month of one account. */
export interface Statement {
  account: BalanceAccount;
  openingCents: Cents;
  creditCents: Cents;
  /** Zero or negative. */
  debitCents: Cents;
  closingCents: Cents;
  /** Oldest first. */
  lines: StatementLine[];
}

/** The results of `buildEarlierRollupsQuery` and `buildMonthEntriesQuery`. */
interface StatementSources {
  earlierRollups: readonly Rollup[];
  entries: readonly LedgerEntry[];
}

/** Lists the accounts of a kid, or of the family when `kidId` is null. */
export function listBalanceAccounts(kidId: string | null): BalanceAccount[] {
  return kidId === null ? ['family'] : ['spend', 'vault'];
}

function listLines(
  account: BalanceAccount,
  openingCents: Cents,
  entries: readonly LedgerEntry[],
): StatementLine[] {
  const sortedEntries = [...entries].sort((first, second) => first.sequence - second.sequence);
  const lines: StatementLine[] = [];
  let balanceCents = openingCents;
  for (const entry of sortedEntries) {
    const amountCents = getBalanceChange(entry, account);
    balanceCents += amountCents;
    if (amountCents !== 0) lines.push({ entry, amountCents, balanceCents });
  }
  return lines;
}

export function buildStatement(
  account: BalanceAccount,
  { earlierRollups, entries }: StatementSources,
): Statement {
  const earlierCounters = listDailyCounters(earlierRollups);
  const openingCents = sumCents(
    earlierCounters.map(([, counters]) => counters[`net_${account}`] ?? 0),
  );

  const lines = listLines(account, openingCents, entries);
  const amounts = lines.map((line) => line.amountCents);
  const creditCents = sumCents(amounts.filter((amountCents) => amountCents > 0));
  const debitCents = sumCents(amounts.filter((amountCents) => amountCents < 0));
  const closingCents = openingCents + creditCents + debitCents;
  return { account, openingCents, creditCents, debitCents, closingCents, lines };
}
