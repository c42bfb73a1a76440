import { formatAmountInput, parseAmount } from '../common/index.js';
import { getLeaguePhase } from '../leagues/index.js';
import { DEFAULT_SEATS_PER_TABLE } from '../seating/index.js';
import {
  addCalendarDays,
  convertMillisToZonedTime,
  convertZonedTimeToMillis,
  DAYS_PER_WEEK,
} from './clubTime.js';

export const DEFAULT_START_TIME = '19:30';

/** Returns false for an imported or hand-entered tournament, which has no levels, stacks or seating. */
export function isPlanned({ levels }) {
  return levels.length > 0;
}

export function isTournamentEditable({ state }) {
  return state === 'draft' || state === 'scheduled';
}

/** A published `tournament` keeps its copy of the levels unless its form asks for others. */
export function keepsOwnLevels(tournament, { structureId, shouldUpdateLevels }) {
  return (
    tournament?.state === 'scheduled' &&
    tournament.structureId === structureId &&
    !shouldUpdateLevels
  );
}

/** A closed league takes no new tournament, and keeps one that it has. `tournament` is null when new. */
export function isLeagueSelectable(league, tournament) {
  return !league.closedAt || league.id === tournament?.leagueId;
}

/** Returns the id of the league in season on `date`, or null. `preferredId` wins among several. */
export function findLeagueIdForDate(leagues, date, preferredId) {
  const leagueIds = leagues
    .filter((league) => getLeaguePhase(league, date) === 'current')
    .map(({ id }) => id);
  return leagueIds.includes(preferredId) ? preferredId : (leagueIds[0] ?? null);
}

/** Converts values that passed `tournamentSchema` to a tournament's stored fields. */
export function convertFormToTournament({ date, time, buyIn, rebuy, addOn, ...fields }, timeZone) {
  const buyInAmount = parseAmount(buyIn, fields.currency);
  const parseOptionalAmount = (text) => (text ? parseAmount(text, fields.currency) : null);
  return {
    ...fields,
    startsAt: convertZonedTimeToMillis({ date, time }, timeZone),
    buyInAmount,
    rebuyAmount: parseOptionalAmount(rebuy),
    addOnStack: fields.addOnStack || 0,
    addOnAmount: fields.addOnStack ? (parseOptionalAmount(addOn) ?? 0) : 0,
    pointsMultiplier: fields.pointsMultiplier ?? 1,
  };
}

function convertRulesToForm(tournament) {
  const { currency, rebuyAmount = null, addOnAmount, pointsMultiplier = 1 } = tournament;
  return {
    rebuyUntilLevel: tournament.rebuyUntilLevel ?? '',
    maxRebuyCount: tournament.maxRebuyCount ?? '',
    rebuy: rebuyAmount === null ? '' : formatAmountInput(rebuyAmount, currency),
    lateEntryUntilLevel: tournament.lateEntryUntilLevel ?? '',
    addOnStack: tournament.addOnStack || '',
    addOn: addOnAmount ? formatAmountInput(addOnAmount, currency) : '',
    addOnLevel: tournament.addOnLevel ?? '',
    finalTableSeatCount: tournament.finalTableSeatCount ?? '',
    isKnockoutCreditEnabled: tournament.isKnockoutCreditEnabled ?? false,
    pointsMultiplier: pointsMultiplier === 1 ? '' : pointsMultiplier,
  };
}

/** The inverse of `convertFormToTournament`. */
export function convertTournamentToForm(tournament, timeZone) {
  return {
    title: tournament.title,
    ...convertMillisToZonedTime(tournament.startsAt, timeZone),
    venueNote: tournament.venueNote,
    leagueId: tournament.leagueId ?? '',
    capacity: tournament.capacity,
    seatsPerTable: tournament.seatsPerTable,
    buyIn: formatAmountInput(tournament.buyInAmount, tournament.currency),
    currency: tournament.currency,
    startingStack: tournament.startingStack,
    rebuyStack: tournament.rebuyStack,
    structureId: tournament.structureId ?? '',
    ...convertRulesToForm(tournament),
  };
}

/** Returns the form values of a tournament one week after `nowMs`. */
export function buildNewTournamentForm({ club, leagues, structures, nowMs }) {
  const date = addCalendarDays(convertMillisToZonedTime(nowMs, club.timeZone).date, DAYS_PER_WEEK);
  return {
    title: '',
    date,
    time: DEFAULT_START_TIME,
    venueNote: '',
    leagueId: findLeagueIdForDate(leagues, date) ?? '',
    capacity: 18,
    seatsPerTable: DEFAULT_SEATS_PER_TABLE,
    buyIn: '0',
    currency: club.currency,
    startingStack: 10_000,
    rebuyStack: 0,
    structureId: structures[0]?.id ?? '',
    ...convertRulesToForm({}),
  };
}

/**
 * Returns the form values of `tournament` one week later, at the same time in the club's zone.
 * A league tournament goes to the league in season by then. A deleted structure is left blank.
 */
export function buildDuplicateTournamentForm(tournament, { club, leagues, structures }) {
  const values = convertTournamentToForm(tournament, club.timeZone);
  const date = addCalendarDays(values.date, DAYS_PER_WEEK);
  return {
    ...values,
    date,
    leagueId: values.leagueId && (findLeagueIdForDate(leagues, date, values.leagueId) ?? ''),
    structureId: structures.find(({ id }) => id === values.structureId)?.id ?? '',
  };
}
