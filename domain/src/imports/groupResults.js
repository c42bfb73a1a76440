import { formatOrdinal, LIMITS } from '../common/index.js';

function findConflict({ entries, buyInAmount, date }, entry) {
  const { displayName, finishPosition } = entry;
  const samePlayer = entries.find(({ playerId }) => playerId === entry.playerId);
  if (samePlayer) {
    return `${displayName} is listed twice on ${date}, here and in row ${samePlayer.rowNumber}. If there were two tournaments that day, give each a title.`;
  }
  const samePosition = entries.find((other) => other.finishPosition === finishPosition);
  if (samePosition && !(samePosition.isTie && entry.isTie)) {
    return `${displayName} and ${samePosition.displayName} (row ${samePosition.rowNumber}) both finish ${formatOrdinal(finishPosition)} on ${date}. For a tie, write T${finishPosition} for both.`;
  }
  if (
    entry.tournament.buyInAmount !== null &&
    buyInAmount !== null &&
    entry.tournament.buyInAmount !== buyInAmount
  ) {
    return `The buy-in amount differs from the other rows of ${date}. If this column counts buy-ins, name it "Buy-ins".`;
  }
  if (entries.length === LIMITS.maxPlayerCount) {
    return `The tournament on ${date} has more than ${LIMITS.maxPlayerCount} players.`;
  }
  return null;
}

function buildResults(entries, displayNames) {
  return entries
    .map(({ playerId, finishPosition, points, buyIns }) => ({
      playerId,
      displayName: displayNames.get(playerId),
      finishPosition,
      points,
      buyIns,
    }))
    .sort((first, second) => first.finishPosition - second.finishPosition);
}

/**
 * Groups parsed rows by `tournament.importKey` into tournaments, oldest first. A player keeps
 * their first spelling.
 */
export function groupResults(entries) {
  const tournamentsByKey = new Map();
  const displayNames = new Map();
  const errors = [];
  for (const entry of entries) {
    const { importKey } = entry.tournament;
    if (!tournamentsByKey.has(importKey)) {
      tournamentsByKey.set(importKey, { ...entry.tournament, entries: [] });
    }
    if (!displayNames.has(entry.playerId)) displayNames.set(entry.playerId, entry.displayName);
    const tournament = tournamentsByKey.get(importKey);
    const message = findConflict(tournament, entry);
    if (message) {
      errors.push({ rowNumber: entry.rowNumber, message });
    } else {
      tournament.entries.push(entry);
      tournament.buyInAmount ??= entry.tournament.buyInAmount;
    }
  }
  const tournaments = [...tournamentsByKey.values()]
    .map(({ entries: ownEntries, ...fields }) => ({
      ...fields,
      rowNumber: ownEntries[0].rowNumber,
      results: buildResults(ownEntries, displayNames),
    }))
    .sort((first, second) => first.date.localeCompare(second.date));
  return { tournaments, errors };
}
