import { expect, test } from 'vitest';
import { START_MS } from '../../../testing/builders.js';
import {
  applyCommands,
  buildFinishedTournament,
  buildKnockouts,
  buildPlayerIds,
  buildRunningTournament,
  listScores,
} from '../../../testing/playTournament.js';

const FIRST_KNOCKOUT = { type: 'recordKnockout', playerId: 'player-1' };
const ALL_KNOCKOUTS = buildKnockouts(buildPlayerIds(1, 2, 3), 'player-4');

const running = buildRunningTournament({ playerCount: 4 });

test('the last knockout finishes the tournament with points', () => {
  expect(listScores(applyCommands(running, ALL_KNOCKOUTS))).toEqual([
    '1 Ines 11',
    '2 Tom 8',
    '3 Priya 6',
    '4 Maya 1',
  ]);
});

test('Finish ranks the remaining players above those already out', () => {
  const finish = { type: 'finishTournament', rankedPlayerIds: buildPlayerIds(3, 4, 2) };
  expect(listScores(applyCommands(running, [FIRST_KNOCKOUT, finish]))).toEqual([
    '1 Tom 11',
    '2 Ines 8',
    '3 Priya 6',
    '4 Maya 1',
  ]);
});

test.each([[[1, 2, 3]], [[1, 2, 3, 3]], [[1, 2, 3, 9]]])(
  'Finish refuses the ranking %j',
  (numbers) => {
    const finish = { type: 'finishTournament', rankedPlayerIds: buildPlayerIds(...numbers) };
    expect(() => applyCommands(running, [finish])).toThrow('stale-ranking');
  },
);

test('finishing copies what My stats needs to each registration', () => {
  expect(buildFinishedTournament({ playerCount: 4 }).registrations[0]).toMatchObject({
    finishedAt: START_MS,
    tournamentTitle: 'Friday Deepstack',
    entrantCount: 4,
  });
});

test('reopening pauses the clock where it was at the finish', () => {
  const finished = applyCommands(running, ALL_KNOCKOUTS, START_MS + 1_230_000);
  const { tournament } = applyCommands(finished, [{ type: 'reopenTournament' }], START_MS + 9e7);
  expect(tournament).toMatchObject({
    state: 'paused',
    currentLevel: 1,
    pausedRemainingSec: 1170,
    results: null,
  });
});

const reopened = applyCommands(running, [...ALL_KNOCKOUTS, { type: 'reopenTournament' }]);

test('reopening returns the last players to play', () => {
  expect(reopened.registrations.map(({ status }) => status)).toEqual([
    'eliminated',
    'eliminated',
    'playing',
    'playing',
  ]);
});

test("reopening clears every registration's result", () => {
  expect(reopened.registrations).toMatchObject(Array(4).fill({ points: null, finishedAt: null }));
});

test('a correction moves points with the position', () => {
  const correction = { type: 'correctResults', rankedPlayerIds: buildPlayerIds(2, 1, 3) };
  expect(
    listScores(applyCommands(buildFinishedTournament({ playerCount: 3 }), [correction])),
  ).toEqual(['1 Priya 11', '2 Maya 8', '3 Tom 6']);
});

test('a correction records what changed', () => {
  const correction = {
    type: 'correctResults',
    rankedPlayerIds: buildPlayerIds(1, 2),
    buyInsByPlayerId: { 'player-2': 3 },
    leagueId: 'league-1',
  };
  expect(
    applyCommands(buildFinishedTournament({ playerCount: 2 }), [correction]).event.details,
  ).toEqual({
    changes: [{ playerId: 'player-2', fromBuyIns: 1, toBuyIns: 3 }],
    addedPlayerIds: [],
    removedPlayerIds: [],
    changedFields: [],
    fromLeagueId: null,
    toLeagueId: 'league-1',
  });
});

test('a finished tournament cannot be cancelled', () => {
  expect(() => applyCommands(buildFinishedTournament(), [{ type: 'cancelTournament' }])).toThrow(
    'invalid-state',
  );
});
