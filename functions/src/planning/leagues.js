import {
  buildStandingsId,
  formatCount,
  mergeFormValues,
  RefusalError,
} from '@feltnight/domain/common';
import { leagueSchema } from '@feltnight/domain/planning';
import {
  findClubDocument,
  incrementResultsRevision,
  listDocuments,
  queryClub,
} from '../common/index.js';

export async function saveLeague({ database }, { leagueId, clubId, ...input }) {
  const reference = database.doc(`leagues/${leagueId}`);
  await database.runTransaction(async (transaction) => {
    const storedValues = await findClubDocument(reference, clubId, transaction);
    const values = mergeFormValues(leagueSchema, { input, storedValues, subject: 'league' });
    transaction.set(reference, { clubId, ...values });
    incrementResultsRevision(database, clubId, transaction);
  });
}

/** Cancelled tournaments cannot be edited, so they are unlinked and do not block the delete. */
export async function deleteLeague({ database }, { clubId, leagueId }) {
  const reference = database.doc(`leagues/${leagueId}`);
  const tournamentsQuery = queryClub(database, 'tournaments', clubId)
    .where('leagueId', '==', leagueId)
    .select('state');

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
    incrementResultsRevision(database, clubId, transaction);
  });
}
