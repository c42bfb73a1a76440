import { createRange } from '@feltnight/domain/common';
import { describe, expect, test } from 'vitest';
import { FIREBASE_OPTIONS, HOST } from '../../dev/settings.js';
import { exchangeMagicLink, sendMagicLink } from '../../functions/src/accounts/magicLinks.js';
import { hashSecret } from '../../functions/src/common/index.js';
import {
  findPathsContaining,
  generateEmail,
  markUnverified,
  readMagicLinkToken,
} from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import { createUser, generateId, readDocument } from '../support/fixtures.js';
import { database, ports, services } from '../support/stack.js';

const INVALID_LINK = { code: 'invalid-link', userMessage: 'Could not send link, try again' };

async function requestToken(api, email, purpose) {
  await api.sendMagicLink({ email, purpose });
  return readMagicLinkToken(email);
}

function getSignedInUser(api) {
  return new Promise((resolve) => api.subscribeToUser(resolve));
}

describe('sendMagicLink', () => {
  test('answers the same for a known and an unknown address', async () => {
    const [api, { email }] = await Promise.all([createClient(), createUser()]);
    expect(await api.sendMagicLink({ email })).toEqual(
      await api.sendMagicLink({ email: generateEmail() }),
    );
  });

  test('stores the token only as a hash', async () => {
    const token = await requestToken(await createClient(), generateEmail());
    expect(await findPathsContaining([token, hashSecret(token)])).toEqual([
      `magicLinkTokens/${hashSecret(token)}`,
    ]);
  });

  test('gives the token 15 minutes', async () => {
    const token = await requestToken(await createClient(), generateEmail());
    const { expiresAt } = await readDocument(`magicLinkTokens/${hashSecret(token)}`);
    expect((expiresAt - Date.now()) / 60_000).toBeCloseTo(15, 0);
  });

  test('refuses a sixth link in an hour, whatever the case of the address', async () => {
    const api = await createClient();
    const email = generateEmail();
    for (let linkCount = 0; linkCount < 5; linkCount += 1) await api.sendMagicLink({ email });
    await expect(api.sendMagicLink({ email: email.toUpperCase() })).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });

  test('refuses an invalid address', async () => {
    const api = await createClient();
    await expect(api.sendMagicLink({ email: 'maya' })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

describe('the limit per network', () => {
  const silentServices = { ...services, sendMail: async () => {} };

  function sendLinkFrom(clientNetwork, email = generateEmail()) {
    const input = { email, purpose: 'signIn', returnPath: '/' };
    return sendMagicLink.execute(silentServices, input, { clientNetwork });
  }

  async function recordSentLinks(clientNetwork, linkCount) {
    const key = `magic-link-network:${clientNetwork}`;
    const attemptTimes = Array(linkCount).fill(Date.now());
    await database.doc(`rateLimits/${hashSecret(key)}`).set({ attemptTimes });
  }

  test('allows the 100th link in an hour and refuses the next', async () => {
    await recordSentLinks('192.0.2.1', 99);
    await sendLinkFrom('192.0.2.1');
    await expect(sendLinkFrom('192.0.2.1')).rejects.toMatchObject({ code: 'rate-limited' });
  });

  test("leaves the address's own limit unused when it refuses", async () => {
    const email = generateEmail();
    await recordSentLinks('192.0.2.2', 100);
    await Promise.allSettled(createRange(5).map(() => sendLinkFrom('192.0.2.2', email)));
    await expect(sendLinkFrom(generateId(), email)).resolves.toBeUndefined();
  });

  test("applies to the address in the callable's X-Forwarded-For header", async () => {
    await recordSentLinks('192.0.2.3', 100);
    const url = `http://${HOST}:${ports.functions}/${FIREBASE_OPTIONS.projectId}/us-central1/executeAccountOperation`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': '192.0.2.3' },
      body: JSON.stringify({
        data: { operation: 'sendMagicLink', input: { email: generateEmail() } },
      }),
    });
    expect(response.status).toBe(429);
  });
});

describe('exchangeMagicLink', () => {
  test('signs an existing user in', async () => {
    const [api, user] = await Promise.all([createClient(), createUser()]);
    await api.redeemMagicLink(await requestToken(api, user.email));
    expect(await getSignedInUser(api)).toMatchObject({ id: user.id });
  });

  test('creates a verified account for a new address', async () => {
    const api = await createClient();
    const email = generateEmail();
    await api.redeemMagicLink(await requestToken(api, email));
    expect(await getSignedInUser(api)).toMatchObject({ email, isEmailVerified: true });
  });

  test('refuses a token that was used', async () => {
    const api = await createClient();
    const token = await requestToken(api, generateEmail());
    await api.redeemMagicLink(token);
    await expect(api.redeemMagicLink(token)).rejects.toMatchObject(INVALID_LINK);
  });

  test('refuses an expired token', async () => {
    const api = await createClient();
    const token = await requestToken(api, generateEmail());
    await database.doc(`magicLinkTokens/${hashSecret(token)}`).update({ expiresAt: new Date() });
    await expect(api.redeemMagicLink(token)).rejects.toMatchObject(INVALID_LINK);
  });

  test('refuses a wrong token', async () => {
    await expect((await createClient()).redeemMagicLink('wrong')).rejects.toMatchObject(
      INVALID_LINK,
    );
  });

  test("refuses another account's link until the user signs out", async () => {
    const api = await createClient(await createUser());
    const token = await requestToken(api, generateEmail());
    await expect(api.redeemMagicLink(token)).rejects.toMatchObject({ code: 'other-account' });
    await api.signOut();
    await expect(api.redeemMagicLink(token)).resolves.toMatchObject({ purpose: 'signIn' });
  });

  test('keeps the password of a verified account', async () => {
    const [api, user] = await Promise.all([createClient(), createUser()]);
    await api.redeemMagicLink(await requestToken(api, user.email));
    await expect(api.signIn(user)).resolves.toBeUndefined();
  });

  test('signs in when the exchange is repeated after a lost response', async () => {
    const token = await requestToken(await createClient(), generateEmail());
    const exchangeLink = () =>
      exchangeMagicLink.execute(services, { token, exchangeId: 'first-device' }, {});
    await exchangeLink();
    expect(await exchangeLink()).toHaveProperty('customToken');
  });

  test('creates no account from a reset link for an unknown address', async () => {
    const api = await createClient();
    const token = await requestToken(api, generateEmail(), 'resetPassword');
    await expect(api.redeemMagicLink(token)).rejects.toMatchObject({ code: 'no-account' });
  });

  test('verifies a signed-in account without revoking its password', async () => {
    const user = await createUser();
    await markUnverified(user);
    const api = await createClient(user);
    await api.redeemMagicLink(await requestToken(api, user.email, 'verifyAddress'));
    await api.signIn(user);
    expect(await getSignedInUser(api)).toMatchObject({ isEmailVerified: true });
  });
});

describe('the first link of an unverified account on a signed-out device', () => {
  async function openFirstLink(purpose) {
    const [api, user] = await Promise.all([
      createClient(),
      createUser({ pushTokens: ['token-1'] }),
    ]);
    await markUnverified(user);
    const token = await requestToken(api, user.email, purpose);
    return { api, user, token, outcome: await api.redeemMagicLink(token) };
  }

  test('asks for a password instead of signing in', async () => {
    const { api, outcome } = await openFirstLink();
    expect(outcome.isPasswordRequired).toBe(true);
    expect(await getSignedInUser(api)).toBeNull();
  });

  test.each(['signIn', 'resetPassword', 'verifyAddress', 'deleteAccount'])(
    'leaves the password working when the purpose is %s',
    async (purpose) => {
      const { api, user } = await openFirstLink(purpose);
      await expect(api.signIn(user)).resolves.toBeUndefined();
    },
  );

  test('confirms the address when given the password', async () => {
    const { api, user, token } = await openFirstLink();
    await api.redeemMagicLink(token, user);
    expect(await getSignedInUser(api)).toMatchObject({ id: user.id, isEmailVerified: true });
  });

  test('keeps the push tokens when given the password', async () => {
    const { api, user, token } = await openFirstLink();
    await api.redeemMagicLink(token, user);
    expect((await readDocument(`users/${user.id}`)).pushTokens).toEqual(['token-1']);
  });

  test('stays usable after a wrong password', async () => {
    const { api, user, token } = await openFirstLink();
    await expect(api.redeemMagicLink(token, { ...user, password: 'wrong' })).rejects.toThrow();
    await expect(api.redeemMagicLink(token, user)).resolves.toMatchObject({ purpose: 'signIn' });
  });

  test('revokes the push tokens when given a new password', async () => {
    const { api, user, token } = await openFirstLink();
    await api.redeemMagicLink(token, { newPassword: 'another-password' });
    expect((await readDocument(`users/${user.id}`)).pushTokens).toEqual([]);
  });

  test('revokes the password when given a new password', async () => {
    const { api, user, token } = await openFirstLink();
    await api.redeemMagicLink(token, { newPassword: 'another-password' });
    await expect(api.signIn(user)).rejects.toThrow();
  });
});
