import { createApplicant } from '../support/clubs.js';
import {
  createClub,
  createTournament,
  createUser,
  findDocuments,
  generateId,
} from '../support/fixtures.js';
import { expect, test } from '../support/test.js';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('an organiser creates a club in a listed town', async ({ apps }) => {
  const name = `Aces ${generateId()}`;
  const page = await apps.openConsole(await createUser());

  await page.getByRole('link', { name: 'Create a club' }).click();
  await page.getByLabel('Club name').fill(name);
  await page.getByRole('combobox', { name: 'Town' }).fill('Edinbrugh');
  await page.getByRole('option', { name: 'Edinburgh, Scotland' }).click();
  await page.getByRole('button', { name: 'Create club' }).click();

  await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible();
  expect(await findDocuments('clubs', { name })).toMatchObject([
    { town: 'Edinburgh', lat: 55.95, lng: -3.2, visibility: 'private', currency: 'GBP' },
  ]);
});

test('an invitation link survives a cold start and sign-in', async ({ apps }) => {
  const { club } = await createClub();
  const user = await createUser({ displayName: 'Yara' });
  const phone = await apps.openPhone(user, { path: `/join/${club.joinCode}` });

  await expect(phone.getByRole('heading', { name: club.name })).toBeVisible();
  await phone.getByRole('button', { name: 'Ask to join' }).click();

  await expect(phone.getByRole('heading', { name: 'Request pending' })).toBeVisible();
});

test("approval opens the club on the applicant's phone", async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const phone = await apps.openPhone(await createApplicant(club), { path: `/clubs/${club.id}` });
  await expect(phone.getByRole('heading', { name: 'Request pending' })).toBeVisible();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/members` });

  await page.getByRole('button', { name: 'Approve Yara' }).click();

  await expect(phone.getByRole('tab', { name: 'Chat' })).toBeVisible();
  await expect(phone.getByText('Bristol · 2 members').last()).toBeVisible();
});

test('town search finds clubs when location is denied', async ({ apps }) => {
  const name = `Aurora ${generateId()}`;
  await createClub({ name, memberCount: 1, visibility: 'public', lat: 69.65, lng: 18.96 });
  const phone = await apps.openPhone(await createUser(), { path: '/find', permissions: [] });

  await phone.getByRole('textbox', { name: 'Town' }).fill('tromso');
  await phone.getByRole('button', { name: 'Tromsø, Norway' }).click();

  await expect(phone.getByRole('button', { name: `Join ${name}` })).toBeVisible();
});

test("leaving purges the club from the device's storage", async ({ apps }) => {
  const { club, members } = await createClub();
  const tournament = await createTournament(club);
  const phone = await apps.openPhone(members[1], { path: `/clubs/${club.id}` });
  await expect.poll(() => readStorage(phone)).toContain(tournament.id);

  await phone.getByRole('button', { name: 'Club menu' }).click();
  await phone.getByRole('button', { name: 'Leave club' }).click();
  await phone.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(phone.getByRole('button', { name: 'Find a club' })).toBeVisible();
  await expect.poll(() => readStorage(phone)).not.toContain(club.id);
});

test("deleting a club in the console takes it off a member's phone", async ({ apps }) => {
  const { club, organiser, members } = await createClub();
  const [phone, page] = await Promise.all([
    apps.openPhone(members[1]),
    apps.openConsole(organiser, { path: `/clubs/${club.id}/settings` }),
  ]);
  await expect(phone.getByText(club.name).first()).toBeVisible();
  await page.getByRole('link', { name: 'Delete club' }).click();
  await page.getByLabel("Type the club's name to confirm").fill(club.name);
  await page.getByRole('button', { name: 'Delete this club' }).click();
  await expect(page.getByText('Start your club')).toBeVisible();
  await expect(phone.getByText('Pull up a chair')).toBeVisible();
});
