import { normalizeSearchText } from '../../common/index.js';
import { isDateText, isMonthName } from './parseDates.js';

// By column role, in order of preference, in lower case and without spaces, digits or punctuation.
const SYNONYMS = {
  date: 'date tournamentdate gamedate eventdate dateplayed playedon datum fecha when year',
  player:
    'player playername name fullname firstname member players nickname spieler joueur jugador who',
  lastName: 'lastname surname',
  position:
    'position finishposition finishingposition finish place placing placement pos finished rank result platz',
  title: 'title tournament tournamentname tournamenttitle event eventname game night round week',
  league: 'league leaguename season series',
  points: 'points pts leaguepoints pointsearned score point punkte',
  buyIns: 'buyins buyincount numberofbuyins noofbuyins totalbuyins entries',
  rebuys: 'rebuys rebuycount rebuy reentries reentry',
  addOns: 'addons addon addoncount topups topup',
  knockouts: 'knockouts knockout kos ko eliminations hits kills',
  adjustment: 'adjustment adjustments bonus bonuspoints',
  adjustmentReason: 'adjustmentreason',
  entrantCount: 'entrants fieldsize field numberofplayers noofplayers totalplayers runners',
  buyInAmount: 'buyinamount buyin entryfee',
  rebuyAmount: 'rebuyamount',
  addOnAmount: 'addonamount',
  currency: 'currency',
  countedResultCount: 'resultscounted',
  rankingMethod: 'rankedby',
  minTournamentCount: 'minimumtournaments',
  qualifierCount: 'qualifiers',
  playerId: 'playerid',
  tournamentId: 'tournamentid',
  leagueId: 'leagueid',
};

const MEANINGS_BY_SYNONYM = new Map(
  Object.entries(SYNONYMS).flatMap(([role, synonyms]) =>
    synonyms.split(' ').map((synonym, preference) => [synonym, { role, preference }]),
  ),
);

const POSITION_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(
  ' ',
);
const TOURNAMENT_LABEL_PATTERN =
  /^(game|round|week|night|event|tournament|match|leg|session|wk|rd|[egrtw])?[\s#.]*\d{1,4}\b/i;
const SEASON_FIGURE_PATTERN =
  /\b(totals?|sum|overall|average|avg|played|games|wins|best|1st|2nd|3rd)\b/i;
const NOT_A_PLAYER_PATTERN =
  /^((grand|sub|season) ?)?(totals?|sum|average|avg|count|pot|kitty|prize ?pool|payouts?|winnings|host|venue|notes?|field size|((no\.?|number) of |total )?(players|entrants|entries|points|pot)|buy-?ins?|rebuys?|date):?$/i;
const MAX_HEADING_LENGTH = 80;

function findMeaning(text) {
  return MEANINGS_BY_SYNONYM.get(
    normalizeSearchText(text)
      .replace(/\(.*?\)/g, '')
      .replace(/[^a-z]/g, ''),
  );
}

/** Returns true for text that names one tournament, such as "Round 3", "March" or a date. */
export function isTournamentLabel(text) {
  return TOURNAMENT_LABEL_PATTERN.test(text) || isMonthName(text) || isDateText(text);
}

/**
 * Returns `{ role, preference, label }`. `role` is absent when `text` names none, and `label` when
 * it names no tournament. "Game 2 Points" has both.
 */
export function readHeading(text = '') {
  // "21 points" is a value.
  if (text === '' || text.length > MAX_HEADING_LENGTH || /^[\d.,]+ ?p/i.test(text)) return {};
  const splits = [
    /^(?<label>.*?)[\s_(-]+(?<word>[a-z]+)\)?$/i,
    /^(?<word>[a-z]+)[\s_(-]+(?<label>.*?)\)?$/i,
  ].map((pattern) => pattern.exec(text)?.groups);
  const split = splits.find((parts) => {
    const role = parts && findMeaning(parts.word)?.role;
    return role && role !== 'title' && isTournamentLabel(parts.label);
  });
  if (split) return { ...findMeaning(split.word), label: split.label };
  return isTournamentLabel(text) ? { label: text } : (findMeaning(text) ?? {});
}

/** Returns true for a row with two or more known headings and no figure. */
export function isHeaderRow(row) {
  const isHeading = (text) => !/\d/.test(text) && readHeading(text).role;
  return !row.some((text) => /^\d+$/.test(text)) && row.filter(isHeading).length > 1;
}

/** Returns the position that a heading such as "2", "2nd place" or "Winner" names, or null. */
export function readPositionHeading(text = '') {
  const word = text.toLowerCase().replace(/place|position|pos|[\s#.-]/g, '');
  const wordIndex = POSITION_WORDS.indexOf({ winner: 'first', runnerup: 'second' }[word] ?? word);
  return wordIndex + 1 || Number(/^(\d{1,3})(st|nd|rd|th)?$/.exec(word)?.[1]) || null;
}

/** Returns true for a heading over a figure of a whole season, such as "Total" or "Wins". */
export function isSeasonHeading(text) {
  return SEASON_FIGURE_PATTERN.test(text);
}

/** Returns true for text that stands among names and is not one, such as "Total" or "Pot". */
export function isSummaryLabel(text) {
  return NOT_A_PLAYER_PATTERN.test(text);
}
