import { countDaysBetween } from '../leagues/index.js';
import { addCalendarDays } from './clubTime.js';
import { leagueSchema } from './leagueSchemas.js';

const DEFAULT_LENGTH_DAYS = 90;

export function convertLeagueToForm(league) {
  return leagueSchema.cast(league, { assert: false, stripUnknown: true });
}

export function buildNewLeagueForm(today) {
  const endDate = addCalendarDays(today, DEFAULT_LENGTH_DAYS);
  return convertLeagueToForm({ name: '', startDate: today, endDate });
}

// "Season 3" becomes "Season 4", "League 2026/27" "League 2027/28", and "Winter" "Winter 2".
function incrementName(name) {
  const numberedName = /\d$/.test(name) ? name : `${name} 1`;
  return numberedName.replace(/\d+(?=([/–-]\d+)?$)/g, (digits) =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

/** Returns the form values of the season after `league`, with the same rules and length. */
export function buildNextLeagueForm(league, today) {
  const lengthDays = countDaysBetween(league.startDate, league.endDate);
  return {
    ...convertLeagueToForm(league),
    name: incrementName(league.name),
    startDate: today,
    endDate: addCalendarDays(today, lengthDays),
  };
}
