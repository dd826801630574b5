import { activeKidsQuery, type Kid, kidsCollection } from '../../../domain/family/kid';
import { buildVaultHistory } from '../../../domain/savings/interest';
import {
  closeSavingsMonth,
  getEarningMonth,
  type SavingsPayout,
} from '../../../domain/savings/payout';
import { buildRollupsSinceQuery } from '../../../domain/savings/queries';
import { type DuePayday, recordAndPayPaydays } from '../allowance/paydays';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineJob } from '../core/jobs';
import { storeSavingsPlan } from './plans';

function listPayoutPaydays({ id: kidId, savings }: Kid, payout: SavingsPayout): DuePayday[] {
  const sharedFields = { kidId, day: payout.day, vaultPercent: 100 };
  const paydays: DuePayday[] = [
    {
      ...sharedFields,
      kind: 'interest',
      amountCents: payout.interestCents,
      basis: { amountCents: payout.averageBalanceCents, percent: savings.interestPercent },
    },
    {
      ...sharedFields,
      kind: 'match',
      amountCents: payout.matchCents,
      basis: { amountCents: payout.newSavingsCents, percent: savings.matchPercent },
    },
  ];
  return paydays.filter((payday) => payday.amountCents > 0);
}

/** Closes each of the kid's months that has ended, including any that the job missed. */
async function closeEndedMonths(transaction: FamilyTransaction, kid: Kid): Promise<DuePayday[]> {
  const paydays: DuePayday[] = [];
  let plan = kid.savings;
  while (plan.nextPayday !== null && plan.nextPayday <= transaction.today) {
    const rollupsQuery = buildRollupsSinceQuery(kid.id, getEarningMonth(plan.nextPayday));
    const history = buildVaultHistory(kid.vaultCents, await transaction.query(rollupsQuery));
    const closedMonth = closeSavingsMonth(plan, history, plan.nextPayday);
    paydays.push(...listPayoutPaydays(kid, closedMonth.payout));
    plan = closedMonth.plan;
    storeSavingsPlan(transaction, kid.id, plan);
  }
  return paydays;
}

/**
 * Must run before its commit posts any entry, because rollup queries do not see staged increments.
 * For the same reason it closes every kid's months before it pays any.
 */
export async function processDueSavings(transaction: FamilyTransaction): Promise<void> {
  const paydays: DuePayday[] = [];
  for (const kid of await transaction.query(activeKidsQuery))
    paydays.push(...(await closeEndedMonths(transaction, kid)));
  await recordAndPayPaydays(transaction, paydays);
}

export const paySavingsJob = defineJob({
  name: 'paySavings',
  collection: kidsCollection,
  dueField: 'nextSavingsRunAt',
  process: processDueSavings,
});
