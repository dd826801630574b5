import { hashPin, matchesPinHash } from './pinHash';

const runtime = { getHashingKey: () => 'first-key' };

test.each([
  ['4821', true],
  ['4822', false],
])('comparing %s with the hash of 4821 gives %s', async (pin, expected) => {
  expect(await matchesPinHash(runtime, pin, await hashPin(runtime, '4821'))).toBe(expected);
});

test('two hashes of one PIN differ', async () => {
  expect(await hashPin(runtime, '4821')).not.toBe(await hashPin(runtime, '4821'));
});

test('a hash cannot be verified without the hashing key', async () => {
  const pinHash = await hashPin(runtime, '4821');

  expect(await matchesPinHash({ getHashingKey: () => 'second-key' }, '4821', pinHash)).toBe(false);
});
