import { createAttempt, createSpendingState } from '../../test/support/createSpendingState';
import { decidePurchase } from './decision';

function createPass(fields = {}) {
  return {
    requestId: 'request',
    ceilingCents: 1000,
    waivedBlocks: [],
    merchant: null,
    waivesMerchantBlock: false,
    expiresAt: '2027-01-13T17:00:00.000Z',
    purchaseId: null,
    ...fields,
  };
}

/** Decides under limits that decline every purchase that no pass covers. */
function decideWithPasses(attemptFields, passes, stateFields = {}) {
  const state = createSpendingState({
    perTxnCents: 0,
    dailyCents: 0,
    weeklyCents: 0,
    blockedCategories: ['gaming', 'online'],
    blockedMerchants: ['Steam'],
    passes,
    ...stateFields,
  });
  return decidePurchase(createAttempt(attemptFields), state);
}

test.each([
  ['a purchase at its ceiling', {}, {}],
  ['a block that it waives', { category: 'gaming' }, { waivedBlocks: ['gaming'] }],
  ["a variant of its merchant's descriptor", { merchant: 'DELI #12' }, { merchant: 'Deli' }],
  [
    'a merchant block that it waives',
    { merchant: 'Steam' },
    { merchant: 'Steam', waivesMerchantBlock: true },
  ],
  [
    'an increment of its own purchase',
    { purchaseId: 'first', chargedCents: 600, amountCents: 400 },
    { purchaseId: 'first' },
  ],
])('a pass covers %s', (_description, attempt, pass) => {
  expect(decideWithPasses(attempt, [createPass(pass)]).approved).toBe(true);
});

test.each([
  ['one cent above its ceiling', { amountCents: 1001 }, {}],
  [
    'an increment above its ceiling',
    { purchaseId: 'first', chargedCents: 600, amountCents: 401 },
    { purchaseId: 'first' },
  ],
  ['a second purchase', { purchaseId: 'second' }, { purchaseId: 'first' }],
  ['a purchase at its expiry', {}, { expiresAt: '2027-01-12T17:00:00.000Z' }],
  ['another merchant', { merchant: 'Kiosk' }, { merchant: 'Deli' }],
  ['a merchant blocked after the request', { merchant: 'Steam' }, { merchant: 'Steam' }],
  [
    'a block that it does not waive',
    { category: 'gaming', channel: 'online' },
    { waivedBlocks: ['gaming'] },
  ],
  ['a limit outside the category that it waives', {}, { waivedBlocks: ['gaming'] }],
  ['gambling', { category: 'gambling' }, { waivedBlocks: ['gambling'] }],
  ['an adult merchant', { category: 'adult' }, { waivedBlocks: ['adult'] }],
  ['a locked card', { cardState: 'locked' }, {}],
])('a pass does not cover %s', (_description, attempt, pass) => {
  expect(decideWithPasses(attempt, [createPass(pass)]).approved).toBe(false);
});

test('the balance is the decline reason when a pass covers the block', () => {
  const passes = [createPass({ waivedBlocks: ['gaming'] })];

  const { decline } = decideWithPasses({ category: 'gaming' }, passes, { spendCents: 900 });

  expect(decline).toMatchObject({ reason: 'insufficient_balance', excessCents: 100 });
});

test('the matching pass with the lowest ceiling is used', () => {
  const passes = [5000, 1500, 500].map((ceilingCents) => createPass({ ceilingCents }));

  expect(decideWithPasses({}, passes).pass.ceilingCents).toBe(1500);
});
