import {
  formatAmount,
  formatCount,
  formatDate,
  formatOrdinal,
  formatPoints,
} from '../common/index.js';
import { summarizeEntries } from '../tournament/entries.js';
import { countEntrants } from '../tournament/results.js';

const MEDALS = { 1: '🥇', 2: '🥈', 3: '🥉' };

/** Returns the first three of the sorted `entries`, less any whose `rank` earns no medal. */
export function selectPodiumEntries(entries) {
  return entries.slice(0, 3).filter(({ rank }) => rank in MEDALS);
}

/** Returns a finished tournament's figures. `recordedLabel` is null for a points-only tournament. */
export function calculateResultFigures(tournament) {
  const { totalAmount, ...summary } = summarizeEntries(tournament, tournament.results);
  const { entrantCount, buyInCount, rebuyCount, addOnCount } = summary;
  const recordedLabel = totalAmount ? formatAmount(totalAmount, tournament.currency) : null;
  return { entrantCount, buyInCount, rebuyCount, addOnCount, recordedLabel };
}

/** Returns the results as plain text for a group chat. It holds no buy-in figures. */
export function buildResultsShareText(tournament, clubName) {
  const { title, startsAt, results } = tournament;
  const playerCount = countEntrants(results, tournament);
  const details = [clubName, formatDate(startsAt), formatCount(playerCount, 'player')];
  const lines = results.map(({ finishPosition, displayName, points }) => {
    const line = `${formatOrdinal(finishPosition)} ${displayName} – ${formatPoints(points)} pts`;
    return MEDALS[finishPosition] ? `${line} ${MEDALS[finishPosition]}` : line;
  });
  return [title, details.filter(Boolean).join(' · '), '', ...lines].join('\n');
}
