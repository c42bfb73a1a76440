import { hashText } from '../common/index.js';
import { formatCalendarDate } from '../planning/index.js';
import { selectPointsSystem } from '../points/index.js';
import { getFormulaRefusal, listPointsInputs, scoreResults } from '../tournament/index.js';
import { identifyPlayers, listAliasUpdates } from './matchPlayers.js';
import { getStoredVersion, listDifferences, matchStoredTournaments } from './matchTournaments.js';
import { listLeagueUpdates, planLeagues } from './proposeSeasons.js';

const IMPORTED_TITLE = 'Poker night';
const OPTIONAL_RESULT_FIELDS = ['buyIns', 'addOnCount', 'knockoutCount', 'adjustments'];

export const MAX_CHUNK_RESULT_COUNT = 500;
export const MAX_CHUNK_TOURNAMENT_COUNT = 100;

// What the organiser can do with a tournament of each status, the default first.
const ACTIONS_BY_STATUS = {
  new: ['add'],
  unchanged: ['skip'],
  changed: ['skip', 'replace', 'add'],
  scheduled: ['replace', 'add', 'skip'],
  inProgress: ['skip', 'add'],
};

function compareWithStored(tournament, stored) {
  if (!stored) return { status: 'new', differences: [] };
  if (stored.state !== 'finished') {
    const isScheduled = stored.state === 'scheduled';
    return { status: isScheduled ? 'scheduled' : 'inProgress', differences: [] };
  }
  const differences = listDifferences(tournament, stored);
  return { status: differences.length > 0 ? 'changed' : 'unchanged', differences };
}

// What the file does not give comes from the `replaced` tournament, or else from the defaults.
function completeTournament(tournament, replaced, { club, buyInAmount }) {
  const missingFields = OPTIONAL_RESULT_FIELDS.filter(
    (field) => !tournament.givenFields.includes(field),
  );
  const completeResult = (result) => {
    const stored = replaced?.results?.find(({ playerId }) => playerId === result.playerId) ?? {};
    const keptFields = missingFields.filter((field) => field in stored);
    return { ...result, ...Object.fromEntries(keptFields.map((field) => [field, stored[field]])) };
  };
  // A label such as "Game 3" does not rename a tournament that was planned in Feltnight.
  const title = replaced && !replaced.importId ? replaced.title : tournament.title;
  const hasAmount = tournament.buyInAmount !== null;
  return {
    date: tournament.date,
    orderInDay: tournament.orderInDay,
    title: title || replaced?.title || IMPORTED_TITLE,
    leagueId: tournament.leagueId ?? replaced?.leagueId ?? null,
    currency: hasAmount ? tournament.currency : (replaced ?? club).currency,
    buyInAmount: tournament.buyInAmount ?? replaced?.buyInAmount ?? buyInAmount,
    rebuyAmount: tournament.rebuyAmount ?? replaced?.rebuyAmount ?? null,
    addOnAmount: tournament.addOnAmount ?? replaced?.addOnAmount ?? 0,
    pointsMultiplier: replaced?.pointsMultiplier ?? 1,
    entrantCount: tournament.entrantCount,
    results: tournament.results.map(completeResult),
  };
}

function fillInPoints(tournament, pointsSystem) {
  const { results } = tournament;
  if (results.every(({ points }) => points !== null)) return results;
  const scoredResults = scoreResults({ ...tournament, pointsSystem }, results);
  return results.map((result, index) => (result.points === null ? scoredResults[index] : result));
}

// The points that a file omits must not become 0 because the formula fails for the buy-in.
function getFormulaMessage(tournament, pointsSystem) {
  if (tournament.results.every(({ points }) => points !== null)) return null;
  return getFormulaRefusal(tournament, pointsSystem, tournament.entrantCount)?.userMessage ?? null;
}

function planTournament(source, stored, { actionsByKey, seasonsByKey, allLeagues, ...options }) {
  const { status, differences } = compareWithStored(source, stored);
  const actions = ACTIONS_BY_STATUS[status];
  const action = actions.find((name) => name === actionsByKey[source.importKey]) ?? actions[0];
  const replaced = action === 'replace' ? stored : null;
  const completed = completeTournament(source, replaced, options);
  const league = allLeagues.find(({ id }) => id === completed.leagueId);
  const adoptedSystem = seasonsByKey.get(source.importKey).pointsSystem;
  const pointsSystem =
    adoptedSystem ?? replaced?.pointsSystem ?? selectPointsSystem(options.club, league);
  // The server skips a key that it has, so one that is added beside its namesake gets its own.
  const isKeyTaken = action === 'add' && options.storedKeys.has(source.importKey);
  const suffix = isKeyTaken ? `|${hashText(JSON.stringify(source.results))}` : '';
  return {
    key: source.importKey,
    status,
    differences,
    actions,
    action,
    stored,
    givenResults: completed.results,
    formulaMessage: getFormulaMessage(completed, pointsSystem),
    tournament: {
      ...completed,
      importKey: source.importKey + suffix,
      replaces: replaced && { tournamentId: replaced.id, version: getStoredVersion(replaced) },
      hasGivenPoints:
        Boolean(adoptedSystem) || source.results.some(({ points }) => points !== null),
      results: fillInPoints(completed, pointsSystem),
    },
  };
}

