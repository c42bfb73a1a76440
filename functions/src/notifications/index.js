import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { readChange, readSnapshot } from '../common/index.js';
import { handleMessageChange } from './messageNotifications.js';
import { notifyOfSeatMoves } from './seatMoveNotifications.js';
import { notifyOfTournamentChange } from './tournamentNotifications.js';

export { removeFromMemberList } from './memberLists.js';
export { notifyOfMembershipChange } from './membershipNotifications.js';
export { handleMessageChange, notifyOfSeatMoves, notifyOfTournamentChange };

export function createNotificationTriggers(services) {
  return {
    handleMessageChange: onDocumentWritten({ document: 'messages/{id}', retry: true }, (event) =>
      handleMessageChange(services, readChange(event)),
    ),
    notifyOfTournamentChange: onDocumentWritten(
      { document: 'tournaments/{id}', retry: true },
      (event) => notifyOfTournamentChange(services, readChange(event)),
    ),
    notifyOfSeatMoves: onDocumentCreated(
      { document: 'tournamentEvents/{id}', retry: true },
      ({ data }) => notifyOfSeatMoves(services, readSnapshot(data)),
    ),
  };
}
