import { describe, expect, test } from 'vitest';
import { buildPlayedTournament } from '../../testing/buildPlayedTournament.js';
import { createRange, LIMITS, sumBy } from '../common/index.js';
import { listPlayerFigures } from './figures.js';
import { buildSummaryPages, MAX_SUMMARY_PAGE_COUNT, readSummaryPages } from './summaryPages.js';

const MAX_DOCUMENT_BYTE_COUNT = 1024 * 1024;

/** Follows Firestore's storage size calculation, without the document's name. */
function calculateByteCount(value) {
  if (value === null) return 1;
  if (typeof value === 'number') return 8;
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  return sumBy(Array.isArray(value) ? value : Object.entries(value), calculateByteCount);
}

function buildHistory({ tournamentCount, entrantCount, playerCount }) {
  return createRange(tournamentCount).map((tournamentIndex) =>
    buildPlayedTournament({
      id: String(tournamentIndex).padStart(40, 't'),
      leagueId: 'l'.repeat(20),
      title: '夜'.repeat(LIMITS.maxTitleLength),
      startsAt: tournamentIndex,
      results: createRange(entrantCount, tournamentIndex * entrantCount).map((resultIndex) => ({
        playerId: String(resultIndex % playerCount).padStart(28, 'p'),
        displayName: '名'.repeat(LIMITS.maxDisplayNameLength),
        buyIns: 2,
      })),
    }),
  );
}

test('has no page for a club without results', () => {
  expect(buildSummaryPages([])).toEqual([]);
});

test("keeps every player's figures through pages and back", () => {
  const tournaments = [buildPlayedTournament({ buyInCounts: [1, 3, 2] }), buildPlayedTournament()];
  const storedTournaments = readSummaryPages(buildSummaryPages(tournaments));
  expect(listPlayerFigures(storedTournaments)).toEqual(listPlayerFigures(tournaments));
});

test('keeps the amounts of rebuys and add-ons through pages and back', () => {
  const results = [{ playerId: 'maya', displayName: 'Maya', buyIns: 2, addOnCount: 1 }];
  const tournament = buildPlayedTournament({ rebuyAmount: 1000, addOnAmount: 500, results });
  const [figures] = listPlayerFigures(readSummaryPages(buildSummaryPages([tournament])));
  expect(figures.amountsByCurrency).toEqual({ GBP: 3500 });
});

test('opens a page stored by version 1.0.0', () => {
  const page = {
    players: [{ playerId: 'maya', displayName: 'Maya' }],
    tournaments: [{ buyInAmount: 2000, currency: 'GBP', playerIndexes: [0], buyInCounts: [2] }],
  };
  expect(listPlayerFigures(readSummaryPages([page]))).toMatchObject([
    { addOnCount: 0, amountsByCurrency: { GBP: 4000 } },
  ]);
});

describe.each([
  { tournamentCount: 500, entrantCount: 200, playerCount: 2000 },
  { tournamentCount: 10_000, entrantCount: 2, playerCount: 2000 },
  { tournamentCount: 10_000, entrantCount: 2, playerCount: 20_000 },
  { tournamentCount: 100, entrantCount: 200, playerCount: 20_000 },
])('$tournamentCount tournaments of $entrantCount among $playerCount players', (size) => {
  const pages = buildSummaryPages(buildHistory(size));

  test('fit in documents of 1 MiB', () => {
    expect(Math.max(...pages.map(calculateByteCount))).toBeLessThan(MAX_DOCUMENT_BYTE_COUNT);
  });

  test('are all included', () => {
    expect(readSummaryPages(pages)).toHaveLength(size.tournamentCount);
  });
});

test('leaves out the oldest tournaments of a history that exceeds the page limit', () => {
  const history = buildHistory({ tournamentCount: 300, entrantCount: 200, playerCount: 60_000 });
  const pages = buildSummaryPages(history);
  expect([pages.length, pages[0].tournaments[0].startsAt]).toEqual([MAX_SUMMARY_PAGE_COUNT, 299]);
});
