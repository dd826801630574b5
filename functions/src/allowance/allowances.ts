import { type Allowance, allowancesCollection } from '../../../domain/allowance/allowance';
import { paydaysCollection } from '../../../domain/allowance/payday';
import { findPaydayFrom, listPaydaysBetween } from '../../../domain/allowance/schedule';
import { addDays, type Day } from '../../../domain/calendar/days';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { type DuePayday, recordAndPayPaydays } from './paydays';

export function scheduleNextPayday(
  transaction: FamilyTransaction,
  allowance: Allowance,
  fromDay: Day,
): void {
  const nextPayday = findPaydayFrom(allowance, fromDay);
  transaction.update(allowancesCollection, allowance.id, {
    nextPayday,
    nextRunAt: transaction.getStartOfDay(nextPayday),
  });
}

/** Moves the schedule past today. Returns the paydays passed, including any that the job missed. */
function advanceAllowance(transaction: FamilyTransaction, allowance: Allowance): DuePayday[] {
  const { today } = transaction;
  const { kidId, amountCents, vaultPercent, nextPayday } = allowance;
  if (nextPayday === null || nextPayday > today) return [];

  scheduleNextPayday(transaction, allowance, addDays(today, 1));
  return listPaydaysBetween(allowance, nextPayday, today).map((day) => ({
    kind: 'allowance',
    kidId,
    day,
    amountCents,
    vaultPercent,
  }));
}

export async function processDuePaydays(transaction: FamilyTransaction): Promise<void> {
  const dueAllowanceIds = transaction.family.forecastInputs.allowances
    .filter(({ nextPayday }) => nextPayday <= transaction.today)
    .map(({ id }) => id);
  const allowances = await transaction.getAll(allowancesCollection, dueAllowanceIds);
  const duePaydays = allowances.flatMap((allowance) => advanceAllowance(transaction, allowance));
  await recordAndPayPaydays(transaction, duePaydays);
}

export async function endKidAllowance(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<void> {
  transaction.delete(allowancesCollection, kidId);
  const unpaidPaydays = await transaction.query({
    collection: paydaysCollection,
    where: [
      ['kidId', '==', kidId],
      ['status', 'in', ['waiting', 'skipped', 'withheld']],
    ],
  });
  for (const payday of unpaidPaydays) transaction.delete(paydaysCollection, payday.id);
}
