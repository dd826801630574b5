import { createLedgerEntry } from '../../test/support/createLedgerEntry';
import { buildStatement } from './statement';

const SOURCES = {
  earlierRollups: [
    { countersByDay: { '2026-11-30': { net_spend: 700, net_vault: 50 } } },
    { countersByDay: { '2026-12-01': { net_spend: -200 } } },
  ],
  entries: [
    createLedgerEntry('decline', 0, { sequence: 3 }),
    createLedgerEntry('vault_in', 300, { sequence: 2 }),
    createLedgerEntry('allowance', 1000, { sequence: 1 }),
  ],
};

test.each([
  ['spend', { openingCents: 500, creditCents: 1000, debitCents: -300, closingCents: 1200 }],
  ['vault', { openingCents: 50, creditCents: 300, debitCents: 0, closingCents: 350 }],
])('totals the %s account', (account, expectedTotals) => {
  expect(buildStatement(account, SOURCES)).toMatchObject(expectedTotals);
});

test('lists the entries that moved money in sequence order, with a running balance', () => {
  expect(buildStatement('spend', SOURCES).lines).toMatchObject([
    { amountCents: 1000, balanceCents: 1500 },
    { amountCents: -300, balanceCents: 1200 },
  ]);
});
