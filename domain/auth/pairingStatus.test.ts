import { describePairingStatus } from './pairingStatus';

const NOW = '2027-01-11T15:00:00.000Z';

test.each([
  [true, null, 'Signed in on a device'],
  [false, null, 'Not signed in'],
  [false, '2027-01-11T15:01:00.000Z', 'Pairing code not used yet'],
  [false, NOW, 'Pairing code expired'],
])(
  'deviceLinked %s and pairingExpiresAt %s give "%s"',
  (deviceLinked, pairingExpiresAt, expected) => {
    expect(describePairingStatus({ deviceLinked, pairingExpiresAt }, NOW)).toBe(expected);
  },
);
