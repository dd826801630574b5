import fc from 'fast-check';
import { allowanceArbitrary } from '../../test/backend/support/allowanceArbitrary';
import { assertProperty } from '../../test/backend/support/properties';
import { isPayday } from '../../test/backend/support/referenceCalendar';
import { createAutoTopUp, createForecastFamily } from '../../test/support/createForecastFamily';
import { getExpectedSettlementDay } from '../bank/transfer';
import { addDays, listDays } from '../calendar/days';
import { sumCents } from '../money/cents';
import { calculateTopUpCents } from './topUp';

// The back-end test of the same property uses the real handlers, so it affords far fewer runs.
const RUN_COUNT = 10;
const DAYS = listDays('2027-01-01', '2027-12-31');
const ALLOWANCE_START_DAY = '2027-01-08';

const allowancesArbitrary = fc.array(
  allowanceArbitrary.map((allowance) => ({ ...allowance, startDate: ALLOWANCE_START_DAY })),
  { minLength: 1, maxLength: 5 },
);
const lowBalanceRuleArbitrary = fc.constantFrom(null, { thresholdCents: 1000, amountCents: 500 });

/** Each day pays its allowances first, and settles a due top-up last. */
function listUnfundedDays(allowances, lowBalanceRule) {
  const autoTopUp = createAutoTopUp({ monthlyCapCents: 1_000_000, lowBalanceRule });
  const unfundedDays = [];
  let familyBalanceCents = 0;
  let pendingTopUp = null;

  for (const day of DAYS) {
    const dueAllowances = allowances.filter((allowance) => isPayday(allowance, day));
    familyBalanceCents -= sumCents(dueAllowances.map(({ amountCents }) => amountCents));
    if (familyBalanceCents < 0) unfundedDays.push(day);

    if (pendingTopUp === null) {
      const nextPayday = addDays(day, 1);
      const family = createForecastFamily({
        familyBalanceCents,
        autoTopUp,
        allowances: allowances.map((allowance) => ({ ...allowance, nextPayday })),
      });
      const amountCents = calculateTopUpCents(family, day);
      if (amountCents !== null)
        pendingTopUp = { amountCents, expectedAt: getExpectedSettlementDay(day) };
    } else if (pendingTopUp.expectedAt === day) {
      familyBalanceCents += pendingTopUp.amountCents;
      pendingTopUp = null;
    }
  }
  return unfundedDays;
}

test('top-ups that settle on time fund every payday of a year', () => {
  assertProperty(
    RUN_COUNT,
    fc.property(allowancesArbitrary, lowBalanceRuleArbitrary, (allowances, lowBalanceRule) => {
      expect(listUnfundedDays(allowances, lowBalanceRule)).toEqual([]);
    }),
  );
});
