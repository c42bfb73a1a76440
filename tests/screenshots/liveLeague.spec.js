import { CHIP_COLOR_LABELS, CHIP_SET_PRESETS } from '@feltnight/domain/chips';
import { indexLevels } from '@feltnight/domain/clock';
import { MINUTE_MS } from '@feltnight/domain/common';
import { buildBreak, buildLevel } from '@feltnight/domain/testing/builders.js';
import { convertToStoredFields } from '../../functions/src/common/index.js';
import { buildClockPath, buildDisplayPath, getVisibleText } from '../support/clock.js';
import { openUnpairedTv } from '../support/displays.js';
import {
  createClub,
  findDocuments,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { database } from '../support/stack.js';
import { expect, test } from '../support/test.js';
import {
  createFinishedTournament,
  createRunningTournament,
  sendCommand,
} from '../support/tournaments.js';

const TV_VIEWPORT = { width: 1600, height: 900 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
const CHIP_SET = CHIP_SET_PRESETS[0].chipSet;
const POINTS_SYSTEM = { type: 'formula', table: [], participationPoints: 1 };

const buildBlinds = (smallBlind) =>
  buildLevel({ smallBlind, bigBlind: 2 * smallBlind, ante: smallBlind < 150 ? 0 : 2 * smallBlind });
const LEVELS = indexLevels([
  ...[25, 75, 150].map(buildBlinds),
  buildBreak({ note: '' }),
  ...[200, 300, 500].map(buildBlinds),
]);

/** Starts the second night of a 19-player league. */
async function createLeagueTournament({ chipSet = CHIP_SET, getName, ...overrides } = {}) {
  const { club, members, organiser } = await createClub({
    memberCount: 19,
    chipSet,
    pointsSystem: POINTS_SYSTEM,
  });
  if (getName) members.forEach((member) => (member.displayName = getName(member.displayName)));
  const { id: leagueId } = await storeDocument('leagues', {
    id: generateId(),
    clubId: club.id,
    name: 'Winter League',
    startDate: '2020-01-01',
    endDate: '2099-01-01',
    countedResultCount: null,
    qualifierCount: 6,
  });
  const fields = { organiser, leagueId, capacity: 20, levels: LEVELS };
  const firstRanking = [members[18], members[1], members[2], members[0], ...members.slice(3, 18)];
  await createFinishedTournament(club, { ...fields, players: firstRanking });
  await expect.poll(() => readDocument(`standings/${club.id}_${leagueId}`)).not.toBeNull();
  const tournament = await createRunningTournament(club, {
    ...fields,
    players: members,
    title: 'Winter League, night 2',
    rebuyUntilLevel: 3,
    lateEntryUntilLevel: 2,
    addOnLevel: 3,
    addOnStack: 5000,
    isKnockoutCreditEnabled: true,
    ...overrides,
  });
  const runCommand = (command) => sendCommand(tournament, organiser, command);
  return {
    club,
    tournament,
    organiser,
    playerIds: members.map(({ id }) => id),
    runCommand,
    knockOutPlayer: (playerId, expectedBuyInCount = 1) =>
      runCommand({
        type: 'recordKnockout',
        playerId,
        expectedBuyInCount,
        eliminatorIds: [members[1].id],
      }),
    async setClock(currentLevel, elapsedMin) {
      const levelStartedAt = Date.now() - elapsedMin * MINUTE_MS;
      await database
        .doc(`tournaments/${tournament.id}`)
        .update(convertToStoredFields({ currentLevel, levelStartedAt }));
      const events = await findDocuments('tournamentEvents', { tournamentId: tournament.id });
      await Promise.all(
        events.map((event) => storeDocument('tournamentEvents', { ...event, createdAt: 0 })),
      );
    },
  };
}

async function captureText(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, name);
}

test('a league night on a paired TV and a phone', async ({ apps }) => {
  test.slow();
  const scenario = await createLeagueTournament();
  const { tournament, organiser, playerIds, runCommand, knockOutPlayer, setClock } = scenario;
  const { tv, code } = await openUnpairedTv(apps, { viewport: TV_VIEWPORT });
  await captureScreenshots(tv, 'tv/pairing');
  const [phone, control] = await Promise.all([
    apps.openPhone(organiser, { path: buildClockPath(tournament), viewport: PHONE_VIEWPORT }),
    apps.openConsole(organiser, { path: `/pair/${code}`, viewport: PHONE_VIEWPORT }),
  ]);
  await captureText(control, 'console/pair-confirm', 'Pair this TV?');
  await control.getByRole('button', { name: 'Pair TV' }).click();
  await expect(tv.getByRole('timer')).toBeVisible();

  await runCommand({ type: 'addRebuy', playerId: playerIds[1], expectedBuyInCount: 1 });
  await setClock(2, 7.4);
  await captureText(tv, 'tv/league', 'The league as it stands');
  await captureText(phone, 'phone/clock-cut-off', 'close in');
  for (const playerId of playerIds.slice(-4)) await knockOutPlayer(playerId);
  await captureText(tv, 'tv/knockout', 'is out in 16th');

  await runCommand({ type: 'recordAddOns', playerIds: playerIds.slice(0, 9) });
  await setClock(3, 1.1);
  await tv.reload();
  await captureText(tv, 'tv/league-break', 'Colour up the 25s');
  await captureText(phone, 'phone/clock-chips', 'Colour up the 25s');

  await tv.setViewportSize(PHONE_VIEWPORT);
  await captureScreenshots(tv, 'tv/league-break-portrait');
  await tv.setViewportSize(TV_VIEWPORT);

  await setClock(4, 7.4);
  for (const playerId of playerIds.slice(5, -4)) await knockOutPlayer(playerId);
  await phone.getByRole('tab', { name: 'League' }).click();
  await phone.getByRole('tablist').evaluate((tabs) => {
    tabs.style.scrollMarginTop = '80px';
    tabs.scrollIntoView();
  });
  await captureText(phone, 'phone/clock-league', /^5th · /);
  await phone.getByRole('button', { name: /^How Priya's/ }).click();
  await captureText(phone, 'phone/clock-league-points', 'For playing');
  await phone.keyboard.press('Escape');
  await knockOutPlayer(playerIds[0]);
  await phone.getByRole('timer').evaluate((timer) => timer.scrollIntoView({ block: 'end' }));
  await expect(phone.getByText('4/19 left')).toBeHidden();
  await captureText(phone, 'phone/clock-out-points', 'in the league');
  for (const playerId of playerIds.slice(3, 5)) await knockOutPlayer(playerId);
  await captureText(tv, 'tv/heads-up', 'Heads-up');

  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(getVisibleText(phone, 'Open clock')).toBeVisible();
  const rankedPlayerIds = playerIds.slice(1, 3);
  await runCommand({ type: 'finishTournament', rankedPlayerIds, tiedPlayerIds: [playerIds[2]] });
  await captureText(tv, 'tv/joint-winners', 'Joint winners');
  await captureText(phone, 'phone/home-last-result', 'of 19');
});

test('long names, eight chips and every cut-off on the smallest screens', async ({ apps }) => {
  const colors = Object.keys(CHIP_COLOR_LABELS);
  const values = [500, 1000, 5000, 10_000, 25_000, 100_000, 250_000, 500_000];
  const { tournament, organiser, playerIds, knockOutPlayer, setClock } =
    await createLeagueTournament({
      chipSet: values.map((value, index) => ({ value, color: colors[index] })),
      getName: (name) => `${name} Featherstonehaugh-Smythe`.slice(0, 30),
      startingStack: 5_000_000,
      levels: indexLevels([
        ...[500, 1500, 25_000].map(buildBlinds),
        buildBreak({ note: 'Pizza is in the kitchen, and please move your cars' }),
        ...[100_000, 200_000, 300_000].map(buildBlinds),
      ]),
      rebuyUntilLevel: 4,
      lateEntryUntilLevel: 5,
    });
  const [phone, tv] = await Promise.all([
    apps.openPhone(organiser, {
      path: buildClockPath(tournament),
      viewport: { width: 320, height: 640 },
    }),
    apps.openConsole(organiser, {
      path: buildDisplayPath(tournament),
      viewport: { width: 1280, height: 720 },
    }),
  ]);
  await setClock(4, 2);
  await expect(tv.getByText('Level 4', { exact: true })).toBeVisible();
  await knockOutPlayer(playerIds[0]);
  await captureText(tv, 'tv/league-long', 'is out in 19th');
  await setClock(3, 2);
  await captureText(tv, 'tv/league-break-long', 'Pizza');
  await captureText(phone, 'phone/clock-cut-off-long', 'in the league');
  await phone.getByRole('tab', { name: 'League' }).click();
  await phone.getByText('Chips in play').evaluate((title) => {
    title.scrollIntoView({ block: 'center' });
  });
  await captureText(phone, 'phone/clock-chips-long', '18/19 left');
  await phone
    .getByText('As it stands')
    .evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await captureText(phone, 'phone/clock-league-long', 'Next out gets');
});

test('the chip set and the pairing dialog', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ chipSet: CHIP_SET });
  const tournament = await createRunningTournament(club, { organiser, players: members });
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/structures` });
  await captureText(page, 'console/chips', 'Edit chips');
  await page.getByRole('button', { name: 'Edit chips' }).click();
  await captureText(page, 'console/chips-dialog', 'Save chips');

  await storeDocument('displays', {
    id: `display-${generateId()}`,
    code: 'KQJ987',
    clubId: club.id,
    tournamentId: tournament.id,
    expiresAt: Date.now() + 600 * MINUTE_MS,
  });
  await page.goto(new URL(`tournaments/${tournament.id}/run`, page.url()).href);
  await page.getByRole('button', { name: 'Pair a TV' }).click();
  await captureText(page, 'console/pair-dialog', 'TV KQJ987');
});
