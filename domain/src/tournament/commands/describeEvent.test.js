import { expect, test } from 'vitest';
import { buildRegistrations } from '../../../testing/builders.js';
import { COMMAND_TYPES, describeEvent } from './index.js';

const registrations = buildRegistrations(2);
const playerId = 'player-1';
const change = { playerId, fromPosition: 2, toPosition: 1, fromBuyIns: 1, toBuyIns: 2 };

const HIGH_HAND = { playerId: 'player-2', points: 25, reason: 'High hand' };

const EXAMPLES = [
  ['adjustPoints', HIGH_HAND, '+25.0 for Priya: High hand'],
  ['removeAdjustment', HIGH_HAND, 'Removed +25.0 for Priya: High hand'],
  ['startTournament', { entrantCount: 9 }, 'Started with 9 players'],
  ['pauseClock', {}, 'Clock paused'],
  ['resumeClock', {}, 'Clock resumed'],
  ['skipLevel', { levelNumber: 2, isBreak: true }, 'Skipped to the break'],
  ['returnToPreviousLevel', { levelNumber: 2 }, 'Went back to level 2'],
  ['adjustLevelTime', { deltaMin: -1 }, '1 min taken off the level'],
  ['updateFutureLevels', {}, 'Later levels changed'],
  ['addEntrant', { playerId, tableNo: 2, seatNo: 3 }, 'Maya joined at table 2, seat 3'],
  ['removeEntrant', { playerId: 'unknown' }, "A player didn't play"],
  ['recordKnockout', { playerId, finishPosition: 22 }, 'Maya is out in 22nd'],
  ['undoKnockout', { playerId }, 'Maya is back in'],
  ['addRebuy', { playerId }, 'Maya took a rebuy'],
  ['undoRebuy', { playerId }, "Maya's rebuy was taken back"],
  ['drawSeats', { tableCount: 1 }, 'Seats drawn on 1 table'],
  [
    'movePlayers',
    { moves: [{ playerId, tableNo: 1, seatNo: 9 }] },
    'Maya moved to table 1, seat 9',
  ],
  ['finishTournament', { playerId }, 'Finished: Maya won'],
  ['reopenTournament', {}, 'Tournament reopened'],
  [
    'correctResults',
    { changes: [change], fromLeagueId: null, toLeagueId: 'league-1' },
    'Results corrected: Maya from 2nd to 1st; Maya from 1 to 2 buy-ins; league changed',
  ],
  [
    'enterResults',
    { winnerPlayerIds: [playerId, 'player-2'] },
    'Result entered by hand: Maya and Priya shared the win',
  ],
  [
    'recordKnockoutAndRebuy',
    { playerId, eliminatorIds: ['player-2'], isOverride: true },
    'Maya was out and took a rebuy, knocked out by Priya (allowed past the limit)',
  ],
  [
    'correctKnockout',
    { playerId, finishPosition: 4, isTied: true },
    'Corrected: Maya out in joint 4th',
  ],
  ['recordAddOns', { playerIds: [playerId, 'player-2'] }, 'Maya and Priya took the add-on'],
  ['undoAddOns', { playerIds: [playerId] }, 'Add-on taken back for Maya'],
  ['cancelTournament', {}, 'Tournament cancelled'],
];

test.each(EXAMPLES)('describes %s', (type, details, expectedText) => {
  expect(describeEvent({ type, details }, registrations)).toBe(expectedText);
});

test('has an example for every command type', () => {
  expect(EXAMPLES.map(([type]) => type).sort()).toEqual([...COMMAND_TYPES].sort());
});
