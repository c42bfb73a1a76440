import { createRandomGenerator, parseAmount } from '../common/index.js';
import { convertMillisToZonedTime, convertZonedTimeToMillis } from '../planning/index.js';
import {
  applyCommand,
  findEntrant,
  getCommandRefusal,
  getResultsVersion,
} from '../tournament/index.js';
import { convertOrderToRanking } from './finishingOrder.js';
import { buildFormEntry } from './resultForm.js';

// A changed date keeps the time of day. An unchanged one keeps the seconds that order an import.
function convertDate(tournament, date, timeZone) {
  const stored = convertMillisToZonedTime(tournament.startsAt, timeZone);
  if (date === stored.date) return tournament.startsAt;
  return convertZonedTimeToMillis({ date, time: stored.time }, timeZone);
}

function convertDetails(tournament, values, timeZone) {
  const { title, date, leagueId, currency, buyIn, rebuy, addOn } = values;
  return {
    title,
    leagueId,
    startsAt: convertDate(tournament, date, timeZone),
    buyInAmount: parseAmount(buyIn, currency),
    rebuyAmount: rebuy ? parseAmount(rebuy, currency) : null,
    addOnAmount: addOn ? parseAmount(addOn, currency) : 0,
  };
}

// Only changed values are sent, so a third of a knockout is not stored as the 0.33 shown.
function collectChanges(resultsByPlayerId, { order, entries }, name) {
  const isChanged = ([playerId, value]) =>
    String(value ?? '') !== String(buildFormEntry(resultsByPlayerId.get(playerId))[name]);
  return Object.fromEntries(
    order.map(({ playerId }) => [playerId, entries[playerId][name]]).filter(isChanged),
  );
}

/**
 * Converts `values` that passed `resultFormSchema` to the `correctResults` of a finished
 * `tournament`, or else to its `enterResults`.
 */
export function buildResultCommand(tournament, values, timeZone) {
  const results = tournament.results ?? [];
  const resultsByPlayerId = new Map(results.map((result) => [result.playerId, result]));
  const getChanges = (name) => collectChanges(resultsByPlayerId, values, name);
  const ranking = convertOrderToRanking(values.order);
  const fields = {
    ...ranking,
    ...convertDetails(tournament, values, timeZone),
    addedPlayers: values.order
      .filter(({ playerId }) => !resultsByPlayerId.has(playerId))
      .map(({ playerId, displayName, isNewGuest = false }) => ({
        playerId,
        displayName,
        isNewGuest,
      })),
    buyInsByPlayerId: getChanges('buyIns'),
    addOnCountByPlayerId: getChanges('addOnCount'),
    knockoutCountByPlayerId: getChanges('knockoutCount'),
  };
  if (tournament.state !== 'finished') return { type: 'enterResults', ...fields };

  const isRanked = (playerId) => ranking.rankedPlayerIds.includes(playerId);
  const creditChanges = Object.entries(getChanges('eliminatorIds')).map(([playerId, ids]) => [
    playerId,
    ids.filter(isRanked),
  ]);
  return {
    type: 'correctResults',
    ...fields,
    removedPlayerIds: [...resultsByPlayerId.keys()].filter((playerId) => !isRanked(playerId)),
    eliminatorIdsByPlayerId: Object.fromEntries(creditChanges),
    pointsByPlayerId: getChanges('points'),
    expectedVersion: getResultsVersion(tournament),
  };
}

/** Returns the results that `command` would give, by player id. It is empty when that is unknown. */
export function previewResults(state, command, nowMs) {
  const context = { nowMs, generateRandomNumber: createRandomGenerator('preview') };
  const hasRegistrations = (state.tournament.results ?? []).every(({ playerId }) =>
    findEntrant(state.registrations, playerId),
  );
  if (!hasRegistrations || getCommandRefusal(state, command, context)) return new Map();
  const { results } = applyCommand(state, command, context).tournament;
  return new Map(results.map((result) => [result.playerId, result]));
}
