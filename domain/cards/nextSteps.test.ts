import { createAttempt, createSpendingState } from '../../test/support/createSpendingState';
import { listNextSteps } from './nextSteps';

test.each([
  ['an approved purchase', {}, {}, []],
  [
    'a shortfall that the vault covers',
    {},
    { spendCents: 600, vaultCents: 400 },
    ['move_from_vault', 'request_money'],
  ],
  ['a shortfall above the vault', {}, { spendCents: 600, vaultCents: 399 }, ['request_money']],
  ['an exceeded limit', {}, { perTxnCents: 500 }, ['request_pass']],
  [
    'a shortfall and an exceeded limit',
    {},
    { spendCents: 0, perTxnCents: 500 },
    ['request_money', 'request_pass'],
  ],
  ['an optional block', { category: 'atm' }, {}, ['request_pass']],
  ['a permanent block', { category: 'gambling' }, { spendCents: 0 }, []],
  ['a locked card', { cardState: 'locked' }, { spendCents: 0 }, []],
])('lists the steps for %s', (_description, attempt, state, expectedTypes) => {
  const steps = listNextSteps(createAttempt(attempt), createSpendingState(state));

  expect(steps.map(({ type }) => type)).toEqual(expectedTypes);
});
