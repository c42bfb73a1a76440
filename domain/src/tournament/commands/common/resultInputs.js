// The parts that `correctResults` and `enterResults` share: a whole ranking, typed by hand.
import { object } from 'yup';
import { buildRegistration, findRegistration } from '../../entries.js';
import { resultSchema } from '../../results.js';
import {
  createPlayerListSchema,
  createPlayerMapSchema,
  NEW_PLAYER_FIELDS,
  RANKING_FIELDS,
} from './fieldSchemas.js';

export const RESULT_INPUT_FIELDS = {
  ...RANKING_FIELDS,
  addedPlayers: createPlayerListSchema(object(NEW_PLAYER_FIELDS).required()).notRequired(),
  buyInsByPlayerId: createPlayerMapSchema(resultSchema.fields.buyIns),
  addOnCountByPlayerId: createPlayerMapSchema(resultSchema.fields.addOnCount),
  knockoutCountByPlayerId: createPlayerMapSchema(resultSchema.fields.knockoutCount),
};

/** Returns `valuesByPlayerId[playerId]`, or undefined when either is absent. */
export function getPlayerValue(valuesByPlayerId, playerId) {
  return Object.hasOwn(valuesByPlayerId ?? {}, playerId) ? valuesByPlayerId[playerId] : undefined;
}

/** Returns the counts of `entry` with those that `command` gives for its player. */
export function mergeCounts(entry, command) {
  const getCount = (name) =>
    getPlayerValue(command[`${name}ByPlayerId`], entry.playerId) ?? entry[name];
  return {
    buyIns: getCount('buyIns'),
    addOnCount: getCount('addOnCount'),
    knockoutCount: getCount('knockoutCount'),
  };
}

/** Registers each of `players` who is not registered or entered, replacing a withdrawal. */
export function registerPlayers({ tournament, registrations }, players, nowMs) {
  return players.reduce((current, { playerId, userId = null, displayName }) => {
    const existing = findRegistration(current, playerId);
    if (existing && existing.status !== 'withdrawn') return current;
    return [
      ...current.filter((registration) => registration !== existing),
      buildRegistration(tournament, { playerId, userId, displayName }, nowMs),
    ];
  }, registrations);
}
