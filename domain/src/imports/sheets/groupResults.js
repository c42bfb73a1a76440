import { groupBy, LIMITS, RefusalError } from '../../common/index.js';
import { formatCalendarDate } from '../../planning/index.js';
import { roundPoints, sumAdjustments } from '../../points/index.js';
import { createPurchaseCounter } from './countPurchases.js';
import { createCellError, foldName } from './parseCells.js';
import { buildOptions } from './questionnaire.js';
import { rankEntries, splitTournaments } from './rankEntries.js';

// Bounds the work on a tournament that is too large whatever the answers. A rebuy can have a row.
const MAX_ENTRY_COUNT = 3 * LIMITS.maxPlayerCount;

/** Maps `items`, and returns `{ values, errors }` with each cell error's row and message. */
export function collectErrors(items, convertItem) {
  const values = [];
  const errors = [];
  for (const item of items) {
    try {
      values.push(convertItem(item));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const rowNumber = error.context.rowNumber ?? item.rowNumber;
      errors.push({ rowNumber, message: error.userMessage });
    }
  }
  return { values, errors };
}

function buildImportKey({ date, title, leagueName, sourceId }) {
  return [date, foldName(title), foldName(leagueName), sourceId].join('|');
}

function assertPlayerCount(entries, maxCount = LIMITS.maxPlayerCount) {
  if (entries.length !== 1 && entries.length <= maxCount) return;
  const [{ rowNumber, tournament }] = entries;
  const fault =
    entries.length === 1
      ? `has one player, and needs at least ${LIMITS.minPlayerCount}. Check this row's date, title and league`
      : `has more than ${LIMITS.maxPlayerCount} players`;
  throw createCellError(
    `The tournament on ${formatCalendarDate(tournament.date)} ${fault}.`,
    rowNumber,
  );
}

// A result's points include its adjustments.
function resolvePoints({ points, adjustments, rowNumber, displayName }, { askQuestion, isExport }) {
  if (points === null || adjustments.length === 0 || isExport) return points;
  const adjustment = sumAdjustments(adjustments);
  const total = roundPoints(points + adjustment);
  const answer = askQuestion({
    id: 'adjustedPoints',
    rowNumber,
    title: 'Do the points include the adjustment?',
    description: `${displayName} has ${points} points and an adjustment of ${adjustment} in row ${rowNumber}.`,
    options: buildOptions({ included: `Yes, ${points} in all`, extra: `No, ${total} in all` }),
  });
  return answer === 'extra' ? total : points;
}

function buildTournament(ownEntries, { countPurchases, displayNames, ...options }) {
  const { entries, ...amounts } = countPurchases(ownEntries);
  const rankedEntries = rankEntries(entries, options);
  assertPlayerCount(rankedEntries);
  return {
    ...entries[0].tournament,
    ...amounts,
    entrantCount: Math.max(
      rankedEntries.length,
      ...rankedEntries.flatMap((entry) => [entry.finishPosition, entry.entrantCount]),
    ),
    results: rankedEntries.map((entry) => ({
      playerId: entry.playerId,
      displayName: displayNames.get(entry.playerId),
      finishPosition: entry.finishPosition,
      points: resolvePoints(entry, options),
      buyIns: entry.buyIns,
      addOnCount: entry.addOnCount,
      knockoutCount: entry.knockoutCount,
      adjustments: entry.adjustments,
    })),
  };
}

function addImportKeys(tournaments) {
  const countsByKey = new Map();
  return tournaments.map((tournament) => {
    const key = buildImportKey(tournament);
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return { ...tournament, importKey: count === 1 ? key : `${key}|${count}` };
  });
}

/**
 * Groups parsed entries into `{ tournaments, errors }`, oldest first. A player keeps their first
 * spelling. `isExport` is true for Feltnight's own file, which leaves nothing to ask.
 */
export function groupResults(entries, { askQuestion, isExport }) {
  const options = {
    askQuestion,
    isExport,
    countPurchases: createPurchaseCounter(entries, askQuestion),
    displayNames: new Map(entries.toReversed().map((entry) => [entry.playerId, entry.displayName])),
  };
  const groups = groupBy(entries, ({ scope, tournament }) => scope + buildImportKey(tournament));
  const { values, errors } = collectErrors(groups.values(), (group) => {
    assertPlayerCount(group, MAX_ENTRY_COUNT);
    return splitTournaments(group, askQuestion).map((part) => buildTournament(part, options));
  });
  const tournaments = addImportKeys(values.flat().filter(({ results }) => results.length > 0));
  tournaments.sort((first, second) => first.date.localeCompare(second.date));
  return { tournaments, errors };
}
