import { FORMER_PLAYER_NAME } from '../accounts/index.js';
import { groupBy, hashText, normalizeSearchText, sortByDisplayName } from '../common/index.js';
import { calculatePoints } from '../points/index.js';
import { groupResultsByPlayer } from '../standings/index.js';

const IMPORTED_TITLE = 'Poker night';

// Deleted accounts share this name, so it identifies nobody.
const FORMER_PLAYER_KEY = normalizeSearchText(FORMER_PLAYER_NAME);

export const MAX_CHUNK_RESULT_COUNT = 500;
export const MAX_CHUNK_TOURNAMENT_COUNT = 100;

// A hash, because a file's player id can be an account's, which must not outlive the account.
function buildGuestImportKey(fileId) {
  return String(hashText(fileId));
}

function groupByName(players) {
  return groupBy(players, ({ displayName }) => normalizeSearchText(displayName));
}

/** Returns the tournaments of the file that the club's `finishedTournaments` do not hold yet. */
export function selectNewTournaments(tournaments, finishedTournaments) {
  const knownKeys = new Set(finishedTournaments.flatMap(({ id, importKey }) => [id, importKey]));
  return tournaments.filter(
    ({ importKey, sourceId }) => !knownKeys.has(importKey) && !knownKeys.has(sourceId),
  );
}

/**
 * Returns each player of the file as `{ fileId, displayName, resultCount, matchId }`. `matchId`
 * is the id of one of `clubPlayers` (`{ playerId, displayName, importKey }`), or null for a new
 * guest. A name matches only when it is unique in both the file and the club.
 */
export function matchImportedPlayers(tournaments, clubPlayers) {
  const filePlayers = groupResultsByPlayer(tournaments).map((results) => {
    const [{ playerId: fileId, displayName }] = results;
    return { fileId, displayName, resultCount: results.length };
  });
  const knownIds = new Map(
    clubPlayers.flatMap(({ playerId, importKey }) => [
      [importKey, playerId],
      [`id:${playerId}`, playerId],
    ]),
  );
  const findKnownId = (fileId) => knownIds.get(buildGuestImportKey(fileId)) ?? knownIds.get(fileId);
  const matchedIds = new Set(filePlayers.map(({ fileId }) => findKnownId(fileId)));
  const clubGroups = groupByName(clubPlayers.filter(({ playerId }) => !matchedIds.has(playerId)));
  const fileGroups = groupByName(filePlayers);

  function findMatchId({ fileId, displayName }) {
    if (findKnownId(fileId)) return findKnownId(fileId);
    const key = normalizeSearchText(displayName);
    const isUnique = fileGroups.get(key).length === 1 && clubGroups.get(key)?.length === 1;
    return isUnique && key !== FORMER_PLAYER_KEY ? clubGroups.get(key)[0].playerId : null;
  }
  return sortByDisplayName(filePlayers).map((player) => ({
    ...player,
    matchId: findMatchId(player),
  }));
}

/** Gives each result its points. The entrant count is the last position when only some are listed. */
export function scoreImportedResults(results, pointsSystem) {
  const entrantCount = Math.max(
    results.length,
    ...results.map(({ finishPosition }) => finishPosition),
  );
  const scoredResults = results.map((result) => ({
    ...result,
    points:
      result.points ??
      calculatePoints(pointsSystem, { finishPosition: result.finishPosition, entrantCount }),
  }));
  return { entrantCount, results: scoredResults };
}

function planLeagues(tournaments, leagues, getNewId) {
  const leaguesByName = new Map(
    leagues.map((league) => [normalizeSearchText(league.name), league]),
  );
  const newLeagues = [];
  const leagueIds = tournaments.map(({ leagueName: name, date, countedResultCount }) => {
    if (!name) return null;
    const key = normalizeSearchText(name);
    if (!leaguesByName.has(key)) {
      leaguesByName.set(key, {
        id: getNewId(`league ${key}`),
        name,
        startDate: date,
        countedResultCount,
      });
      newLeagues.push(leaguesByName.get(key));
    }
    const league = leaguesByName.get(key);
    // `tournaments` are oldest first, so the last one seen ends a new league.
    if (newLeagues.includes(league)) league.endDate = date;
    return league.id;
  });
  return { newLeagues, leagueIds };
}

function describeDuplicateMatch(tournaments) {
  for (const { date, results } of tournaments) {
    const repeated = results.find(
      ({ playerId }, index) => results.findIndex((other) => other.playerId === playerId) !== index,
    );
    if (repeated) {
      return `Two names that played on ${date} are both matched to ${repeated.displayName}.`;
    }
  }
  return null;
}

/**
 * Returns what an import would store: `{ tournaments, newGuests, newLeagues, clashMessage }`.
 * `getNewId(key)` returns the same new document id for the same key. `buyInAmount` applies to
 * tournaments for which the file gives none.
 */
export function buildImportPlan(
  parsedTournaments,
  { matches, clubPlayers, leagues, club, buyInAmount, getNewId },
) {
  const namesById = new Map(
    clubPlayers.map(({ playerId, displayName }) => [playerId, displayName]),
  );
  const identities = new Map(
    matches.map(({ fileId, displayName, matchId }) => [
      fileId,
      {
        playerId: matchId ?? getNewId(`guest ${fileId}`),
        displayName: namesById.get(matchId) ?? displayName,
      },
    ]),
  );
  const newGuests = matches
    .filter(({ matchId }) => matchId === null)
    .map(({ fileId, displayName }) => ({
      id: identities.get(fileId).playerId,
      displayName,
      importKey: buildGuestImportKey(fileId),
    }));
  const { newLeagues, leagueIds } = planLeagues(parsedTournaments, leagues, getNewId);

  const countsByDate = new Map();
  const tournaments = parsedTournaments.map((tournament, index) => {
    const { importKey, date, title, results } = tournament;
    const orderInDay = countsByDate.get(date) ?? 0;
    countsByDate.set(date, orderInDay + 1);
    const identifiedResults = results.map((result) => ({
      ...result,
      ...identities.get(result.playerId),
    }));
    return {
      importKey,
      date,
      orderInDay,
      title: title || IMPORTED_TITLE,
      leagueId: leagueIds[index],
      buyInAmount: tournament.buyInAmount ?? buyInAmount,
      currency: tournament.buyInAmount === null ? club.currency : tournament.currency,
      results: scoreImportedResults(identifiedResults, club.pointsSystem).results,
    };
  });
  return { tournaments, newGuests, newLeagues, clashMessage: describeDuplicateMatch(tournaments) };
}

/** Splits a plan into requests of whole tournaments, each with the new guests and leagues it uses. */
export function splitImportPlan({ tournaments, newGuests, newLeagues }) {
  const chunks = [];
  let resultCount = Infinity;
  for (const tournament of tournaments) {
    resultCount += tournament.results.length;
    if (
      resultCount > MAX_CHUNK_RESULT_COUNT ||
      chunks[chunks.length - 1].length === MAX_CHUNK_TOURNAMENT_COUNT
    ) {
      chunks.push([]);
      resultCount = tournament.results.length;
    }
    chunks[chunks.length - 1].push(tournament);
  }
  return chunks.map((chunk) => {
    const usedIds = new Set(
      chunk.flatMap(({ leagueId, results }) => [
        leagueId,
        ...results.map(({ playerId }) => playerId),
      ]),
    );
    const selectUsed = (documents) => documents.filter(({ id }) => usedIds.has(id));
    return {
      tournaments: chunk,
      newGuests: selectUsed(newGuests),
      newLeagues: selectUsed(newLeagues),
    };
  });
}
