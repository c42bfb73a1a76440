import { ROTATE_JOIN_CODE } from '@feltnight/api/operations';
import { PROFILE_QUERY } from '@feltnight/api/queries';
import { describe, expect, test } from 'vitest';
import { findPathsContaining, markUnverified, readMagicLinkToken } from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import { createClub, createTournament, generateId } from '../support/fixtures.js';

/** An unverified organiser is signed in on `previousApi`. `linkApi` then sets a new password by link. */
async function revokePassword() {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const tournament = await createTournament(club);
  await markUnverified(organiser);
  const [previousApi, linkApi] = await Promise.all([createClient(organiser), createClient()]);
  await linkApi.sendMagicLink({ email: organiser.email });
  await linkApi.redeemMagicLink(await readMagicLinkToken(organiser.email), {
    newPassword: 'another-password',
  });
  return { club, organiser, tournament, previousApi, linkApi };
}

function readProfile(api, { organiser }) {
  return api.fetchQuery(PROFILE_QUERY, { userId: organiser.id });
}

function rotateJoinCode(api, { club }) {
  return api.executeOperation(ROTATE_JOIN_CODE, { clubId: club.id });
}

function deleteAccount(api) {
  return api.deleteAccount();
}

function cancelTournament(api, { tournament }) {
  const command = { type: 'cancelTournament' };
  return api.executeTournamentCommand({
    tournamentId: tournament.id,
    commandId: generateId(),
    command,
  });
}

describe.each([
  ['a read', readProfile, 'permission-denied'],
  ['a club operation', rotateJoinCode, 'unauthenticated'],
  ['an account operation', deleteAccount, 'unauthenticated'],
  ['a tournament command', cancelTournament, 'unauthenticated'],
])('after a magic link revokes the password, %s', (_, sendRequest, refusalCode) => {
  test('is refused with an earlier ID token', async () => {
    const fixture = await revokePassword();
    await expect(sendRequest(fixture.previousApi, fixture)).rejects.toMatchObject({
      code: refusalCode,
    });
  });

  test("is accepted with the link's ID token", async () => {
    const fixture = await revokePassword();
    await expect(sendRequest(fixture.linkApi, fixture)).resolves.not.toThrow();
  });
});

test('deleting the account deletes its revocation', async () => {
  const { organiser, linkApi } = await revokePassword();
  await linkApi.deleteAccount();
  expect(await findPathsContaining([`tokenRevocations/${organiser.id}`])).toEqual([]);
});
