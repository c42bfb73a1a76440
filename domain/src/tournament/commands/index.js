import { lazy, object, string } from 'yup';
import {
  createInvalidRequestError,
  INVALID_REQUEST_MESSAGE,
  RefusalError,
} from '../../common/index.js';
import { findRegistration } from '../entries.js';
import { optionalIdSchema, timeSchema } from './common/fieldSchemas.js';
import { addEntrant } from './addEntrant.js';
import { addRebuy } from './addRebuy.js';
import { adjustLevelTime } from './adjustLevelTime.js';
import { adjustPoints } from './adjustPoints.js';
import { cancelTournament } from './cancelTournament.js';
import { amendResults } from './common/finishing.js';
import { correctKnockout } from './correctKnockout.js';
import { correctResults } from './correctResults.js';
import { drawSeats } from './drawSeats.js';
import { enterResults } from './enterResults.js';
import { finishTournament } from './finishTournament.js';
import { movePlayers } from './movePlayers.js';
import { pauseClock } from './pauseClock.js';
import { recordAddOns } from './recordAddOns.js';
import { recordKnockout } from './recordKnockout.js';
import { recordKnockoutAndRebuy } from './recordKnockoutAndRebuy.js';
import { removeAdjustment } from './removeAdjustment.js';
import { removeEntrant } from './removeEntrant.js';
import { reopenTournament } from './reopenTournament.js';
import { resumeClock } from './resumeClock.js';
import { returnToPreviousLevel } from './returnToPreviousLevel.js';
import { skipLevel } from './skipLevel.js';
import { startTournament } from './startTournament.js';
import { undoAddOns } from './undoAddOns.js';
import { undoKnockout } from './undoKnockout.js';
import { undoRebuy } from './undoRebuy.js';
import { updateFutureLevels } from './updateFutureLevels.js';

// Each command declares:
// - `schema`: its own fields, when it has any.
// - `states`: the tournament states in which it applies.
// - `isDeferrable`: it means the same whenever it arrives, so it may wait for the connection.
// - `canAmendResults`: recorded during play, it still applies when it arrives after the finish.
// - `isClockOnly`: it neither reads nor changes registrations.
// - `needsPointsSystem`: the server adds the league's or the club's `pointsSystem`.
// - `getRefusal(state, command, context)`: a RefusalError, or nothing.
// - `apply(state, command, context)`: the changed `tournament` or `registrations`, and the event's
//   `details`, `undoCommand` and `warning`. A `warning` says what did not go as asked.
// - `pinFields(state, command, details)`: fields that record what the organiser saw.
// - `describeEvent(details, getName)`, and `describeUndo` when it has an `undoCommand`.
const COMMANDS = {
  addEntrant,
  addRebuy,
  adjustLevelTime,
  adjustPoints,
  cancelTournament,
  correctKnockout,
  correctResults,
  drawSeats,
  enterResults,
  finishTournament,
  movePlayers,
  pauseClock,
  recordAddOns,
  recordKnockout,
  recordKnockoutAndRebuy,
  removeAdjustment,
  removeEntrant,
  reopenTournament,
  resumeClock,
  returnToPreviousLevel,
  skipLevel,
  startTournament,
  undoAddOns,
  undoKnockout,
  undoRebuy,
  updateFutureLevels,
};

export const COMMAND_EXPIRY_MS = 30_000;

const UNKNOWN_PLAYER_NAME = 'A player';

const STATE_MESSAGES = {
  draft: "This tournament isn't published yet.",
  scheduled: "This tournament hasn't started yet.",
  running: 'The clock is already running.',
  paused: 'The clock is already paused.',
  finished: 'This tournament has finished.',
  cancelled: 'This tournament was cancelled.',
};

export const COMMAND_TYPES = Object.keys(COMMANDS);

function findDefinition(command) {
  return COMMAND_TYPES.includes(command?.type) ? COMMANDS[command.type] : null;
}

const baseSchema = object({
  type: string().required(INVALID_REQUEST_MESSAGE).oneOf(COMMAND_TYPES, INVALID_REQUEST_MESSAGE),
  occurredAt: timeSchema.notRequired(),
  undoneEventId: optionalIdSchema,
}).required(INVALID_REQUEST_MESSAGE);

