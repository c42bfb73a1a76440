import { createClub, createTournament } from '../support/fixtures.js';
import { listRegisteredNames, readSlotAssignments } from '../support/registration.js';
import { createNetworkLink } from '../support/tcpProxy.js';
import { expect, test } from '../support/test.js';

for (const failureName of ['closeConnections', 'dropConnections']) {
  test(`Register offers Retry after ${failureName} and takes one seat`, async ({ apps }) => {
    const { club, members } = await createClub();
    const tournament = await createTournament(club);
    const link = await createNetworkLink(['firestore']);
    const phone = await apps.openPhone(members[1], { portOverrides: link.portOverrides });
    await expect(phone.getByText(/0\/24\sregistered/)).toBeVisible();

    link[failureName]();
    await phone.getByRole('button', { name: /^Register for/ }).click();
    const retryButton = phone.getByRole('button', { name: 'Retry' });
    await expect(retryButton).toBeVisible();
    link.restoreConnections();
    await retryButton.click();

    await expect(phone.getByText("You're in")).toBeVisible();
    const { bySlots } = await readSlotAssignments(tournament);
    expect(Object.values(bySlots)).toEqual([members[1].id]);
  });
}

test("an organiser's withdrawal seats the player who joined the waiting list", async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  const tournament = await createTournament(club, { capacity: 2, players: members.slice(0, 2) });
  const phone = await apps.openPhone(members[2]);
  await phone.getByRole('button', { name: /^Register for/ }).click();
  await phone.getByRole('button', { name: 'Join waiting list' }).click();
  await expect(phone.getByText('1st in line')).toBeVisible();

  const path = `/clubs/${club.id}/tournaments/${tournament.id}`;
  const consolePage = await apps.openConsole(organiser, { path });
  await consolePage.getByRole('button', { name: 'Withdraw Priya' }).click();
  await consolePage.getByRole('button', { name: 'Withdraw', exact: true }).click();

  await expect(phone.getByText("You're in")).toBeVisible();
});

test('an organiser registers a new guest', async ({ apps }) => {
  const { club, organiser } = await createClub();
  const tournament = await createTournament(club);
  const path = `/clubs/${club.id}/tournaments/${tournament.id}`;
  const consolePage = await apps.openConsole(organiser, { path });

  await consolePage.getByRole('button', { name: 'New guest' }).click();
  await consolePage.getByLabel("Guest's name").fill('Gus');
  await consolePage.getByRole('button', { name: 'Register guest' }).click();

  await expect.poll(() => listRegisteredNames(tournament)).toEqual(['Gus']);
});
