import {
  buildImportPlan,
  matchImportedPlayers,
  parseResultsCsv,
  proposeSeasons,
} from '../src/imports/index.js';
import { buildClub } from './builders.js';

/**
 * Takes CSV `text` through the console's steps, and returns the plan with its `matches` and
 * `seasons`. `choices` holds the organiser's changes to a match, by name. A new id is its key.
 */
export function planImport(text, { choices = {}, today = '2027-01-15', ...overrides } = {}) {
  const options = {
    clubPlayers: [],
    leagues: [],
    club: buildClub(),
    buyInAmount: 0,
    getNewId: (key) => key,
    ...overrides,
  };
  const { tournaments, errors } = parseResultsCsv(text, { currency: options.club.currency });
  if (errors.length > 0) throw new Error(`Row ${errors[0].rowNumber}: ${errors[0].message}`);
  const matches = matchImportedPlayers(tournaments, options.clubPlayers).map((match) => ({
    ...match,
    ...choices[match.displayName],
  }));
  const seasons = proposeSeasons(tournaments, { leagues: options.leagues, today });
  return { matches, seasons, ...buildImportPlan(tournaments, { ...options, matches, seasons }) };
}
