import { createRandomGenerator } from '../src/common/index.js';
import { applyCommand, findRegistration } from '../src/tournament/index.js';
import { buildClub, buildRegistrations, buildTournament, START_MS } from './builders.js';

/** Applies `commands` in order at `nowMs`. Returns the last result of `applyCommand`. */
export function applyCommands(state, commands, nowMs = START_MS) {
  const generateRandomNumber = createRandomGenerator('test');
  return commands.reduce(
    (current, command) => applyCommand(current, command, { nowMs, generateRandomNumber }),
    state,
  );
}

/** Returns the registration of `player-<number>`. */
export function findPlayer({ registrations }, number) {
  return findRegistration(registrations, `player-${number}`);
}

/** Returns a command for `player-<number>` on their first buy-in. */
export function buildPlayerCommand(type, number, fields) {
  return { type, playerId: `player-${number}`, expectedBuyInCount: 1, ...fields };
}

export function buildPlayerIds(...numbers) {
  return numbers.map((number) => `player-${number}`);
}

/** Returns "1 Maya 11", the position, name and points, for each result. */
export function listScores({ tournament }) {
  return tournament.results.map(
    ({ displayName, finishPosition, points }) => `${finishPosition} ${displayName} ${points}`,
  );
}

/** Returns the knockouts of `playerIds` in order. The last one names `confirmedWinnerId`. */
export function buildKnockouts(playerIds, confirmedWinnerId = null) {
  return playerIds.map((playerId, index) => ({
    type: 'recordKnockout',
    playerId,
    confirmedWinnerId: index === playerIds.length - 1 ? confirmedWinnerId : null,
  }));
}

export function buildScheduledTournament({ playerCount = 9, ...overrides } = {}) {
  const tournament = buildTournament(overrides);
  return { tournament, registrations: buildRegistrations(playerCount, tournament) };
}

/** Returns a tournament started at START_MS. `overrides` apply before and after the start. */
export function buildRunningTournament({
  playerCount,
  pointsSystem = buildClub().pointsSystem,
  ...overrides
} = {}) {
  const scheduled = buildScheduledTournament({ playerCount, ...overrides, state: 'scheduled' });
  const checkedInPlayerIds = scheduled.registrations.map(({ playerId }) => playerId);
  const { tournament, registrations } = applyCommands(scheduled, [
    { type: 'startTournament', checkedInPlayerIds, pointsSystem },
  ]);
  return { tournament: { ...tournament, ...overrides }, registrations };
}

/** Returns a tournament that `player-1` won, `player-2` came second in, and so on. */
export function buildFinishedTournament(options) {
  const running = buildRunningTournament(options);
  const rankedPlayerIds = running.registrations.map(({ playerId }) => playerId);
  const { tournament, registrations } = applyCommands(running, [
    { type: 'finishTournament', rankedPlayerIds },
  ]);
  return { tournament, registrations };
}
