import Papa from 'papaparse';
import { convertToMajorUnits } from '../common/index.js';
import {
  calculateBuyInFigures,
  listLeagueFigures,
  listPlayerFigures,
  listRecordedCurrencies,
  listTournamentFigures,
} from '../overview/index.js';
import { convertMillisToZonedTime } from '../planning/index.js';
import { sumAdjustments } from '../points/index.js';
import { sortChronologically } from '../standings/index.js';
import { buildResult, countEntrants } from '../tournament/index.js';
import { formatAdjustmentReasons } from './sheets/index.js';

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
// Text that already starts with apostrophes gets one more, so that an import removes exactly one.
const FORMULA_PATTERN = /^('*[=+\-@]|[\t\r])/;

/** `columns` holds, by heading, a function from a row to its cell. */
function buildCsv(rows, columns) {
  const data = rows.map((row) => Object.values(columns).map((getCell) => getCell(row)));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([Object.keys(columns), ...data], { escapeFormulae: FORMULA_PATTERN })
  );
}

function formatPosition({ finishPosition, tournament }) {
  const isTie =
    tournament.results.filter((other) => other.finishPosition === finishPosition).length > 1;
  return isTie ? `T${finishPosition}` : finishPosition;
}

function convertAmount(tournament, field) {
  const amount = tournament[field] ?? null;
  return amount === null ? null : convertToMajorUnits(amount, tournament.currency);
}

export function buildImportTemplateCsv() {
  const rows = [
    ['Date', 'Title', 'League', 'Player', 'Position', 'Points', 'Buy-ins'],
    ['2026-03-20', 'Friday Deepstack', 'Spring League', 'Sam', 1, '', 1],
    ['2026-03-20', 'Friday Deepstack', 'Spring League', 'Alex', 2, '', 2],
  ];
  return BYTE_ORDER_MARK + Papa.unparse(rows);
}

/** One row a result. The id columns keep namesakes and same-day tournaments apart on import. */
export function buildResultsCsv(tournaments, { leagues, timeZone }) {
  const rows = sortChronologically(tournaments).flatMap((tournament) => {
    const { date } = convertMillisToZonedTime(tournament.startsAt, timeZone);
    const league = leagues.find(({ id }) => id === tournament.leagueId);
    return tournament.results.map((result) => ({
      ...buildResult(result),
      tournament,
      date,
      league,
    }));
  });
  return buildCsv(rows, {
    Date: (row) => row.date,
    Title: (row) => row.tournament.title,
    League: (row) => row.league?.name,
    Player: (row) => row.displayName,
    Position: formatPosition,
    Points: (row) => row.points,
    'Buy-ins': (row) => row.buyIns,
    Rebuys: (row) => row.buyIns - 1,
    'Add-ons': (row) => row.addOnCount,
    Knockouts: (row) => row.knockoutCount,
    Adjustment: (row) => (row.adjustments.length > 0 ? sumAdjustments(row.adjustments) : null),
    'Adjustment reason': (row) => formatAdjustmentReasons(row.adjustments),
    Entrants: ({ tournament }) => countEntrants(tournament.results, tournament),
    'Buy-in amount': (row) => convertAmount(row.tournament, 'buyInAmount'),
    'Rebuy amount': (row) => convertAmount(row.tournament, 'rebuyAmount'),
    'Add-on amount': (row) => convertAmount(row.tournament, 'addOnAmount'),
    Currency: (row) => row.tournament.currency,
    'Ranked by': (row) =>
      row.league && (row.league.rankingMethod === 'average' ? 'Average' : 'Total'),
    'Results counted': (row) => row.league?.countedResultCount,
    'Minimum tournaments': (row) => row.league?.minTournamentCount,
    Qualifiers: (row) => row.league?.qualifierCount,
    'Player ID': (row) => row.playerId,
    'Tournament ID': (row) => row.tournament.id,
    'League ID': (row) => row.league?.id,
  });
}

export function buildStandingsCsv(rows) {
  return buildCsv(rows, {
    Rank: (row) => row.rank,
    Player: (row) => row.displayName,
    Points: (row) => row.points,
    Played: (row) => row.tournamentCount,
    Wins: (row) => row.winCount,
    'Best finish': (row) => row.bestFinish,
    'Results dropped': (row) => row.droppedCount,
  });
}

/** `grouping` is `tournament`, `league` or `player`. Each currency has a column of its own. */
export function buildFiguresCsv(tournaments, { grouping, leagues, club }) {
  const countTournaments = (row) => row.tournamentCount;
  const layouts = {
    tournament: {
      listRows: () => listTournamentFigures(sortChronologically(tournaments)),
      columns: {
        Date: (row) => convertMillisToZonedTime(row.startsAt, club.timeZone).date,
        Tournament: (row) => row.title,
        League: (row) => leagues.find(({ id }) => id === row.leagueId)?.name,
        Entrants: (row) => row.entrantCount,
      },
    },
    league: {
      listRows: () => listLeagueFigures(tournaments, leagues),
      columns: {
        League: (row) => row.name,
        Tournaments: countTournaments,
        Entrants: (row) => row.entrantCount,
      },
    },
    player: {
      listRows: () => listPlayerFigures(tournaments),
      columns: { Player: (row) => row.displayName, Tournaments: countTournaments },
    },
  };
  const amountColumns = listRecordedCurrencies(
    calculateBuyInFigures(tournaments),
    club.currency,
  ).map((currency) => [
    `Recorded (${currency})`,
    (row) => convertToMajorUnits(row.amountsByCurrency[currency] ?? 0, currency),
  ]);
  const { listRows, columns } = layouts[grouping];
  return buildCsv(listRows(), {
    ...columns,
    Rebuys: (row) => row.rebuyCount,
    'Buy-ins': (row) => row.buyInCount,
    'Add-ons': (row) => row.addOnCount,
    ...Object.fromEntries(amountColumns),
  });
}
