import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { readSnapshot } from '../common/index.js';
import { notifyOfMembershipChange } from './membershipNotifications.js';
import { handleMessageChange } from './messageNotifications.js';
import { notifyOfSeatMoves } from './seatMoveNotifications.js';
import { notifyOfTournamentChange } from './tournamentNotifications.js';

export {
  handleMessageChange,
  notifyOfMembershipChange,
  notifyOfSeatMoves,
  notifyOfTournamentChange,
};

export function createNotificationTriggers(services) {
  function createTrigger(onEvent, document, handleChange) {
    return onEvent({ document, retry: true }, ({ id, data }) =>
      handleChange(services, {
        eventId: id,
        before: readSnapshot(data.before),
        after: readSnapshot(data.after),
      }),
    );
  }

  return {
    handleMessageChange: createTrigger(onDocumentWritten, 'messages/{id}', handleMessageChange),
    notifyOfTournamentChange: createTrigger(
      onDocumentWritten,
      'tournaments/{id}',
      notifyOfTournamentChange,
    ),
    notifyOfSeatMoves: onDocumentCreated(
      { document: 'tournamentEvents/{id}', retry: true },
      ({ data }) => notifyOfSeatMoves(services, readSnapshot(data)),
    ),
    notifyOfJoinRequest: onDocumentCreated(
      { document: 'memberships/{id}', retry: true },
      ({ id, data }) =>
        notifyOfMembershipChange(services, {
          eventId: id,
          before: null,
          after: readSnapshot(data),
        }),
    ),
    notifyOfMembershipChange: createTrigger(
      onDocumentUpdated,
      'memberships/{id}',
      notifyOfMembershipChange,
    ),
  };
}
