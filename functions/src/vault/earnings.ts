import { type Cents, formatCents, splitEarnings } from '../../../domain/money/cents';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';

interface Earnings {
  kind: 'chore' | 'allowance';
  kidId: string;
  amountCents: Cents;
  vaultPercent: number;
  sourceId: string;
  description?: string;
}

/** Pays the whole amount into spend, then moves the vault's share on in a second entry. */
export async function payEarnings(
  transaction: FamilyTransaction,
  { vaultPercent, ...entry }: Earnings,
): Promise<void> {
  await postEntry(transaction, entry);
  const { vaultCents } = splitEarnings(entry.amountCents, vaultPercent);
  if (vaultCents > 0) {
    await postEntry(transaction, {
      ...entry,
      kind: 'vault_in',
      amountCents: vaultCents,
      trigger: `${entry.kind}_split`,
    });
  }
}

/** Tells a kid where their earnings went. */
export function describeEarningsSplit(
  amountCents: Cents,
  vaultPercent: number,
  givingCents: Cents = 0,
): string {
  const { spendCents, vaultCents } = splitEarnings(amountCents, vaultPercent);
  if (givingCents > 0) {
    const savedText = vaultCents > 0 ? `, ${formatCents(vaultCents)} is saved` : '';
    return `${formatCents(spendCents - givingCents)} is ready to spend${savedText} and ${formatCents(givingCents)} is set aside to give.`;
  }
  if (vaultCents === 0) return 'It is ready to spend.';
  if (spendCents === 0) return 'It is saved in your vault.';
  return `${formatCents(spendCents)} is ready to spend and ${formatCents(vaultCents)} is in your vault.`;
}
