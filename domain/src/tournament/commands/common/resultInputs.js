// The parts that `correctResults` and `enterResults` share: a whole ranking, typed by hand.
import { object } from 'yup';
import {
  BUY_IN_LIMIT_MESSAGE,
  createIntegerSchema,
  createTextSchema,
  DAY_MS,
  exceedsBuyInLimit,
  LIMITS,
  RefusalError,
} from '../../../common/index.js';
import { buildRegistration, findRegistration } from '../../entries.js';
import { CORRECTABLE_FIELDS, resultSchema } from '../../results.js';
import {
  createPlayerListSchema,
  createPlayerMapSchema,
  NEW_PLAYER_FIELDS,
  optionalIdSchema,
  RANKING_FIELDS,
  timeSchema,
} from './fieldSchemas.js';

const createAmountSchema = (label) =>
  createIntegerSchema(label, { min: 0, max: Number.MAX_SAFE_INTEGER });

export const RESULT_INPUT_FIELDS = {
  ...RANKING_FIELDS,
  addedPlayers: createPlayerListSchema(object(NEW_PLAYER_FIELDS).required()).notRequired(),
  buyInsByPlayerId: createPlayerMapSchema(resultSchema.fields.buyIns),
  addOnCountByPlayerId: createPlayerMapSchema(resultSchema.fields.addOnCount),
  knockoutCountByPlayerId: createPlayerMapSchema(resultSchema.fields.knockoutCount),
  leagueId: optionalIdSchema,
  title: createTextSchema('Title', { maxLength: LIMITS.maxTitleLength }).optional(),
  startsAt: timeSchema,
  buyInAmount: createAmountSchema('Buy-in').optional(),
  rebuyAmount: createAmountSchema('Rebuy').notRequired(),
  addOnAmount: createAmountSchema('Add-on').notRequired(),
};

/** Returns `tournament` with those of CORRECTABLE_FIELDS that `command` gives. */
export function mergeDetails(tournament, command) {
  const givenFields = CORRECTABLE_FIELDS.filter((name) => command[name] !== undefined);
  return { ...tournament, ...Object.fromEntries(givenFields.map((name) => [name, command[name]])) };
}

export function getDetailsRefusal(tournament, command, nowMs) {
  const { startsAt, buyInAmount, rebuyAmount, addOnAmount } = command;
  // A day's margin allows today's date with a start time that is still to come.
  if (startsAt !== tournament.startsAt && startsAt > nowMs + DAY_MS) {
    return new RefusalError('future-date', "A result's date can't be in the future.", { startsAt });
  }
  const amounts = [buyInAmount, rebuyAmount, addOnAmount];
  return amounts.some((amount) => exceedsBuyInLimit(amount ?? 0, tournament.currency))
    ? new RefusalError('invalid-input', BUY_IN_LIMIT_MESSAGE)
    : null;
}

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
