import { createOfflineError, createTimeoutError } from '@feltnight/domain/common';
import { START_MS } from '@feltnight/domain/testing/builders.js';
import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import {
  findEntrant,
  listEntrants,
  listRemainingPlayers,
  listWinners,
  pinCommand,
} from '@feltnight/domain/tournament';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { applyEntries, applyEntry } from './applyEntries.js';
import { createCommandQueue, RETRY_DELAY_MS } from './createCommandQueue.js';
import { createEntryStore } from './createEntryStore.js';

const PLAYER_COUNT = 5;
const LATE_PLAYER_COUNT = 2;
const STEP_MS = 700;

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

function createServer() {
  const appliedIds = [];
  const server = {
    state: buildRunningTournament({ playerCount: PLAYER_COUNT }),
    executeCommand({ commandId, command }) {
      if (appliedIds.includes(commandId)) return;
      const entry = { commandId, command, issuedAt: Date.now() };
      const { tournament, registrations } = applyEntry(server.state, entry);
      appliedIds.push(commandId);
      const recentCommandIds = appliedIds.slice(-20);
      server.state = { tournament: { ...tournament, recentCommandIds }, registrations };
    },
  };
  return server;
}

// The real queue and storage of one browser, on a link that the scenario controls.
function createConsole(server, userId) {
  const link = { isUp: true, losesResponses: false };
  let snapshot = server.state;
  let commandCount = 0;
  let queue;
  let stopSending;

  async function executeTournamentCommand(request) {
    if (!link.isUp) throw createOfflineError();
    server.executeCommand(request);
    if (link.losesResponses) throw createTimeoutError(10_000);
  }

  function loadPage() {
    stopSending?.();
    const store = createEntryStore(localStorage, userId);
    queue = createCommandQueue({ executeTournamentCommand }, store);
    stopSending = queue.startSending({ isOnline: true });
  }
  loadPage();
  const getView = () => applyEntries({ ...snapshot, events: [] }, queue.getEntries());

  return {
    link,
    loadPage,
    listEntries: () => queue.getEntries(),
    receiveSnapshot() {
      if (!link.isUp) return;
      snapshot = server.state;
      queue.confirmCommands(snapshot.tournament.recentCommandIds ?? []);
    },
    getView,
    recordCommand(command) {
      commandCount += 1;
      const commandId = `${userId}-${commandCount}`;
      const tournamentId = snapshot.tournament.id;
      const entry = { commandId, tournamentId, command, issuedAt: Date.now() };
      const { event } = applyEntry(getView(), entry);
      queue.enqueueCommand({ ...entry, command: pinCommand(getView(), command, event) });
    },
  };
}

// A player's progress counts what has happened to them: 0 not entered, 1 playing on the first
// buy-in, 2 out, 3 playing on the second, and so on.
function getProgress({ registrations }, playerId) {
  const player = findEntrant(registrations, playerId);
  return player ? player.buyIns * 2 - Number(player.status === 'playing') : 0;
}

function buildNextCommand(playerId, progress, isCombined) {
  const fields = { playerId, expectedBuyInCount: Math.ceil(progress / 2) };
  if (progress === 0) return { type: 'addEntrant', playerId, displayName: playerId };
  if (progress % 2 === 0) return { type: 'addRebuy', ...fields };
  return { type: isCombined ? 'recordKnockoutAndRebuy' : 'recordKnockout', ...fields };
}

// What really happens in the room, kept without the code under test.
function createRoom(initialState) {
  const progressById = new Map(initialState.registrations.map(({ playerId }) => [playerId, 1]));
  let knockoutOrder = [];
  return {
    getProgress: (playerId) => progressById.get(playerId) ?? 0,
    countRemaining: () => progressById.size - knockoutOrder.length,
    advancePlayer(playerId) {
      const progress = (progressById.get(playerId) ?? 0) + 1;
      progressById.set(playerId, progress);
      knockoutOrder = knockoutOrder.filter((id) => id !== playerId);
      if (progress % 2 === 0) knockoutOrder.push(playerId);
    },
    describeField: () =>
      [...progressById].map(([playerId, progress]) => {
        const index = knockoutOrder.indexOf(playerId);
        const position = index === -1 ? null : progressById.size - index;
        return `${playerId} ${Math.ceil(progress / 2)} ${position}`;
      }),
  };
}

