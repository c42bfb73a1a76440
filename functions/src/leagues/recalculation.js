// A recalculation changes one tournament at a time, since a league can exceed one transaction.
// Each keeps the points system that it had, so an undo also rescores later corrections.
import { RefusalError, splitIntoChunks } from '@feltnight/domain/common';
import { selectPointsSystem } from '@feltnight/domain/points';
import { isSamePointsSystem, needsRescoring } from '@feltnight/domain/standings';
import { describeFormulaFailures, storeResults } from '@feltnight/domain/tournament';
import {
  getClubDocument,
  getDocument,
  getRegistrationReference,
  incrementResultsRevision,
  listDocuments,
  queryLeagueTournaments,
  readSnapshot,
} from '../common/index.js';

const CONCURRENT_TOURNAMENT_COUNT = 8;

// By id, because a query locks a range, for which the concurrent transactions can contend.
async function readEntrants(database, { id, results }, transaction) {
  const references = results.map(({ playerId }) =>
    getRegistrationReference(database, id, playerId),
  );
  const snapshots = await transaction.getAll(...references);
  return snapshots.filter(({ exists }) => exists).map(readSnapshot);
}

/** `getChanges(tournament)` returns its new `pointsSystem` and `recalculation`, or nothing. */
function rescoreTournament(database, tournamentId, getChanges) {
  const reference = database.doc(`tournaments/${tournamentId}`);
  return database.runTransaction(async (transaction) => {
    const stored = await getDocument(reference, transaction);
    const changes = stored && getChanges(stored);
    if (!changes) return;
    if (stored.state !== 'finished') {
      transaction.update(reference, changes);
      return;
    }
    const registrations = await readEntrants(database, stored, transaction);
    const next = storeResults(
      { tournament: { ...stored, ...changes }, registrations },
      stored.results,
    );
    transaction.update(reference, { ...changes, results: next.tournament.results });
    for (const { id, points } of next.registrations) {
      transaction.update(database.doc(`registrations/${id}`), { points });
    }
  });
}

// `tournaments` includes any that an interrupted call has rescored, so that the totals follow too.
async function rescoreLeague(database, { league, tournaments, getChanges, recalculation }) {
  for (const chunk of splitIntoChunks(tournaments, CONCURRENT_TOURNAMENT_COUNT)) {
    await Promise.all(chunk.map(({ id }) => rescoreTournament(database, id, getChanges)));
  }
  const batch = database.batch();
  batch.update(database.doc(`leagues/${league.id}`), { recalculation });
  const tournamentIds = tournaments.map(({ id }) => id);
  incrementResultsRevision(database, league.clubId, batch, tournamentIds);
  await batch.commit();
}

function assertNoFormulaFailure(tournaments, pointsSystem) {
  for (const tournament of tournaments.filter((other) => needsRescoring(other, pointsSystem))) {
    const message = describeFormulaFailures({ ...tournament, pointsSystem });
    if (!message) continue;
    throw new RefusalError('formula-failed', `${tournament.title}: ${message}`, {
      tournamentId: tournament.id,
    });
  }
}

/** Rescores the league's finished tournaments by today's points system. Safe to repeat. */
export async function recalculateLeague({ database }, request) {
  const { clubId, leagueId } = request;
  const reference = database.doc(`leagues/${leagueId}`);
  const league = await getClubDocument(reference, clubId);
  const pointsSystem = selectPointsSystem(
    await getDocument(database.doc(`clubs/${clubId}`)),
    league,
  );
  if (!isSamePointsSystem(pointsSystem, request.pointsSystem)) {
    const userMessage = 'The points system has just changed. Check the preview and try again.';
    throw new RefusalError('stale-points-system', userMessage, { leagueId });
  }
  const finishedTournaments = await listDocuments(
    queryLeagueTournaments(database, league).where('state', '==', 'finished'),
  );
  assertNoFormulaFailure(finishedTournaments, pointsSystem);

  // An interrupted recalculation is continued, so that one undo covers all of it.
  const isInterrupted = league.recalculation?.isComplete === false;
  const id = isInterrupted ? league.recalculation.id : request.recalculationId;
  const isPart = (tournament) => tournament.recalculation?.id === id;
  const tournaments = finishedTournaments.filter(
    (tournament) => isPart(tournament) || needsRescoring(tournament, pointsSystem),
  );
  if (tournaments.length === 0) return;
  await reference.update({ recalculation: { id, isComplete: false } });
  await rescoreLeague(database, {
    league,
    tournaments,
    recalculation: { id, isComplete: true },
    getChanges: (tournament) =>
      needsRescoring(tournament, pointsSystem) && {
        pointsSystem,
        recalculation: isPart(tournament)
          ? tournament.recalculation
          : { id, previousPointsSystem: tournament.pointsSystem },
      },
  });
}

/** Rescores each tournament of the league's latest recalculation as before it. Safe to repeat. */
export async function undoRecalculation({ database }, { clubId, leagueId, recalculationId }) {
  const league = await getClubDocument(database.doc(`leagues/${leagueId}`), clubId);
  if (!league.recalculation) return;
  if (league.recalculation.id !== recalculationId) {
    const userMessage = 'Another organiser has recalculated this league since. Check it first.';
    throw new RefusalError('stale-recalculation', userMessage, { recalculationId });
  }
  await rescoreLeague(database, {
    league,
    tournaments: await listDocuments(queryLeagueTournaments(database, league).select()),
    recalculation: null,
    getChanges: ({ recalculation }) =>
      recalculation?.id === recalculationId && {
        pointsSystem: recalculation.previousPointsSystem,
        recalculation: null,
      },
  });
}
