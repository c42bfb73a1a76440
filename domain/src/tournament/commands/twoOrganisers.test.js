// Organiser A records offline and reconnects later, so A's commands arrive after B's.
import { describe, expect, test } from 'vitest';
import { START_MS } from '../../../testing/builders.js';
import {
  applyCommands,
  buildPlayerCommand,
  buildPlayerIds,
  buildRunningTournament,
  findPlayer,
} from '../../../testing/playTournament.js';
import { MINUTE_MS, RefusalError } from '../../common/index.js';
import { getTable, listTables, suggestSeatMoves } from '../../seating/index.js';
import { listRemainingPlayers } from '../entries.js';
import { pinCommand } from './index.js';

const [MAYA, PRIYA, TOM, INES, DEV, ELENA, OSKAR] = [1, 2, 3, 4, 6, 10, 13];
const ARRIVAL_MS = START_MS + 15 * MINUTE_MS;

const getTime = (minute) => ({ occurredAt: START_MS + minute * MINUTE_MS });
const buildKnockout = (number, minute, fields) =>
  buildPlayerCommand('recordKnockout', number, { ...getTime(minute), ...fields });
const buildRebuy = (number, minute) => buildPlayerCommand('addRebuy', number, getTime(minute));

/** Applies `commands` in order of arrival, and ignores those that are refused as duplicates. */
function deliverCommands(initialState, commands) {
  return commands.reduce((state, command) => {
    try {
      return applyCommands(state, [command], ARRIVAL_MS);
    } catch (error) {
      if (error instanceof RefusalError && error.context.isDuplicate) return state;
      throw error;
    }
  }, initialState);
}

const listPositions = (state, numbers) =>
  numbers.map((number) => findPlayer(state, number).finishPosition);
const listRemainingNames = ({ registrations }) =>
  listRemainingPlayers(registrations).map(({ displayName }) => displayName);

describe('knockouts and rebuys', () => {
  const threeLeft = buildRunningTournament({ playerCount: 3 });
  const eighteenLeft = buildRunningTournament({ playerCount: 18 });

  test("both record Tom's knockout and rebuy", () => {
    const state = deliverCommands(eighteenLeft, [
      ...[buildKnockout(TOM, 3), buildRebuy(TOM, 4)],
      ...[buildKnockout(TOM, 1), buildRebuy(TOM, 2)],
    ]);
    expect(findPlayer(state, TOM)).toMatchObject({ status: 'playing', buyIns: 2 });
  });

  test('one records the two halves and the other "Out, and rebuys"', () => {
    const state = deliverCommands(eighteenLeft, [
      buildKnockout(TOM, 2),
      buildPlayerCommand('recordKnockoutAndRebuy', TOM, getTime(1)),
      buildRebuy(TOM, 3),
    ]);
    expect(findPlayer(state, TOM)).toMatchObject({ status: 'playing', buyIns: 2 });
  });

  test("with three left, A records Tom's knockout and rebuy while B knocks out Maya", () => {
    const state = deliverCommands(threeLeft, [
      buildKnockout(MAYA, 3),
      ...[buildKnockout(TOM, 1), buildRebuy(TOM, 2)],
    ]);
    expect([state.tournament.state, listRemainingNames(state)]).toEqual([
      'running',
      ['Priya', 'Tom'],
    ]);
  });

  test('positions follow the times of the knockouts, not their arrival', () => {
    const state = deliverCommands(eighteenLeft, [
      buildKnockout(OSKAR, 3),
      ...[buildKnockout(DEV, 1), buildKnockout(ELENA, 2)],
    ]);
    expect(listPositions(state, [DEV, ELENA, OSKAR])).toEqual([18, 17, 16]);
  });

  test('a knockout that both record takes the earlier time', () => {
    const state = deliverCommands(eighteenLeft, [
      ...[buildKnockout(ELENA, 2), buildKnockout(DEV, 3)],
      buildKnockout(DEV, 1),
    ]);
    expect(listPositions(state, [DEV, ELENA])).toEqual([18, 17]);
  });

  test("a tie that one of them marks survives the other's records", () => {
    const state = deliverCommands(eighteenLeft, [
      ...[buildKnockout(DEV, 3), buildKnockout(ELENA, 4, { tiedWithPlayerId: `player-${DEV}` })],
      ...[buildKnockout(DEV, 1), buildKnockout(ELENA, 2)],
    ]);
    expect(listPositions(state, [DEV, ELENA])).toEqual([17, 17]);
  });

  test('undoing the earlier record of a knockout keeps the later one', () => {
    const state = deliverCommands(eighteenLeft, [
      ...[buildKnockout(ELENA, 2), buildKnockout(DEV, 3)],
      buildKnockout(DEV, 1),
    ]);
    const undone = deliverCommands(state, [state.event.undoCommand]);
    expect(listPositions(undone, [DEV, ELENA])).toEqual([17, 18]);
  });

  test('a knockout that both record is credited once', () => {
    const credit = { eliminatorIds: buildPlayerIds(MAYA) };
    const state = deliverCommands(eighteenLeft, [
      ...[buildKnockout(TOM, 2, credit), buildRebuy(TOM, 3)],
      buildKnockout(TOM, 1, credit),
    ]);
    expect(findPlayer(state, MAYA).knockoutCount).toBe(1);
  });

  test('a confirmed win does not finish a tournament that a late entry has joined', () => {
    const state = deliverCommands(buildRunningTournament({ playerCount: 2 }), [
      { type: 'addEntrant', playerId: 'guest-1', displayName: 'Will' },
      buildKnockout(PRIYA, 1, { confirmedWinnerId: 'player-1' }),
    ]);
    expect(state.tournament.state).toBe('running');
  });

  test('a confirmed win finishes it although the other recorded that knockout first', () => {
    const state = deliverCommands(threeLeft, [
      buildKnockout(PRIYA, 2),
      ...[buildKnockout(TOM, 1), buildKnockout(PRIYA, 3, { confirmedWinnerId: 'player-1' })],
    ]);
    expect(listPositions(state, [MAYA, PRIYA, TOM])).toEqual([1, 2, 3]);
  });

  test('the only player left cannot be knocked out', () => {
    const knockouts = [TOM, PRIYA, MAYA].map((number, index) => buildKnockout(number, index));
    expect(() => deliverCommands(threeLeft, knockouts)).toThrow('last-player');
  });

  test("a knockout is kept while the opponent's rebuy has not arrived", () => {
    const state = deliverCommands(threeLeft, [
      ...[buildKnockout(TOM, 1), buildKnockout(PRIYA, 3)],
      buildKnockout(MAYA, 4, { hasSeenOpponent: true }),
      buildRebuy(TOM, 2),
    ]);
    expect(listPositions(state, [TOM, MAYA, PRIYA])).toEqual([null, 2, 3]);
  });

  test.each([
    [-60, START_MS],
    [60, ARRIVAL_MS],
  ])('a time %d min after the start is clamped', (minute, expectedMs) => {
    const { event } = deliverCommands(threeLeft, [buildKnockout(TOM, minute)]);
    expect(event.occurredAt).toBe(expectedMs);
  });
});

