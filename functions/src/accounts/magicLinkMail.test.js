import { expect, test } from 'vitest';
import { buildMagicLinkMail } from './magicLinkMail.js';

test('escapes the address in the HTML part', () => {
  const { html } = buildMagicLinkMail({
    email: "o'neil&co@example.com",
    purpose: 'signIn',
    url: 'https://feltnight.test/link',
  });
  expect(html).toContain('o&#39;neil&amp;co@example.com');
});
