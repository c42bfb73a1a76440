import { formatAmountInput, parseAmount } from '../common/index.js';
import { getLeaguePhase } from '../leagues/index.js';
import { DEFAULT_SEATS_PER_TABLE } from '../seating/index.js';
import { addCalendarDays, convertMillisToZonedTime, convertZonedTimeToMillis } from './clubTime.js';

export const DEFAULT_START_TIME = '19:30';

const DAYS_PER_WEEK = 7;

export function isTournamentEditable({ state }) {
  return state === 'draft' || state === 'scheduled';
}

/** Converts values that passed `tournamentSchema` to a tournament's stored fields. */
export function convertFormToTournament({ date, time, buyIn, ...fields }, timeZone) {
  return {
    ...fields,
    startsAt: convertZonedTimeToMillis({ date, time }, timeZone),
    buyInAmount: parseAmount(buyIn, fields.currency),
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
    leagueId: leagues.find((league) => getLeaguePhase(league, date) === 'current')?.id ?? '',
    capacity: 18,
    seatsPerTable: DEFAULT_SEATS_PER_TABLE,
    buyIn: '0',
    currency: club.currency,
    startingStack: 10_000,
    rebuyStack: 0,
    structureId: structures[0]?.id ?? '',
  };
}

/**
 * Returns the form values of `tournament` one week later, at the same time in the club's zone.
 * A deleted structure, and a league that has ended by then, are left blank.
 */
export function buildDuplicateTournamentForm(tournament, { club, leagues, structures }) {
  const values = convertTournamentToForm(tournament, club.timeZone);
  const date = addCalendarDays(values.date, DAYS_PER_WEEK);
  const league = leagues.find(({ id }) => id === values.leagueId);
  return {
    ...values,
    date,
    leagueId: league && getLeaguePhase(league, date) !== 'ended' ? league.id : '',
    structureId: structures.find(({ id }) => id === values.structureId)?.id ?? '',
  };
}
