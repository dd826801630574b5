import { createAllowanceInput } from '../../test/support/createForecastFamily';
import { NO_MOVES } from '../savings/match';
import { DEFAULT_SAVINGS_PLAN } from '../savings/plan';
import { EMPTY_FORECAST_INPUTS } from './inputs';
import { listPayouts } from './payouts';

function createVaultInput(terms, fields = {}) {
  const plan = { ...DEFAULT_SAVINGS_PLAN, nextPayday: '2027-02-01', ...terms };
  return { id: 'ava', plan, balanceCents: 0, changeCentsByDay: {}, ...fields };
}

function listPayoutsThrough(lastDay, inputs) {
  return listPayouts({ ...EMPTY_FORECAST_INPUTS, ...inputs }, '2027-01-20', lastDay);
}

describe('listPayouts', () => {
  it('dates a payday that the job has not recorded yet as today', () => {
    const allowances = [createAllowanceInput({ nextPayday: '2027-01-15' })];

    expect(listPayoutsThrough('2027-01-22', { allowances })).toMatchObject([
      { day: '2027-01-20' },
      { day: '2027-01-22' },
    ]);
  });

  it('lists interest on the 1st', () => {
    const vaults = [createVaultInput({ interestPercent: 12 }, { balanceCents: 10_000 })];

    expect(listPayoutsThrough('2027-02-01', { vaults })).toMatchObject([
      { kind: 'interest', day: '2027-02-01', amountCents: 100 },
    ]);
  });

  it('omits interest that is due after lastDay', () => {
    const vaults = [createVaultInput({ interestPercent: 12 }, { balanceCents: 10_000 })];

    expect(listPayoutsThrough('2027-01-31', { vaults })).toEqual([]);
  });

  it('counts interest on money that has since left the vault', () => {
    const changeCentsByDay = { '2027-01-16': -31_000 };
    const vaults = [createVaultInput({ interestPercent: 12 }, { changeCentsByDay })];

    expect(listPayoutsThrough('2027-02-01', { vaults })).toMatchObject([{ amountCents: 150 }]);
  });

  it("counts interest on an upcoming allowance's vault share", () => {
    const vaults = [createVaultInput({ interestPercent: 12 })];
    const allowances = [
      createAllowanceInput({ amountCents: 31_000, vaultPercent: 100, nextPayday: '2027-01-29' }),
    ];

    const payouts = listPayoutsThrough('2027-02-01', { vaults, allowances });

    expect(payouts.at(-1)).toMatchObject({ kind: 'interest', amountCents: 30 });
  });

  it('lists the match on new savings', () => {
    const byMonth = { '2027-01': { kidCents: 2000, parentCents: 0 } };
    const unmatchedMoves = { carried: NO_MOVES, byMonth };
    const vaults = [createVaultInput({ matchPercent: 50, unmatchedMoves })];

    expect(listPayoutsThrough('2027-02-01', { vaults })).toMatchObject([
      { kind: 'match', amountCents: 1000 },
    ]);
  });
});
