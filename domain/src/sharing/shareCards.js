import {
  countPointsDecimals,
  formatCount,
  formatDate,
  formatPoints,
  formatSharedDateTime,
  joinDisplayNames,
  normalizeSearchText,
} from '../common/index.js';
import { listRanksAfter } from '../season/index.js';
import {
  describeLeagueSeason,
  describePlayerRecord,
  formatKnockoutCount,
  listChampions,
} from '../standings/index.js';
import { listWinners } from '../tournament/ranking.js';
import { countEntrants } from '../tournament/results.js';
import {
  findBiggestClimb,
  findLeader,
  findMostKnockouts,
  findMostWins,
  findStreak,
  isFirstWin,
} from './highlights.js';

// A card is the text of a picture that leaves the club, so it holds no amount and no venue:
// `{ overline, title, hero { label, name, detail }, rows[] { rank, name, figure },
// highlights[] { label, name, figure }, footer }`.

const MAX_ROW_COUNT = 4;
const MAX_HIGHLIGHT_COUNT = 4;
const MAX_NAMED_PLAYER_COUNT = 2;

const joinParts = (parts) => parts.filter(Boolean).join(' · ');

function formatNames(players) {
  if (players.length <= MAX_NAMED_PLAYER_COUNT) return joinDisplayNames(players);
  return `${players[0].displayName} and ${players.length - 1} others`;
}

/** `entries` are sorted `{ playerId, displayName, rank, points }`. */
function buildRows(entries, heroes) {
  const namedHeroes = heroes.length <= MAX_NAMED_PLAYER_COUNT ? heroes : heroes.slice(0, 1);
  const listedEntries = entries
    .filter(({ playerId }) => !namedHeroes.some((hero) => hero.playerId === playerId))
    .slice(0, MAX_ROW_COUNT);
  const decimalCount = countPointsDecimals(listedEntries);
  return listedEntries.map(({ rank, displayName, points }) => ({
    rank,
    name: displayName,
    figure: formatPoints(points, { decimalCount }),
  }));
}

function selectHighlights(highlights) {
  return highlights
    .filter((highlight) => highlight && highlight.players.length <= MAX_NAMED_PLAYER_COUNT)
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .map(({ label, players, figure }) => ({ label, name: formatNames(players), figure }));
}

function describeNextTournament(tournament, nowMs) {
  return tournament ? `Next: ${formatSharedDateTime(tournament.startsAt, nowMs)}` : null;
}

function describeWin(tournament, winners, { standings, league }) {
  const [{ playerId, points, knockoutCount }] = winners;
  const isSingle = winners.length === 1;
  const isFirst = isSingle && standings && isFirstWin(standings, tournament.id, playerId);
  return joinParts([
    isFirst && (league ? 'First win this season' : 'First win'),
    `${formatPoints(points)} pts`,
    isSingle && knockoutCount > 0 && formatKnockoutCount(knockoutCount),
  ]);
}

/** `standings` is the table of `league`, or the all-time one. Both are optional, as is `nextTournament`. */
export function buildResultsCard({
  tournament,
  clubName,
  standings,
  league,
  nextTournament,
  nowMs,
}) {
  const { id, title, startsAt, results } = tournament;
  // An imported tournament may list no winner.
  const winners = listWinners(results);
  const ranks = listRanksAfter(standings, id);
  return {
    overline: joinParts([clubName, formatDate(startsAt)]),
    title,
    hero:
      winners.length === 0
        ? null
        : {
            label: `${winners.length > 1 ? 'Joint winners' : 'Winner'} of ${countEntrants(results, tournament)}`,
            name: formatNames(winners),
            detail: describeWin(tournament, winners, { standings, league }),
          },
    rows: buildRows(
      results.map((result) => ({ ...result, rank: result.finishPosition })),
      winners,
    ),
    highlights: selectHighlights([
      findLeader(ranks, league),
      findBiggestClimb(ranks),
      standings && findStreak(standings, id),
      findMostKnockouts(results),
    ]),
    footer: describeNextTournament(nextTournament, nowMs),
  };
}

/** `standings` has at least one row. When `isEnded`, the card is that of the league's champions. */
export function buildStandingsCard({
  standings,
  clubName,
  league,
  isEnded,
  nextTournament,
  nowMs,
}) {
  const { rows, tournamentCount, lastTournamentId } = standings;
  const champions = isEnded ? listChampions(rows) : [];
  const isFinal = champions.length > 0;
  const heroes = isFinal ? champions : rows.filter(({ rank }) => rank === 1);
  const isSingle = heroes.length === 1;
  const role = isFinal ? 'Champion' : 'Leader';
  const roundsLabel = formatCount(tournamentCount, 'night');
  return {
    overline: joinParts([clubName, isFinal ? 'Final standings' : `After ${roundsLabel}`]),
    title: league?.name ?? 'All-time standings',
    hero: {
      label: isSingle ? role : `Joint ${role.toLowerCase()}s`,
      name: formatNames(heroes),
      detail: joinParts([
        `${formatPoints(heroes[0].points)} pts`,
        isSingle && describePlayerRecord({ ...heroes[0], droppedCount: 0 }),
      ]),
    },
    rows: buildRows(rows, heroes),
    highlights: selectHighlights([
      !isFinal && findBiggestClimb(rows),
      findStreak(standings, lastTournamentId),
      findMostWins(rows),
      findMostKnockouts(rows),
    ]),
    footer: isFinal ? describeLeagueSeason(league) : describeNextTournament(nextTournament, nowMs),
  };
}

/** Returns everything on `card` as one text, for screen readers. */
export function describeCard({ overline, title, hero, rows, highlights, footer }) {
  return [
    overline,
    title,
    hero && `${hero.label}: ${hero.name}, ${hero.detail}`,
    ...rows.map(({ rank, name, figure }) => `${rank}: ${name}, ${figure}`),
    ...highlights.map(({ label, name, figure }) => `${label}: ${joinParts([name, figure])}`),
    footer,
  ]
    .filter(Boolean)
    .join('. ');
}

/** Returns a file name without an extension, such as "feltnight-winter-league". */
export function buildCardFileName({ title }) {
  return ['feltnight', ...(normalizeSearchText(title).match(/[a-z0-9]+/g) ?? [])].join('-');
}
