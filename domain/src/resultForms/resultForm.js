// The form that enters or corrects results. Beside the tournament's details it has `order`, a
// finishing order, and `entries`, each player's counts by id.
import { array, object, string } from 'yup';
import { createNumberSchema, LIMITS } from '../common/index.js';
import { convertTournamentToForm, tournamentSchema } from '../planning/index.js';
import { roundPoints } from '../points/index.js';
import { buildEntry, MAX_KNOCKOUT_COUNT, resultSchema } from '../tournament/index.js';
import { convertResultsToOrder } from './finishingOrder.js';

const PLAYER_COUNT_MESSAGE = `A result needs ${LIMITS.minPlayerCount} to ${LIMITS.maxPlayerCount} players.`;

const entrySchema = object({
  buyIns: resultSchema.fields.buyIns,
  addOnCount: resultSchema.fields.addOnCount,
  knockoutCount: createNumberSchema('Knockouts', {
    min: 0,
    max: MAX_KNOCKOUT_COUNT,
    maxDecimalCount: 2,
  }),
  eliminatorIds: array(string()),
  points: resultSchema.fields.points.nullable(),
});

/** Its context is `{ latestDate, minPlayerCount }`, where `latestDate` is YYYY-MM-DD. */
export const resultFormSchema = tournamentSchema
  .pick(['title', 'leagueId', 'currency', 'buyIn', 'rebuy', 'addOn'])
  .shape({
    date: tournamentSchema.fields.date.test(
      'not-in-future',
      "A result's date can't be in the future.",
      (date, { options }) => !(date > options.context.latestDate),
    ),
    order: array()
      .max(LIMITS.maxPlayerCount, PLAYER_COUNT_MESSAGE)
      .when('$minPlayerCount', ([count], schema) => schema.min(count, PLAYER_COUNT_MESSAGE)),
    entries: object().when('order', ([order], schema) =>
      schema.shape(Object.fromEntries(order.map(({ playerId }) => [playerId, entrySchema]))),
    ),
  });

/** Returns the form's counts of `result`, or of a new entrant. Blank `points` leave them as given. */
export function buildFormEntry(result) {
  const { buyIns, addOnCount, knockoutCount, eliminatorIds } = buildEntry(result);
  return {
    buyIns,
    addOnCount,
    knockoutCount: roundPoints(knockoutCount),
    eliminatorIds,
    points: '',
  };
}

export function convertResultsToForm(tournament, timeZone) {
  const { title, date, leagueId, currency, buyIn, rebuy, addOn } = convertTournamentToForm(
    tournament,
    timeZone,
  );
  const results = tournament.results ?? [];
  const order = convertResultsToOrder(results);
  const entries = Object.fromEntries(
    results.map((result) => [result.playerId, buildFormEntry(result)]),
  );
  return { title, date, leagueId, currency, buyIn, rebuy, addOn, order, entries };
}

/** Returns true when add-ons, knockouts or their amounts play a part in `tournament`. */
export function hasResultExtras(tournament) {
  const { addOnStack, addOnAmount, rebuyAmount, isKnockoutCreditEnabled, results } = tournament;
  return Boolean(
    addOnStack ||
    addOnAmount ||
    Number.isInteger(rebuyAmount) ||
    isKnockoutCreditEnabled ||
    tournament.pointsSystem?.knockoutPoints ||
    results?.some(({ addOnCount, knockoutCount }) => addOnCount || knockoutCount),
  );
}
