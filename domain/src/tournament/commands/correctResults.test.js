import { describe, expect, test } from 'vitest';
import { object } from 'yup';
import { buildClub, START_MS } from '../../../testing/builders.js';
import {
  applyCommands,
  buildFinishedTournament,
  buildPlayerIds,
  buildScheduledTournament,
  findPlayer,
  listScores,
} from '../../../testing/playTournament.js';
import { validateInput } from '../../common/index.js';
import { getResultsVersion } from '../results.js';
import { commandSchema, describeEvent } from './index.js';

const WILL = { playerId: 'player-24', displayName: 'Will', isNewGuest: true };
const finished = buildFinishedTournament({ playerCount: 3 });

// The command passes its schema first, as it does on the server.
function correctResults(state, numbers, fields) {
  const command = {
    type: 'correctResults',
    rankedPlayerIds: buildPlayerIds(...numbers),
    ...fields,
  };
  return applyCommands(state, [
    validateInput(object({ command: commandSchema }), { command }).command,
  ]);
}

describe('correctResults', () => {
  const tied = correctResults(finished, [1, 2, 3], { tiedPlayerIds: ['player-2'] });

  test('ties players', () => {
    expect(listScores(tied)).toEqual(['1 Maya 11', '1 Priya 11', '3 Tom 6']);
  });

  test('breaks a tie', () => {
    expect(listScores(correctResults(tied, [2, 1, 3], { tiedPlayerIds: [] }))).toEqual([
      '1 Priya 11',
      '2 Maya 8',
      '3 Tom 6',
    ]);
  });

  test('changes nothing that it does not name', () => {
    expect(correctResults(tied, [1, 2, 3]).tournament).toEqual(tied.tournament);
  });

  test('adds an entrant and rescores for the larger field', () => {
    const state = buildFinishedTournament({ playerCount: 3, pointsSystem: { type: 'formula' } });
    expect(listScores(correctResults(state, [1, 24, 2, 3], { addedPlayers: [WILL] }))).toEqual([
      '1 Maya 20',
      '2 Will 14.1',
      '3 Priya 11.5',
      '4 Tom 10',
    ]);
  });

  test('takes a removed entrant out of their stats', () => {
    const next = correctResults(finished, [2, 3], { removedPlayerIds: ['player-1'] });
    expect(findPlayer(next, 1)).toMatchObject({
      status: 'withdrawn',
      points: null,
      finishedAt: null,
    });
  });

  test('copies a new title and date to the registrations', () => {
    const startsAt = START_MS - 86_400_000;
    const next = correctResults(finished, [1, 2, 3], { title: 'Thursday', startsAt });
    expect(findPlayer(next, 3)).toMatchObject({ tournamentTitle: 'Thursday', startsAt });
  });

  test('changes who gets the credit for a knockout', () => {
    const next = correctResults(finished, [1, 2, 3], {
      eliminatorIdsByPlayerId: { 'player-3': ['player-2'] },
    });
    expect(next.tournament.results.map(({ knockoutCount }) => knockoutCount)).toEqual([0, 1, 0]);
  });

  test('logs entrants and amounts', () => {
    const { event, registrations } = correctResults(finished, [1, 2, 24], {
      addedPlayers: [WILL],
      removedPlayerIds: ['player-3'],
      buyInAmount: 1000,
    });
    expect(describeEvent(event, registrations)).toBe(
      'Results corrected: Will added; Tom removed; buy-in changed',
    );
  });

  test.each([
    ['a player left out without being removed', [1, 2], {}, 'stale-ranking'],
    [
      'a player added twice',
      [1, 2, 3, 3],
      { addedPlayers: [{ playerId: 'player-3' }] },
      'stale-ranking',
    ],
    ['one entrant', [1], { removedPlayerIds: buildPlayerIds(2, 3) }, 'player-count'],
    ['an empty title', [1, 2, 3], { title: ' ' }, 'invalid-input'],
    ['a buy-in past the limit', [1, 2, 3], { buyInAmount: 1e12 }, 'invalid-input'],
    [
      'results that changed since the form opened',
      [1, 2, 3],
      { expectedVersion: getResultsVersion(tied.tournament) },
      'stale-results',
    ],
  ])('refuses %s', (_, numbers, fields, expectedCode) => {
    expect(() => correctResults(finished, numbers, fields)).toThrow(expectedCode);
  });
});

describe('correcting an import that lists 3 of 9 entrants', () => {
  const givenResults = [
    { finishPosition: 1, points: 50, knockoutCount: 4 },
    { finishPosition: 2, points: 31.5, knockoutCount: 0 },
    { finishPosition: 9, points: 2, knockoutCount: 0 },
  ];
  const mergeGiven = (entries) =>
    entries.map((entry, index) => ({ ...entry, ...givenResults[index] }));
  const imported = {
    tournament: {
      ...finished.tournament,
      importId: 'import-1',
      pointsSystem: null,
      startedAt: null,
      results: mergeGiven(finished.tournament.results),
    },
    registrations: mergeGiven(finished.registrations),
  };

  test('keeps the given points with their positions', () => {
    expect(listScores(correctResults(imported, [2, 1, 3]))).toEqual([
      '1 Priya 50',
      '2 Maya 31.5',
      '9 Tom 2',
    ]);
  });

  test('keeps the given knockouts with their player', () => {
    expect(findPlayer(correctResults(imported, [2, 1, 3]), 1).knockoutCount).toBe(4);
  });

  test('takes typed points', () => {
    const next = correctResults(imported, [1, 2, 3], { pointsByPlayerId: { 'player-3': 5 } });
    expect(listScores(next)).toEqual(['1 Maya 50', '2 Priya 31.5', '9 Tom 5']);
  });
});

describe('enterResults', () => {
  const scheduled = buildScheduledTournament({ playerCount: 3 });
  const command = {
    type: 'enterResults',
    pointsSystem: buildClub().pointsSystem,
    rankedPlayerIds: buildPlayerIds(24, 3, 1),
    tiedPlayerIds: ['player-1'],
    addedPlayers: [WILL],
    buyInsByPlayerId: { 'player-3': 2 },
  };
  const entered = applyCommands(scheduled, [command]);

  test('scores the ranking', () => {
    expect(listScores(entered)).toEqual(['1 Will 11', '2 Tom 8', '2 Maya 8']);
  });

  test("stores each player's counts and the tournament's details", () => {
    expect(findPlayer(entered, 3)).toMatchObject({
      status: 'eliminated',
      buyIns: 2,
      entrantCount: 3,
    });
  });

  test('withdraws a registered player who is not ranked', () => {
    expect(findPlayer(entered, 2).status).toBe('withdrawn');
  });

  test('refuses a ranked player who is neither registered nor added', () => {
    expect(() => applyCommands(scheduled, [{ ...command, addedPlayers: [] }])).toThrow(
      'stale-ranking',
    );
  });

  test('cannot be reopened', () => {
    expect(() => applyCommands(entered, [{ type: 'reopenTournament' }])).toThrow('entered-by-hand');
  });
});
