import { getVisibleText } from '../../support/clock.js';
import { createClub, createTournament } from '../../support/fixtures.js';
import { createPlayerClient } from '../../support/registration.js';
import { expect, test } from '../../support/test.js';
import { createRunningTournament } from '../../support/tournaments.js';

async function openHome(apps) {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  const tournament = await createTournament(club, {
    title: 'Sunday Turbo',
    capacity: 8,
    players: [organiser],
  });
  await createRunningTournament(club, { organiser, players: members });
  const phone = await apps.openPhone(members[1]);
  await expect(phone.getByText(/1\/8\sregistered/)).toBeVisible();
  await expect(phone.getByText(/3\/3 left/)).toBeVisible();
  return { phone, tournament, members };
}

/** Waits until `page` has stored the running tournament's players and the other one's count. */
async function waitForStoredData(page) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:feltnight-queries')))
    .toMatch(/^(?=.*"registrations\\)(?=.*"registeredCount\\)/);
}

/** Reloads without a network. The app's own files still load, as they do on a phone. */
async function restartOffline(page) {
  const context = page.context();
  await context.route(`${new URL(page.url()).origin}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ body, contentType: response.headers.get('content-type') });
  });
  // Chromium counts a fulfilled page as public, and would block its later requests to loopback.
  await context.grantPermissions(['local-network-access']);
  await context.setOffline(true);
  await page.reload();
}

test('a club opens on cached data with the Offline bar and Register disabled', async ({ apps }) => {
  const { phone } = await openHome(apps);
  await phone.context().setOffline(true);
  await phone.getByRole('button', { name: /^Riverside Poker Club/ }).click();

  await expect(phone.getByRole('tab', { name: 'Upcoming' })).toBeVisible();
  await expect(getVisibleText(phone, 'Offline')).toBeVisible();
  await expect(getVisibleText(phone, 'Sunday Turbo')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Register for Sunday Turbo' })).toBeDisabled();
});

test('journey: a restart without a network opens on cached data, then reconnects', async ({
  apps,
}) => {
  const { phone, tournament, members } = await openHome(apps);
  await waitForStoredData(phone);
  await restartOffline(phone);

  await test.step('Home shows the clubs', async () => {
    await expect(getVisibleText(phone, 'Offline')).toBeVisible();
    await expect(phone.getByRole('button', { name: /^Riverside Poker Club/ })).toBeVisible();
  });

  await test.step('the running clock counts down', async () => {
    await phone.getByText('Open clock').click();
    await expect(phone.getByText(/may be out of date/i).last()).toBeVisible();
    const countdown = getVisibleText(phone, /^\d\d:\d\d$/).first();
    await expect(countdown).not.toHaveText(await countdown.textContent());
    await phone.getByRole('button', { name: 'Back' }).click();
  });

  const registerButton = phone.getByRole('button', { name: 'Register', exact: true });
  await test.step('a tournament opens with Register disabled', async () => {
    await phone.getByText('Sunday Turbo').click();
    await expect(getVisibleText(phone, '1/8')).toBeVisible();
    await expect(registerButton).toBeDisabled();
  });

  await test.step('what changed meanwhile shows once the network returns', async () => {
    await (await createPlayerClient(members[2])).register(tournament);
    await phone.context().setOffline(false);
    await expect(getVisibleText(phone, '2/8')).toBeVisible();
  });

  await test.step('Register works again', async () => {
    await registerButton.click();
    await expect(getVisibleText(phone, '3/8')).toBeVisible();
  });
});
