import { expect, test } from 'vitest';
import firebaseSettings from '../../firebase.json';
import { PING_URL } from './connection.js';

test("the console's Content-Security-Policy allows the ping", () => {
  const policy = firebaseSettings.hosting.headers
    .flatMap(({ headers }) => headers)
    .find(({ key }) => key === 'Content-Security-Policy').value;
  const [, allowedOrigins] = policy.match(/connect-src ([^;]+)/);
  expect(allowedOrigins.split(' ')).toContain(new URL(PING_URL).origin);
});
