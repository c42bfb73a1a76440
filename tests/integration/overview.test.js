import { CLUB_SUMMARY_PAGES_QUERY } from '@feltnight/api/queries';
import { createRange } from '@feltnight/domain/common';
import { calculateBuyInFigures, readSummaryPages } from '@feltnight/domain/overview';
import { buildPlayedTournament } from '@feltnight/domain/testing/buildPlayedTournament.js';
import { expect, test } from 'vitest';
import { writeClubSummary } from '../../functions/src/overview/index.js';
import { createClient } from '../support/clients.js';
import { createClub, findDocuments, generateId } from '../support/fixtures.js';
import { database } from '../support/stack.js';
import { createFinishedTournament } from '../support/tournaments.js';

function buildLargeHistory() {
  const buyInCounts = createRange(200).map(() => 1);
  return createRange(500).map((index) =>
    buildPlayedTournament({ id: `tournament-${index}`, buyInCounts }),
  );
}

function storeSummary(clubId, tournaments) {
  return database.runTransaction(async (transaction) =>
    writeClubSummary(database, { clubId, tournaments }, transaction),
  );
}

const readPages = (clubId) => findDocuments(`clubSummaries/${clubId}/pages`);

test("a finished tournament reaches the organiser's overview", async () => {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  await createFinishedTournament(club, { organiser, players: members });
  const api = await createClient(organiser);
  const fetchFigures = async () =>
    calculateBuyInFigures(
      readSummaryPages(await api.fetchQuery(CLUB_SUMMARY_PAGES_QUERY, { clubId: club.id })),
    );
  await expect
    .poll(fetchFigures)
    .toMatchObject({ entrantCount: 3, amountsByCurrency: { GBP: 6000 } });
});

test('stores 500 tournaments of 200 entrants', async () => {
  const clubId = generateId();
  await storeSummary(clubId, buildLargeHistory());
  expect(calculateBuyInFigures(readSummaryPages(await readPages(clubId))).entrantCount).toBe(
    100_000,
  );
});

test('a shorter history leaves no page with an earlier player', async () => {
  const clubId = generateId();
  await storeSummary(clubId, buildLargeHistory());
  await storeSummary(clubId, [buildPlayedTournament()]);
  const players = (await readPages(clubId)).flatMap((page) => page.players);
  expect(players.map(({ displayName }) => displayName)).toEqual(['Maya', 'Priya']);
});
