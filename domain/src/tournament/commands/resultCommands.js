import { RefusalError } from '../../common/index.js';
import { filterByStatus, isEntrant, listEliminatedPlayers, listEntrants } from '../entries.js';
import { calculatePoints } from '../../points/index.js';
import { changeClockState } from './clockCommands.js';
import { assertSamePlayers, eliminatePlayer, seatPlayer } from './registrationUpdates.js';

function updateEntrants(registrations, getChanges) {
  return registrations.map((registration) =>
    isEntrant(registration) ? { ...registration, ...getChanges(registration) } : registration,
  );
}

function buildResults(registrations) {
  return listEliminatedPlayers(registrations).map(
    ({ playerId, displayName, finishPosition, points, buyIns }) => ({
      playerId,
      displayName,
      finishPosition,
      points,
      buyIns,
    }),
  );
}

/** Ranks the remaining players as `rankedPlayerIds`, winner first, and awards all points. */
function awardResults({ tournament, registrations }, rankedPlayerIds, { nowMs, clubName = null }) {
  const rankedRegistrations = rankedPlayerIds.reduceRight(
    (current, playerId) => eliminatePlayer(current, playerId),
    registrations,
  );
  const entrantCount = listEntrants(registrations).length;
  const scoredRegistrations = updateEntrants(rankedRegistrations, ({ finishPosition }) => ({
    points: calculatePoints(tournament.pointsSystem, { finishPosition, entrantCount }),
    finishedAt: nowMs,
    startsAt: tournament.startsAt,
    tournamentTitle: tournament.title,
    clubName,
    entrantCount,
  }));
  return {
    tournament: {
      ...tournament,
      state: 'finished',
      finishedAt: nowMs,
      survivorCount: Math.max(2, rankedPlayerIds.length),
      results: buildResults(scoredRegistrations),
    },
    registrations: scoredRegistrations,
  };
}

/** Finishes the tournament when exactly one player remains, and otherwise returns `state`. */
export function finishIfDecided(state, context) {
  const remainingPlayers = filterByStatus(state.registrations, 'playing');
  if (remainingPlayers.length !== 1) return state;
  return awardResults(state, [remainingPlayers[0].playerId], context);
}

export function finishTournament(state, { rankedPlayerIds }, context) {
  assertSamePlayers(rankedPlayerIds, filterByStatus(state.registrations, 'playing'));
  return {
    ...awardResults(state, rankedPlayerIds, context),
    details: { playerId: rankedPlayerIds[0] },
  };
}

/** The inverse of `awardResults`. Finishing leaves the clock's fields alone, so they still hold. */
export function revokeResults({ tournament, registrations }, { generateRandomNumber }) {
  if (tournament.importId) {
    throw new RefusalError(
      'imported',
      "An imported tournament can't be reopened. Correct it instead.",
    );
  }
  const unscoredRegistrations = updateEntrants(registrations, () => ({
    points: null,
    finishedAt: null,
    startsAt: null,
    tournamentTitle: null,
    clubName: null,
    entrantCount: null,
  }));
  const survivors = tournament.results.slice(0, tournament.survivorCount);
  return {
    tournament: {
      ...tournament,
      state: tournament.levelStartedAt === null ? 'paused' : 'running',
      finishedAt: null,
      survivorCount: null,
      results: null,
    },
    registrations: survivors.reduce(
      (current, { playerId }) =>
        seatPlayer({ tournament, registrations: current }, playerId, {
          generateRandomNumber,
          canReopenTable: true,
        }),
      unscoredRegistrations,
    ),
  };
}

export function reopenTournament(state, command, context) {
  const { tournament, registrations } = revokeResults(state, context);
  return {
    tournament: changeClockState(tournament, 'paused', state.tournament.finishedAt),
    registrations,
  };
}

// Points stay with the position, which also keeps the given points of an imported tournament.
export function correctResults({ tournament, registrations }, command) {
  const {
    rankedPlayerIds,
    buyInsByPlayerId = {},
    leagueId = tournament.leagueId ?? null,
  } = command;
  assertSamePlayers(rankedPlayerIds, tournament.results);
  const resultsByPlayerId = new Map(tournament.results.map((result) => [result.playerId, result]));
  const results = rankedPlayerIds.map((playerId, index) => {
    const result = resultsByPlayerId.get(playerId);
    const { finishPosition, points } = tournament.results[index];
    return {
      ...result,
      finishPosition,
      points,
      buyIns: buyInsByPlayerId[playerId] ?? result.buyIns,
    };
  });
  const changes = results
    .map(({ playerId, finishPosition, buyIns }) => ({
      playerId,
      fromPosition: resultsByPlayerId.get(playerId).finishPosition,
      toPosition: finishPosition,
      fromBuyIns: resultsByPlayerId.get(playerId).buyIns,
      toBuyIns: buyIns,
    }))
    .filter(
      (change) =>
        change.fromPosition !== change.toPosition || change.fromBuyIns !== change.toBuyIns,
    );
  return {
    tournament: { ...tournament, leagueId, results },
    registrations: updateEntrants(registrations, ({ playerId }) => {
      const { finishPosition, points, buyIns } = results[rankedPlayerIds.indexOf(playerId)];
      return { finishPosition, points, buyIns };
    }),
    details: { changes, fromLeagueId: tournament.leagueId ?? null, toLeagueId: leagueId },
  };
}
