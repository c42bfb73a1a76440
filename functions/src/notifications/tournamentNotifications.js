import {
  buildAnswerReminderNotification,
  buildCancellationNotification,
  buildPublicationNotification,
  buildSeatNotification,
} from '@feltnight/domain/notifications';
import { isActiveRegistration, listSilentMembers } from '@feltnight/domain/registration';
import {
  getDocument,
  listDocuments,
  queryActiveMemberships,
  queryRegistrations,
} from '../common/index.js';
import { notifyMembers } from './notifyMembers.js';

async function listRegisteredUserIds(database, tournamentId) {
  const registrations = await listDocuments(queryRegistrations(database, tournamentId));
  return registrations
    .filter((registration) => registration.userId && isActiveRegistration(registration))
    .map(({ userId }) => userId);
}

// A delayed trigger must not announce a tournament that has been cancelled or played since.
async function getScheduledTournament(database, tournamentId) {
  const tournament = await getDocument(database.doc(`tournaments/${tournamentId}`));
  return tournament?.state === 'scheduled' ? tournament : null;
}

async function notifyOfPublication(services, tournamentId) {
  const tournament = await getScheduledTournament(services.database, tournamentId);
  // Of several tournaments published together, only the first is announced.
  if (!tournament || tournament.announcedTournamentCount === 0) return;
  await notifyMembers(services, {
    notificationId: `publication-${tournamentId}`,
    clubId: tournament.clubId,
    toggleName: 'notifyTournaments',
    buildNotification: (club) => buildPublicationNotification(club, tournament, Date.now()),
  });
}

async function notifyOfCancellation(services, tournament) {
  const { database, pushGateway } = services;
  const [cancellation] = await listDocuments(
    database
      .collection('tournamentEvents')
      .where('tournamentId', '==', tournament.id)
      .where('type', '==', 'cancelTournament'),
  );
  await pushGateway.retractPushMessages(`publication-${tournament.id}`);
  await notifyMembers(services, {
    notificationId: `cancellation-${tournament.id}`,
    clubId: tournament.clubId,
    userIds: await listRegisteredUserIds(database, tournament.id),
    buildNotification: (club) =>
      buildCancellationNotification(club, tournament, cancellation?.actorId, Date.now()),
  });
}

async function notifyOfSeats(services, { eventId, before, after }) {
  const waitingIds = after.waitingList.map(({ playerId }) => playerId);
  const departedIds = before.waitingList
    .map(({ playerId }) => playerId)
    .filter((playerId) => !waitingIds.includes(playerId));
  if (departedIds.length === 0) return;
  const tournament = await getScheduledTournament(services.database, after.id);
  if (!tournament) return;

  // A player who left the waiting list by choice has no registration.
  const registeredIds = await listRegisteredUserIds(services.database, tournament.id);
  await notifyMembers(services, {
    notificationId: `seat-${eventId}`,
    clubId: tournament.clubId,
    userIds: departedIds.filter((playerId) => registeredIds.includes(playerId)),
    buildNotification: (club) => buildSeatNotification(club, tournament, Date.now()),
  });
}

async function notifySilentMembers(services, tournamentId) {
  const { database } = services;
  const tournament = await getScheduledTournament(database, tournamentId);
  if (!tournament) return;
  const [memberships, registrations] = await Promise.all([
    listDocuments(queryActiveMemberships(database, tournament.clubId).select('userId')),
    listDocuments(queryRegistrations(database, tournamentId).select('playerId')),
  ]);
  const silentMembers = listSilentMembers({ tournament, registrations }, memberships);
  await notifyMembers(services, {
    notificationId: `answer-reminder-${tournamentId}`,
    clubId: tournament.clubId,
    userIds: silentMembers.map(({ userId }) => userId),
    toggleName: 'notifyTournaments',
    buildNotification: (club) => buildAnswerReminderNotification(club, tournament, Date.now()),
  });
}

/** Announces a publication, a cancellation, seats for the waiting list, or a reminder to answer. */
export async function notifyOfTournamentChange(services, { eventId, before, after }) {
  const previousState = before?.state ?? 'draft';
  if (after?.state === 'scheduled' && previousState === 'draft') {
    await notifyOfPublication(services, after.id);
  } else if (after?.state === 'scheduled' && previousState === 'scheduled') {
    await notifyOfSeats(services, { eventId, before, after });
    if (after.remindedAt && !before.remindedAt) await notifySilentMembers(services, after.id);
  } else if (after?.state === 'cancelled' && !['draft', 'cancelled'].includes(previousState)) {
    await notifyOfCancellation(services, after);
  }
}
