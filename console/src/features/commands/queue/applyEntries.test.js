import { START_MS } from '@feltnight/domain/testing/builders.js';
import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { expect, test } from 'vitest';
import { listUndoableEvents } from '../events/listUndoableEvents.js';
import { applyEntries } from './applyEntries.js';

const KNOCKOUT = { type: 'recordKnockout', playerId: 'player-1' };
const REBUY = { type: 'addRebuy', playerId: 'player-1', expectedBuyInCount: 1 };
const MOVE = { type: 'movePlayers', moves: [{ playerId: 'player-1', tableNo: 2, seatNo: 1 }] };

function applyQueued(commands, { status = 'pending', ...overrides } = {}) {
  const entries = commands.map((command, index) => ({
    commandId: `command-${index}`,
    tournamentId: 'tournament-1',
    issuedAt: START_MS,
    command,
    status,
  }));
  return applyEntries({ ...buildRunningTournament(overrides), events: [] }, entries);
}

const listIds = (events) => events.map(({ id }) => id);

test('applies a confirmed command until the snapshot lists it', () => {
  expect(listIds(applyQueued([KNOCKOUT], { status: 'confirmed' }).events)).toEqual(['command-0']);
});

test('skips a listed command and all before it', () => {
  expect(applyQueued([KNOCKOUT, REBUY], { recentCommandIds: ['command-1'] }).events).toEqual([]);
});

test('skips a refused command', () => {
  expect(applyQueued([KNOCKOUT], { status: 'refused' }).events).toEqual([]);
});

test("skips another tournament's commands", () => {
  expect(applyQueued([KNOCKOUT], { id: 'tournament-2' }).events).toEqual([]);
});

test('goes on after a command that no longer applies', () => {
  expect(listIds(applyQueued([KNOCKOUT, KNOCKOUT, REBUY]).events)).toEqual([
    'command-2',
    'command-0',
  ]);
});

test('offers no undo for the earlier of two knockouts of one player', () => {
  const state = applyQueued([KNOCKOUT, REBUY, KNOCKOUT]);
  expect(listIds(listUndoableEvents(state))).not.toContain('command-0');
});

test('offers the undo of a rebuy after its player has moved', () => {
  expect(listIds(listUndoableEvents(applyQueued([REBUY, MOVE])))).toEqual([
    'command-1',
    'command-0',
  ]);
});

test('offers the previous action again after an undo', () => {
  const undo = { type: 'undoKnockout', playerId: 'player-1', undoneEventId: 'command-1' };
  expect(listIds(listUndoableEvents(applyQueued([MOVE, KNOCKOUT, undo])))).toEqual(['command-0']);
});
