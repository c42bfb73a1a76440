import { object } from 'yup';
import { RefusalError } from '../../common/index.js';
import { findRegistration, isEntrant } from '../entries.js';
import { getFormulaRefusal } from '../formulaRefusal.js';
import {
  assignKnockoutCredit,
  buildUntimedOrder,
  changeBuyInCount,
  findKnockout,
} from '../knockouts.js';
import { buildRanking, listRankedPositions } from '../ranking.js';
import { buildResult, getResultsVersion, resultSchema, storeResults } from '../results.js';
import { readjustPoints } from './common/adjustments.js';
import { buildCorrectionDetails, describeCorrection } from './common/correctionChanges.js';
import { createPlayerMapSchema, playerIdsSchema, versionSchema } from './common/fieldSchemas.js';
import { selectEliminatorIds, withdrawPlayers } from './common/playerUpdates.js';
import {
  getEliminatorsRefusal,
  getPlayerCountRefusal,
  getRankingRefusal,
} from './common/refusals.js';
import {
  getDetailsRefusal,
  getPlayerValue,
  mergeCounts,
  mergeDetails,
  registerPlayers,
  RESULT_INPUT_FIELDS,
} from './common/resultInputs.js';

// Returns the registrations with the entrants that the correction leaves.
function changeEntrants(state, { addedPlayers, removedPlayerIds }, nowMs) {
  const addedIds = (addedPlayers ?? []).map(({ playerId }) => playerId);
  const registrations = withdrawPlayers(state.registrations, removedPlayerIds ?? []);
  return registerPlayers({ ...state, registrations }, addedPlayers ?? [], nowMs).map((player) =>
    addedIds.includes(player.playerId) && player.status === 'registered'
      ? { ...player, status: 'eliminated', knockouts: [] }
      : player,
  );
}

function getVersionRefusal(tournament, { expectedVersion }) {
  const version = getResultsVersion(tournament);
  if (version === (expectedVersion ?? version)) return null;
  const userMessage = 'Another organiser has changed these results. Check them and try again.';
  return new RefusalError('stale-results', userMessage, { version });
}

function getRefusal({ tournament, registrations }, command, { nowMs }) {
  const { rankedPlayerIds, removedPlayerIds } = command;
  const addedPlayers = command.addedPlayers ?? [];
  const keptResults = tournament.results.filter(
    ({ playerId }) => !removedPlayerIds?.includes(playerId),
  );
  const creditRefusals = Object.entries(command.eliminatorIdsByPlayerId ?? {}).map(
    ([playerId, eliminatorIds]) =>
      getEliminatorsRefusal([...registrations, ...addedPlayers], { playerId, eliminatorIds }),
  );
  // An imported tournament may have a single result.
  const isCountKept = rankedPlayerIds.length === tournament.results.length;
  return (
    getVersionRefusal(tournament, command) ??
    getDetailsRefusal(tournament, command, nowMs) ??
    getRankingRefusal(rankedPlayerIds, [...keptResults, ...addedPlayers]) ??
    (isCountKept ? null : getPlayerCountRefusal(rankedPlayerIds.length)) ??
    creditRefusals.find(Boolean) ??
    getFormulaRefusal(
      mergeDetails(tournament, command),
      tournament.pointsSystem,
      rankedPlayerIds.length,
    )
  );
}

// Without `tiedPlayerIds` the ties stay at their indexes. Positions that an import left out, for
// players whom it does not list, stay left out.
function listCorrectedPositions({ results }, { rankedPlayerIds, tiedPlayerIds }) {
  const stored = buildRanking(results);
  const isStoredTie = (playerId, index) =>
    stored.tiedPlayerIds.includes(stored.rankedPlayerIds[index]);
  const ranking = {
    rankedPlayerIds,
    tiedPlayerIds: tiedPlayerIds ?? rankedPlayerIds.filter(isStoredTie),
  };
  return listRankedPositions(ranking).map((position) => {
    const storedPosition = Math.min(position, results.length);
    return position + Math.max(0, results[storedPosition - 1].finishPosition - storedPosition);
  });
}

// Given points stay with a player whose position is unchanged, and otherwise with the position.
function getGivenPoints({ results }, command, { playerId, finishPosition, adjustments }) {
  const candidates = results.filter((result) => result.finishPosition >= finishPosition);
  const own = candidates.find(
    (result) => result.playerId === playerId && result.finishPosition === finishPosition,
  );
  const source = own ?? candidates[0] ?? results[results.length - 1];
  return getPlayerValue(command.pointsByPlayerId, playerId) ?? readjustPoints(source, adjustments);
}

// Stores the corrected position as the knockout order, so that it survives a reopening.
function correctEntrant(registrations, player, finishPosition, command) {
  const counts = mergeCounts(player, command);
  const eliminatorIds = selectEliminatorIds(
    registrations,
    getPlayerValue(command.eliminatorIdsByPlayerId, player.playerId) ??
      findKnockout(player)?.eliminatorIds,
  );
  const earlierKnockouts = changeBuyInCount(player, counts.buyIns).knockouts.filter(
    ({ buyInNumber }) => buyInNumber < counts.buyIns,
  );
  const order = buildUntimedOrder(finishPosition);
  const knockouts = [...earlierKnockouts, { buyInNumber: counts.buyIns, order, eliminatorIds }];
  return { ...player, ...counts, finishPosition, eliminatorIds, knockouts };
}

function applyCorrection(state, command, context) {
  const { rankedPlayerIds } = command;
  const previous = state.tournament;
  const tournament = mergeDetails(previous, command);
  const positions = listCorrectedPositions(previous, command);
  const changed = changeEntrants(state, command, context.nowMs);
  const corrected = changed.map((player) => {
    if (!isEntrant(player)) return player;
    const finishPosition = positions[rankedPlayerIds.indexOf(player.playerId)];
    return correctEntrant(changed, player, finishPosition, command);
  });
  // Only a tournament that was run on the clock has the knockouts from which counts follow.
  const registrations = previous.startedAt ? assignKnockoutCredit(corrected) : corrected;
  const results = rankedPlayerIds
    .map((playerId) => buildResult(findRegistration(registrations, playerId)))
    .map((result) => ({ ...result, points: getGivenPoints(previous, command, result) }));
  const next = storeResults({ tournament, registrations }, results, context);
  return { ...next, details: buildCorrectionDetails(previous, next.tournament) };
}

/**
 * Replaces a finished tournament's ranking and rescores it. An absent field keeps its value.
 * `expectedVersion` is the `getResultsVersion` that the organiser saw.
 */
export const correctResults = {
  schema: object({
    ...RESULT_INPUT_FIELDS,
    removedPlayerIds: playerIdsSchema.notRequired(),
    eliminatorIdsByPlayerId: createPlayerMapSchema(resultSchema.fields.eliminatorIds),
    pointsByPlayerId: createPlayerMapSchema(resultSchema.fields.points),
    expectedVersion: versionSchema,
  }),
  states: ['finished'],
  getRefusal,
  apply: applyCorrection,
  describeEvent: describeCorrection,
};
