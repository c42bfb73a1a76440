import { isDeepStrictEqual } from 'node:util';
import { convertToStoredFields, incrementResultsRevision } from '../common/index.js';

/** Writes the fields in which `tournament` differs from `previous`. */
export function updateTournament(database, previous, tournament, transaction) {
  const changedEntries = Object.entries(tournament).filter(
    ([key, value]) => !isDeepStrictEqual(previous[key], value),
  );
  transaction.update(
    database.doc(`tournaments/${tournament.id}`),
    convertToStoredFields(Object.fromEntries(changedEntries)),
  );
}

/** Writes what differs between two `{ tournament, registrations }`. */
export function writeChanges(database, previous, next, transaction) {
  const { tournament } = next;
  updateTournament(database, previous.tournament, tournament, transaction);
  const previousById = new Map(
    previous.registrations.map((registration) => [registration.id, registration]),
  );
  next.registrations
    .filter((registration) => !isDeepStrictEqual(registration, previousById.get(registration.id)))
    .forEach((registration) =>
      transaction.set(
        database.doc(`registrations/${registration.id}`),
        convertToStoredFields(registration),
      ),
    );
  if (previous.tournament.state === 'finished' || tournament.state === 'finished') {
    incrementResultsRevision(database, tournament.clubId, transaction, [tournament.id]);
  } else if (tournament.leagueId && tournament.startedAt && !previous.tournament.startedAt) {
    // The live table needs fields that a table stored by release 1.0.0 lacks.
    incrementResultsRevision(database, tournament.clubId, transaction, []);
  }
}
