import { expect, test } from 'vitest';
import { getClientNetwork } from './clientNetwork.js';

test.each([
  ['an IPv4 address', '203.0.113.9', '203.0.113.9'],
  ['the entry after those that the caller sent', '192.0.2.1, 192.0.2.2,203.0.113.9', '203.0.113.9'],
  ['the prefix of a full IPv6 address', '2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['the prefix of a compressed IPv6 address', '2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
  ['one prefix for any spelling', '2001:0DB8:0001:0002::9', '2001:db8:1:2::/64'],
  ['the IPv4 address inside a mapped one', '::ffff:203.0.113.9', '203.0.113.9'],
  ['text that is no address as it is', 'unknown', 'unknown'],
  ['null without the header', undefined, null],
])('returns %s', (_, header, expectedNetwork) => {
  expect(getClientNetwork({ 'x-forwarded-for': header })).toBe(expectedNetwork);
});
