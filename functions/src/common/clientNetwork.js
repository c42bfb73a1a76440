import ipaddr from 'ipaddr.js';

// A subscriber can use any address of a /64.
const IPV6_PREFIX_LENGTH = 64;

/**
 * Returns the caller's IPv4 address or IPv6 prefix. Google's front end adds it as the last entry
 * of X-Forwarded-For; earlier entries, and so `request.ip`, are the caller's own text. Returns null
 * without the header, which only the emulator omits. A proxy in front of the functions, such as a
 * Hosting rewrite, would put its own address last.
 */
export function getClientNetwork(headers) {
  const text = headers['x-forwarded-for']?.split(',').at(-1).trim();
  if (!text) return null;
  if (!ipaddr.isValid(text)) return text;
  const address = ipaddr.process(text);
  if (address.kind() === 'ipv4') return address.toString();
  const network = ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`);
  return `${network}/${IPV6_PREFIX_LENGTH}`;
}
