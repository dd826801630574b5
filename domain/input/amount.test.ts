import fc from 'fast-check';
import { formatCents } from '../money/cents';
import {
  createAmountSchema,
  createNullableTypedAmountSchema,
  createTypedAmountSchema,
  formatAmountInput,
  parseAmount,
} from './amount';

describe('parseAmount', () => {
  test.each([
    ['3,80', 380],
    ['3,8', 380],
    ['1,500', 150_000],
    ['$2,000.00', 200_000],
    [' 5 ', 500],
    ['.5', 50],
    ['5.', 500],
    ['19.99', 1999],
    ['$ 5', 500],
    ['5$', 500],
    ['5 USD', 500],
    ['+5', 500],
    ['1 500,50', 150_050],
    ['1\u00a0500', 150_000],
    ['1.500,50', 150_050],
    ['１２．５', 1250],
    ['37¢', 37],
  ])('parses %j as %i cents', (text, expectedCents) => {
    expect(parseAmount(text)).toEqual({ ok: true, value: expectedCents });
  });

  test.each([
    ['1,2,3', 'commas'],
    ['0,500', 'commas'],
    ['5 50', 'spaces'],
    ['1.999', 'two digits'],
    ['-5', 'negative'],
    ['$-5', 'negative'],
    ['(5)', 'negative'],
    ['1e3', 'only digits'],
    ['', 'Enter an amount'],
    ['$.', 'Enter an amount'],
    ['9'.repeat(20), 'too large'],
    ['9'.repeat(10_000), 'too long'],
  ])('rejects invalid text and names the cause (case %#)', (text, expectedCause) => {
    expect(parseAmount(text)).toEqual({
      ok: false,
      message: expect.stringContaining(expectedCause),
    });
  });

  test.each([formatCents, formatAmountInput])('inverts %p', (format) => {
    fc.assert(
      fc.property(fc.nat(10_000_000), (cents) => {
        expect(parseAmount(format(cents))).toEqual({ ok: true, value: cents });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test('a typed amount reports the limit of the command schema', () => {
  const result = createTypedAmountSchema(createAmountSchema(500, 200_000)).safeParse('4.99');
  expect(result.error.issues[0].message).toBe('Enter at least $5.00');
});

test.each([
  ['  ', null],
  ['0', 0],
])('a nullable typed amount parses %j as %j', (text, expected) => {
  expect(createNullableTypedAmountSchema(createAmountSchema(0)).parse(text)).toBe(expected);
});
