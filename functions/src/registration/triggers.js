import { onDocumentDeleted } from 'firebase-functions/firestore';
import { getDocument } from '../common/index.js';
import { updateScheduledRoster } from './rosters.js';

/** Gives free seats to the waiting list after a client has withdrawn. Idempotent. */
export async function fillFreeSeats({ database }, tournamentId) {
  // Most tournaments have nobody waiting, so check before a transaction locks the registrations.
  const tournament = await getDocument(database.doc(`tournaments/${tournamentId}`));
  if (!tournament?.waitingList.length) return;
  await updateScheduledRoster(database, tournamentId, (roster) => roster);
}

export function createRegistrationTriggers(services) {
  return {
    fillFreeSeats: onDocumentDeleted(
      { document: 'tournaments/{tournamentId}/slots/{slotIndex}', retry: true },
      ({ params }) => fillFreeSeats(services, params.tournamentId),
    ),
  };
}
