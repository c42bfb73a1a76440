import { listViolations } from '../support/accessibility.js';
import { buildLocationOptions, createApplicant, createInvitation } from '../support/clubs.js';
import {
  addMember,
  createClub,
  createUser,
  generateId,
  storeDocument,
} from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

const YORK = { lat: 53.96, lng: -1.08 };
const LONG_CLUB_NAME = 'The Wednesday Night Gentlefolk of Upper Poppleton Poker Club';
const NEARBY_CLUBS = [
  { name: 'Minster Aces', town: 'York', lat: 53.97, lng: -1.11, memberCount: 4 },
  { name: 'Kitchen Table Kings', town: 'Tadcaster', lat: 53.88, lng: -1.26, memberCount: 2 },
  { name: 'Selby Shove or Fold', town: 'Selby', lat: 53.78, lng: -1.07, memberCount: 3 },
  { name: LONG_CLUB_NAME, town: 'Malton', lat: 54.14, lng: -0.8, memberCount: 1 },
  { name: 'Spa Town Sharks', town: 'Harrogate', lat: 53.99, lng: -1.54, memberCount: 2 },
];
const NARROW_PHONE = { width: 320, height: 568 };
const NARROW_CONSOLE = { width: 390, height: 844 };

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreenshots(page, name);
}

async function captureConsolePage(page, name) {
  await captureScreenshots(page, `console/${name}`, { fullPage: true });
  expect.soft(await listViolations(page)).toEqual([]);
}

test('finding clubs', async ({ apps }) => {
  const [{ members }] = await Promise.all(
    NEARBY_CLUBS.map((club) => createClub({ ...club, visibility: 'public' })),
  );
  const phone = await apps.openPhone(members[1], { path: '/find', ...buildLocationOptions(YORK) });
  await captureWithText(phone, 'Spa Town Sharks', 'phone/find-clubs');
  await phone.getByRole('tab', { name: 'Map' }).click();
  await phone.getByRole('button', { name: 'Selby Shove or Fold' }).first().click();
  await captureScreenshots(phone, 'phone/find-clubs-map');

  await clickButton(phone, 'Near you. Change town');
  await phone.getByRole('textbox', { name: 'Town' }).fill('Newport');
  await captureWithText(phone, 'Wales', 'phone/find-clubs-town');
  await clickButton(phone, 'Newport, RI, United States');
  await captureWithText(phone, 'No public clubs here yet', 'phone/find-clubs-empty');

  await phone.setViewportSize(NARROW_PHONE);
  await phone.goto('/find');
  await captureWithText(phone, 'Minster Aces', 'phone/find-clubs-320');
  await phone.context().clearPermissions();
  await phone.goto('/find');
  await captureWithText(phone, 'Location is off', 'phone/find-clubs-denied-320');
});

test('joining a club', async ({ apps }) => {
  const { club } = await createClub({ memberCount: 1 });
  const user = await createUser({ displayName: 'Yara' });
  const phone = await apps.openPhone(user, { path: '/join' });
  await phone.getByLabel('Join code').fill('ZZZ999');
  await clickButton(phone, 'Join club');
  await captureWithText(phone, 'No club has that code', 'phone/join-code');
  await phone.goto('/join/ZZZ999');
  await captureWithText(phone, "This invitation didn't work", 'phone/join-link-invalid');
  await phone.goto(`/join/${club.joinCode}`);
  await captureWithText(phone, 'Ask to join', 'phone/join-link');
  await clickButton(phone, 'Ask to join');
  await captureWithText(phone, 'Cancel request', 'phone/club-pending');
  await addMember(club, user, { status: 'removed' });
  await captureWithText(phone, 'An organiser removed you', 'phone/club-removed');
  const { club: otherClub } = await createClub({ memberCount: 1, name: LONG_CLUB_NAME });
  await addMember(otherClub, user, { status: 'declined' });
  await clickButton(phone, 'Back to Home');
  await captureWithText(phone, 'Request declined', 'phone/home-notices');
});

