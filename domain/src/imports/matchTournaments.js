import { groupBy } from '../common/index.js';
import { convertMillisToZonedTime } from '../planning/index.js';
import { sumAdjustments } from '../points/index.js';
import { getResultsVersion } from '../tournament/index.js';
import { foldName } from './sheets/index.js';

// What the organiser reads for each field of a result, and how to compare it.
const COMPARED_FIELDS = {
  finishPosition: ['positions', ({ finishPosition }) => finishPosition],
  points: ['points', ({ points }) => points],
  buyIns: ['buy-ins', ({ buyIns }) => buyIns],
  addOnCount: ['add-ons', ({ addOnCount = 0 }) => addOnCount],
  knockoutCount: ['knockouts', ({ knockoutCount = 0 }) => knockoutCount.toFixed(2)],
  adjustments: ['adjustments', ({ adjustments }) => sumAdjustments(adjustments)],
};

/** Returns text that changes with anything that replacing the stored `tournament` overwrites. */
export function getStoredVersion(tournament) {
  return tournament.state === 'finished' ? String(getResultsVersion(tournament)) : tournament.state;
}

function measureSimilarity(tournament, stored) {
  const storedPositions = new Map(
    (stored.results ?? []).map(({ playerId, finishPosition }) => [playerId, finishPosition]),
  );
  const shared = tournament.results.filter(({ playerId }) => storedPositions.has(playerId));
  const unmoved = shared.filter(
    ({ playerId, finishPosition }) => storedPositions.get(playerId) === finishPosition,
  );
  const isSameTitle = foldName(tournament.title) === foldName(stored.title);
  return (shared.length + unmoved.length) / tournament.results.length + Number(isSameTitle);
}

/**
 * Returns, by import key, the stored tournament that each of the file's `tournaments` may be: the
 * one with its id or key, or else the most similar one on its date.
 */
export function matchStoredTournaments(tournaments, storedTournaments, timeZone) {
  const storedByKey = new Map(
    storedTournaments.flatMap((stored) => [
      [stored.id, stored],
      [stored.importKey, stored],
    ]),
  );
  const storedByDate = groupBy(
    storedTournaments,
    ({ startsAt }) => convertMillisToZonedTime(startsAt, timeZone).date,
  );
  const pairs = tournaments.flatMap((tournament) => {
    const { sourceId, importKey, date } = tournament;
    const keyed = storedByKey.get(sourceId) ?? storedByKey.get(importKey);
    // Without an id, a key is only a date, a title and a league, which two tournaments can share.
    if (keyed && sourceId) return { importKey, stored: keyed, similarity: Number.MAX_VALUE };
    return [...new Set([keyed, ...(storedByDate.get(date) ?? [])])]
      .filter(Boolean)
      .map((stored) => ({
        importKey,
        stored,
        similarity: measureSimilarity(tournament, stored) + Number(stored === keyed),
      }));
  });
  pairs.sort((first, second) => second.similarity - first.similarity);

  const matches = new Map();
  const matchedIds = new Set();
  for (const { importKey, stored } of pairs) {
    if (matches.has(importKey) || matchedIds.has(stored.id)) continue;
    matches.set(importKey, stored);
    matchedIds.add(stored.id);
  }
  return matches;
}

/** Returns the names of what the file gives for `tournament` and the finished `stored` has not. */
export function listDifferences(tournament, stored) {
  const { results, givenFields, title, leagueId } = tournament;
  const storedResults = new Map(stored.results.map((result) => [result.playerId, result]));
  const shared = results.filter(({ playerId }) => storedResults.has(playerId));
  const resultDifferences = ['finishPosition', 'points', ...givenFields]
    .map((field) => COMPARED_FIELDS[field])
    .filter(([, getValue]) =>
      shared.some(
        (result) =>
          getValue(result) !== null &&
          getValue(result) !== getValue(storedResults.get(result.playerId)),
      ),
    )
    .map(([name]) => name);
  const storedAmounts = {
    buyInAmount: stored.buyInAmount,
    rebuyAmount: stored.rebuyAmount ?? stored.buyInAmount,
    addOnAmount: stored.addOnAmount ?? 0,
  };
  const hasOtherAmount = Object.entries(storedAmounts).some(
    ([field, amount]) => (tournament[field] ?? amount) !== amount,
  );
  return [
    (shared.length < results.length || shared.length < storedResults.size) && 'players',
    ...resultDifferences,
    hasOtherAmount && 'amounts',
    leagueId && leagueId !== stored.leagueId && 'league',
    title && stored.importId && title !== stored.title && 'title',
  ].filter(Boolean);
}