// The organiser records the player's next action as their console shows it. When the console is
// behind the room, that is a duplicate recording of something the other one has recorded.
function recordAction(room, organiser, { playerNumber, isCombined }) {
  const playerId = `player-${playerNumber}`;
  const view = organiser.getView();
  const progress = getProgress(view, playerId);
  const command = buildNextCommand(playerId, progress, isCombined);
  const playingCount = view.registrations.filter(({ status }) => status === 'playing').length;
  const isNew = progress === room.getProgress(playerId);
  const isLastPlayer = playingCount === 1 || (isNew && room.countRemaining() === 1);
  if (command.type === 'recordKnockout' && isLastPlayer) return;
  organiser.recordCommand(command);
  const nextProgress = progress + (command.type === 'recordKnockoutAndRebuy' ? 2 : 1);
  while (room.getProgress(playerId) < nextProgress) room.advancePlayer(playerId);
}

const STEPS = {
  recordAction,
  toggleLink: (room, { link }) => Object.assign(link, { isUp: !link.isUp }),
  toggleResponses: (room, { link }) =>
    Object.assign(link, { losesResponses: !link.losesResponses }),
  reloadPage: (room, organiser) => organiser.loadPage(),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Array(5).fill('recordAction'), 'toggleLink', ...Object.keys(STEPS)),
  consoleIndex: fc.nat(1),
  playerNumber: fc.integer({ min: 1, max: PLAYER_COUNT + LATE_PLAYER_COUNT }),
  isCombined: fc.constantFrom(false, false, false, true),
});

const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });

// The organiser knocks out everyone else whom their console shows, and confirms the winner. The
// other console is cut off meanwhile, so whatever it has queued arrives after the finish.
async function confirmWinner(room, [organiser, other], advanceTime) {
  other.link.isUp = false;
  Object.assign(organiser.link, { isUp: true, losesResponses: false });
  await advanceTime(RETRY_DELAY_MS * 2);
  const players = listRemainingPlayers(organiser.getView().registrations);
  const winner = players.find(({ playerId }) => room.getProgress(playerId) % 2 === 1);
  fc.pre(winner && players.length > 1);
  const opponents = players.filter((player) => player !== winner);
  for (const opponent of opponents) {
    organiser.recordCommand({
      type: 'recordKnockout',
      playerId: opponent.playerId,
      expectedBuyInCount: opponent.buyIns,
      confirmedWinnerId: opponent === opponents.at(-1) ? winner.playerId : null,
    });
    await advanceTime(STEP_MS);
  }
  return winner.playerId;
}

async function playScenario(steps, { shouldFinish = false } = {}) {
  localStorage.clear();
  vi.clearAllTimers();
  vi.setSystemTime(START_MS);
  const server = createServer();
  const room = createRoom(server.state);
  const consoles = ['a', 'b'].map((userId) => createConsole(server, userId));
  async function advanceTime(elapsedMs) {
    await vi.advanceTimersByTimeAsync(elapsedMs);
    consoles.forEach((organiser) => organiser.receiveSnapshot());
  }

  for (const step of steps) {
    await advanceTime(STEP_MS);
    STEPS[step.name](room, consoles[step.consoleIndex], step);
  }
  const winnerId = shouldFinish && (await confirmWinner(room, consoles, advanceTime));
  consoles.forEach(({ link }) => Object.assign(link, { isUp: true, losesResponses: false }));
  await advanceTime(RETRY_DELAY_MS * 2);
  return { server, room, consoles, winnerId };
}

function describeField({ registrations }) {
  return listEntrants(registrations)
    .map(({ playerId, buyIns, finishPosition }) => `${playerId} ${buyIns} ${finishPosition}`)
    .sort();
}

test('two consoles store the distinct actions in time order, and finish nothing unasked', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { server, room, consoles } = await playScenario(steps);
      const expectedField = room.describeField().sort();
      const failedEntries = consoles
        .flatMap((organiser) => organiser.listEntries())
        .filter(({ status, isDuplicate }) => status !== 'confirmed' && !isDuplicate);

      expect(failedEntries).toEqual([]);
      expect(server.state.tournament.state).toBe('running');
      for (const state of [server.state, ...consoles.map(({ getView }) => getView())]) {
        expect(describeField(state)).toEqual(expectedField);
      }
    }),
    { seed: 20_270_115, numRuns: 200 },
  ));

test("a confirmed winner stays, and the results count the other console's delayed rebuys", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { server, room, winnerId } = await playScenario(steps, { shouldFinish: true });
      const { results } = server.state.tournament;

      expect(listWinners(results).map(({ playerId }) => playerId)).toEqual([winnerId]);
      expect(results.map(({ buyIns }) => buyIns)).toEqual(
        results.map(({ playerId }) => Math.ceil(room.getProgress(playerId) / 2)),
      );
    }),
    { seed: 20_270_115, numRuns: 100 },
  ));
