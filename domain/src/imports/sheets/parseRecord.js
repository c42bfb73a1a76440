import { DISPLAY_NAME_LENGTHS, isVisibleName, LIMITS } from '../../common/index.js';
import { sumAdjustments } from '../../points/index.js';
import { MAX_KNOCKOUT_COUNT } from '../../tournament/index.js';
import { isTournamentLabel } from './headings.js';
import {
  createCellError,
  foldName,
  parseAmountCell,
  parseCount,
  parseCurrency,
  parseName,
  parsePoints,
  parsePosition,
  quoteCell,
} from './parseCells.js';

const TITLE_LENGTHS = { maxLength: LIMITS.maxTitleLength };
const ID_LENGTHS = { maxLength: 128 };
const PLAYER_COUNT_RANGE = { min: 0, max: LIMITS.maxPlayerCount };
const DEFAULT_ADJUSTMENT_REASON = 'Adjustment';

/** Returns the reason cell of `adjustments`: "High hand", or "High hand (25); Late (-3)". */
export function formatAdjustmentReasons(adjustments) {
  if (adjustments.length === 1) return adjustments[0].reason;
  return adjustments.map(({ points, reason }) => `${reason} (${points})`).join('; ');
}

function parseAdjustments({ adjustment = '', adjustmentReason = '' }) {
  const total = parsePoints(adjustment, 'adjustment') ?? 0;
  const listed = [...adjustmentReason.matchAll(/(.{1,200}?) \((-?[\d.]+)\)(?:; |$)/gy)].map(
    ([, reason, points]) => ({ points: Number(points), reason }),
  );
  if (listed.length > 1 && sumAdjustments(listed) === total) return listed;
  if (total === 0) return [];
  const reason = parseName(adjustmentReason, 'reason', TITLE_LENGTHS);
  return [{ points: total, reason: reason || DEFAULT_ADJUSTMENT_REASON }];
}

// Not rounded, since a knockout that three players share is a third each.
function parseKnockoutCount(text) {
  const count = /^\d+[.,]\d+$/.test(text) ? Number(text.replace(',', '.')) : Infinity;
  if (count <= MAX_KNOCKOUT_COUNT) return count;
  return parseCount(text, 'knockouts', { min: 0, max: MAX_KNOCKOUT_COUNT }) ?? 0;
}

function parsePlayerName({ player, lastName }) {
  const fullName = [player, lastName].filter(Boolean).join(' ').replaceAll('\t', ' ');
  const displayName = parseName(fullName, 'player name', DISPLAY_NAME_LENGTHS);
  if (isVisibleName(displayName)) return displayName;
  throw createCellError(
    `The player name ${quoteCell(fullName)} has hidden characters. Type it again.`,
  );
}

function parseTitle({ cells, label = '' }) {
  if (cells.title) return parseName(cells.title, 'title', TITLE_LENGTHS);
  const isTitle = /\p{L}/u.test(label) && (!cells.date || isTournamentLabel(label));
  return isTitle ? label.slice(0, LIMITS.maxTitleLength).trim() : '';
}

function parseLeagueRules(cells) {
  const readCount = (role, label, max) =>
    parseCount(cells[role] ?? '', label, { min: 0, max }) || null;
  const maxCount = LIMITS.maxCountedResultCount;
  return {
    countedResultCount: readCount('countedResultCount', 'results counted', maxCount),
    rankingMethod: /^av/i.test(cells.rankingMethod ?? '') ? 'average' : 'sum',
    minTournamentCount: readCount('minTournamentCount', 'minimum tournaments', maxCount),
    qualifierCount: readCount('qualifierCount', 'qualifiers', LIMITS.maxPlayerCount),
  };
}

/**
 * Returns the entry of `record`: its result, and its `tournament` as this row describes it. A
 * value that the row does not give is null. Throws a cell error.
 */
export function parseRecord(record, { getDate, getCurrency }) {
  const { cells, rowNumber, scope, surplusCell } = record;
  const getText = (role) => cells[role] ?? '';
  if (surplusCell) {
    throw createCellError(
      `${quoteCell(surplusCell)} has no column heading. Put quotes around a value that contains the separator.`,
    );
  }
  const date = getDate(record);
  const displayName = parsePlayerName(cells);
  const sourcePlayerId = parseName(getText('playerId'), 'player id', ID_LENGTHS);
  const currency = cells.currency ? parseCurrency(cells.currency) : getCurrency(record);
  const maxCount = LIMITS.maxBuyInCount;
  return {
    rowNumber,
    scope,
    tournament: {
      date,
      title: parseTitle(record),
      sourceId: parseName(getText('tournamentId'), 'tournament id', ID_LENGTHS),
      leagueName: parseName(getText('league'), 'league', TITLE_LENGTHS),
      sourceLeagueId: parseName(getText('leagueId'), 'league id', ID_LENGTHS),
      leagueRules: parseLeagueRules(cells),
    },
    playerId: sourcePlayerId ? `id:${sourcePlayerId}` : foldName(displayName),
    displayName,
    listOrder: cells.listOrder ? Number(cells.listOrder) : null,
    finishPosition: parsePosition(getText('position')),
    points: parsePoints(getText('points')),
    knockoutCount: parseKnockoutCount(getText('knockouts')),
    adjustments: parseAdjustments(cells),
    entrantCount: parseCount(getText('entrantCount'), 'field size', PLAYER_COUNT_RANGE),
    buyIns: parseCount(getText('buyIns'), 'buy-ins', { min: 0, max: maxCount }),
    rebuyCount: parseCount(getText('rebuys'), 'rebuys', { min: 0, max: maxCount - 1 }),
    addOnCount: parseCount(getText('addOns'), 'add-ons', { min: 0, max: maxCount }),
    currency,
    buyInAmount: parseAmountCell(getText('buyInAmount'), 'buy-in', currency),
    rebuyAmount: parseAmountCell(getText('rebuyAmount'), 'rebuy', currency),
    addOnAmount: parseAmountCell(getText('addOnAmount'), 'add-on', currency),
  };
}