describe('seats', () => {
  const state = buildRunningTournament({ playerCount: 14 });
  const getSeat = ({ tableNo, seatNo }) => ({ tableNo, seatNo });
  const mayaSeat = getSeat(findPlayer(state, MAYA));
  const otherTable = getTable(state.tournament, state.registrations, 3 - mayaSeat.tableNo);
  const { seatNo } = otherTable.seats.find(({ player }) => !player);
  const emptySeat = { tableNo: otherTable.tableNo, seatNo };

  const pinToState = (command) => pinCommand(state, command, applyCommands(state, [command]).event);
  const mayaMove = pinToState({
    type: 'movePlayers',
    moves: [{ playerId: 'player-1', ...emptySeat }],
  });
  const buildLateEntry = (expectedSeat) => ({
    type: 'addEntrant',
    playerId: 'player-24',
    displayName: 'Will',
    expectedSeat,
  });

  test('a move to a seat that a late entry has taken displaces nobody', () => {
    const next = deliverCommands(state, [buildLateEntry(emptySeat), mayaMove]);
    expect(findPlayer(next, 24)).toMatchObject(emptySeat);
  });

  test('a move to a taken seat gives another seat at that table', () => {
    const next = deliverCommands(state, [buildLateEntry(emptySeat), mayaMove]);
    expect(findPlayer(next, MAYA).tableNo).toBe(emptySeat.tableNo);
  });

  test('a move to a taken seat warns the organiser', () => {
    const next = deliverCommands(state, [buildLateEntry(emptySeat), mayaMove]);
    expect(next.event.warning).toContain('another seat');
  });

  test('the undo of a move displaces nobody', () => {
    const moved = deliverCommands(state, [mayaMove]);
    const next = deliverCommands(moved, [buildLateEntry(mayaSeat), moved.event.undoCommand]);
    expect(findPlayer(next, 24)).toMatchObject(mayaSeat);
  });

  test('a swap with the player whom the organiser saw there applies', () => {
    const [opponent] = otherTable.players;
    const moves = [{ playerId: opponent.playerId, ...mayaSeat }];
    const next = deliverCommands(state, [pinToState({ type: 'movePlayers', moves })]);
    expect(findPlayer(next, MAYA)).toMatchObject(getSeat(opponent));
  });

  test('a late entry whose announced seat is taken names the new one', () => {
    const { event } = deliverCommands(state, [mayaMove, buildLateEntry(emptySeat)]);
    expect(event.warning).toContain(`table ${event.details.tableNo}, seat ${event.details.seatNo}`);
  });

  test('a table break applies without the player whom B knocked out', () => {
    const before = deliverCommands(buildRunningTournament({ playerCount: 10 }), [
      buildKnockout(INES, 1),
    ]);
    const { moves } = suggestSeatMoves(before.tournament, before.registrations);
    const { tournament, registrations } = deliverCommands(before, [
      { type: 'recordKnockout', playerId: moves[0].playerId },
      { type: 'movePlayers', moves },
    ]);
    expect(listTables(tournament, registrations).map(({ players }) => players.length)).toEqual([8]);
  });
});

test('a new guest whom both enter is pointed out', () => {
  const guestEntry = { type: 'addEntrant', isNewGuest: true };
  const { event } = deliverCommands(buildRunningTournament({ playerCount: 3 }), [
    { ...guestEntry, playerId: 'guest-b', displayName: 'will' },
    { ...guestEntry, playerId: 'guest-a', displayName: 'Will' },
  ]);
  expect(event.warning).toContain('Another Will is already in this tournament.');
});
