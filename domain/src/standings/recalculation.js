import isDeepEqual from 'fast-deep-equal';
import { pointsSystemSchema } from '../points/index.js';
import { scoreResults } from '../tournament/results.js';
import { calculateStandings } from './calculateStandings.js';

// Keeps only what decides the points, so that a kept table or expression is no difference.
function selectScoringFields(pointsSystem) {
  const { table, expression, ...fields } = pointsSystemSchema.cast(pointsSystem);
  if (fields.type === 'table') return { ...fields, table };
  return fields.type === 'custom' ? { ...fields, expression } : fields;
}

export function isSamePointsSystem(first, second) {
  return isDeepEqual(selectScoringFields(first), selectScoringFields(second));
}

/** False for a tournament with imported points, which has no `pointsSystem`. */
export function needsRescoring(tournament, pointsSystem) {
  return (
    Boolean(tournament.pointsSystem) && !isSamePointsSystem(tournament.pointsSystem, pointsSystem)
  );
}

/**
 * Returns the table of `league` with its finished `tournaments` scored by `pointsSystem`. Each of
 * `rows` also has its `previousRank` and `previousPoints` under the stored points.
 */
export function previewRecalculation({ tournaments, league, pointsSystem }) {
  const rescoredTournaments = new Set(
    tournaments.filter((tournament) => needsRescoring(tournament, pointsSystem)),
  );
  const nextTournaments = tournaments.map((tournament) =>
    rescoredTournaments.has(tournament)
      ? {
          ...tournament,
          results: scoreResults({ ...tournament, pointsSystem }, tournament.results),
        }
      : tournament,
  );
  const previousRows = calculateStandings(tournaments, league);
  const previousRowsByPlayerId = new Map(previousRows.map((row) => [row.playerId, row]));
  return {
    rescoredTournaments: [...rescoredTournaments],
    importedCount: tournaments.filter((tournament) => !tournament.pointsSystem).length,
    rows: calculateStandings(nextTournaments, league).map((row) => {
      const { rank, points } = previousRowsByPlayerId.get(row.playerId);
      return { ...row, previousRank: rank, previousPoints: points };
    }),
  };
}
