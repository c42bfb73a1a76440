import { createInvalidRequestError, RefusalError } from '../../common/index.js';
import {
  adjustLevelTime,
  pauseClock,
  resumeClock,
  returnToPreviousLevel,
  skipLevel,
  updateFutureLevels,
} from './clockCommands.js';
import { cancelTournament, startTournament } from './lifecycleCommands.js';
import {
  addEntrant,
  addRebuy,
  recordKnockout,
  removeEntrant,
  undoKnockout,
  undoRebuy,
} from './playerCommands.js';
import { correctResults, finishTournament, reopenTournament } from './resultCommands.js';
import { drawSeats, movePlayers } from './seatCommands.js';

const IN_PROGRESS = ['running', 'paused'];

// A handler returns only the parts that it changes, plus the event's `details` and `undoCommand`.
const COMMANDS = {
  startTournament: { handler: startTournament, states: ['scheduled'] },
  cancelTournament: { handler: cancelTournament, states: ['draft', 'scheduled', ...IN_PROGRESS] },
  pauseClock: { handler: pauseClock, states: ['running'], isClockOnly: true },
  resumeClock: { handler: resumeClock, states: ['paused'], isClockOnly: true },
  skipLevel: { handler: skipLevel, states: IN_PROGRESS, isClockOnly: true },
  returnToPreviousLevel: { handler: returnToPreviousLevel, states: IN_PROGRESS, isClockOnly: true },
  adjustLevelTime: { handler: adjustLevelTime, states: IN_PROGRESS, isClockOnly: true },
  updateFutureLevels: { handler: updateFutureLevels, states: IN_PROGRESS, isClockOnly: true },
  addEntrant: { handler: addEntrant, states: IN_PROGRESS },
  removeEntrant: { handler: removeEntrant, states: IN_PROGRESS },
  recordKnockout: { handler: recordKnockout, states: IN_PROGRESS },
  undoKnockout: { handler: undoKnockout, states: [...IN_PROGRESS, 'finished'] },
  addRebuy: { handler: addRebuy, states: IN_PROGRESS },
  undoRebuy: { handler: undoRebuy, states: IN_PROGRESS },
  drawSeats: { handler: drawSeats, states: ['scheduled', ...IN_PROGRESS] },
  movePlayers: { handler: movePlayers, states: ['scheduled', ...IN_PROGRESS] },
  finishTournament: { handler: finishTournament, states: IN_PROGRESS },
  reopenTournament: { handler: reopenTournament, states: ['finished'] },
  correctResults: { handler: correctResults, states: ['finished'] },
};

const STATE_MESSAGES = {
  draft: "This tournament isn't published yet.",
  scheduled: "This tournament hasn't started yet.",
  running: 'The clock is already running.',
  paused: 'The clock is already paused.',
  finished: 'This tournament has finished.',
  cancelled: 'This tournament was cancelled.',
};

/** Returns true when the command neither reads nor changes registrations. */
export function isClockCommand({ type }) {
  return Boolean(COMMANDS[type]?.isClockOnly);
}

/**
 * Returns the next `{ tournament, registrations }` and the `event` that describes the step, or
 * throws a RefusalError. `context` is `{ nowMs, generateRandomNumber }`, plus the `clubName`
 * that finishing copies to registrations.
 */
export function applyCommand(state, command, context) {
  const { type } = command;
  if (!Object.hasOwn(COMMANDS, type)) throw createInvalidRequestError({ path: 'type' });
  const { handler, states } = COMMANDS[type];
  const tournamentState = state.tournament.state;
  if (!states.includes(tournamentState)) {
    throw new RefusalError('invalid-state', STATE_MESSAGES[tournamentState], {
      type,
      tournamentState,
    });
  }
  const {
    tournament = state.tournament,
    registrations = state.registrations,
    details = {},
    undoCommand = null,
  } = handler(state, command, context);
  return { tournament, registrations, event: { type, details, undoCommand } };
}
