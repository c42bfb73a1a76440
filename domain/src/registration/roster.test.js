import { describe, expect, test } from 'vitest';
import { buildRegistrations, buildTournament, START_MS } from '../../testing/builders.js';
import { listRegisteredPlayers, listTakenSlotIndexes } from './availability.js';
import {
  addToRoster,
  addToWaitingList,
  promoteWaitingPlayers,
  removeFromRoster,
  resizeRoster,
} from './roster.js';

const ANA = { playerId: 'ana', displayName: 'Ana' };
const BEA = { playerId: 'bea', displayName: 'Bea' };

function buildRoster(playerCount, overrides) {
  return {
    tournament: buildTournament({ capacity: 3, ...overrides }),
    registrations: buildRegistrations(playerCount),
  };
}

function listPlayerIds({ registrations }) {
  return listRegisteredPlayers(registrations).map(({ playerId }) => playerId);
}

describe('addToRoster', () => {
  test('refuses when every slot is taken', () => {
    expect(() => addToRoster(buildRoster(3), ANA, START_MS)).toThrow('tournament-full');
  });

  test('changes nothing for a registered player, even when full', () => {
    const roster = buildRoster(3);
    expect(addToRoster(roster, { playerId: 'player-1' }, START_MS)).toBe(roster);
  });

  test("replaces a withdrawn player's registration", () => {
    const roster = removeFromRoster(buildRoster(1), 'player-1');
    const { registrations } = addToRoster(roster, { playerId: 'player-1' }, START_MS);
    expect(registrations).toMatchObject([{ status: 'registered', slotIndex: 0 }]);
  });
});

describe('addToWaitingList', () => {
  test('keeps the position of a player who joins twice', () => {
    const roster = buildRoster(3, { waitingList: [ANA, BEA] });
    expect(addToWaitingList(roster, ANA).tournament.waitingList).toEqual([ANA, BEA]);
  });

  test('ignores a registered player', () => {
    const { tournament } = addToWaitingList(buildRoster(3), { playerId: 'player-1' });
    expect(tournament.waitingList).toEqual([]);
  });

  test('refuses the 201st entry', () => {
    const roster = buildRoster(3, { waitingList: Array(200).fill(ANA) });
    expect(() => addToWaitingList(roster, BEA)).toThrow('waiting-list-full');
  });
});

test('removeFromRoster clears the slot and the seat', () => {
  const roster = buildRoster(1);
  Object.assign(roster.registrations[0], { tableNo: 1, seatNo: 4 });
  expect(removeFromRoster(roster, 'player-1').registrations).toMatchObject([
    { status: 'withdrawn', slotIndex: null, tableNo: null, seatNo: null },
  ]);
});

test('promoteWaitingPlayers gives one free slot to the first in line', () => {
  const roster = promoteWaitingPlayers(buildRoster(2, { waitingList: [ANA, BEA] }), START_MS + 1);
  expect(listPlayerIds(roster)).toEqual(['player-1', 'player-2', 'ana']);
  expect(roster.tournament.waitingList).toEqual([BEA]);
});

describe('resizeRoster', () => {
  test('refuses a capacity below the registered count', () => {
    expect(() => resizeRoster(buildRoster(3), 2)).toThrow('capacity-below-registered');
  });

  test('renumbers only the slots outside the new capacity', () => {
    const roster = removeFromRoster(buildRoster(3), 'player-1');
    expect(listTakenSlotIndexes(resizeRoster(roster, 2).registrations)).toEqual([1, 0]);
  });
});