export const commandSchema = lazy((command) =>
  baseSchema.shape(findDefinition(command)?.schema?.fields ?? {}),
);

export function isDeferrable(command) {
  return Boolean(findDefinition(command)?.isDeferrable);
}

export function isClockCommand(command) {
  return Boolean(findDefinition(command)?.isClockOnly);
}

export function needsPointsSystem(command) {
  return Boolean(findDefinition(command)?.needsPointsSystem);
}

/**
 * Refuses a command that is not deferrable once it is older than COMMAND_EXPIRY_MS. The console can
 * therefore resend any command until the server answers, and a late pause disturbs no clock.
 */
export function getExpiryRefusal(command, nowMs) {
  const ageMs = nowMs - (command.occurredAt ?? nowMs);
  if (isDeferrable(command) || ageMs <= COMMAND_EXPIRY_MS) return null;
  const userMessage = 'It reached the server too late. Do it again if you still need it.';
  return new RefusalError('expired', userMessage, { type: command.type, ageMs });
}

// Clamps `occurredAt` between the start and `nowMs`.
function clampCommandTime({ tournament }, command, { nowMs }) {
  const occurredAt = Math.max(command.occurredAt ?? nowMs, tournament.startedAt ?? 0);
  return { ...command, occurredAt: Math.min(occurredAt, nowMs) };
}

function isAmendment({ tournament }, { type, occurredAt }) {
  const precedesFinish = tournament.state === 'finished' && occurredAt < tournament.finishedAt;
  return Boolean(COMMANDS[type].canAmendResults && tournament.startedAt && precedesFinish);
}

/** Returns the RefusalError that `applyCommand` would throw, or null. `context` is `{ nowMs }`. */
export function getCommandRefusal(state, command, context) {
  const definition = findDefinition(command);
  if (!definition) return createInvalidRequestError({ path: 'type' });
  const tournamentState = state.tournament.state;
  const timedCommand = clampCommandTime(state, command, context);
  if (!definition.states.includes(tournamentState) && !isAmendment(state, timedCommand)) {
    const errorContext = { type: command.type, tournamentState };
    return new RefusalError('invalid-state', STATE_MESSAGES[tournamentState], errorContext);
  }
  return definition.getRefusal?.(state, timedCommand, context) ?? null;
}

/**
 * Returns the next `{ tournament, registrations }` and the `event` that describes the step, or
 * throws a RefusalError. `context` is `{ nowMs, generateRandomNumber }`, plus the `clubName`
 * that finishing copies to registrations.
 */
export function applyCommand(previous, command, context) {
  const state = { tournament: previous.tournament, registrations: previous.registrations };
  const refusal = getCommandRefusal(state, command, context);
  if (refusal) throw refusal;
  const timedCommand = clampCommandTime(state, command, context);
  const { type, occurredAt } = timedCommand;
  const changes = COMMANDS[type].apply(state, timedCommand, context);
  const {
    tournament = state.tournament,
    registrations = state.registrations,
    details = {},
    undoCommand = null,
    warning = null,
  } = isAmendment(state, timedCommand) ? amendResults(state.tournament, changes) : changes;
  return { tournament, registrations, event: { type, occurredAt, details, undoCommand, warning } };
}

/**
 * Returns `command` with what the organiser saw in `state` and in the predicted `event`, so that it
 * keeps its meaning when it applies to a later state.
 */
export function pinCommand(state, command, event) {
  return { ...command, ...COMMANDS[command.type].pinFields?.(state, command, event.details) };
}

function createNameLookup(registrations) {
  return (playerId) =>
    findRegistration(registrations, playerId)?.displayName ?? UNKNOWN_PLAYER_NAME;
}

/** Returns the log's sentence for `event`. Events hold player ids; names are in `registrations`. */
export function describeEvent(event, registrations) {
  const getName = createNameLookup(registrations);
  return findDefinition(event)?.describeEvent(event.details, getName) ?? 'Tournament updated';
}

/** Returns the label of the button that undoes `event`, such as "Undo: Alex out in 15th". */
export function describeUndo(event, registrations) {
  return `Undo: ${COMMANDS[event.type].describeUndo(event.details, createNameLookup(registrations))}`;
}
