import { buildStandingsId, groupBy } from '@feltnight/domain/common';
import { buildStandingsTable } from '@feltnight/domain/standings';
import { getDocument, listDocuments, queryClub } from '../common/index.js';
import { writeClubSummary } from '../overview/index.js';

const TOURNAMENT_FIELDS = [
  'leagueId',
  'title',
  'startsAt',
  'finishedAt',
  'buyInAmount',
  'currency',
  'results',
];

/** Returns the content of the all-time table and of each league's table, by document id. */
function buildTables(clubId, tournaments, leagues) {
  const tournamentsByLeagueId = groupBy(tournaments, ({ leagueId }) => leagueId);
  const tables = [
    { clubId, leagueId: null, ...buildStandingsTable(tournaments) },
    ...leagues.map((league) => ({
      clubId,
      leagueId: league.id,
      ...buildStandingsTable(tournamentsByLeagueId.get(league.id) ?? [], league),
    })),
  ];
  return new Map(tables.map((table) => [buildStandingsId(clubId, table.leagueId), table]));
}

/**
 * Rebuilds the club's standings and overview from its finished tournaments. Idempotent. It writes
 * nothing when `resultsRevision` changes meanwhile, because that change triggers its own rebuild.
 */
export async function rebuildClubResults({ database }, clubId) {
  const clubReference = database.doc(`clubs/${clubId}`);
  const club = await getDocument(clubReference);
  if (!club) return;

  // The history is read outside the transaction, so that a rebuild locks no tournament.
  const [tournaments, leagues] = await Promise.all([
    listDocuments(
      queryClub(database, 'tournaments', clubId)
        .where('state', '==', 'finished')
        .select(...TOURNAMENT_FIELDS),
    ),
    listDocuments(queryClub(database, 'leagues', clubId)),
  ]);
  const tablesById = buildTables(clubId, tournaments, leagues);

  await database.runTransaction(async (transaction) => {
    const currentClub = await getDocument(clubReference, transaction);
    if (currentClub?.resultsRevision !== club.resultsRevision) return;
    const storedTables = await transaction.get(queryClub(database, 'standings', clubId).select());

    writeClubSummary(database, { clubId, tournaments }, transaction);
    for (const { id, ref } of storedTables.docs) {
      if (!tablesById.has(id)) transaction.delete(ref);
    }
    for (const [id, table] of tablesById) {
      transaction.set(database.doc(`standings/${id}`), table);
    }
  });
}