function describeDuplicateMatch(tournaments) {
  for (const { date, results } of tournaments) {
    const repeated = results.find(
      ({ playerId }, index) => results.findIndex((other) => other.playerId === playerId) !== index,
    );
    if (repeated) {
      return `Two names that played on ${formatCalendarDate(date)} are both matched to ${repeated.displayName}.`;
    }
  }
  return null;
}

function selectUsed(documents, tournaments) {
  const usedIds = new Set(
    tournaments.flatMap(({ leagueId, results }) => [
      leagueId,
      ...results.map(({ playerId }) => playerId),
    ]),
  );
  return documents.filter(({ id }) => usedIds.has(id));
}

/**
 * Returns what an import would store: `{ tournaments, newGuests, newLeagues, leagueUpdates,
 * aliasUpdates }`, unless `duplicateMatchMessage` or `formulaMessage` says what prevents it.
 * `items` says for each of `parsedTournaments` how it compares with `storedTournaments`, and what
 * is done with it: its entry in `actionsByKey`, or the default.
 * `getNewId(key)` returns the same new document id for the same key. `buyInAmount` applies to
 * tournaments for which the file gives none.
 */
export function buildImportPlan(
  parsedTournaments,
  { matches, seasons, storedTournaments = [], actionsByKey = {}, ...options },
) {
  const { clubPlayers, leagues, club } = options;
  const { identities, newGuests } = identifyPlayers(matches, options);
  const { newLeagues, leaguesByImportKey } = planLeagues(seasons, options);
  const sources = parsedTournaments.map((tournament, index) => ({
    ...tournament,
    orderInDay: index - parsedTournaments.findIndex(({ date }) => date === tournament.date),
    leagueId: leaguesByImportKey.get(tournament.importKey)?.id ?? null,
    results: tournament.results.map((result) => ({
      ...result,
      ...identities.get(result.playerId),
    })),
  }));
  const storedByKey = matchStoredTournaments(sources, storedTournaments, club.timeZone);
  const context = {
    ...options,
    actionsByKey,
    allLeagues: [...leagues, ...newLeagues],
    storedKeys: new Set(storedTournaments.map(({ importKey }) => importKey)),
    seasonsByKey: new Map(
      seasons.flatMap((season) => season.importKeys.map((key) => [key, season])),
    ),
  };
  const items = sources.map((source) =>
    planTournament(source, storedByKey.get(source.importKey), context),
  );
  const importedItems = items.filter(({ action }) => action !== 'skip');
  const tournaments = importedItems.map((item) => item.tournament);
  return {
    items,
    tournaments,
    newGuests: selectUsed(newGuests, tournaments),
    newLeagues: selectUsed(newLeagues, tournaments),
    leagueUpdates: listLeagueUpdates(seasons, leagues),
    aliasUpdates: listAliasUpdates(matches, { identities, clubPlayers }),
    duplicateMatchMessage: describeDuplicateMatch(tournaments),
    formulaMessage: importedItems.map((item) => item.formulaMessage).find(Boolean) ?? null,
  };
}

/**
 * Returns the inputs of `inferPointsSystem` for the plan's `items`: each result with points of its
 * own, and with its `date` and `displayName`.
 */
export function listScoredResults(items) {
  return items.flatMap(({ tournament, givenResults }) =>
    listPointsInputs(tournament, givenResults)
      .map((inputs, index) => {
        const { displayName, points } = givenResults[index];
        return { ...inputs, date: tournament.date, displayName, points };
      })
      .filter(({ points }) => points !== null),
  );
}

/** Splits a plan into requests of whole tournaments, each with the new guests and leagues it uses. */
export function splitImportPlan({ tournaments, newGuests, newLeagues }) {
  const chunks = [];
  let resultCount = Infinity;
  for (const tournament of tournaments) {
    resultCount += tournament.results.length;
    if (
      resultCount > MAX_CHUNK_RESULT_COUNT ||
      chunks.at(-1).length === MAX_CHUNK_TOURNAMENT_COUNT
    ) {
      chunks.push([]);
      resultCount = tournament.results.length;
    }
    chunks.at(-1).push(tournament);
  }
  return chunks.map((chunk) => ({
    tournaments: chunk,
    newGuests: selectUsed(newGuests, chunk),
    newLeagues: selectUsed(newLeagues, chunk),
  }));
}
