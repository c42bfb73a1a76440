import { listViolations } from '../support/accessibility.js';
import { createRange } from '@feltnight/domain/common';
import { STRUCTURE_PRESETS } from '@feltnight/domain/structures';
import { buildPlayedTournament } from '@feltnight/domain/testing/buildPlayedTournament.js';
import { rebuildClubResults } from '../../functions/src/standings/index.js';
import { getButton } from '../support/controlPage.js';
import {
  addMember,
  createClub,
  createTournament,
  createUser,
  generateId,
  storeDocument,
} from '../support/fixtures.js';
import { createSeasonLeague, createStructure } from '../support/planning.js';
import { captureScreenshots } from '../support/screenshots.js';
import { services } from '../support/stack.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament } from '../support/tournaments.js';

const WEEK_MS = 7 * 24 * 3_600_000;
const WIDE_VIEWPORT = { width: 1440, height: 900 };
const NARROW_VIEWPORT = { width: 390, height: 844 };
const TITLES = ['Friday Deepstack', 'Midweek Turbo', 'Sunday Freezeout'];

const getLink = (page, name) => page.getByRole('link', { name, exact: true }).first();

function getEveningMs(weekOffset) {
  return new Date(Date.now() + weekOffset * WEEK_MS).setUTCHours(19, 30, 0, 0);
}

async function captureState(page, name, readyText, options = { fullPage: true }) {
  await expect(page.getByText(readyText).first()).toBeVisible();
  await captureScreenshots(page, `console/${name}`, options);
  expect.soft(await listViolations(page), name).toEqual([]);
}

async function captureBothWidths(page, name, readyText) {
  await captureState(page, name, readyText);
  await page.setViewportSize(NARROW_VIEWPORT);
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(() => document.documentElement.scrollWidth), name)
    .toBe(NARROW_VIEWPORT.width);
  await captureScreenshots(page, `console/${name}-narrow`, { fullPage: true });
  await page.setViewportSize(WIDE_VIEWPORT);
}

async function captureDialog(page, name, readyText) {
  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
  await captureState(page, name, readyText, {});
}

async function createHistory(club, league) {
  const autumn = await createSeasonLeague(club, {
    name: 'Autumn League',
    startDate: '2025-09-01',
    endDate: '2025-11-30',
    countedResultCount: 6,
  });
  const tournaments = createRange(14).map((index) =>
    buildPlayedTournament({
      id: generateId(),
      clubId: club.id,
      leagueId: [league.id, autumn.id, null][Math.floor(index / 6)],
      title: TITLES[index % TITLES.length],
      startsAt: getEveningMs(-1 - index),
      buyInAmount: [2000, 1000, 1250][index % 3],
      buyInCounts: createRange(9 + ((index * 5) % 9)).map((seat) => ((seat + index) % 5 ? 1 : 2)),
    }),
  );
  await Promise.all(tournaments.map((tournament) => storeDocument('tournaments', tournament)));
  await rebuildClubResults(services, club.id);
}

async function createActiveClub() {
  const { club, members, organiser } = await createClub({ memberCount: 8 });
  const league = await createSeasonLeague(club);
  const structures = await Promise.all(
    STRUCTURE_PRESETS.map(({ name, levels }) => createStructure(club, { name, levels })),
  );
  const fields = {
    leagueId: league.id,
    structureId: structures[1].id,
    levels: structures[1].levels,
  };
  await createTournament(club, {
    ...fields,
    title: 'League Night 7',
    players: members.slice(0, 6),
    startsAt: getEveningMs(1),
  });
  await createTournament(club, {
    ...fields,
    title: 'Spring Opener',
    state: 'draft',
    startsAt: getEveningMs(3),
  });
  await createHistory(club, league);
  return { club, members, organiser, fields };
}

test('a new club', async ({ apps }) => {
  const { organiser } = await createClub({ memberCount: 1 });
  const page = await apps.openConsole(organiser);
  await captureBothWidths(page, 'overview-new-club', 'First steps');
  await getLink(page, 'Leagues').click();
  await captureState(page, 'leagues-empty', 'No leagues yet');
  await getLink(page, 'Blind structures').click();
  await captureState(page, 'structures-empty', 'No blind structures yet');
  await getLink(page, 'Tournaments').click();
  await captureState(page, 'tournaments-empty', 'Publish a tournament');
  await getLink(page, 'New tournament').click();
  await getButton(page, 'Publish').click();
  await captureState(page, 'tournament-form-errors', 'Title is required.');
});

test('overview and tournaments', async ({ apps }) => {
  const { club, members, organiser, fields } = await createActiveClub();
  await addMember(club, await createUser({ displayName: 'Alexandria Featherstonehaugh-Li' }), {
    status: 'pending',
  });
  const page = await apps.openConsole(organiser);
  await captureBothWidths(page, 'overview', 'Breakdown');
  await createRunningTournament(club, {
    ...fields,
    organiser,
    players: members,
    elapsedMs: 1_644_000,
  });
  await page.getByText('Players', { exact: true }).last().click();
  await page.getByText('Amount', { exact: true }).click();
  await captureState(page, 'overview-live', 'Open the clock');

  await getLink(page, 'Tournaments').click();
  await captureBothWidths(page, 'tournaments', '6/24 registered');
  await getLink(page, 'Friday Deepstack').click();
  await captureState(page, 'tournament-live', 'Details');
  await page.goBack();
  await getLink(page, 'Spring Opener').click();
  await captureState(page, 'tournament-draft', 'Details');
  await page.goBack();
  await getLink(page, 'League Night 7').click();
  await captureBothWidths(page, 'tournament', 'In (6)');
  await getLink(page, 'Edit').click();
  await captureBothWidths(page, 'tournament-form', 'When and where');
  await getLink(page, 'Tournaments').click();
  await page.getByText('Finished', { exact: true }).click();
  await captureState(page, 'tournaments-finished', 'Won by', {});
  await getLink(page, 'Midweek Turbo').click();
  await captureState(page, 'tournament-finished', 'Top finishers');
});

test('leagues and blind structures', async ({ apps }) => {
  const { club, organiser } = await createActiveClub();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/leagues` });
  await captureBothWidths(page, 'leagues', 'Autumn League champion');
  await getButton(page, 'New league').click();
  await captureDialog(page, 'league-form', 'Results counted');
  await getButton(page, 'Cancel').click();

  await getLink(page, 'Blind structures').click();
  await captureState(page, 'structures', 'Season Final');
  await getLink(page, 'Edit').click();
  await page.getByLabel('Level 3 small blind').fill('0.25');
  await page.keyboard.press('Tab');
  await captureBothWidths(page, 'structure-editor', 'must be a whole number');
  await getButton(page, 'Generate levels').click();
  await captureDialog(page, 'structure-generator', 'two spare levels');
});
