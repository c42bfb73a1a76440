import { createHash } from 'node:crypto';
import { buildStandingsId, groupBy } from '@feltnight/domain/common';
import { getClubDate, getLeaguePhase } from '@feltnight/domain/leagues';
import { buildStandingsTable, listChampions } from '@feltnight/domain/standings';
import { getDocument, listDocuments, queryClub, queryOpenTournaments } from '../common/index.js';
import { writeClubSummary } from '../overview/index.js';
import { readHistory, readResultsCache, writeResultsCache } from './resultsCache.js';

function listTitles(leagueTables) {
  return leagueTables.flatMap(({ league, table }) =>
    listChampions(table.rows).map(({ playerId }) => ({
      playerId,
      leagueId: league.id,
      leagueName: league.name,
      endDate: league.endDate,
    })),
  );
}

/** Returns the content of the all-time table and of each league's table, by document id. */
function buildTables(clubId, tournaments, leagues) {
  const tournamentsByLeagueId = groupBy(tournaments, ({ leagueId }) => leagueId);
  const leagueTables = leagues.map((league) => ({
    league,
    table: buildStandingsTable(tournamentsByLeagueId.get(league.id) ?? [], league),
  }));
  const titles = listTitles(leagueTables.filter(({ league }) => league.closedAt));
  const tables = [
    { clubId, leagueId: null, ...buildStandingsTable(tournaments), titles },
    ...leagueTables.map(({ league, table }) => ({ clubId, leagueId: league.id, ...table })),
  ];
  return new Map(tables.map((table) => [buildStandingsId(clubId, table.leagueId), table]));
}

function hashTable(table) {
  return createHash('sha256').update(JSON.stringify(table)).digest('base64');
}

/** Returns the leagues that have results and have ended by their date, but are not closed yet. */
async function listEndedLeagues(database, { club, leagues, tournaments, nowMs }) {
  const date = getClubDate(club, nowMs);
  const playedLeagueIds = new Set(tournaments.map(({ leagueId }) => leagueId));
  const endedLeagues = [];
  for (const league of leagues) {
    if (league.closedAt || !playedLeagueIds.has(league.id)) continue;
    if (getLeaguePhase(league, date) !== 'ended') continue;
    const openTournaments = await listDocuments(queryOpenTournaments(database, league).limit(1));
    if (getLeaguePhase(league, date, openTournaments) === 'ended') endedLeagues.push(league);
  }
  return endedLeagues;
}

/** Writes the tables whose hash is not in `storedHashes`, and returns the new hashes by id. */
function writeTables(database, { tablesById, storedHashes }, transaction) {
  for (const id of Object.keys(storedHashes)) {
    if (!tablesById.has(id)) transaction.delete(database.doc(`standings/${id}`));
  }
  const tableHashes = {};
  for (const [id, table] of tablesById) {
    tableHashes[id] = hashTable(table);
    if (tableHashes[id] !== storedHashes[id])
      transaction.set(database.doc(`standings/${id}`), table);
  }
  return tableHashes;
}

// Without a usable cache, no stored table is known to be current.
async function listStoredTables(database, clubId, transaction) {
  const tables = await listDocuments(
    queryClub(database, 'standings', clubId).select(),
    transaction,
  );
  return Object.fromEntries(tables.map(({ id }) => [id, null]));
}

/**
 * Rebuilds the club's standings and overview from its results, writes those that differ, and
 * closes the leagues that have ended. Idempotent. It writes nothing when `resultsRevision` changes
 * meanwhile, because that change triggers its own rebuild.
 */
export async function rebuildClubResults({ database }, clubId) {
  const stored = await readResultsCache(database, clubId);
  const { club } = stored;
  if (!club) return;

  // The history is read outside the transaction, so that a rebuild locks no tournament.
  const [{ tournaments, changedPages, isFromCache }, storedLeagues] = await Promise.all([
    readHistory(database, stored),
    listDocuments(queryClub(database, 'leagues', clubId)),
  ]);
  const nowMs = Date.now();
  const context = { club, leagues: storedLeagues, tournaments, nowMs };
  const endedLeagues = await listEndedLeagues(database, context);
  const leagues = storedLeagues.map((league) =>
    endedLeagues.includes(league) ? { ...league, closedAt: nowMs } : league,
  );
  const tablesById = buildTables(clubId, tournaments, leagues);

  await database.runTransaction(async (transaction) => {
    const currentClub = await getDocument(database.doc(`clubs/${clubId}`), transaction);
    if (currentClub?.resultsRevision !== club.resultsRevision) return;
    const storedHashes = isFromCache
      ? stored.cache.tableHashes
      : await listStoredTables(database, clubId, transaction);

    if (changedPages.length > 0) writeClubSummary(database, { clubId, tournaments }, transaction);
    const tableHashes = writeTables(database, { tablesById, storedHashes }, transaction);
    writeResultsCache(database, { club, changedPages, tableHashes }, transaction);
    for (const { id } of endedLeagues) {
      transaction.update(database.doc(`leagues/${id}`), { closedAt: new Date(nowMs) });
    }
  });
}
