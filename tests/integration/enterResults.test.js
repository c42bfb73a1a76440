import { DAY_MS } from '@feltnight/domain/common';
import { describe, expect, test } from 'vitest';
import { createClient } from '../support/clients.js';
import { createClub, findDocuments, generateId, storeDocument } from '../support/fixtures.js';
import { readTournament } from '../support/tournaments.js';

const STARTS_AT = Date.UTC(2026, 10, 6, 19, 30);

async function createFixture() {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  const [tournamentId, commandId] = [generateId(), generateId()];

  async function enterResults(overrides, user = organiser) {
    const command = {
      type: 'enterResults',
      isNewTournament: true,
      title: 'Bonfire night',
      startsAt: STARTS_AT,
      buyInAmount: 1000,
      rankedPlayerIds: members.map(({ id }) => id),
      addedPlayers: members.map(({ id }) => ({ playerId: id })),
      ...overrides,
    };
    const api = await createClient(user);
    await api.executeTournamentCommand({ clubId: club.id, tournamentId, commandId, command });
    return readTournament({ id: tournamentId });
  }

  const listTournaments = () => findDocuments('tournaments', { clubId: club.id });
  return { club, members, tournamentId, enterResults, listTournaments };
}

describe('the result of a night that was never planned', () => {
  test('creates a finished tournament with its points', async () => {
    const { club, enterResults } = await createFixture();
    expect(await enterResults()).toMatchObject({
      clubId: club.id,
      state: 'finished',
      title: 'Bonfire night',
      startsAt: STARTS_AT,
      currency: 'GBP',
      buyInAmount: 1000,
      results: [
        { displayName: 'Maya', points: 11 },
        { displayName: 'Priya', points: 8 },
        { displayName: 'Tom', points: 6 },
      ],
    });
  });

  test("is scored by its league's points system", async () => {
    const { club, enterResults } = await createFixture();
    const league = await storeDocument('leagues', {
      id: generateId(),
      clubId: club.id,
      name: 'Autumn League',
      startDate: '2026-09-01',
      endDate: '2026-11-30',
      pointsSystem: { type: 'table', table: [50], participationPoints: 0 },
    });
    const { results } = await enterResults({ leagueId: league.id });
    expect(results.map(({ points }) => points)).toEqual([50, 0, 0]);
  });

  test('is stored once when it is delivered twice', async () => {
    const { tournamentId, enterResults } = await createFixture();
    await enterResults();
    await enterResults();
    expect(await findDocuments('tournamentEvents', { tournamentId })).toHaveLength(1);
  });

  test('is refused to a player', async () => {
    const { members, enterResults } = await createFixture();
    await expect(enterResults({}, members[1])).rejects.toMatchObject({ code: 'not-an-organiser' });
  });

  test.each([
    ['no title', { title: undefined }, 'invalid-input'],
    ['a future date', { startsAt: Date.now() + 2 * DAY_MS }, 'future-date'],
    ['a player of no club', { addedPlayers: [{ playerId: 'non-member' }] }, 'unknown-player'],
  ])('leaves no tournament when it has %s', async (description, overrides, code) => {
    const { enterResults, listTournaments } = await createFixture();
    await expect(enterResults(overrides)).rejects.toMatchObject({ code });
    expect(await listTournaments()).toEqual([]);
  });
});
