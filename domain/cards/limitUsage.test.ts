import { createDefaultLimits } from './limits';
import { describeLimitUsage, listLimitUsages } from './limitUsage';

test('listLimitUsages counts today, and the week from Monday', () => {
  const usages = listLimitUsages({
    kid: {
      spendCents: 0,
      spentCentsByDay: { '2027-01-10': 900, '2027-01-11': 300, '2027-01-12': 50 },
    },
    limits: createDefaultLimits('kid'),
    today: '2027-01-12',
  });

  expect(usages.map(({ period }) => period?.usedCents)).toEqual([undefined, 50, 350]);
});

test.each([
  ['parent', 2000, '$8.60 used · resets at midnight'],
  ['parent', null, '$8.60 spent so far'],
  ['parent', 0, 'Every purchase is declined'],
  ['kid', 2000, '$11.40 left · starts over at midnight'],
  ['kid', 500, '$0.00 left · starts over at midnight'],
])('describeLimitUsage for a %s with limitCents %p returns "%s"', (role, limitCents, expected) => {
  const period = { usedCents: 860, resetLabel: 'at midnight' };

  expect(describeLimitUsage({ field: 'dailyCents', limitCents, period }, role)).toBe(expected);
});
