import { createAttempt, createSpendingState } from '../../test/support/createSpendingState';
import { decidePurchase, getTightestSpendingCap } from './decision';
import { normalizeBlocks } from './limits';

function getOutcome(attemptFields, stateFields) {
  const decision = decidePurchase(createAttempt(attemptFields), createSpendingState(stateFields));
  return decision.decline?.reason ?? 'approved';
}

const ZERO_CAPS = { spendCents: 0, perTxnCents: 0, dailyCents: 0, weeklyCents: 0 };

test.each([
  ['card_locked', { cardState: 'locked', category: 'adult' }, ZERO_CAPS],
  ['card_inactive', { cardState: 'ordered', category: 'adult' }, ZERO_CAPS],
  ['blocked_category', { category: 'adult' }, ZERO_CAPS],
  ['insufficient_balance', {}, ZERO_CAPS],
  ['per_purchase_limit', {}, { perTxnCents: 0, dailyCents: 0, weeklyCents: 0 }],
  ['daily_limit', {}, { dailyCents: 0, weeklyCents: 0 }],
  ['weekly_limit', {}, { weeklyCents: 0 }],
])('%s precedes every later reason', (reason, attempt, state) => {
  expect(getOutcome(attempt, state)).toBe(reason);
});

test.each([
  ['insufficient_balance', { spendCents: 1000 }],
  ['per_purchase_limit', { perTxnCents: 1000 }],
  ['daily_limit', { dailyCents: 1200 }],
  ['weekly_limit', { weeklyCents: 1500 }],
])('%s starts one cent above the cap', (reason, state) => {
  expect(getOutcome({ amountCents: 1000 }, state)).toBe('approved');
  expect(getOutcome({ amountCents: 1001 }, state)).toBe(reason);
});

test.each([
  [{ category: 'gambling' }, [], true, 'blocked_category'],
  [{ category: 'gaming' }, [], false, 'approved'],
  [{ category: 'gaming' }, ['gaming'], false, 'blocked_category'],
  [{ channel: 'online' }, ['online'], false, 'blocked_category'],
  [{ channel: 'atm' }, [], false, 'blocked_category'],
  [{ category: 'atm' }, [], false, 'blocked_category'],
  [{ category: 'atm', channel: 'atm' }, ['atm'], true, 'approved'],
  [{ category: 'other' }, ['gaming', 'fast_food', 'online'], false, 'approved'],
])('%j with blocks %j and atmAllowed %s is %s', (attempt, blocks, atmAllowed, expected) => {
  expect(getOutcome(attempt, { blockedCategories: normalizeBlocks(blocks, atmAllowed) })).toBe(
    expected,
  );
});

test('the tightest cap is never negative', () => {
  expect(getTightestSpendingCap(createSpendingState({ dailyCents: 100 }))).toEqual({
    reason: 'daily_limit',
    remainingCents: 0,
  });
});