test("a club's menu", async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 6, name: LONG_CLUB_NAME });
  await addMember(
    club,
    { id: generateId(), displayName: 'Bartholomew Featherstonehaugh' },
    { role: 'organiser' },
  );
  const phone = await apps.openPhone(organiser, {
    path: `/clubs/${club.id}`,
    reducedMotion: 'reduce',
  });
  await clickButton(phone, 'Club menu');
  await captureWithText(phone, 'Leave club', 'phone/club-menu');
  await clickButton(phone, 'Leave club');
  await captureWithText(phone, 'Your past results stay', 'phone/club-leave');
  await phone.goto(`/clubs/${club.id}/members`);
  await captureWithText(phone, 'Priya', 'phone/club-members');
  await phone.getByLabel('Find a member').fill('Quentin');
  await captureWithText(phone, 'Nobody by that name', 'phone/club-members-no-match');
  await clickButton(phone, 'Invite players');
  await captureWithText(phone, 'Scan to take a seat', 'phone/invite');
  await phone.setViewportSize(NARROW_PHONE);
  await captureScreenshots(phone, 'phone/invite-320');
  await phone.goto(`/join/${club.joinCode}`);
  await captureWithText(phone, 'Open club', 'phone/join-link-320');
});

test('the club form', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const page = await apps.openConsole(organiser, { path: '/clubs/new' });
  await page.getByLabel('Club name').fill('Kitchen Table Kings');
  await page.getByRole('combobox', { name: 'Town' }).fill('Newport');
  await expect(page.getByRole('option', { name: 'Newport, Wales' })).toBeVisible();
  await captureScreenshots(page, 'console/club-new-town');
  await page.getByRole('option', { name: 'Newport, Wales' }).click();
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('radio', { name: /^Formula/ }).click();
  await captureConsolePage(page, 'club-new');

  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(`/clubs/${club.id}/settings`);
  await expect(page.getByRole('table', { name: 'Points by position' })).toBeVisible();
  await captureConsolePage(page, 'club-settings');
  await page.getByRole('radio', { name: 'Public' }).click();
  await clickButton(page, 'Save changes');
  await captureWithText(page, 'Make public', 'console/club-make-public');
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.setViewportSize(NARROW_CONSOLE);
  await captureConsolePage(page, 'club-settings-390');
  await page.goto(`/clubs/${club.id}/delete`);
  await expect(page.getByText('Export first')).toBeVisible();
  await captureConsolePage(page, 'club-delete-390');
});

test('members', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 7 });
  await createApplicant(club, 'Priya');
  await createInvitation(club, organiser);
  await addMember(club, { id: generateId(), displayName: 'Tom' });
  await createApplicant(club, 'Bartholomew Featherstonehaugh');
  const guest = {
    id: generateId(),
    clubId: club.id,
    displayName: 'Uncle Rob',
    createdAt: Date.now(),
  };
  await storeDocument('guests', guest);
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/members` });
  await expect(page.getByText('Guests (1)')).toBeVisible();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await captureConsolePage(page, 'members');
  await page.setViewportSize(NARROW_CONSOLE);
  await captureConsolePage(page, 'members-390');
  await page.getByText('Guests (1)').click();
  await captureConsolePage(page, 'members-guests-390');
  await clickButton(page, 'Link to member: Uncle Rob');
  await captureWithText(page, 'Move results', 'console/members-link-guest-390');
});

test('house rules', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const path = `/clubs/${club.id}/rules`;
  const [page, phone] = await Promise.all([
    apps.openConsole(organiser, { path }),
    apps.openPhone(organiser, { path }),
  ]);
  await captureWithText(page, 'No house rules yet', 'console/house-rules-empty');
  await captureWithText(phone, 'No house rules yet', 'phone/house-rules-empty');
  for (const title of ['Running late', 'Spoken bets count', 'Showdown'])
    await clickButton(page, title);
  await captureConsolePage(page, 'house-rules');
  await clickButton(page, 'Save rules');
  await captureWithText(phone, 'How we play', 'phone/house-rules');
});

test('shared links', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const path = await createInvitation(club, organiser);
  const page = await apps.openConsole(null, { path });
  await captureWithText(page, club.name, 'console/invite-landing');
  await page.setViewportSize(NARROW_CONSOLE);
  await captureConsolePage(page, 'invite-landing-390');
  await page.goto(`/join/${club.joinCode}`);
  await captureWithText(page, 'Open in the app', 'console/join-390');

  const phone = await apps.openPhone(null, { path });
  await captureWithText(phone, 'Create account and join', 'phone/sign-in-invited');
  const signedInPhone = await apps.openPhone(await createUser());
  await signedInPhone.goto(path);
  await captureWithText(signedInPhone, 'Join club', 'phone/invitation');
});
