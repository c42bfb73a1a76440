import { isInProgress } from '@feltnight/domain/clock';
import { buildSeatMoveNotification } from '@feltnight/domain/notifications';
import { listRemainingPlayers } from '@feltnight/domain/tournament';
import {
  getDocument,
  getRegistrationReference,
  listDocuments,
  queryRegistrations,
} from '../common/index.js';
import { notifyMembers } from './notifyMembers.js';

async function listMovedRegistrations(database, { type, tournamentId, details }) {
  if (type === 'drawSeats') return listDocuments(queryRegistrations(database, tournamentId));
  const references = details.moves.map(({ playerId }) =>
    getRegistrationReference(database, tournamentId, playerId),
  );
  return (await Promise.all(references.map((reference) => getDocument(reference)))).filter(Boolean);
}

/**
 * Tells each player whom the tournament `event` moved during play. It names the stored seat,
 * so a delayed trigger sends nobody to an outdated one.
 */
export async function notifyOfSeatMoves(services, event) {
  if (!['movePlayers', 'drawSeats'].includes(event.type)) return;
  const { database } = services;
  const tournament = await getDocument(database.doc(`tournaments/${event.tournamentId}`));
  const isDuringPlay =
    tournament && isInProgress(tournament) && event.createdAt >= tournament.startedAt;
  if (!isDuringPlay) return;
  const registrations = await listMovedRegistrations(database, event);
  const movedMembers = listRemainingPlayers(registrations).filter(({ userId }) => userId);
  await Promise.all(
    movedMembers.map((registration) =>
      notifyMembers(services, {
        notificationId: `move-${event.id}-${registration.userId}`,
        clubId: tournament.clubId,
        userIds: [registration.userId],
        buildNotification: () => buildSeatMoveNotification(tournament, registration),
      }),
    ),
  );
}
