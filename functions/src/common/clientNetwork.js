import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
// A subscriber can use any address of a /64, which is the first four groups.
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address) {
  const [leadingGroups, trailingGroups = []] = address
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeroCount = IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length;
  const groups = [...leadingGroups, ...Array(zeroCount).fill('0'), ...trailingGroups];
  return `${groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}

/**
 * Returns the caller's IPv4 address or IPv6 prefix. Google's front end adds it as the last entry
 * of X-Forwarded-For; earlier entries, and so `request.ip`, are the caller's own text. Returns null
 * without the header, which only the emulator omits. A proxy in front of the functions, such as a
 * Hosting rewrite, would put its own address last.
 */
export function getClientNetwork(headers) {
  const address = headers['x-forwarded-for']?.split(',').at(-1).trim();
  if (!address) return null;
  const isMappedIpv4 = address.includes('.');
  return isIPv6(address) && !isMappedIpv4 ? getIpv6Prefix(address) : address;
}
