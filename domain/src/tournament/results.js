import { array, number, object } from 'yup';
import {
  convertToMajorUnits,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  groupBy,
  hashText,
  idSchema,
  LIMITS,
} from '../common/index.js';
import { calculatePoints } from '../points/index.js';
import { buildEntry, isEntrant, listEliminatedPlayers, summarizeEntries } from './entries.js';

const MAX_POINTS = 1_000_000;
export const MAX_KNOCKOUT_COUNT = LIMITS.maxPlayerCount * LIMITS.maxBuyInCount;
const KNOCKOUT_COUNT_MESSAGE = `Knockouts must be a number from 0 to ${MAX_KNOCKOUT_COUNT}.`;

export const MAX_ADJUSTMENT_COUNT = 20;

const resultPointsSchema = createNumberSchema('Points', {
  min: -MAX_POINTS,
  max: MAX_POINTS,
  maxDecimalCount: 2,
});

export const adjustmentSchema = object({
  points: resultPointsSchema,
  reason: createTextSchema('Reason', { maxLength: LIMITS.maxTitleLength }),
});

/** The fields of a result that a client may send. The server adds `displayName`. */
export const resultSchema = object({
  playerId: idSchema,
  finishPosition: createIntegerSchema('Position', { min: 1, max: LIMITS.maxPlayerCount }),
  points: resultPointsSchema,
  buyIns: createIntegerSchema('Buy-ins', { min: 1, max: LIMITS.maxBuyInCount }),
  addOnCount: createIntegerSchema('Add-ons', { min: 0, max: LIMITS.maxBuyInCount }).default(0),
  // Any fraction, because a knockout that three players share is a third.
  knockoutCount: number()
    .typeError(KNOCKOUT_COUNT_MESSAGE)
    .min(0, KNOCKOUT_COUNT_MESSAGE)
    .max(MAX_KNOCKOUT_COUNT, KNOCKOUT_COUNT_MESSAGE)
    .default(0),
  eliminatorIds: array(idSchema)
    .max(LIMITS.maxSeatsPerTable - 1, 'Too many players are credited with one knockout.')
    .default([]),
  adjustments: array(adjustmentSchema.required())
    .max(MAX_ADJUSTMENT_COUNT, `A result can have at most ${MAX_ADJUSTMENT_COUNT} adjustments.`)
    .default([]),
});

/** Returns exactly the fields of a result, from a registration or a partial result. */
export function buildResult(source) {
  const { playerId, displayName, finishPosition, points = null } = source;
  return { playerId, displayName, finishPosition, points, ...buildEntry(source) };
}

/** Returns the results of a tournament in which nobody is playing any more, winners first. */
export function listResults(registrations) {
  return listEliminatedPlayers(registrations).map(buildResult);
}

/** An imported tournament may list fewer results than it had entrants, and give `entrantCount`. */
export function countEntrants(results, { entrantCount = 0 } = {}) {
  return Math.max(
    entrantCount,
    results.length,
    ...results.map(({ finishPosition }) => finishPosition),
  );
}

/** Returns the inputs of `calculatePoints` for each of `results`, which are all the entrants. */
export function listPointsInputs(tournament, results) {
  const { buyInAmount = 0, currency } = tournament;
  const totals = summarizeEntries(tournament, results);
  const entrantCount = countEntrants(results, tournament);
  const resultsByPosition = groupBy(results, ({ finishPosition }) => finishPosition);
  return results.map((result) => {
    const entry = buildEntry(result);
    const { rebuyCount, totalAmount } = summarizeEntries(tournament, [entry]);
    return {
      entrantCount,
      finishPosition: result.finishPosition,
      tiedCount: resultsByPosition.get(result.finishPosition).length,
      buyIn: convertToMajorUnits(buyInAmount, currency),
      totalCost: convertToMajorUnits(totalAmount, currency),
      rebuyCount,
      addOnCount: entry.addOnCount,
      knockoutCount: entry.knockoutCount,
      totalRebuyCount: totals.rebuyCount,
      totalAddOnCount: totals.addOnCount,
      pointsMultiplier: tournament.pointsMultiplier ?? 1,
      adjustments: entry.adjustments,
    };
  });
}

/** Returns `results` with their points. Without a `pointsSystem` the given points are kept. */
export function scoreResults(tournament, results) {
  if (!tournament.pointsSystem) return results;
  return listPointsInputs(tournament, results).map((inputs, index) => ({
    ...results[index],
    points: calculatePoints(tournament.pointsSystem, inputs),
  }));
}

/**
 * Scores `results`, and stores them in the finished tournament and in each entrant's registration.
 * A registration also gets the tournament's details, so that My stats is one query.
 */
export function storeResults({ tournament, registrations }, results, { clubName } = {}) {
  const scoredResults = scoreResults(tournament, results.map(buildResult));
  const resultsByPlayerId = new Map(scoredResults.map((result) => [result.playerId, result]));
  const entrantCount = countEntrants(results, tournament);
  const copyResult = (registration) => ({
    ...registration,
    ...resultsByPlayerId.get(registration.playerId),
    finishedAt: tournament.finishedAt,
    startsAt: tournament.startsAt,
    tournamentTitle: tournament.title,
    clubName: clubName ?? registration.clubName ?? null,
    entrantCount,
  });
  return {
    tournament: { ...tournament, results: scoredResults },
    registrations: registrations.map((other) => (isEntrant(other) ? copyResult(other) : other)),
  };
}

/** The fields of a registration that `storeResults` sets, as they are before the finish. */
export const UNFINISHED_REGISTRATION_FIELDS = {
  points: null,
  finishedAt: null,
  startsAt: null,
  tournamentTitle: null,
  clubName: null,
  entrantCount: null,
};

/** The fields of a finished tournament that `correctResults` can change beside its results. */
export const CORRECTABLE_FIELDS = [
  'leagueId',
  'title',
  'startsAt',
  'buyInAmount',
  'rebuyAmount',
  'addOnAmount',
];

/** Returns a number that changes with anything that a correction could overwrite. */
export function getResultsVersion(tournament) {
  const results = tournament.results
    .map(buildResult)
    .map((result) => ({ ...result, displayName: null, adjustments: null }));
  return hashText(JSON.stringify([CORRECTABLE_FIELDS.map((name) => tournament[name]), results]));
}
