import type { Family } from '../../../domain/family/family';
import type { Kid } from '../../../domain/family/kid';
import type { Checkpoint } from './checkpoints';

function getStoredBalances(family: Family, kids: readonly Kid[]): Checkpoint['balances'] {
  const balances: Checkpoint['balances'] = { family: family.familyBalanceCents };
  for (const kid of kids) {
    balances[`spend_${kid.id}`] = kid.spendCents;
    balances[`vault_${kid.id}`] = kid.vaultCents;
  }
  return balances;
}

/** Describes everything that needs an operator. `checkpoint` must include the latest entry. */
export function listDiscrepancies(
  checkpoint: Checkpoint,
  family: Family,
  kids: readonly Kid[],
): string[] {
  const discrepancies: string[] = [];
  const storedBalances = getStoredBalances(family, kids);
  for (const key of Object.keys({ ...storedBalances, ...checkpoint.balances })) {
    const storedCents = storedBalances[key] ?? 0;
    const ledgerCents = checkpoint.balances[key] ?? 0;
    if (storedCents !== ledgerCents) {
      discrepancies.push(
        `Balance ${key} is ${storedCents} cents, but the ledger gives ${ledgerCents}`,
      );
    }
  }
  if (checkpoint.entryCount !== family.ledgerSequence) {
    discrepancies.push(
      `ledgerSequence is ${family.ledgerSequence}, but the ledger has ${checkpoint.entryCount} entries`,
    );
  }
  // Late money that could not be forwarded or collected. No member can sign in to settle it.
  if (family.status === 'closed' && family.familyBalanceCents !== 0) {
    discrepancies.push(`The family is closed with a balance of ${family.familyBalanceCents} cents`);
  }
  return discrepancies;
}
