import { allowancesCollection } from '../../../domain/allowance/allowance';
import { getPaydayId, paydaysCollection } from '../../../domain/allowance/payday';
import { PAYDAY_KIND_NAMES } from '../../../domain/allowance/paydayText';
import { findPaydayFrom } from '../../../domain/allowance/schedule';
import { addDays } from '../../../domain/calendar/days';
import { kidsCollection } from '../../../domain/family/kid';
import { listAlertRuleDocuments } from '../alerts/subscriptions';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import { predictKidId } from '../core/recordIds';
import { processDuePaydays, scheduleNextPayday } from './allowances';
import { settlePayday } from './settlement';

export const setAllowance = defineCommand('setAllowance', {
  roles: ['parent'],
  prefetch: ({ kidId }) => [[allowancesCollection, kidId]],
  async execute(transaction, input) {
    const { kidId } = input;
    const { today } = transaction;
    // Paydays that fell due before this edit are owed under the previous terms.
    const previousAllowance = await transaction.get(allowancesCollection, kidId);
    if (previousAllowance?.nextPayday && previousAllowance.nextPayday <= today) {
      await processDuePaydays(transaction);
    }

    const allowance = transaction.set(allowancesCollection, {
      ...input,
      id: kidId,
      nextPayday: null,
      nextRunAt: null,
    });
    if (!allowance.enabled) return;

    const isPaydayToday = findPaydayFrom(allowance, today) === today;
    const isTodayRecorded =
      isPaydayToday && (await transaction.get(paydaysCollection, getPaydayId(kidId, today)));
    scheduleNextPayday(transaction, allowance, isTodayRecorded ? addDays(today, 1) : today);
  },
});

export const payPayday = defineCommand('payPayday', {
  roles: ['parent'],
  prefetch: ({ paydayId }, { familyId }) => [
    [paydaysCollection, paydayId],
    [kidsCollection, predictKidId(paydayId)],
    ...listAlertRuleDocuments(familyId, 'balance_change'),
  ],
  async execute(transaction, { paydayId }) {
    const payday = await transaction.require(paydaysCollection, paydayId);
    if (payday.status === 'paid')
      throw createStateError(`This ${PAYDAY_KIND_NAMES[payday.kind]} was already paid`);
    await settlePayday(transaction, payday);
  },
});
