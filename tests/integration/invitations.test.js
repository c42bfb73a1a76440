import { LOOK_UP_INVITATION } from '@feltnight/api/operations';
import { DAY_MS } from '@feltnight/domain/common';
import { expect, test } from 'vitest';
import { createClient } from '../support/clients.js';
import { createApplicant, executeOperationAs, readMembership } from '../support/clubs.js';
import {
  addMember,
  createClub,
  createUser,
  generateId,
  readDocument,
} from '../support/fixtures.js';
import { database } from '../support/stack.js';

const INVALID_INVITATION = { code: 'invalid-invitation' };

async function createInvitation() {
  const { club, organiser } = await createClub({ memberCount: 1, visibility: 'private' });
  const invitationId = generateId();
  const input = { clubId: club.id, invitationId, dayCount: 7 };
  await executeOperationAs(organiser, 'createInvitation', input);
  const acceptAs = (user) => executeOperationAs(user, 'acceptInvitation', { invitationId });
  return { club, organiser, input, invitationId, acceptAs };
}

test('makes a newcomer a player of a private club without approval', async () => {
  const [{ club, acceptAs }, user] = await Promise.all([createInvitation(), createUser()]);
  await acceptAs(user);
  await expect
    .poll(() => readMembership(club, user))
    .toMatchObject({ status: 'active', role: 'player', displayName: user.displayName });
});

test('lets a pending applicant in', async () => {
  const { club, acceptAs } = await createInvitation();
  const applicant = await createApplicant(club);
  await acceptAs(applicant);
  expect(await readMembership(club, applicant)).toMatchObject({ status: 'active' });
});

test('counts a repeated acceptance once', async () => {
  const [{ invitationId, acceptAs }, user] = await Promise.all([createInvitation(), createUser()]);
  await acceptAs(user);
  await acceptAs(user);
  expect((await readDocument(`invitations/${invitationId}`)).joinCount).toBe(1);
});

test("keeps an organiser's role", async () => {
  const { club, organiser, acceptAs } = await createInvitation();
  await acceptAs(organiser);
  expect(await readMembership(club, organiser)).toMatchObject({ role: 'organiser' });
});

test('does not let a removed member back in', async () => {
  const [{ club, acceptAs }, user] = await Promise.all([createInvitation(), createUser()]);
  await addMember(club, user, { status: 'removed' });
  await expect(acceptAs(user)).rejects.toMatchObject({ code: 'membership-removed' });
});

test('expires after the chosen number of days', async () => {
  const { invitationId } = await createInvitation();
  const { expiresAt } = await readDocument(`invitations/${invitationId}`);
  expect((expiresAt - Date.now()) / DAY_MS).toBeCloseTo(7, 2);
});

test('is refused once it has expired', async () => {
  const { invitationId, acceptAs } = await createInvitation();
  await database.doc(`invitations/${invitationId}`).update({ expiresAt: new Date() });
  await expect(acceptAs(await createUser())).rejects.toMatchObject(INVALID_INVITATION);
});

test('is refused once it has been revoked', async () => {
  const { organiser, input, acceptAs } = await createInvitation();
  await executeOperationAs(organiser, 'revokeInvitation', input);
  await expect(acceptAs(await createUser())).rejects.toMatchObject(INVALID_INVITATION);
});

test.each(['createInvitation', 'revokeInvitation'])(
  "%s refuses another club's invitation",
  async (operation) => {
    const [{ invitationId }, other] = await Promise.all([createInvitation(), createInvitation()]);
    const request = executeOperationAs(other.organiser, operation, {
      ...other.input,
      invitationId,
    });
    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  },
);

test("tells a signed-out visitor only the club's id and name", async () => {
  const [{ club, invitationId }, api] = await Promise.all([createInvitation(), createClient()]);
  expect(await api.executeOperation(LOOK_UP_INVITATION, { invitationId })).toEqual({
    id: club.id,
    name: club.name,
  });
});

test('refuses an eleventh open link', async () => {
  const { organiser, input } = await createInvitation();
  const createLink = () =>
    executeOperationAs(organiser, 'createInvitation', { ...input, invitationId: generateId() });
  for (let linkCount = 1; linkCount < 10; linkCount += 1) await createLink();
  await expect(createLink()).rejects.toMatchObject({ code: 'too-many-invitations' });
});
