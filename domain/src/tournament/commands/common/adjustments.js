import { roundPoints, sumAdjustments } from '../../../points/index.js';
import { buildEntry, findEntrant, updateRegistration } from '../../entries.js';
import { storeResults } from '../../results.js';
import { IN_PROGRESS_STATES } from './states.js';

export const ADJUSTABLE_STATES = [...IN_PROGRESS_STATES, 'finished'];

export function listAdjustments({ registrations }, playerId) {
  return buildEntry(findEntrant(registrations, playerId)).adjustments;
}

/** Returns `points` with `nextAdjustments` in place of `adjustments`, for points that are given. */
export function readjustPoints({ points, adjustments }, nextAdjustments) {
  return roundPoints(points - sumAdjustments(adjustments) + sumAdjustments(nextAdjustments));
}

/** Replaces the player's adjustments, and rescores a finished tournament. */
export function replaceAdjustments({ tournament, registrations }, playerId, adjustments) {
  if (tournament.state !== 'finished') {
    return { registrations: updateRegistration(registrations, playerId, { adjustments }) };
  }
  const results = tournament.results.map((result) =>
    result.playerId === playerId
      ? { ...result, adjustments, points: readjustPoints(result, adjustments) }
      : result,
  );
  return storeResults({ tournament, registrations }, results);
}
