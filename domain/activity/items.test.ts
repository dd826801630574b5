import { createLedgerEntry } from '../../test/support/createLedgerEntry';
import { listActivityItems } from './items';

const PURCHASE = createLedgerEntry('purchase', 2000, { sourceId: 'deli' });
const TIP = createLedgerEntry('purchase_increase', 400, { sourceId: 'deli' });

function listItems(entries, context = {}) {
  return listActivityItems(entries, { filter: 'all', pendingPurchaseIds: [], ...context });
}

test('a purchase includes its adjustments', () => {
  const release = createLedgerEntry('purchase_release', 100, { sourceId: 'deli' });

  expect(listItems([release, TIP, PURCHASE])).toEqual([
    { entry: PURCHASE, amountCents: -2300, status: 'completed' },
  ]);
});

test("a purchase ignores another purchase's adjustment", () => {
  const otherPurchase = createLedgerEntry('purchase', 500, { sourceId: 'books' });

  expect(listItems([TIP, otherPurchase])).toMatchObject([{ amountCents: -500 }]);
});

test('a fully released purchase is canceled', () => {
  const release = createLedgerEntry('purchase_release', 2000, { sourceId: 'deli' });

  expect(listItems([release, PURCHASE])).toMatchObject([{ amountCents: 0, status: 'canceled' }]);
});

test('a purchase with an open hold is pending', () => {
  expect(listItems([PURCHASE], { pendingPurchaseIds: ['deli'] })).toMatchObject([
    { status: 'pending' },
  ]);
});

test('a refund is a separate item', () => {
  const refund = createLedgerEntry('refund', 800, { sourceId: 'deli' });

  expect(listItems([refund, PURCHASE])).toMatchObject([
    { amountCents: 800 },
    { amountCents: -2000 },
  ]);
});

test.each([
  ['all', -300],
  ['vault', 300],
])('under the %s filter, 300 cents into the vault is %i', (filter, amountCents) => {
  expect(listItems([createLedgerEntry('vault_in', 300)], { filter })).toMatchObject([
    { amountCents },
  ]);
});
