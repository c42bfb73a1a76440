import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyCommands, buildRunningTournament } from '../../../testing/playTournament.js';
import { createRange, RefusalError } from '../../common/index.js';
import {
  filterByStatus,
  listEliminatedPlayers,
  listEntrants,
  summarizeEntries,
} from '../entries.js';
import { suggestSeatMoves } from '../../seating/index.js';

const STARTING_STACK = 10_000;
const REBUY_STACK = 7000;

// Each builder takes the state, a random entrant and a random integer.
const COMMAND_BUILDERS = [
  ...Array(5).fill((state, { playerId }) => ({ type: 'recordKnockout', playerId })),
  (state, { playerId }) => ({ type: 'undoKnockout', playerId }),
  (state, { playerId }) => ({ type: 'removeEntrant', playerId }),
  (state, { playerId, buyIns }) => ({ type: 'addRebuy', playerId, expectedBuyInCount: buyIns }),
  (state, entrant, number) => ({
    type: 'addEntrant',
    playerId: `player-${number}`,
    displayName: 'Late',
  }),
  (state, { playerId }, number) => ({
    type: 'movePlayers',
    moves: [{ playerId, tableNo: (number % 4) + 1, seatNo: (number % 7) + 1 }],
  }),
  ({ tournament, registrations }) => ({
    type: 'movePlayers',
    moves: suggestSeatMoves(tournament, registrations)?.moves ?? [],
  }),
  ({ registrations }) => ({
    type: 'finishTournament',
    rankedPlayerIds: filterByStatus(registrations, 'playing').map(({ playerId }) => playerId),
  }),
  ...['drawSeats', 'pauseClock', 'resumeClock', 'reopenTournament', 'reopenTournament'].map(
    (type) => () => ({ type }),
  ),
];

const scenarioArbitrary = fc.record({
  playerCount: fc.oneof(fc.integer({ min: 2, max: 12 }), fc.integer({ min: 2, max: 200 })),
  seatsPerTable: fc.integer({ min: 3, max: 10 }),
  choices: fc.array(fc.tuple(fc.constantFrom(...COMMAND_BUILDERS), fc.nat(250)), {
    maxLength: 60,
    size: 'max',
  }),
});

/** Returns `{ previous, command, next }` for each command of the scenario that is accepted. */
function playScenario({ choices, ...options }) {
  let state = buildRunningTournament({
    ...options,
    startingStack: STARTING_STACK,
    rebuyStack: REBUY_STACK,
  });
  return choices.flatMap(([buildCommand, number]) => {
    const previous = state;
    const entrants = listEntrants(previous.registrations);
    const command = buildCommand(previous, entrants[number % entrants.length], number);
    try {
      state = applyCommands(previous, [command]);
    } catch (error) {
      if (error instanceof RefusalError) return [];
      throw error;
    }
    return [{ previous, command, next: state }];
  });
}

function checkEveryStep(checkStep) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => playScenario(scenario).forEach(checkStep)),
    { seed: 20_270_115, numRuns: 60 },
  );
}

function describeField({ tournament, registrations }) {
  const entrants = listEntrants(registrations).map(
    ({ playerId, status, tableNo, seatNo, buyIns, finishPosition, points }) =>
      [playerId, status, tableNo, seatNo, buyIns, finishPosition, points].join(),
  );
  return [tournament.state, ...entrants.sort()];
}

test('positions are distinct and contiguous up to the entrant count', () => {
  checkEveryStep(({ next: { registrations } }) => {
    const positions = listEliminatedPlayers(registrations).map(
      ({ finishPosition }) => finishPosition,
    );
    const firstPosition = filterByStatus(registrations, 'playing').length + 1;
    expect(positions).toEqual(createRange(positions.length, firstPosition));
  });
});

test('no seat has two players', () => {
  checkEveryStep(({ next: { registrations } }) => {
    const seats = registrations
      .filter(({ tableNo }) => tableNo)
      .map(({ tableNo, seatNo }) => `${tableNo}/${seatNo}`);
    expect(new Set(seats).size).toBe(seats.length);
  });
});

test('every playing entrant has a seat that exists', () => {
  checkEveryStep(({ next: { tournament, registrations } }) => {
    const hasSeat = ({ tableNo, seatNo }) =>
      tableNo >= 1 && seatNo >= 1 && seatNo <= tournament.seatsPerTable;
    expect(filterByStatus(registrations, 'playing').every(hasSeat)).toBe(true);
  });
});

test('total chips change only by the buy-ins that a command adds or removes', () => {
  const countChips = ({ tournament, registrations }) =>
    summarizeEntries(tournament, registrations).totalChips;
  checkEveryStep(({ previous, command, next }) => {
    const buyIns = previous.registrations.find(
      ({ playerId }) => playerId === command.playerId,
    )?.buyIns;
    const expectedChanges = {
      addEntrant: STARTING_STACK,
      addRebuy: REBUY_STACK,
      removeEntrant: -STARTING_STACK - (buyIns - 1) * REBUY_STACK,
    };
    expect(countChips(next) - countChips(previous)).toBe(expectedChanges[command.type] ?? 0);
  });
});

test('undo restores what it undid', () => {
  checkEveryStep(({ previous, next }) => {
    if (!next.event.undoCommand) return;
    expect(describeField(applyCommands(next, [next.event.undoCommand]))).toEqual(
      describeField(previous),
    );
  });
});
