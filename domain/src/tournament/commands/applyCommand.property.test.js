import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyCommands, buildRunningTournament } from '../../../testing/playTournament.js';
import { RefusalError, sumBy } from '../../common/index.js';
import {
  buildEntry,
  filterByStatus,
  listEliminatedPlayers,
  listEntrants,
  summarizeEntries,
} from '../entries.js';
import { listAllKnockouts } from '../knockouts.js';
import { listResults } from '../results.js';
import { isValidSeat, suggestSeatMoves } from '../../seating/index.js';

const STARTING_STACK = 10_000;
const REBUY_STACK = 7000;
const ADD_ON_STACK = 3000;

function pickPlayerIds({ registrations }, status, number) {
  return filterByStatus(registrations, status)
    .filter((player, index) => (index + number) % 3 === 0)
    .slice(0, number % 4)
    .map(({ playerId }) => playerId);
}

function buildKnockoutFields(state, { playerId, buyIns }, number) {
  const playerIds = filterByStatus(state.registrations, 'playing').map((other) => other.playerId);
  return {
    playerId,
    expectedBuyInCount: buyIns,
    eliminatorIds: pickPlayerIds(state, 'playing', number),
    tiedWithPlayerId: number % 5 === 0 ? pickPlayerIds(state, 'eliminated', number)[0] : null,
    confirmedWinnerId: number % 2 === 0 ? playerIds.find((id) => id !== playerId) : null,
  };
}

function buildRankingFields(players, number) {
  const rankedPlayerIds = players.map(({ playerId }) => playerId);
  const tiedPlayerIds = rankedPlayerIds.filter((playerId, index) => (index + number) % 4 === 0);
  return { rankedPlayerIds, tiedPlayerIds };
}

// Each builder takes the state, a random entrant and a random integer.
const COMMAND_BUILDERS = [
  ...Array(6).fill((...inputs) => ({ type: 'recordKnockout', ...buildKnockoutFields(...inputs) })),
  (...inputs) => ({ type: 'correctKnockout', ...buildKnockoutFields(...inputs) }),
  (state, { playerId }) => ({ type: 'correctKnockout', playerId, isUntied: true }),
  (state, { playerId, buyIns }, number) => ({
    type: 'recordKnockoutAndRebuy',
    playerId,
    expectedBuyInCount: buyIns,
    eliminatorIds: pickPlayerIds(state, 'playing', number),
  }),
  (state, { playerId, buyIns }) => ({ type: 'undoRebuy', playerId, expectedBuyInCount: buyIns }),
  (state, entrant, number) => ({
    type: 'recordAddOns',
    playerIds: pickPlayerIds(state, 'playing', number),
  }),
  ({ tournament }, entrant, number) => ({
    type: 'correctResults',
    ...buildRankingFields([...(tournament.results ?? [])].reverse(), number),
  }),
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
  ({ registrations }, entrant, number) => ({
    type: 'finishTournament',
    ...buildRankingFields(filterByStatus(registrations, 'playing'), number),
  }),
  ...['drawSeats', 'pauseClock', 'resumeClock', 'reopenTournament', 'reopenTournament'].map(
    (type) => () => ({ type }),
  ),
];

const scenarioArbitrary = fc.record({
  playerCount: fc.oneof(fc.integer({ min: 2, max: 12 }), fc.integer({ min: 2, max: 200 })),
  seatsPerTable: fc.integer({ min: 3, max: 10 }),
  finalTableSeatCount: fc.option(fc.integer({ min: 3, max: 10 })),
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
    addOnStack: ADD_ON_STACK,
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

function serializeState({ tournament, registrations }) {
  const entrants = listEntrants(registrations).map((entrant) => {
    const { playerId, status, tableNo, seatNo, finishPosition, points } = entrant;
    const entry = Object.values(buildEntry(entrant));
    return [playerId, status, tableNo, seatNo, finishPosition, points, ...entry].join();
  });
  return [tournament.state, ...entrants.sort()];
}

test('each position is one more than the number of players who did better', () => {
  checkEveryStep(({ next: { registrations } }) => {
    const positions = listEliminatedPlayers(registrations).map(
      ({ finishPosition }) => finishPosition,
    );
    const firstPosition = filterByStatus(registrations, 'playing').length + 1;
    expect(positions).toEqual(
      positions.map((position) => firstPosition + positions.indexOf(position)),
    );
  });
});

test('credited knockouts add up to the knockouts that name somebody', () => {
  checkEveryStep(({ next: { registrations } }) => {
    const creditedKnockouts = listAllKnockouts(registrations).filter(
      ({ eliminatorIds }) => eliminatorIds.length > 0,
    );
    const total = sumBy(listEntrants(registrations), (player) => player.knockoutCount ?? 0);
    expect(total).toBeCloseTo(creditedKnockouts.length, 9);
  });
});

test('the results and the registrations agree', () => {
  checkEveryStep(({ next: { tournament, registrations } }) => {
    if (tournament.state !== 'finished') return;
    expect(tournament.results).toEqual(expect.arrayContaining(listResults(registrations)));
  });
});

test('a knockout finishes the tournament only with its confirmed winner', () => {
  checkEveryStep(({ previous, command, next: { tournament } }) => {
    const hasFinished = tournament.state === 'finished' && previous.tournament.state !== 'finished';
    if (!hasFinished || command.type === 'finishTournament') return;
    expect(tournament.results[0].playerId).toBe(command.confirmedWinnerId);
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
    const hasSeat = (player) => player.tableNo >= 1 && isValidSeat(tournament, player);
    expect(filterByStatus(registrations, 'playing').every(hasSeat)).toBe(true);
  });
});

test('total chips change only by the buy-ins and add-ons that a command adds or removes', () => {
  const countChips = ({ tournament, registrations }) =>
    summarizeEntries(tournament, registrations).totalChips;
  checkEveryStep(({ previous, command, next }) => {
    const { buyIns, addOnCount } = buildEntry(
      previous.registrations.find(({ playerId }) => playerId === command.playerId),
    );
    const expectedChanges = {
      addEntrant: STARTING_STACK,
      addRebuy: REBUY_STACK,
      recordKnockoutAndRebuy: REBUY_STACK,
      undoRebuy: -REBUY_STACK,
      recordAddOns: next.event.details.playerIds?.length * ADD_ON_STACK,
      removeEntrant: -STARTING_STACK - (buyIns - 1) * REBUY_STACK - addOnCount * ADD_ON_STACK,
    };
    expect(countChips(next) - countChips(previous)).toBe(expectedChanges[command.type] ?? 0);
  });
});

test('undo restores what it undid', () => {
  checkEveryStep(({ previous, next }) => {
    // Undoing the second record of a knockout keeps the first, and so the finish that it confirmed.
    if (!next.event.undoCommand || next.event.details.isDuplicate) return;
    expect(serializeState(applyCommands(next, [next.event.undoCommand]))).toEqual(
      serializeState(previous),
    );
  });
});
