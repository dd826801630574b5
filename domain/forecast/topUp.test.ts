import {
  createAllowanceInput,
  createAutoTopUp,
  createForecastFamily,
  createPendingLoad,
} from '../../test/support/createForecastFamily';
import { calculateTopUpCents, doesWithdrawalPauseTopUp } from './topUp';

const MONDAY = '2027-01-11';
const LOW_BALANCE_TOP_UP = createAutoTopUp({
  lowBalanceRule: { thresholdCents: 3000, amountCents: 5000 },
});

function createFamily(fields) {
  return createForecastFamily({ autoTopUp: createAutoTopUp(), ...fields });
}

describe('calculateTopUpCents', () => {
  it('is null while automatic top-up is off', () => {
    expect(calculateTopUpCents(createFamily({ autoTopUp: null }), MONDAY)).toBeNull();
  });

  it('is null while a later top-up would still settle before the payday', () => {
    expect(calculateTopUpCents(createFamily(), '2027-01-10')).toBeNull();
  });

  it('loads on Monday what a Friday payday lacks', () => {
    expect(calculateTopUpCents(createFamily({ familyBalanceCents: 300 }), MONDAY)).toBe(700);
  });

  it('includes a payday that the next top-up could not reach', () => {
    const tuesdayAllowance = createAllowanceInput({
      id: 'leo',
      dayOfPeriod: 2,
      nextPayday: '2027-01-19',
    });
    const family = createFamily({ allowances: [createAllowanceInput(), tuesdayAllowance] });

    expect(calculateTopUpCents(family, MONDAY)).toBe(2000);
  });

  it.each([
    [2999, 5000],
    [3000, null],
  ])(
    'with a $30 threshold and a balance of %i cents, returns %s',
    (familyBalanceCents, expectedCents) => {
      const family = createFamily({ autoTopUp: LOW_BALANCE_TOP_UP, familyBalanceCents });

      expect(calculateTopUpCents(family, MONDAY)).toBe(expectedCents);
    },
  );

  it('raises a low-balance top-up to cover a payday that it would otherwise block', () => {
    const autoTopUp = createAutoTopUp({
      lowBalanceRule: { thresholdCents: 100, amountCents: 500 },
    });

    expect(calculateTopUpCents(createFamily({ autoTopUp }), '2027-01-08')).toBe(1000);
  });

  it('counts a pending manual load toward the threshold', () => {
    const pendingLoads = [createPendingLoad(3000, '2027-01-14')];

    expect(
      calculateTopUpCents(createFamily({ autoTopUp: LOW_BALANCE_TOP_UP, pendingLoads }), MONDAY),
    ).toBeNull();
  });

  it.each([
    ['2027-01', 19_400, 600],
    ['2027-01', 19_501, null],
    ['2026-12', 20_000, 1000],
    ['2027-02', 20_000, null],
  ])(
    'in January, with usage in %s of %i cents, returns %s',
    (month, loadedCents, expectedCents) => {
      expect(
        calculateTopUpCents(createFamily({ topUpUsage: { month, loadedCents } }), MONDAY),
      ).toBe(expectedCents);
    },
  );
});

describe('doesWithdrawalPauseTopUp', () => {
  it.each([
    ['leaves enough for two weeks', 3000, {}, false],
    ['leaves a payday short', 3001, {}, true],
    ['crosses the threshold', 2001, { autoTopUp: LOW_BALANCE_TOP_UP }, true],
    ['empties the balance', 5000, { allowances: [] }, true],
    ['exceeds the balance', 5001, {}, false],
  ])('for a withdrawal that %s', (_description, amountCents, fields, expected) => {
    const family = createFamily({ familyBalanceCents: 5000, ...fields });

    expect(doesWithdrawalPauseTopUp(family, amountCents, MONDAY)).toBe(expected);
  });
});
