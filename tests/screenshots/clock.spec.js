import { indexLevels } from '@feltnight/domain/clock';
import { createRange } from '@feltnight/domain/common';
import { buildRegistration } from '@feltnight/domain/tournament';
import { buildBreak, buildLevel, getPlayerName } from '@feltnight/domain/testing/builders.js';
import { convertToStoredFields } from '../../functions/src/common/index.js';
import { buildClockPath, buildDisplayPath, getVisibleText } from '../support/clock.js';
import {
  createClub,
  createTournament,
  findDocuments,
  generateId,
  storeDocument,
} from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { database } from '../support/stack.js';
import { expect, test } from '../support/test.js';
import { sendCommand } from '../support/tournaments.js';

const MINUTE_MS = 60_000;
const TV_VIEWPORT = { width: 1600, height: 900 };

function buildStructure(multiplier = 1) {
  const levels = [25, 50, 100, 150, 200, 300, 400, 600].map((smallBlind, index) =>
    buildLevel({
      smallBlind: smallBlind * multiplier,
      bigBlind: 2 * smallBlind * multiplier,
      ante: index < 2 ? 0 : 2 * smallBlind * multiplier,
    }),
  );
  return indexLevels(
    levels.toSpliced(6, 0, buildBreak({ note: 'Colour up the 25s. Pizza is here' })),
  );
}

/** Creates a scheduled tournament of the organiser and guests, with functions that change it. */
async function createScenario({ playerCount, getName = getPlayerName, ...overrides }) {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const fields = { players: [organiser], levels: buildStructure(), ...overrides };
  const tournament = await createTournament(club, fields);
  const guests = createRange(playerCount - 1, 1).map((index) => ({
    playerId: generateId(),
    userId: null,
    displayName: getName(index),
  }));
  const batch = database.batch();
  guests.forEach((guest) => {
    const registration = buildRegistration(tournament, guest, Date.now());
    batch.set(
      database.doc(`registrations/${registration.id}`),
      convertToStoredFields(registration),
    );
  });
  await batch.commit();
  const playerIds = [organiser.id, ...guests.map(({ playerId }) => playerId)];
  const runCommand = (command) => sendCommand(tournament, organiser, command);
  return {
    tournament,
    organiser,
    playerIds,
    runCommand,
    startTournament: () => runCommand({ type: 'startTournament', checkedInPlayerIds: playerIds }),
    setClock: (currentLevel, elapsedMin) =>
      database.doc(`tournaments/${tournament.id}`).update(
        convertToStoredFields({
          currentLevel,
          levelStartedAt: Date.now() - elapsedMin * MINUTE_MS,
        }),
      ),
    async expireEvents() {
      const events = await findDocuments('tournamentEvents', { tournamentId: tournament.id });
      await Promise.all(
        events.map((event) => storeDocument('tournamentEvents', { ...event, createdAt: 0 })),
      );
    },
  };
}

async function openScreens(apps, { tournament, organiser }, { phoneViewport, tvViewport }) {
  const [phone, tv] = await Promise.all([
    apps.openPhone(organiser, { path: buildClockPath(tournament), viewport: phoneViewport }),
    apps.openConsole(organiser, { path: buildDisplayPath(tournament), viewport: tvViewport }),
  ]);
  async function capturePhone(name, text) {
    await expect(getVisibleText(phone, text)).toBeVisible();
    await captureScreenshots(phone, `phone/clock-${name}`);
  }
  async function captureTv(name, text) {
    await expect(tv.getByText(text, { exact: true })).toBeVisible();
    await captureScreenshots(tv, `tv/${name}`);
  }
  async function captureBoth(name, phoneText, tvText = phoneText) {
    await Promise.all([capturePhone(name, phoneText), captureTv(name, tvText)]);
  }
  return { phone, tv, capturePhone, captureTv, captureBoth };
}

