import { buildStandingsId } from '@feltnight/domain/common';
import { buildOpenLeague } from '@feltnight/domain/testing/buildResults.js';
import { generateId, readDocument, storeDocument } from './fixtures.js';

/** Stores a league of `club` that is in season unless `overrides` give its dates. */
export function storeLeague(club, overrides) {
  return storeDocument(
    'leagues',
    buildOpenLeague({ id: generateId(), clubId: club.id, ...overrides }),
  );
}

/** Returns the standings document of `league`, or the all-time one without it. */
export function readStandings(club, league) {
  return readDocument(`standings/${buildStandingsId(club.id, league?.id)}`);
}

/** Returns the rows of `readStandings` as texts such as "Maya 11". */
export async function listScores(club, league) {
  const standings = await readStandings(club, league);
  return standings?.rows.map(({ displayName, points }) => `${displayName} ${points}`);
}
