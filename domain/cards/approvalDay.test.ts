import { createAttempt, createSpendingState } from '../../test/support/createSpendingState';
import { findApprovalDay, listExpectedDeposits } from './approvalDay';

const FRIDAY_DEPOSITS = [
  { day: '2027-01-15', amountCents: 500 },
  { day: '2027-01-22', amountCents: 500 },
];

test.each([
  ['tomorrow, when the daily limit resets', { dailyCents: 1000 }, '2027-01-13'],
  ['Monday, when both limits have reset', { dailyCents: 1000, weeklyCents: 1000 }, '2027-01-18'],
  ['the payday that covers the shortfall', { spendCents: 0 }, '2027-01-22'],
  ['the later of a payday and a reset', { spendCents: 500, weeklyCents: 1000 }, '2027-01-18'],
  ['null when the price exceeds the whole daily limit', { dailyCents: 999 }, null],
  ['null when a limit remains after the payday', { spendCents: 500, perTxnCents: 999 }, null],
])('the approval day is %s', (_description, state, expected) => {
  expect(findApprovalDay(createAttempt(), createSpendingState(state), FRIDAY_DEPOSITS)).toBe(
    expected,
  );
});

test('an expected deposit excludes the vault and gift shares', () => {
  const allowance = {
    amountCents: 1000,
    vaultPercent: 30,
    frequency: 'weekly',
    dayOfPeriod: 5,
    startDate: '2027-01-01',
    nextPayday: '2027-01-15',
  };
  const giftGoal = { allowancePercent: 10, targetCents: 5000, savedCents: 0 };

  const [deposit] = listExpectedDeposits(allowance, [giftGoal], '2027-01-12');

  expect(deposit).toEqual({ day: '2027-01-15', amountCents: 600 });
});