test('the live clock and the TV through a tournament', async ({ apps }) => {
  const scenario = await createScenario({ playerCount: 18 });
  const { playerIds, runCommand, setClock } = scenario;
  const { phone, capturePhone, captureBoth } = await openScreens(apps, scenario, {
    phoneViewport: { width: 390, height: 790 },
    tvViewport: TV_VIEWPORT,
  });
  await captureBoth('not-started', 'Not started', 'Welcome');
  await runCommand({ type: 'drawSeats' });
  await captureBoth('seat-draw', 'Your seat', 'Seat draw');

  await scenario.startTournament();
  for (const playerId of playerIds.slice(-4)) {
    await runCommand({ type: 'recordKnockout', playerId });
  }
  await runCommand({ type: 'addRebuy', playerId: playerIds[1], expectedBuyInCount: 1 });
  await scenario.expireEvents();
  await setClock(4, 7.4);
  await captureBoth('running', 'Level 5');
  await phone.setViewportSize({ width: 844, height: 390 });
  await capturePhone('landscape', 'Level 5');
  await phone.setViewportSize({ width: 390, height: 790 });

  await runCommand({ type: 'pauseClock' });
  await captureBoth('paused', 'Paused');
  await runCommand({ type: 'resumeClock' });
  await setClock(5, 19.2);
  await captureBoth('final-minute', 'Final minute', 'Level 6');
  await setClock(6, 2);
  await captureBoth('break', 'Colour up the 25s. Pizza is here');
  await setClock(8, 3);
  await captureBoth('last-level', 'Last level');

  await setClock(4, 7.4);
  const moves = playerIds
    .slice(0, 3)
    .map((playerId, index) => ({ playerId, tableNo: 3, seatNo: index + 1 }));
  await runCommand({ type: 'movePlayers', moves });
  await captureBoth('moved', "You've been moved", 'Seat moves');
  await phone.getByRole('button', { name: 'Got it' }).click();

  await runCommand({ type: 'recordKnockout', playerId: playerIds[0] });
  await capturePhone('knocked-out', 'You finished 14th');
  for (const [name, tabName] of [
    ['players', 'In (13)'],
    ['out', 'Out (5)'],
    ['levels', 'Levels'],
  ]) {
    await phone.getByRole('tab', { name: tabName }).click();
    await phone.getByRole('tablist').evaluate((tabs) => tabs.scrollIntoView());
    await capturePhone(name, tabName);
  }
});

test('the TV results', async ({ apps }) => {
  const { tournament, organiser, playerIds, ...scenario } = await createScenario({
    playerCount: 15,
  });
  await scenario.startTournament();
  await scenario.runCommand({ type: 'finishTournament', rankedPlayerIds: playerIds });
  const path = buildDisplayPath(tournament);
  const tv = await apps.openConsole(organiser, { path, viewport: TV_VIEWPORT });
  await expect(tv.getByRole('list', { name: 'Podium' })).toBeVisible();
  await captureScreenshots(tv, 'tv/results');
});

test('long names, large blinds and 200 players on the smallest screens', async ({ apps }) => {
  const scenario = await createScenario({
    playerCount: 200,
    capacity: 200,
    seatsPerTable: 10,
    startingStack: 5_000_000,
    title: 'The Riverside Annual Deepstack Championship Main Event 2027',
    levels: buildStructure(500).map((level) => ({ ...level, durationMin: 90 })),
    getName: (index) => `${getPlayerName(index)} Featherstonehaugh-Smythe`.slice(0, 30),
  });
  const { phone, tv, capturePhone, captureTv, captureBoth } = await openScreens(apps, scenario, {
    phoneViewport: { width: 320, height: 640 },
    tvViewport: { width: 1280, height: 720 },
  });
  await scenario.runCommand({ type: 'drawSeats' });
  await captureTv('long-seat-draw', /^Seat draw · Page/);
  await scenario.startTournament();
  await scenario.setClock(4, 7.4);
  await captureBoth('long', 'Level 5');
  await scenario.expireEvents();
  await tv.setViewportSize({ width: 3840, height: 2160 });
  await captureTv('long-4k', 'Level 5');
  await tv.setViewportSize({ width: 390, height: 844 });
  await captureTv('long-portrait', 'Level 5');
  await phone.getByRole('button', { name: 'Next table' }).scrollIntoViewIfNeeded();
  await capturePhone('long-seating', '1 of 20 tables');

  await phone.getByRole('timer').scrollIntoViewIfNeeded();
  await tv.setViewportSize(TV_VIEWPORT);
  await Promise.all([phone, tv].map((page) => page.context().setOffline(true)));
  await captureBoth('reconnecting', 'Reconnecting… The clock may be out of date.');
  await Promise.all([phone, tv].map((page) => page.context().setOffline(false)));
  await phone.getByRole('button', { name: 'Back' }).click();
  await capturePhone('long-card', 'Open clock');
  await getVisibleText(phone, 'Open clock').click();
  await scenario.runCommand({ type: 'cancelTournament' });
  await captureBoth('cancelled', 'Tournament cancelled');
});
