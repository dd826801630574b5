import { describeDeclineFix } from './declineFixText';

test.each([
  [{ type: 'send_money', amountCents: 400 }, 'Send $4.00 to Leo?'],
  [
    { type: 'raise_limit', field: 'dailyCents', limitCents: 2450 },
    "Raise Leo's daily limit to $24.50?",
  ],
  [{ type: 'remove_block', block: 'fast_food' }, 'Allow “Fast food” for Leo?'],
  [{ type: 'unlock' }, "Unlock Leo's card?"],
])('the question for %j names the change', (fix, expected) => {
  expect(describeDeclineFix(fix, 'Leo').question).toBe(expected);
});
