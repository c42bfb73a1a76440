import { buildStandingsTable } from '../src/standings/index.js';
import { applyCommands, buildRunningTournament } from './playTournament.js';

const POINTS_SYSTEM = { type: 'table', table: [10, 7, 5, 3], participationPoints: 1 };

/**
 * Returns the query data of a four-player league night in which Ines is out. Before it Priya has
 * 20 points, Tom 12, Maya 11 and Ines 2, and two players reach the final.
 */
export function buildLeagueTournament() {
  const league = { id: 'league-1', clubId: 'club-1', name: 'Winter League', qualifierCount: 2 };
  const running = buildRunningTournament({
    playerCount: 4,
    capacity: 4,
    rebuyStack: 0,
    leagueId: league.id,
    pointsSystem: POINTS_SYSTEM,
  });
  const results = running.registrations.map(({ playerId, displayName }, index) => ({
    playerId,
    displayName,
    finishPosition: [3, 1, 2, 4][index],
    points: [11, 20, 12, 2][index],
  }));
  const earlierTournament = { id: 'tournament-0', title: 'Night 1', startsAt: 0, results };
  const { tournament, registrations } = applyCommands(running, [
    { type: 'recordKnockout', playerId: 'player-4', expectedBuyInCount: 1 },
  ]);
  const standings = buildStandingsTable([earlierTournament], league);
  return { tournament, registrations, league, standings };
}
