import { expect, test } from 'vitest';
import { getClientNetwork } from './clientNetwork.js';

test.each([
  ['an IPv4 address', '203.0.113.9', '203.0.113.9'],
  ['the entry after those that the caller sent', '192.0.2.1, 192.0.2.2,203.0.113.9', '203.0.113.9'],
  ['the prefix of a full IPv6 address', '2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['the prefix of a compressed IPv6 address', '2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
  ['a whole IPv4-mapped address', '::ffff:203.0.113.9', '::ffff:203.0.113.9'],
  ['null without the header', undefined, null],
])('returns %s', (_, header, expectedNetwork) => {
  expect(getClientNetwork({ 'x-forwarded-for': header })).toBe(expectedNetwork);
});
