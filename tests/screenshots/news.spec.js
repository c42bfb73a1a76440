import { buildCalendarEntry, buildCalendarPath } from '@feltnight/domain/notifications';
import { markUnverified } from '../support/accounts.js';
import { updateProfile } from '../support/chat.js';
import { listMails } from '../support/clients.js';
import { createClub, createTournament } from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

const MAIL_OPTIONS = { path: '/terms', viewport: { width: 390, height: 760 } };

test('a mail, its unsubscribe page and the calendar page', async ({ apps }) => {
  const { club, members } = await createClub();
  const title = 'The Wolverhampton Winter Deepstack Invitational';
  const tournament = await createTournament(club, { title, announcedTournamentCount: 1 });
  await expect.poll(() => listMails(members[1].email)).toHaveLength(1);
  const [{ html }] = await listMails(members[1].email);
  const page = await apps.openConsole(null, MAIL_OPTIONS);

  await page.goto(buildCalendarPath(buildCalendarEntry(tournament, club.name)));
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  expect((await download).suggestedFilename()).toBe(`${title}.ics`);
  await captureScreenshots(page, 'console/news-calendar');

  await page.setContent(html);
  await captureScreenshots(page, 'mail/news');
  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await expect(page.getByText('Stop e-mail')).toBeVisible();
  await captureScreenshots(page, 'console/news-unsubscribe');
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByText("You're unsubscribed")).toBeVisible();
  await captureScreenshots(page, 'console/news-unsubscribed');
});

test('members who get no e-mail', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  const { id } = await createTournament(club);
  await Promise.all([
    markUnverified(members[1]),
    updateProfile(members[2], { notifyByMail: false }),
  ]);

  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/tournaments/${id}` });
  await page.getByRole('button', { name: 'Who gets no e-mail' }).click();
  await expect(page.getByText('Address not confirmed')).toBeVisible();
  await captureScreenshots(page, 'console/news-unreachable');

  const phone = await apps.openPhone(members[1]);
  await expect(phone.getByRole('button', { name: 'Send link' })).toBeVisible();
  await expect(phone.getByText('0/24')).toBeVisible();
  await captureScreenshots(phone, 'phone/news-confirm-address');
  await phone.goto(`/clubs/${club.id}/tournaments/${id}`);
  await expect(phone.getByRole('button', { name: 'Add to calendar' })).toBeVisible();
  await expect(phone.getByText('Nobody has registered yet.')).toBeVisible();
  await captureScreenshots(phone, 'phone/news-add-to-calendar');
});
