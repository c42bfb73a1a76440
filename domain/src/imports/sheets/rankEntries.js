import { formatOrdinal, groupBy, LIMITS, sumBy } from '../../common/index.js';
import { formatCalendarDate } from '../../planning/index.js';
import { buildOptions } from './questionnaire.js';

const countEntries = (entries, predicate) => entries.filter(predicate).length;

function describeDate([{ tournament }]) {
  return formatCalendarDate(tournament.date);
}

function sortByPosition(entries) {
  return entries.toSorted((first, second) => first.finishPosition - second.finishPosition);
}

/** Gives each entry the position 1, 2, 2, 4 that follows from `getValue`, lowest first. */
function rankBy(entries, getValue) {
  return entries.map((entry) => ({
    ...entry,
    finishPosition: 1 + countEntries(entries, (other) => getValue(other) < getValue(entry)),
  }));
}

/** Returns the tournaments among `entries` of one date, whose positions can start again. */
export function splitTournaments(entries, askQuestion) {
  const parts = [[]];
  for (const entry of entries) {
    const { finishPosition } = entry;
    const part = parts.at(-1);
    const isTie = part.at(-1)?.finishPosition === finishPosition;
    if (!isTie && part.some((other) => other.finishPosition === finishPosition)) parts.push([]);
    parts.at(-1).push(entry);
  }
  const hasPosition = (part, position) => part.some((entry) => entry.finishPosition === position);
  if (parts.length === 1 || !parts.every((part) => hasPosition(part, 1) && hasPosition(part, 2))) {
    return [entries];
  }
  const { rowNumber } = parts[1][0];
  const answer = askQuestion({
    id: 'restartedPositions',
    rowNumber,
    title: `Was there a second tournament on ${describeDate(entries)}?`,
    description: `The positions start again in row ${rowNumber}.`,
    options: buildOptions({ split: 'Yes, another tournament', tie: 'No, those are ties' }),
  });
  return answer === 'tie' ? [entries] : parts;
}

function assignPositions(entries, askQuestion) {
  if (entries[0].listOrder !== null) {
    const answer = askQuestion({
      id: 'listOrder',
      rowNumber: entries[0].rowNumber,
      title: 'Who won?',
      options: buildOptions({
        first: `${entries[0].displayName}, at the top`,
        last: `${entries.at(-1).displayName}, at the bottom`,
      }),
    });
    return rankBy(entries, ({ listOrder }) => (answer === 'last' ? -listOrder : listOrder));
  }
  const ranked = entries.filter(({ finishPosition }) => finishPosition);
  if (ranked.length === 0) {
    const scored = entries.filter(({ points }) => points);
    return rankBy(scored, ({ points }) => -points);
  }
  const unranked = entries.filter(({ finishPosition }) => !finishPosition);
  if (unranked.length === 0) return ranked;
  const { displayName, rowNumber } = unranked[0];
  const answer = askQuestion({
    id: 'unrankedPlayer',
    rowNumber,
    title: `Did ${displayName} play on ${describeDate(entries)}?`,
    description: `Row ${rowNumber} has figures but no position. Your answer applies to every such row.`,
    options: buildOptions({
      last: 'Yes, behind those with a position',
      absent: 'No, leave it out',
    }),
  });
  if (answer === 'absent') return ranked;
  const finishPosition = Math.max(ranked.length, sortByPosition(ranked).at(-1).finishPosition) + 1;
  return [...ranked, ...unranked.map((entry) => ({ ...entry, finishPosition }))];
}

