import { formatAmount, sortByDisplayName } from '../common/index.js';
import { addCalendarDays, convertZonedTimeToMillis } from '../planning/index.js';
import { summarizeEntries } from '../tournament/entries.js';

/** The `leagueId` filter that selects tournaments outside any league. */
export const NO_LEAGUE_FILTER = 'none';

function createFigures() {
  return {
    tournamentCount: 0,
    entrantCount: 0,
    buyInCount: 0,
    rebuyCount: 0,
    addOnCount: 0,
    amountsByCurrency: {},
  };
}

function addResults(figures, tournament, results) {
  const { currency } = tournament;
  const summary = summarizeEntries(tournament, results);
  figures.tournamentCount += 1;
  figures.entrantCount += summary.entrantCount;
  figures.buyInCount += summary.buyInCount;
  figures.rebuyCount += summary.rebuyCount;
  figures.addOnCount += summary.addOnCount;
  if (summary.totalAmount > 0) {
    const earlierAmount = figures.amountsByCurrency[currency] ?? 0;
    figures.amountsByCurrency[currency] = earlierAmount + summary.totalAmount;
  }
}

/**
 * Returns the figures of finished `tournaments`: `{ tournamentCount, entrantCount, buyInCount,
 * rebuyCount, addOnCount, amountsByCurrency }`. Buy-ins include rebuys. Amounts are minor units,
 * include add-ons, and a points-only tournament adds none.
 */
export function calculateBuyInFigures(tournaments) {
  const figures = createFigures();
  tournaments.forEach((tournament) => addResults(figures, tournament, tournament.results));
  return figures;
}

/** Each filter is optional. Both dates are inclusive YYYY-MM-DD dates in `timeZone`. */
export function filterOverviewTournaments(tournaments, { leagueId, fromDate, toDate, timeZone }) {
  const fromMs = fromDate ? convertZonedTimeToMillis({ date: fromDate }, timeZone) : -Infinity;
  const beforeMs = toDate
    ? convertZonedTimeToMillis({ date: addCalendarDays(toDate, 1) }, timeZone)
    : Infinity;
  return tournaments.filter(
    (tournament) =>
      (!leagueId || (tournament.leagueId ?? NO_LEAGUE_FILTER) === leagueId) &&
      tournament.startsAt >= fromMs &&
      tournament.startsAt < beforeMs,
  );
}

/** Returns each tournament's fields, without `results`, and its figures. */
export function listTournamentFigures(tournaments) {
  return tournaments.map((tournament) => {
    const { id, title, startsAt, leagueId, buyInAmount, currency } = tournament;
    const fields = { id, title, startsAt, leagueId, buyInAmount, currency };
    return { ...fields, ...calculateBuyInFigures([tournament]) };
  });
}

/** Returns `{ leagueId, name }` and the figures of each league with a result, then "No league". */
export function listLeagueFigures(tournaments, leagues) {
  const leagueIds = new Set(leagues.map(({ id }) => id));
  const getLeagueId = ({ leagueId }) => (leagueIds.has(leagueId) ? leagueId : null);
  return [...leagues, { id: null, name: 'No league' }]
    .map(({ id, name }) => ({
      leagueId: id,
      name,
      ...calculateBuyInFigures(tournaments.filter((tournament) => getLeagueId(tournament) === id)),
    }))
    .filter(({ tournamentCount }) => tournamentCount > 0);
}

/** Returns `{ playerId, displayName }` and the figures of each player, most buy-ins first. */
export function listPlayerFigures(tournaments) {
  const figuresByPlayerId = new Map();
  for (const tournament of tournaments) {
    for (const result of tournament.results) {
      const { playerId, displayName } = result;
      if (!figuresByPlayerId.has(playerId)) {
        figuresByPlayerId.set(playerId, { playerId, displayName, ...createFigures() });
      }
      addResults(figuresByPlayerId.get(playerId), tournament, [result]);
    }
  }
  return sortByDisplayName([...figuresByPlayerId.values()]).sort(
    (first, second) => second.buyInCount - first.buyInCount,
  );
}

/** Returns the currencies in which `figures` has an amount, the club's own first. */
export function listRecordedCurrencies({ amountsByCurrency }, clubCurrency) {
  return Object.keys(amountsByCurrency)
    .sort()
    .sort((first, second) => Number(second === clubCurrency) - Number(first === clubCurrency));
}

/** Returns the formatted amount in `currency`, or null when `figures` has none. */
export function formatRecordedAmount({ amountsByCurrency }, currency, options) {
  return currency in amountsByCurrency
    ? formatAmount(amountsByCurrency[currency], currency, options)
    : null;
}
