import {
  createAllowanceInput,
  createForecastFamily,
  createPendingLoad,
} from '../../test/support/createForecastFamily';
import { calculateForecast } from './forecast';

const MONDAY = '2027-01-11';

function getForecast(fields) {
  return calculateForecast(createForecastFamily(fields), MONDAY);
}

describe('calculateForecast', () => {
  it('has no shortfall when the balance exactly covers two weeks', () => {
    expect(getForecast({ familyBalanceCents: 2000 }).shortfall).toBeNull();
  });

  it('dates the shortfall at the first uncovered payday', () => {
    expect(getForecast({ familyBalanceCents: 1999 }).shortfall.day).toBe('2027-01-22');
  });

  it('requires a load by Tuesday for a Friday payday', () => {
    expect(getForecast().shortfall.loadByDay).toBe('2027-01-12');
  });

  it('requires an earlier load across a bank holiday', () => {
    const allowances = [createAllowanceInput({ dayOfPeriod: 3, nextPayday: '2027-01-20' })];

    expect(getForecast({ allowances }).shortfall.loadByDay).toBe('2027-01-14');
  });

  it('rounds the load up to whole dollars', () => {
    expect(getForecast({ familyBalanceCents: 299 }).shortfall.loadCents).toBe(800);
  });

  it('raises the load to the minimum load', () => {
    expect(getForecast({ familyBalanceCents: 999 }).shortfall.loadCents).toBe(500);
  });

  it('adds an overdraft to the load', () => {
    expect(getForecast({ familyBalanceCents: -1200 }).shortfall.loadCents).toBe(2200);
  });

  it("includes a sibling's payday in the same week", () => {
    const saturdayAllowance = createAllowanceInput({
      id: 'leo',
      dayOfPeriod: 6,
      nextPayday: '2027-01-16',
    });

    const { shortfall } = getForecast({ allowances: [createAllowanceInput(), saturdayAllowance] });

    expect(shortfall).toMatchObject({ loadCents: 2000, lastCoveredDay: '2027-01-16' });
  });

  it('counts submitted chores', () => {
    const submittedChores = [{ id: 'dishes', amountCents: 700 }];

    expect(getForecast({ submittedChores }).shortfall.loadCents).toBe(1700);
  });

  it('has no shortfall for submitted chores alone', () => {
    const submittedChores = [{ id: 'dishes', amountCents: 700 }];

    expect(getForecast({ allowances: [], submittedChores }).shortfall).toBeNull();
  });

  it('counts a waiting payday as due today', () => {
    const waitingPaydays = [{ id: 'payday', kidId: 'ava', kind: 'allowance', amountCents: 800 }];

    expect(getForecast({ waitingPaydays }).shortfall).toMatchObject({
      day: MONDAY,
      loadCents: 1800,
    });
  });

  it('subtracts a pending load', () => {
    const pendingLoads = [createPendingLoad(500, '2027-01-14')];

    expect(getForecast({ pendingLoads }).shortfall.loadCents).toBe(500);
  });

  it.each([
    ['2027-01-15', 'covered'],
    ['2027-01-19', 'delayed'],
  ])("with a load expected on %s, marks Friday's payout as %s", (expectedAt, expectedCoverage) => {
    const { payouts } = getForecast({ pendingLoads: [createPendingLoad(1000, expectedAt)] });

    expect(payouts[0].coverage).toBe(expectedCoverage);
  });
});
