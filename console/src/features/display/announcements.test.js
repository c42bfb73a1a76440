import { applyCommands, buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { describe, expect, it } from 'vitest';
import { describeLastOut, detectAnnouncement } from './announcements.js';

const buildKnockout = (playerNumber, fields) => ({
  type: 'recordKnockout',
  playerId: `player-${playerNumber}`,
  expectedBuyInCount: 1,
  ...fields,
});

function announceCommands(commands, overrides) {
  const previous = buildRunningTournament({ isKnockoutCreditEnabled: true, ...overrides });
  const { tournament, registrations } = applyCommands(previous, commands);
  return detectAnnouncement(tournament, previous.registrations, registrations);
}

describe('detectAnnouncement', () => {
  it('announces a knockout with its position and credit', () => {
    expect(announceCommands([buildKnockout(3, { eliminatorIds: ['player-2'] })])).toEqual({
      title: 'Tom is out in 9th, to Priya',
      detail: '8 left',
    });
  });

  it('names both players of a tie', () => {
    const commands = [buildKnockout(2), buildKnockout(3, { tiedWithPlayerId: 'player-2' })];
    expect(announceCommands(commands).title).toBe('Priya and Tom are out in 8th');
  });

  it('announces heads-up above the knockout that caused it', () => {
    expect(announceCommands([buildKnockout(3)], { playerCount: 3 })).toEqual({
      title: 'Heads-up: Maya v Priya',
      detail: 'Tom is out in 3rd',
    });
  });

  it('announces the final table when the players come together', () => {
    const { tournament, registrations } = buildRunningTournament({ playerCount: 5 });
    const onTwoTables = registrations.map((player, index) => ({
      ...player,
      tableNo: 1 + (index % 2),
    }));
    expect(detectAnnouncement(tournament, onTwoTables, registrations)).toEqual({
      title: 'Final table',
      detail: '5 left',
    });
  });

  it('announces nothing for a rebuy', () => {
    const rebuy = { type: 'addRebuy', playerId: 'player-3', expectedBuyInCount: 1 };
    expect(announceCommands([rebuy])).toBeNull();
  });
});

describe('describeLastOut', () => {
  it('names the latest knockout', () => {
    const { registrations } = applyCommands(
      buildRunningTournament({ isKnockoutCreditEnabled: true }),
      [buildKnockout(2), buildKnockout(3, { eliminatorIds: ['player-1'] })],
    );
    expect(describeLastOut(registrations)).toEqual({
      names: 'Tom',
      eliminatorNames: 'Maya',
      position: '8th',
    });
  });
});
