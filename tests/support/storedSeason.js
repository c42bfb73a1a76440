import {
  buildRegistrationId,
  createRandomGenerator,
  DAY_MS,
  shuffleItems,
} from '@feltnight/domain/common';
import { buildTournament } from '@feltnight/domain/testing/builders.js';
import { storeResults } from '@feltnight/domain/tournament';
import { generateId, storeDocument } from './fixtures.js';

function buildShuffledResults(players, generateRandomNumber) {
  const rankedPlayers = shuffleItems(players, generateRandomNumber);
  const eliminatorIds = rankedPlayers.map((_, index) =>
    index === 0 ? null : rankedPlayers[Math.floor(generateRandomNumber() * index)].id,
  );
  return rankedPlayers.map(({ id, displayName }, index) => ({
    playerId: id,
    displayName,
    finishPosition: index + 1,
    buyIns: 1,
    eliminatorIds: index === 0 ? [] : [eliminatorIds[index]],
    knockoutCount: eliminatorIds.filter((eliminatorId) => eliminatorId === id).length,
  }));
}

/**
 * Stores a finished tournament of `players` in a seeded order, `dayCount` days ago, with the
 * registrations of the first `recordedCount`. It does not rebuild the standings.
 */
export async function storeShuffledTournament(
  club,
  { players, recordedCount = players.length, dayCount, ...fields },
) {
  const startsAt = Date.now() - dayCount * DAY_MS;
  const { id: clubId, name: clubName, pointsSystem } = club;
  const id = generateId();
  const unscored = buildTournament({
    id,
    clubId,
    state: 'finished',
    startsAt,
    finishedAt: startsAt,
    pointsSystem,
    ...fields,
  });
  const entries = players.slice(0, recordedCount).map((player) => ({
    id: buildRegistrationId(id, player.id),
    clubId,
    tournamentId: id,
    playerId: player.id,
    userId: player.id,
    status: 'eliminated',
  }));
  const results = buildShuffledResults(players, createRandomGenerator(`night-${dayCount}`));
  const { tournament, registrations } = storeResults(
    { tournament: unscored, registrations: entries },
    results,
    { clubName },
  );
  await Promise.all(
    registrations.map((registration) => storeDocument('registrations', registration)),
  );
  return storeDocument('tournaments', tournament);
}
