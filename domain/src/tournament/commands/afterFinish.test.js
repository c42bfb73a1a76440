// Organiser A records offline during play, and reconnects after B has confirmed the finish.
import { describe, expect, test } from 'vitest';
import { START_MS } from '../../../testing/builders.js';
import {
  applyCommands,
  buildPlayerCommand,
  buildPlayerIds,
  buildRunningTournament,
} from '../../../testing/playTournament.js';
import { MINUTE_MS } from '../../common/index.js';

const [MAYA, PRIYA, TOM, INES] = [1, 2, 3, 4];
const getTimeMs = (minute) => START_MS + minute * MINUTE_MS;
const buildCommand = (type, number, minute, fields) =>
  buildPlayerCommand(type, number, { occurredAt: getTimeMs(minute), ...fields });

const running = buildRunningTournament({
  playerCount: 4,
  addOnStack: 3000,
  pointsSystem: { type: 'custom', expression: '10 - position - rebuys - addOns + knockouts' },
});
const finished = applyCommands(
  running,
  [
    buildCommand('recordKnockout', INES, 10),
    buildCommand('recordKnockout', TOM, 20),
    buildCommand('recordKnockout', PRIYA, 30, { confirmedWinnerId: 'player-1' }),
  ],
  getTimeMs(30),
);

const deliverCommand = (command, state = finished) =>
  applyCommands(state, [command], getTimeMs(40));
const listValues = ({ tournament }, field) => tournament.results.map((result) => result[field]);
const addOnCommand = {
  type: 'recordAddOns',
  playerIds: buildPlayerIds(MAYA),
  occurredAt: getTimeMs(5),
};

describe.each(['addRebuy', 'recordKnockoutAndRebuy'])('%s', (type) => {
  const state = deliverCommand(buildCommand(type, TOM, 5));

  test('is counted', () => {
    expect(listValues(state, 'buyIns')).toEqual([1, 1, 2, 1]);
  });

  test('rescores the results', () => {
    expect(listValues(state, 'points')).toEqual([9, 8, 6, 6]);
  });
});

test("the winner's rebuy changes no position", () => {
  const state = deliverCommand(buildCommand('recordKnockoutAndRebuy', MAYA, 5));
  expect(listValues(state, 'playerId')).toEqual(buildPlayerIds(MAYA, PRIYA, TOM, INES));
});

test("the winner's rebuy leaves the tournament finished", () => {
  const state = deliverCommand(buildCommand('recordKnockoutAndRebuy', MAYA, 5));
  expect(state.tournament.state).toBe('finished');
});

test('an add-on is counted', () => {
  expect(listValues(deliverCommand(addOnCommand), 'addOnCount')).toEqual([1, 0, 0, 0]);
});

test('a knockout adds its credit', () => {
  const command = buildCommand('recordKnockout', TOM, 19, { eliminatorIds: buildPlayerIds(PRIYA) });
  expect(listValues(deliverCommand(command), 'knockoutCount')).toEqual([0, 1, 0, 0]);
});

test('the organiser is told that the results changed', () => {
  expect(deliverCommand(addOnCommand).event.warning).toMatch(/results were updated/);
});

test.each([
  ['a rebuy', buildCommand('recordKnockoutAndRebuy', TOM, 5)],
  ['an add-on', addOnCommand],
])('the queued undo of %s restores the results', (_, command) => {
  const amended = deliverCommand(command);
  const state = deliverCommand({ ...amended.event.undoCommand, occurredAt: getTimeMs(6) }, amended);
  expect(state.tournament.results).toEqual(finished.tournament.results);
});

test.each([
  ['a knockout that would change a position', buildCommand('recordKnockout', TOM, 5), 'Tom in 3rd'],
  ["the winner's knockout", buildCommand('recordKnockout', MAYA, 29), 'Maya in 1st'],
  ['a rebuy recorded after the finish', buildCommand('addRebuy', TOM, 31), 'has finished'],
])('%s is refused', (_, command, expectedText) => {
  expect(() => deliverCommand(command)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining(expectedText) }),
  );
});
