import { addSpending } from '../../../domain/cards/spendingTotals';
import type { OverdraftCause } from '../../../domain/family/family';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import {
  ENTRY_ROUTES,
  getBalanceChange,
  getPrimaryAccount,
  ledgerCollection,
  type LedgerEntry,
} from '../../../domain/ledger/entry';
import { listRollupIncrements } from '../../../domain/ledger/rollup';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { createStateError } from './errors';
import type { FamilyTransaction } from './FamilyTransaction';
import { generateId } from './hashing';

export type EntryDetails = Pick<
  LedgerEntry,
  'trigger' | 'sourceId' | 'description' | 'merchant' | 'category' | 'purchaseDay' | 'decline'
>;

interface EntryRequest extends EntryDetails, Pick<LedgerEntry, 'kind' | 'kidId'> {
  /** Not negative: `kind` determines the direction. */
  amountCents: Cents;
  /** Lets the family balance go negative. Only for movements that cannot be refused. */
  overdraftCause?: OverdraftCause;
  /** Defaults to the command's caller. Set it for an entry that is posted after its command. */
  actorId?: string;
}

type Movement = Pick<LedgerEntry, 'kind' | 'from' | 'to' | 'amountCents' | 'purchaseDay'>;

export function assertFamilyCanPay(transaction: FamilyTransaction, amountCents: Cents): void {
  const shortfallCents = amountCents - transaction.family.familyBalanceCents;
  if (shortfallCents > 0) {
    throw createStateError(`The family balance is ${formatCents(shortfallCents)} short`, {
      field: 'amountCents',
      shortfallCents,
    });
  }
}

function applyToFamily(
  transaction: FamilyTransaction,
  movement: Movement,
  overdraftCause: OverdraftCause | undefined,
): void {
  const changeCents = getBalanceChange(movement, 'family');
  if (changeCents < 0 && !overdraftCause) assertFamilyCanPay(transaction, -changeCents);

  const familyBalanceCents = transaction.family.familyBalanceCents + changeCents;
  const latestCause = overdraftCause ?? transaction.family.overdraftCause;
  transaction.updateFamily({
    familyBalanceCents,
    overdraftCause: familyBalanceCents < 0 ? latestCause : null,
  });
}

function applyToKid(transaction: FamilyTransaction, kid: Kid, movement: Movement): Kid {
  const spendCents = kid.spendCents + getBalanceChange(movement, 'spend');
  if (spendCents < 0) {
    const message = `There is only ${formatCents(kid.spendCents)} of spending money`;
    throw createStateError(message, { field: 'amountCents' });
  }
  const vaultCents = kid.vaultCents + getBalanceChange(movement, 'vault');
  if (vaultCents < 0) {
    const message = `There is only ${formatCents(kid.vaultCents)} in the vault`;
    throw createStateError(message, { field: 'amountCents' });
  }

  // A released hold gives its room under the limits back; a refund does not.
  const { kind, purchaseDay } = movement;
  const amountCents = getBalanceChange(movement, 'merchant');
  const spentCentsByDay =
    purchaseDay && kind !== 'refund'
      ? addSpending(kid.spentCentsByDay, { purchaseDay, amountCents, today: transaction.today })
      : kid.spentCentsByDay;
  return transaction.update(kidsCollection, kid.id, { spendCents, vaultCents, spentCentsByDay });
}

/** The only code that changes a balance. Stages the entry, the balances and the running totals. */
export async function postEntry(
  transaction: FamilyTransaction,
  { kind, kidId, amountCents, overdraftCause, ...details }: EntryRequest,
): Promise<LedgerEntry> {
  if (!Number.isSafeInteger(amountCents) || amountCents < 0) {
    throw new RangeError(`amountCents must be a non-negative integer, received ${amountCents}`);
  }
  const movement = { ...ENTRY_ROUTES[kind], kind, amountCents, purchaseDay: details.purchaseDay };

  applyToFamily(transaction, movement, overdraftCause);
  let balancesAfter: LedgerEntry['balancesAfter'] = {
    family: transaction.family.familyBalanceCents,
  };
  if (kidId !== null) {
    const kid = applyToKid(transaction, await transaction.require(kidsCollection, kidId), movement);
    balancesAfter = { spend: kid.spendCents, vault: kid.vaultCents };
  }

  const sequence = transaction.family.ledgerSequence + 1;
  transaction.updateFamily({ ledgerSequence: sequence });
  const entry = transaction.set(ledgerCollection, {
    ...details,
    ...movement,
    id: generateId(),
    familyId: transaction.familyId,
    kidId,
    sequence,
    amountCents: getBalanceChange(movement, getPrimaryAccount(kind)),
    balancesAfter,
    actorId: details.actorId ?? transaction.origin.session?.memberId ?? null,
    refId: transaction.origin.refId,
    day: transaction.today,
    createdAt: transaction.now,
  });
  for (const increment of listRollupIncrements(entry)) transaction.incrementRollup(increment);
  return entry;
}
