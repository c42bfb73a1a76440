import { normalizeSearchText } from '../common/index.js';

// Synonyms are in order of preference, in lower case and without spaces or punctuation.
const SYNONYMS = {
  date: [
    'date',
    'tournamentdate',
    'gamedate',
    'eventdate',
    'dateplayed',
    'playedon',
    'datum',
    'fecha',
    'when',
  ],
  player: [
    'player',
    'playername',
    'name',
    'fullname',
    'member',
    'players',
    'nickname',
    'spieler',
    'joueur',
    'jugador',
    'who',
  ],
  position: [
    'position',
    'finishposition',
    'finishingposition',
    'finish',
    'place',
    'placing',
    'pos',
    'finished',
    'rank',
    'result',
    'platz',
  ],
  title: [
    'title',
    'tournament',
    'tournamentname',
    'tournamenttitle',
    'event',
    'eventname',
    'game',
    'night',
    'round',
  ],
  league: ['league', 'leaguename', 'season', 'series'],
  points: ['points', 'pts', 'leaguepoints', 'score', 'point', 'punkte'],
  buyIns: ['buyins', 'buyincount', 'numberofbuyins', 'noofbuyins', 'totalbuyins', 'entries'],
  rebuys: ['rebuys', 'rebuycount', 'rebuy', 'reentries'],
  buyInAmount: ['buyinamount', 'buyin', 'entryfee'],
  currency: ['currency'],
  countedResultCount: ['resultscounted'],
  playerId: ['playerid'],
  tournamentId: ['tournamentid'],
};

const REQUIRED_COLUMNS = ['date', 'player', 'position'];

export const HEADER_SEARCH_ROW_COUNT = 50;

function normalizeHeading(cell) {
  return normalizeSearchText(String(cell ?? ''))
    .replace(/\(.*?\)/g, '')
    .replace(/[^a-z]/g, '');
}

function findColumnIndexes(row) {
  const headings = row.map(normalizeHeading);
  const entries = Object.entries(SYNONYMS).map(([column, synonyms]) => [
    column,
    headings.indexOf(synonyms.find((synonym) => headings.includes(synonym))),
  ]);
  return Object.fromEntries(entries.filter(([, columnIndex]) => columnIndex !== -1));
}

/** Returns `{ rowIndex, columnIndexes, missingColumns }` of the row that is most like a header. */
export function findHeader(rows) {
  const candidates = (rows.length > 0 ? rows : [[]])
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, rowIndex) => {
      const columnIndexes = findColumnIndexes(row);
      const missingColumns = REQUIRED_COLUMNS.filter((column) => !(column in columnIndexes));
      return { rowIndex, columnIndexes, missingColumns };
    });
  return selectBestHeader(candidates, (header) => header);
}

/** Returns the first of `items` whose header lacks the fewest required columns. */
export function selectBestHeader(items, getHeader) {
  const countMissing = (item) => getHeader(item).missingColumns.length;
  return items.reduce((best, item) => (countMissing(item) < countMissing(best) ? item : best));
}