// A player's best position counts, and the positions below their other rows close up.
function mergeRepeatedPlayers(entries, askQuestion) {
  const groups = [...groupBy(sortByPosition(entries), ({ playerId }) => playerId).values()];
  const repeats = groups.flatMap((group) => group.slice(1));
  if (repeats.length === 0) return entries;
  const { displayName, rowNumber } = repeats[0];
  const answer = askQuestion({
    id: 'repeatedPlayer',
    rowNumber,
    title: `${displayName} is listed twice on ${describeDate(entries)}. Is that a rebuy?`,
    description:
      'Either way the best position counts, and the others close up. Your answer applies to every repeated name.',
    options: buildOptions({ rebuy: 'A rebuy', mistake: 'A mistake' }),
  });
  const bestEntries = groups.map(([best]) => best);
  const vacatedPositions = new Set(repeats.map(({ finishPosition }) => finishPosition));
  bestEntries.forEach(({ finishPosition }) => vacatedPositions.delete(finishPosition));
  return groups.map((group) => {
    const [best] = group;
    const shift = countEntries([...vacatedPositions], (position) => position < best.finishPosition);
    const counted = answer === 'rebuy' ? group : [best];
    // The rows can each hold the player's total of buy-ins, so those are not added up.
    const buyIns = Math.max(counted.length, ...counted.map((entry) => entry.buyIns));
    return {
      ...best,
      finishPosition: best.finishPosition - shift,
      buyIns: Math.min(buyIns, LIMITS.maxBuyInCount),
      addOnCount: Math.max(...counted.map(({ addOnCount }) => addOnCount)),
      knockoutCount: sumBy(counted, ({ knockoutCount }) => knockoutCount),
    };
  });
}

// One position above the entry count and one unused position are a typing mistake, as in 1, 2, 33, 4.
function closeGaps(entries) {
  const last = entries.at(-1);
  const unusedIndex = entries.findIndex((entry, index) => entry.finishPosition > index + 1);
  const isTypo = last.finishPosition > entries.length + 1;
  return rankBy(entries, (entry) =>
    isTypo && entry === last && entries.at(-2).finishPosition <= entries.length
      ? unusedIndex + 1
      : entry.finishPosition,
  );
}

function resolveGaps(sortedEntries, { askQuestion, isEntrantCountKnown }) {
  const consecutiveEntries = rankBy(sortedEntries, ({ finishPosition }) => finishPosition);
  // After a tie, the next position is 4 whether the file says 2, 2, 4 or 2, 2, 3.
  const givenEntries = sortedEntries.map((entry, index) => ({
    ...entry,
    finishPosition: Math.max(entry.finishPosition, consecutiveEntries[index].finishPosition),
  }));
  const index = givenEntries.findLastIndex(
    (entry, entryIndex) => entry.finishPosition > consecutiveEntries[entryIndex].finishPosition,
  );
  if (index === -1 || isEntrantCountKnown) return givenEntries;
  const { displayName, finishPosition, rowNumber } = givenEntries[index];
  const corrected = closeGaps(sortedEntries);
  const answer = askQuestion({
    id: `positionGap:${finishPosition > 2 * sortedEntries.length ? 'large' : 'small'}`,
    rowNumber,
    title: `Was ${displayName} really ${formatOrdinal(finishPosition)} on ${describeDate(sortedEntries)}?`,
    description: `The file lists ${sortedEntries.length} players for that date. Your answer applies to every gap like this one.`,
    options: buildOptions({
      mistake: `A mistake: ${displayName} was ${formatOrdinal(corrected[index].finishPosition)}`,
      partial: `Yes, these are only some of ${finishPosition} entrants`,
    }),
  });
  return answer === 'partial' ? givenEntries : corrected;
}

/** Returns the entries of one tournament with one final position for each player, winner first. */
export function rankEntries(entries, { askQuestion, isExport }) {
  const ranked = sortByPosition(
    mergeRepeatedPlayers(assignPositions(entries, askQuestion), askQuestion),
  );
  if (ranked.length < LIMITS.minPlayerCount) return ranked;
  const lastPosition = ranked.at(-1).finishPosition;
  const isEntrantCountKnown =
    isExport || entries.some(({ entrantCount }) => entrantCount >= lastPosition);
  return sortByPosition(resolveGaps(ranked, { askQuestion, isEntrantCountKnown }));
}
