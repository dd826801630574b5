import { isDeepStrictEqual } from 'node:util';
import { type Allowance, allowancesCollection } from '../../../domain/allowance/allowance';
import { paydaysCollection } from '../../../domain/allowance/payday';
import { transfersCollection } from '../../../domain/bank/transfer';
import { type Day, getMonth } from '../../../domain/calendar/days';
import { choresCollection } from '../../../domain/chores/chore';
import type { Collection, StoredDocument } from '../../../domain/data/collection';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import {
  type AllowanceInput,
  type ForecastInputs,
  MAX_FORECAST_CHORE_COUNT,
  type VaultInput,
} from '../../../domain/forecast/inputs';
import { getEarningMonth } from '../../../domain/savings/payout';
import type { FamilyTransaction } from '../core/FamilyTransaction';

/** Applies the staged writes on `collection` to `items`. `project` returns null to omit a document. */
function applyStagedWrites<Document extends StoredDocument, Item extends StoredDocument>(
  transaction: FamilyTransaction,
  collection: Collection<Document>,
  items: readonly Item[],
  project: (document: Document, previousItem: Item | undefined) => Item | null,
): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const id of transaction.listDeletedIds(collection)) itemsById.delete(id);
  for (const document of transaction.listStaged(collection)) {
    const item = project(document, itemsById.get(document.id));
    if (item) itemsById.set(document.id, item);
    else itemsById.delete(document.id);
  }
  return [...itemsById.values()];
}

function projectAllowance(allowance: Allowance): AllowanceInput | null {
  const { id, amountCents, vaultPercent, frequency, dayOfPeriod, startDate, nextPayday } =
    allowance;
  if (nextPayday === null) return null;
  return { id, amountCents, vaultPercent, frequency, dayOfPeriod, startDate, nextPayday };
}

/** Changes from before interest was turned on are unknown, so the balance counts as constant. */
function projectVault(
  { id, savings, vaultCents }: Kid,
  previousVault: VaultInput | undefined,
  today: Day,
): VaultInput | null {
  if (savings.nextPayday === null) return null;

  const unpaidMonth = getEarningMonth(savings.nextPayday);
  const previousChanges = Object.entries(previousVault?.changeCentsByDay ?? {});
  const changeCentsByDay = Object.fromEntries(
    previousChanges.filter(([day]) => getMonth(day) >= unpaidMonth),
  );
  const changeCents = vaultCents - (previousVault?.balanceCents ?? vaultCents);
  if (changeCents !== 0) changeCentsByDay[today] = (changeCentsByDay[today] ?? 0) + changeCents;
  return { id, plan: savings, balanceCents: vaultCents, changeCentsByDay };
}

function projectInputs(transaction: FamilyTransaction, inputs: ForecastInputs): ForecastInputs {
  return {
    allowances: applyStagedWrites(
      transaction,
      allowancesCollection,
      inputs.allowances,
      projectAllowance,
    ),
    vaults: applyStagedWrites(transaction, kidsCollection, inputs.vaults, (kid, previousVault) =>
      projectVault(kid, previousVault, transaction.today),
    ),
    waitingPaydays: applyStagedWrites(
      transaction,
      paydaysCollection,
      inputs.waitingPaydays,
      ({ id, kidId, kind, amountCents, status }) =>
        status === 'waiting' ? { id, kidId, kind, amountCents } : null,
    ),
    submittedChores: applyStagedWrites(
      transaction,
      choresCollection,
      inputs.submittedChores,
      ({ id, rewardCents, status }) =>
        status === 'submitted' ? { id, amountCents: rewardCents } : null,
    ).slice(0, MAX_FORECAST_CHORE_COUNT),
    pendingLoads: applyStagedWrites(
      transaction,
      transfersCollection,
      inputs.pendingLoads,
      ({ id, amountCents, expectedAt, isAutomatic, direction, status }) =>
        direction === 'in' && status === 'pending'
          ? { id, amountCents, expectedAt, isAutomatic }
          : null,
    ),
  };
}

/** Brings `family.forecastInputs` up to date with this commit's writes, without any read. */
export function updateForecastInputs(transaction: FamilyTransaction): void {
  const previousInputs = transaction.family.forecastInputs;
  const forecastInputs = projectInputs(transaction, previousInputs);
  if (!isDeepStrictEqual(forecastInputs, previousInputs))
    transaction.updateFamily({ forecastInputs });
}
