import { describe, expect, it } from 'vitest';
import {
  applyCommands,
  buildFinishedTournament,
  buildRunningTournament,
} from '../../../testing/playTournament.js';

const HIGH_HAND = { type: 'adjustPoints', playerId: 'player-2', points: 25, reason: 'High hand' };
const SWAP_WINNERS = { type: 'correctResults', rankedPlayerIds: ['player-2', 'player-1'] };

const listPoints = ({ tournament }) => tournament.results.map(({ points }) => points);

function buildImportedTournament() {
  const { tournament, registrations } = buildFinishedTournament({ playerCount: 2 });
  return { tournament: { ...tournament, pointsSystem: undefined }, registrations };
}

describe('adjustPoints', () => {
  it('counts at the finish when it is made during play', () => {
    const finish = { type: 'finishTournament', rankedPlayerIds: ['player-1', 'player-2'] };
    const running = buildRunningTournament({ playerCount: 2 });
    expect(listPoints(applyCommands(running, [HIGH_HAND, finish]))).toEqual([11, 33]);
  });

  it("rescores a finished tournament and the player's registration", () => {
    const state = applyCommands(buildFinishedTournament({ playerCount: 2 }), [HIGH_HAND]);
    expect([listPoints(state)[1], state.registrations[1].points]).toEqual([33, 33]);
  });

  it('adds to imported points', () => {
    expect(listPoints(applyCommands(buildImportedTournament(), [HIGH_HAND]))).toEqual([11, 33]);
  });

  it.each([
    ['scored', () => buildFinishedTournament({ playerCount: 2 })],
    ['imported', buildImportedTournament],
  ])('stays with its player when %s results are corrected', (_, buildState) => {
    expect(listPoints(applyCommands(buildState(), [HIGH_HAND, SWAP_WINNERS]))).toEqual([36, 8]);
  });

  it('is undone by its undoCommand', () => {
    const state = applyCommands(buildImportedTournament(), [HIGH_HAND]);
    expect(listPoints(applyCommands(state, [state.event.undoCommand]))).toEqual([11, 8]);
  });

  it.each([
    [[{ ...HIGH_HAND, points: 0 }], 'invalid-input'],
    [[{ ...HIGH_HAND, playerId: 'absent' }], 'not-an-entrant'],
    [Array(21).fill(HIGH_HAND), 'too-many-adjustments'],
    [[{ ...HIGH_HAND, type: 'removeAdjustment' }], 'no-adjustment'],
  ])('refuses case %# with its code', (commands, code) => {
    expect(() => applyCommands(buildRunningTournament(), commands)).toThrow(code);
  });
});

it('refuses to start a tournament whose buy-in of 0 makes the formula fail', () => {
  const pointsSystem = { type: 'custom', expression: 'buyIn / cost' };
  expect(() => buildRunningTournament({ pointsSystem, buyInAmount: 0 })).toThrow('formula-failed');
});

it('refuses a correction to a buy-in that makes the formula fail', () => {
  const pointsSystem = { type: 'custom', expression: 'buyIn / cost' };
  const finished = buildFinishedTournament({ playerCount: 2, pointsSystem });
  expect(() => applyCommands(finished, [{ ...SWAP_WINNERS, buyInAmount: 0 }])).toThrow(
    'formula-failed',
  );
});
