import { allowancesCollection } from '../../../domain/allowance/allowance';
import { paydaysCollection } from '../../../domain/allowance/payday';
import {
  buildDueChoresQuery,
  describeRequirement,
  formatTally,
  getTallyTerms,
  isConditionMet,
  tallyChores,
} from '../../../domain/chores/allowanceCondition';
import { kidsCollection } from '../../../domain/family/kid';
import { notifyMember, notifyParents } from '../alerts/notify';
import { defineCommand } from '../core/command';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { loadChoreSettings, updateChoreSettings } from './settings';

/** Records the period's chore tally on a new payday, and withholds it if the condition is unmet. */
export async function applyChoreCondition(
  transaction: FamilyTransaction,
  paydayId: string,
): Promise<void> {
  const payday = await transaction.require(paydaysCollection, paydayId);
  const kid = await transaction.require(kidsCollection, payday.kidId);
  const { allowanceCondition, awayPeriods } = kid.choreSettings;
  if (!allowanceCondition) return;

  const allowance = await transaction.require(allowancesCollection, kid.id);
  const terms = getTallyTerms(allowanceCondition, allowance, payday.day);
  const chores = await transaction.query(buildDueChoresQuery(kid.id, terms));
  const choreTally = tallyChores(terms, chores, awayPeriods, transaction.today);
  transaction.update(paydaysCollection, paydayId, { choreTally });
  if (isConditionMet(choreTally)) return;

  transaction.update(paydaysCollection, paydayId, { status: 'withheld', nextRetryAt: null });
  const reason = `${formatTally(choreTally)} got done, and it takes ${describeRequirement(terms.requiredPercent)}.`;
  notifyParents(transaction, {
    title: `${kid.firstName}'s allowance is on hold`,
    body: `${reason} You can pay it anyway.`,
    refType: 'payday',
    refId: paydayId,
  });
  notifyMember(transaction, kid.id, {
    title: 'Your allowance is on hold',
    body: `${reason} The next payday is a fresh start.`,
    refType: 'payday',
    refId: paydayId,
  });
}

/** A new or stricter condition counts from today, so it never applies to chores already missed. */
export const setAllowanceCondition = defineCommand('setAllowanceCondition', {
  roles: ['parent'],
  async execute(transaction, { kidId, requiredPercent }) {
    if (requiredPercent === null) {
      return updateChoreSettings(transaction, kidId, { allowanceCondition: null });
    }
    const { allowanceCondition: previousCondition } = await loadChoreSettings(transaction, kidId);
    const startDay =
      previousCondition && requiredPercent <= previousCondition.requiredPercent
        ? previousCondition.startDay
        : transaction.today;
    await updateChoreSettings(transaction, kidId, {
      allowanceCondition: { requiredPercent, startDay },
    });
  },
});
