import type { Instant } from '../calendar/timeZones';
import type { Kid } from '../family/kid';

export function describePairingStatus(
  { deviceLinked, pairingExpiresAt }: Pick<Kid, 'deviceLinked' | 'pairingExpiresAt'>,
  now: Instant,
  usesSharedDevice: boolean = false,
): string {
  if (deviceLinked) return 'Signed in on a device';
  if (usesSharedDevice) return 'Uses a shared device';
  if (pairingExpiresAt === null) return 'Not signed in';
  return pairingExpiresAt > now ? 'Pairing code not used yet' : 'Pairing code expired';
}
