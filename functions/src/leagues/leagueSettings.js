import {
  buildStandingsId,
  formatCount,
  mergeFormValues,
  RefusalError,
} from '@feltnight/domain/common';
import { getClubDate } from '@feltnight/domain/leagues';
import { leagueSchema } from '@feltnight/domain/planning';
import {
  convertToStoredFields,
  findClubDocument,
  getDocument,
  incrementResultsRevision,
  listDocuments,
  queryLeagueTournaments,
} from '../common/index.js';

/** Moving the end date to today or later reopens a closed league. An edit drops `importId`. */
export async function saveLeague({ database }, { leagueId, clubId, ...input }) {
  const reference = database.doc(`leagues/${leagueId}`);
  await database.runTransaction(async (transaction) => {
    const [storedValues, club] = await Promise.all([
      findClubDocument(reference, clubId, transaction),
      getDocument(database.doc(`clubs/${clubId}`), transaction),
    ]);
    const values = mergeFormValues(leagueSchema, { input, storedValues, subject: 'league' });
    const league = { ...storedValues, ...values, clubId };
    const isExtended =
      values.endDate !== storedValues?.endDate && values.endDate >= getClubDate(club, Date.now());
    if (isExtended) delete league.closedAt;
    delete league.importId;
    transaction.set(reference, convertToStoredFields(league));
    incrementResultsRevision(database, clubId, transaction, []);
  });
}

/** Cancelled tournaments cannot be edited, so they are unlinked and do not block the delete. */
export async function deleteLeague({ database }, { clubId, leagueId }) {
  const reference = database.doc(`leagues/${leagueId}`);
  const tournamentsQuery = queryLeagueTournaments(database, { id: leagueId, clubId }).select(
    'state',
  );

  await database.runTransaction(async (transaction) => {
    if (!(await findClubDocument(reference, clubId, transaction))) return;
    const tournaments = await listDocuments(tournamentsQuery, transaction);
    const tournamentCount = tournaments.filter(({ state }) => state !== 'cancelled').length;
    if (tournamentCount > 0) {
      throw new RefusalError(
        'league-in-use',
        `This league still has ${formatCount(tournamentCount, 'tournament')}. Only a league without tournaments can be deleted.`,
        { leagueId, tournamentCount },
      );
    }
    tournaments.forEach(({ id }) =>
      transaction.update(database.doc(`tournaments/${id}`), { leagueId: null }),
    );
    transaction.delete(reference);
    transaction.delete(database.doc(`standings/${buildStandingsId(clubId, leagueId)}`));
    incrementResultsRevision(database, clubId, transaction, []);
  });
}
