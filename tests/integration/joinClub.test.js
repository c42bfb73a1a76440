import { PUBLIC_CLUBS_QUERY } from '@feltnight/api/queries';
import { listNearbyGeohashRanges } from '@feltnight/domain/clubs';
import { expect, test } from 'vitest';
import { createClient } from '../support/clients.js';
import { executeOperationAs, readMembership } from '../support/clubs.js';
import { addMember, createClub, createUser, readDocument } from '../support/fixtures.js';

async function setUpJoin(visibility) {
  const { club, organiser } = await createClub({ memberCount: 1, visibility });
  const user = await createUser({ displayName: 'Yara' });
  const api = await createClient(user);
  const joinClub = () => api.joinClub({ club, joinCode: club.joinCode, displayName: 'Yara' });
  return { club, organiser, user, joinClub };
}

test('joining a public club makes an active player', async () => {
  const { club, user, joinClub } = await setUpJoin('public');
  await joinClub();
  await expect
    .poll(() => readMembership(club, user))
    .toMatchObject({ status: 'active', role: 'player' });
});

test("joining raises the club's memberCount", async () => {
  const { club, joinClub } = await setUpJoin('public');
  await joinClub();
  await expect.poll(() => readDocument(`clubs/${club.id}`)).toMatchObject({ memberCount: 2 });
});

test('joining a private club makes a pending request', async () => {
  const { club, user, joinClub } = await setUpJoin('private');
  await joinClub();
  expect((await readMembership(club, user)).status).toBe('pending');
});

test('a repeated join succeeds', async () => {
  const { joinClub } = await setUpJoin('public');
  await joinClub();
  await expect(joinClub()).resolves.toBeUndefined();
});

test('a removed member is told why the join failed', async () => {
  const { club, user, joinClub } = await setUpJoin('public');
  await addMember(club, user, { status: 'removed' });
  await expect(joinClub()).rejects.toMatchObject({ code: 'membership-removed' });
});

test('a rotated code no longer joins', async () => {
  const { club, organiser, joinClub } = await setUpJoin('private');
  await executeOperationAs(organiser, 'rotateJoinCode', { clubId: club.id });
  await expect(joinClub()).rejects.toMatchObject({ code: 'club-changed' });
});

test('the nearby query returns public clubs and hides private ones', async () => {
  const position = { lat: -42.88, lng: 147.33 };
  const publicClub = (await createClub({ memberCount: 1, visibility: 'public', ...position })).club;
  const privateClub = (await createClub({ memberCount: 1, ...position })).club;
  const api = await createClient(await createUser());

  const clubLists = await Promise.all(
    listNearbyGeohashRanges(position).map((range) => api.fetchQuery(PUBLIC_CLUBS_QUERY, range)),
  );

  const clubIds = clubLists.flat().map(({ id }) => id);
  expect(clubIds).toContain(publicClub.id);
  expect(clubIds).not.toContain(privateClub.id);
});
