import { describeGoalProgress, describeUnassignedMoney } from './vaultText';

const GOAL = { savedCents: 4800, targetCents: 6000, done: false, forecast: null };

test.each([
  [{}, '$48 of $60'],
  [{ forecast: { expectedDay: '2027-01-29' } }, '$48 of $60 · ready Jan 29'],
  [{ forecast: { expectedDay: '2028-01-28' } }, '$48 of $60 · ready Jan 28, 2028'],
  [{ savedCents: 6000, done: true }, '$60 saved · Goal reached!'],
])('describeGoalProgress with %j returns "%s"', (overrides, expected) => {
  expect(describeGoalProgress({ ...GOAL, ...overrides }, '2027-01-08')).toBe(expected);
});

describe('describeUnassignedMoney', () => {
  test('names the amount that no goal earmarks', () => {
    expect(describeUnassignedMoney(5200, [GOAL])).toBe('$4.00 is not in a goal yet');
  });

  test('returns null when the goals earmark the whole vault', () => {
    expect(describeUnassignedMoney(4800, [GOAL])).toBeNull();
  });
});
