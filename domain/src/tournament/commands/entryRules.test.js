// The levels are 20 min, 20 min, a 10 min break, 15 min and 15 min.
import { describe, expect, test } from 'vitest';
import { START_MS } from '../../../testing/builders.js';
import {
  applyCommands,
  buildPlayerCommand,
  buildPlayerIds,
  buildRunningTournament,
  findPlayer,
} from '../../../testing/playTournament.js';
import { storeResolvedClock } from '../../clock/index.js';
import { MINUTE_MS } from '../../common/index.js';
import { calculateAverageStack, summarizeEntries } from '../entries.js';
import { listEntryWindows } from '../entryWindows.js';
import { describeEvent } from './index.js';

const getTime = (minute) => START_MS + minute * MINUTE_MS;
const buildRebuy = (fields) => buildPlayerCommand('addRebuy', 3, fields);
const buildAddOns = (...numbers) => ({
  type: 'recordAddOns',
  playerIds: buildPlayerIds(...numbers),
});
const RULES = { rebuyUntilLevel: 2, lateEntryUntilLevel: 2, addOnLevel: 2, addOnStack: 3000 };
const running = buildRunningTournament(RULES);

describe.each([
  buildRebuy(),
  buildPlayerCommand('recordKnockoutAndRebuy', 3),
  buildAddOns(3),
  { type: 'addEntrant', playerId: 'guest-1', displayName: 'Gus' },
])('$type until level 2', (command) => {
  test('is inside the window during the break after it', () => {
    expect(applyCommands(running, [command], getTime(49.9)).event.details.isOverride).toBe(false);
  });

  test('is refused in level 3', () => {
    expect(() => applyCommands(running, [command], getTime(50))).toThrow('past-limit');
  });

  test('goes ahead on purpose, which the log records', () => {
    const next = applyCommands(running, [{ ...command, isOverride: true }], getTime(50));
    expect(describeEvent(next.event, next.registrations)).toContain('(allowed past the limit)');
  });
});

describe('a rebuy delivered after its window', () => {
  const advanced = { ...running, tournament: storeResolvedClock(running.tournament, getTime(66)) };
  const paused = applyCommands(running, [{ type: 'pauseClock' }], getTime(55));
  const skip = { type: 'skipLevel', expectedLevelIndex: 2 };
  const skipped = applyCommands(running, [skip], getTime(46));

  describe.each([
    ['the stored level lags', running],
    ['the server has stored later levels', advanced],
    ['the clock has been paused', paused],
    ['the break has been skipped', skipped],
  ])('when %s', (_, state) => {
    const deliverRebuy = (minute) =>
      applyCommands(state, [buildRebuy({ occurredAt: getTime(minute) })], getTime(70));

    test('is accepted if it was recorded inside', () => {
      expect(findPlayer(deliverRebuy(45), 3).buyIns).toBe(2);
    });

    test('is refused if it was recorded outside', () => {
      expect(() => deliverRebuy(51)).toThrow('past-limit');
    });
  });
});

test('a pause keeps the window open', () => {
  const paused = applyCommands(running, [{ type: 'pauseClock' }], getTime(45));
  expect(findPlayer(applyCommands(paused, [buildRebuy()], getTime(90)), 3).buyIns).toBe(2);
});

test('a rebuy beyond the maximum is past the limit', () => {
  const commands = [buildRebuy(), buildRebuy({ expectedBuyInCount: 2 })];
  expect(() => applyCommands(buildRunningTournament({ maxRebuyCount: 1 }), commands)).toThrow(
    'past-limit',
  );
});

describe('listEntryWindows', () => {
  const listTexts = (rules, nowMs) =>
    listEntryWindows(buildRunningTournament(rules).tournament, nowMs).map(({ text }) => text);

  test('counts down to the end of the break', () => {
    expect(listTexts({ rebuyUntilLevel: 2 }, getTime(37.4))).toEqual(['Rebuys close in 12:36']);
  });

  test('lists open windows first', () => {
    expect(listTexts({ rebuyUntilLevel: 1, lateEntryUntilLevel: 3 }, getTime(60))).toEqual([
      'Late entry closes in 5:00',
      'Rebuys closed',
    ]);
  });

  test.each([{}, { rebuyUntilLevel: 4 }, { rebuyUntilLevel: 1, rebuyStack: 0 }, { addOnLevel: 1 }])(
    'lists nothing for %j',
    (rules) => {
      expect(listTexts(rules, START_MS)).toEqual([]);
    },
  );
});

describe('add-ons', () => {
  test('7 entrants with 6,000 chips, 2 add-ons of 3,000 and one out average 8,000', () => {
    const { tournament, registrations } = applyCommands(
      buildRunningTournament({ playerCount: 7, startingStack: 6000, addOnStack: 3000 }),
      [buildAddOns(1, 2), buildPlayerCommand('recordKnockout', 7)],
    );
    expect(calculateAverageStack(tournament, registrations)).toBe(8000);
  });

  test('rebuys and add-ons count at their own amounts', () => {
    const { tournament, registrations } = applyCommands(
      buildRunningTournament({ ...RULES, playerCount: 3, rebuyAmount: 1500, addOnAmount: 500 }),
      [buildRebuy(), buildAddOns(1, 2)],
    );
    expect(summarizeEntries(tournament, registrations).totalAmount).toBe(8500);
  });

  test('two tick lists that overlap give each player one', () => {
    const { tournament, registrations } = applyCommands(running, [
      buildAddOns(1, 2),
      buildAddOns(2, 3),
    ]);
    expect(summarizeEntries(tournament, registrations).addOnCount).toBe(3);
  });

  test('one taken before a knockout counts although it arrives after it', () => {
    const knockout = buildPlayerCommand('recordKnockout', 1, { occurredAt: getTime(55) });
    const addOns = { ...buildAddOns(1), occurredAt: getTime(45) };
    expect(findPlayer(applyCommands(running, [knockout, addOns], getTime(60)), 1).addOnCount).toBe(
      1,
    );
  });

  test('a player who was out gets none, with a warning', () => {
    const next = applyCommands(running, [
      buildPlayerCommand('recordKnockout', 1),
      buildAddOns(1, 2),
    ]);
    expect(next.event).toMatchObject({
      details: { playerIds: ['player-2'] },
      warning: expect.stringContaining('no add-on'),
    });
  });

  test('are refused in a tournament without one', () => {
    expect(() => applyCommands(buildRunningTournament(), [buildAddOns(1)])).toThrow(
      'add-ons-disabled',
    );
  });
});
