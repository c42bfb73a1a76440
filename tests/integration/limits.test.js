import { convertTournamentToForm } from '@feltnight/domain/planning';
import { buildLevel, buildTournament } from '@feltnight/domain/testing/builders.js';
import { beforeAll, expect, test } from 'vitest';
import { executeOperationAs } from '../support/clubs.js';
import { createClub, createTournament, generateId } from '../support/fixtures.js';
import { createRunningTournament, sendCommand } from '../support/tournaments.js';

let club, members, organiser;

beforeAll(async () => {
  ({ club, members, organiser } = await createClub());
});

function executeOperation(operation, input) {
  return executeOperationAs(organiser, operation, { clubId: club.id, ...input });
}

function expectRefusal(request, limitText) {
  return expect(request).rejects.toMatchObject({
    userMessage: expect.stringContaining(limitText),
  });
}

const INVALID_LEVELS = [
  ['101 levels', Array(101).fill(buildLevel()), 'at most 100 levels'],
  ['a level of 0 minutes', [buildLevel({ durationMin: 0 })], 'from 1 to 240'],
  ['a level of 241 minutes', [buildLevel({ durationMin: 241 })], 'from 1 to 240'],
  ['a fractional blind', [buildLevel({ smallBlind: 0.25 })], 'whole number'],
  ['a break last', [buildLevel(), buildLevel({ isBreak: true })], "can't be breaks"],
];

test.each([
  ...INVALID_LEVELS,
  ['no level', [], 'at least one level'],
  ['a break first', [buildLevel({ isBreak: true }), buildLevel()], "can't be breaks"],
])('a structure with %s is refused with the limit', async (_, levels, limitText) => {
  const input = { structureId: generateId(), name: 'Turbo', levels };
  await expectRefusal(executeOperation('saveBlindStructure', input), limitText);
});

test.each(INVALID_LEVELS)(
  'an edit during play to %s is refused with the limit',
  async (_, levels, limitText) => {
    const tournament = await createRunningTournament(club, { organiser, players: members });
    await sendCommand(tournament, organiser, { type: 'pauseClock' });
    const command = { type: 'updateFutureLevels', expectedLevelIndex: 0, levels };
    await expectRefusal(sendCommand(tournament, organiser, command), limitText);
  },
);

test('extending a level past 240 minutes is refused with the limit', async () => {
  const levels = [buildLevel({ durationMin: 240 })];
  const tournament = await createRunningTournament(club, { organiser, players: members, levels });
  const command = { type: 'adjustLevelTime', expectedLevelIndex: 0, deltaMin: 1 };
  await expectRefusal(sendCommand(tournament, organiser, command), 'at most 240 minutes');
});

test.each([1, 201])('a capacity of %i is refused with the limit', async (capacity) => {
  const form = convertTournamentToForm(buildTournament(), club.timeZone);
  const input = { ...form, tournamentId: generateId(), structureId: generateId(), capacity };
  await expectRefusal(executeOperation('saveTournament', input), 'from 2 to 200');
});

test('a start with one player is refused with the limit', async () => {
  const tournament = await createTournament(club, { players: members });
  const command = { type: 'startTournament', checkedInPlayerIds: [organiser.id] };
  await expectRefusal(sendCommand(tournament, organiser, command), '2 to 200 players');
});

test.each([' G ', 'G'.repeat(31)])(
  'the guest name "%s" is refused with the limit',
  async (displayName) => {
    const input = { guestId: generateId(), displayName };
    await expectRefusal(executeOperation('createGuest', input), '2 to 30 characters');
  },
);
