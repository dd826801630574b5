import fc from 'fast-check';

const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'prototype', 'toString'];

const hostileValue = fc.oneof(
  fc.constantFrom(undefined, null, true, '', ' ', [], {}, [null], [[]]),
  fc.constantFrom(-1, 0.5, 2 ** 53, 1e308, '100'),
  fc.constantFrom('../other', 'a/b', '.', '__name__', '\u0000', ...PROTOTYPE_KEYS),
  fc.constantFrom('\ud800', 'a\udfff', '\udc00\ud800'),
  fc.constantFrom(...PROTOTYPE_KEYS).map((key) => JSON.parse(`{"${key}":{"isPolluted":true}}`)),
  fc.constantFrom('9', 'a', '\u0301').map((character) => character.repeat(20_000)),
  fc.constant(10_000).map((length) => Array(length).fill('a')),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
);

/** Generates `validValue` with itself, or one value at any depth, replaced by a hostile one. */
export function createMutationArbitrary(validValue) {
  if (typeof validValue !== 'object' || validValue === null) return hostileValue;

  const childMutations = Object.entries(validValue).map(([key, child]) =>
    createMutationArbitrary(child).map((mutatedChild) =>
      Array.isArray(validValue)
        ? validValue.with(Number(key), mutatedChild)
        : { ...validValue, [key]: mutatedChild },
    ),
  );
  return fc.oneof(hostileValue, ...childMutations);
}
