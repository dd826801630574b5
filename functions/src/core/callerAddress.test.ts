import { getCallerAddress } from './callerAddress';

function createRequest(forwardedFor) {
  return { get: () => forwardedFor, socket: { remoteAddress: '192.0.2.1' } };
}

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::/64'],
  ['2001:db8:1:2::9', '2001:db8:1:2::/64'],
  ['2001:db8::a:b:c:d', '2001:db8:0:0::/64'],
  [undefined, '192.0.2.1'],
])('X-Forwarded-For %s identifies the caller as %s', (forwardedFor, expected) => {
  expect(getCallerAddress(createRequest(forwardedFor))).toBe(expected);
});
