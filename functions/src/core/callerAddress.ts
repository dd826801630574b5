import { isIPv6 } from 'node:net';
import type { Request } from 'firebase-functions/https';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;
const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...omittedGroups, ...tail];
  return `${groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}

/**
 * Returns the subject of per-caller rate limits: the IPv4 address, or the /64 prefix of an IPv6
 * address, because one subscriber can use every address in it.
 */
export function getCallerAddress(request: Request): string {
  // Google's front end appends the peer's address last; the caller can forge any earlier entry.
  const forwardedAddress = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  const peerAddress = forwardedAddress ?? request.socket.remoteAddress ?? 'unknown';
  const address = peerAddress.replace(IPV4_MAPPED_PREFIX, '');
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}
