import { START_MS } from '@feltnight/domain/testing/builders.js';
import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { describe, expect, it } from 'vitest';
import { listSeatChanges } from './listSeatChanges.js';

const { registrations } = buildRunningTournament({ playerCount: 3 });
const draw = { type: 'drawSeats', details: {}, createdAt: START_MS };
const move = {
  type: 'movePlayers',
  details: { moves: [{ playerId: 'player-2' }] },
  createdAt: START_MS + 1000,
};

function listNames(events, elapsedSec = 10) {
  const { players } = listSeatChanges(events, registrations, START_MS + elapsedSec * 1000);
  return players.map(({ displayName }) => displayName);
}

describe('listSeatChanges', () => {
  it('lists a moved player', () => {
    expect(listNames([move])).toEqual(['Priya']);
  });

  it('lists a late entrant', () => {
    const entry = { type: 'addEntrant', details: { playerId: 'player-3' }, createdAt: START_MS };
    expect(listNames([entry])).toEqual(['Tom']);
  });

  it('lists everyone after a draw', () => {
    expect(listNames([draw])).toEqual(['Maya', 'Priya', 'Tom']);
  });

  it('lists only a move that follows a draw', () => {
    expect(listNames([draw, move])).toEqual(['Priya']);
  });

  it('lists nobody 90 seconds after the move', () => {
    expect(listNames([move], 91)).toEqual([]);
  });
});
