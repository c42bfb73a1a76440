import { groupBy, LIMITS, normalizeSearchText } from '../common/index.js';
import { countDaysBetween } from '../leagues/index.js';
import { addCalendarDays } from '../planning/index.js';

/** The `leagueId` of a season for which a league is created. It is not a valid document id. */
export const NEW_LEAGUE_ID = '(new)';

// A season whose last tournament is this recent may still be in progress.
const MAX_PAUSE_DAY_COUNT = 62;
const REMAINING_DAY_COUNT = 90;
// A league's name that returns after this long is that of its next season.
const MAX_SEASON_GAP_DAY_COUNT = 183;
// A little under a year, since a yearly league starts on about the same date.
const YEAR_DAY_COUNT = 350;

const isSameName = (first, second) => normalizeSearchText(first) === normalizeSearchText(second);

function findLeague({ leagueName, sourceLeagueId, date }, leagues, previousSeason) {
  const namesakes = leagues.filter(({ name }) =>
    [name, name.replace(/ \d{4}( \(\d+\))?$/, '')].some((text) => isSameName(text, leagueName)),
  );
  function isContinued({ id, startDate, endDate }) {
    const isRecent = (lastDate) => countDaysBetween(lastDate, date) <= MAX_PAUSE_DAY_COUNT;
    if (previousSeason?.leagueId === id && isRecent(previousSeason.lastDate)) return true;
    return (
      date > endDate && isRecent(endDate) && countDaysBetween(startDate, date) < YEAR_DAY_COUNT
    );
  }
  return (
    leagues.find(({ id }) => id === sourceLeagueId) ??
    namesakes.find(({ startDate, endDate }) => date >= startDate && date <= endDate) ??
    namesakes.find(isContinued)
  );
}

function splitIntoSeasons(tournaments, leagues) {
  const seasons = [];
  for (const tournament of tournaments) {
    const { importKey, date, leagueName: name, sourceLeagueId, leagueRules } = tournament;
    const previous = seasons.at(-1);
    const leagueId = name ? (findLeague(tournament, leagues, previous)?.id ?? NEW_LEAGUE_ID) : null;
    const isNextSeason =
      leagueId === NEW_LEAGUE_ID &&
      !sourceLeagueId &&
      previous &&
      countDaysBetween(previous.lastDate, date) > MAX_SEASON_GAP_DAY_COUNT;
    if (previous?.leagueId !== leagueId || isNextSeason) {
      const season = { key: importKey, sourceName: name, leagueId, leagueRules, firstDate: date };
      seasons.push({ ...season, importKeys: [] });
    }
    seasons.at(-1).importKeys.push(importKey);
    seasons.at(-1).lastDate = date;
  }
  return seasons;
}

// Adds the year to a name that another season has, and a number if that is not enough.
function nameSeasons(seasons, leagues) {
  const usedNames = leagues.map(({ name }) => name);
  return seasons.map((season) => {
    const { sourceName, firstDate, leagueId } = season;
    if (leagueId !== NEW_LEAGUE_ID) return { ...season, name: sourceName };
    const isUsed = (name) => usedNames.some((usedName) => isSameName(usedName, name));
    const isShared = seasons.some(
      (other) => other !== season && isSameName(other.sourceName, sourceName),
    );
    const stem = `${sourceName.slice(0, LIMITS.maxTitleLength - 10)} ${firstDate.slice(0, 4)}`;
    let name = isShared || isUsed(sourceName) ? stem : sourceName;
    for (let count = 2; isUsed(name); count += 1) name = `${stem} (${count})`;
    usedNames.push(name);
    return { ...season, name };
  });
}

/**
 * Groups the file's tournaments, which are oldest first, by the league that they join. A season is
 * `{ key, sourceName, importKeys, firstDate, lastDate, leagueId }`, where `leagueId` is that of
 * one of `leagues`, NEW_LEAGUE_ID or null, with the `name` and dates that a new league would have.
 * A recent season ends after `today`, so that its leader is not yet the champion.
 */
export function proposeSeasons(tournaments, { leagues, today }) {
  const groups = groupBy(
    tournaments,
    ({ sourceLeagueId, leagueName }) => sourceLeagueId || normalizeSearchText(leagueName),
  );
  const seasons = [...groups.values()].flatMap((group) => splitIntoSeasons(group, leagues));
  return nameSeasons(seasons, leagues).map((season) => {
    const isRecent = countDaysBetween(season.lastDate, today) <= MAX_PAUSE_DAY_COUNT;
    return {
      ...season,
      startDate: season.firstDate,
      endDate: isRecent ? addCalendarDays(today, REMAINING_DAY_COUNT) : season.lastDate,
      pointsSystem: null,
    };
  });
}

/** Returns the later end that `season` gives `league`, or null. An edited league keeps its own. */
export function findExtendedEndDate(season, league) {
  const isExtended = league.importId && season.lastDate > league.endDate;
  return isExtended ? season.endDate : null;
}

/**
 * Returns `{ newLeagues, leaguesByImportKey }` for `seasons`. New seasons of one name become one
 * league. A season's `pointsSystem` is the one that the organiser has adopted for it.
 */
export function planLeagues(seasons, { leagues, getNewId }) {
  const newSeasons = seasons.filter(({ leagueId }) => leagueId === NEW_LEAGUE_ID);
  const getLeagueId = ({ leagueId, name }) =>
    leagueId === NEW_LEAGUE_ID ? getNewId(`league ${normalizeSearchText(name)}`) : leagueId;
  const newLeagues = [...groupBy(newSeasons, getLeagueId)].map(([id, group]) => ({
    id,
    name: group[0].name,
    ...group[0].leagueRules,
    startDate: group.map(({ startDate }) => startDate).sort()[0],
    endDate: group
      .map(({ endDate }) => endDate)
      .sort()
      .at(-1),
    pointsSystem: group.find(({ pointsSystem }) => pointsSystem)?.pointsSystem ?? null,
  }));
  const leaguesById = new Map([...leagues, ...newLeagues].map((league) => [league.id, league]));
  const leaguesByImportKey = new Map(
    seasons.flatMap((season) =>
      season.importKeys.map((importKey) => [importKey, leaguesById.get(getLeagueId(season))]),
    ),
  );
  return { newLeagues, leaguesByImportKey };
}

/** Returns what `seasons` change in stored leagues. A `leagueId` of null is the club itself. */
export function listLeagueUpdates(seasons, leagues) {
  return seasons
    .filter(({ leagueId }) => leagueId !== NEW_LEAGUE_ID)
    .map((season) => {
      const league = leagues.find(({ id }) => id === season.leagueId);
      const endDate = league ? findExtendedEndDate(season, league) : null;
      return { leagueId: season.leagueId, endDate, pointsSystem: season.pointsSystem };
    })
    .filter(({ endDate, pointsSystem }) => endDate || pointsSystem);
}
