import { buildStandingsId } from '../src/common/index.js';
import { calculatePoints } from '../src/points/index.js';
import { buildStandingsTable } from '../src/standings/index.js';
import { buildClub, buildTournament, getPlayerName, START_MS } from './builders.js';

const WEEK_MS = 7 * 24 * 3_600_000;

/**
 * Returns a finished tournament that starts `weekIndex` weeks after START_MS. `playerNumbers` is
 * the finishing order, winner first: 1 is `player-1` (Maya), 2 is `player-2` (Priya) and so on.
 */
export function buildScoredTournament(playerNumbers, { weekIndex = 0, ...overrides } = {}) {
  const { pointsSystem } = buildClub();
  const startsAt = START_MS + weekIndex * WEEK_MS;
  const results = playerNumbers.map((playerNumber, index) => ({
    playerId: `player-${playerNumber}`,
    displayName: getPlayerName(playerNumber - 1),
    finishPosition: index + 1,
    points: calculatePoints(pointsSystem, { finishPosition: index + 1 }),
    buyIns: 1,
  }));
  return buildTournament({
    id: `tournament-${weekIndex + 1}`,
    state: 'finished',
    startsAt,
    finishedAt: startsAt,
    pointsSystem,
    results,
    ...overrides,
  });
}

/** Returns a league that is in season on any date a test runs. */
export function buildOpenLeague(overrides) {
  return {
    id: 'league-1',
    clubId: 'club-1',
    name: 'Winter League',
    startDate: '2020-01-01',
    endDate: '2099-12-31',
    countedResultCount: null,
    ...overrides,
  };
}

/** Returns the standings document of `league`, or the all-time one without it. */
export function buildStandings(tournaments, league) {
  const leagueId = league?.id ?? null;
  const table = buildStandingsTable(tournaments, league);
  return { id: buildStandingsId('club-1', leagueId), clubId: 'club-1', leagueId, ...table };
}
