import { END_OTHER_SESSIONS } from '@feltnight/api/operations';
import { PROFILE_QUERY } from '@feltnight/api/queries';
import { expect, test } from 'vitest';
import { readMagicLinkToken } from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import { createUser, readDocument } from '../support/fixtures.js';

const NEW_PASSWORD = 'another-password';

/** The user is signed in on `otherApi`, and then changes the password on `api`. */
async function changePassword(profileOverrides) {
  const user = await createUser(profileOverrides);
  const [api, otherApi] = await Promise.all([createClient(user), createClient(user)]);
  await api.sendMagicLink({ email: user.email, purpose: 'resetPassword' });
  // A token's sign-in time has a resolution of one second.
  const signInTimeSec = Math.floor(Date.now() / 1000);
  await expect.poll(() => Math.floor(Date.now() / 1000)).toBeGreaterThan(signInTimeSec);
  await api.setPassword({ password: NEW_PASSWORD });
  return { user, api, otherApi };
}

test('the new password signs in', async () => {
  const { user } = await changePassword();
  await expect(createClient({ ...user, password: NEW_PASSWORD })).resolves.toBeDefined();
});

test('an earlier link stops working', async () => {
  const { user } = await changePassword();
  const redemption = (await createClient()).redeemMagicLink(await readMagicLinkToken(user.email));
  await expect(redemption).rejects.toMatchObject({ code: 'invalid-link' });
});

test('the session that changed it continues', async () => {
  const { user, api } = await changePassword();
  expect(await api.fetchQuery(PROFILE_QUERY, { userId: user.id })).toMatchObject({ id: user.id });
});

test('another session is denied the profile, on which the apps sign out', async () => {
  const { user, otherApi } = await changePassword();
  await expect(otherApi.fetchQuery(PROFILE_QUERY, { userId: user.id })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('another session cannot restore itself', async () => {
  const { otherApi } = await changePassword();
  await expect(otherApi.executeOperation(END_OTHER_SESSIONS)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('other phones stop getting notifications', async () => {
  const { user } = await changePassword({ pushTokens: ['token-1'] });
  expect((await readDocument(`users/${user.id}`)).pushTokens).toEqual([]);
});
