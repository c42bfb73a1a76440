import { isActiveRegistration, listSilentMembers } from '@feltnight/domain/registration';
import {
  getDocument,
  getMembershipReference,
  listDocuments,
  queryClub,
  queryOrganisers,
  queryRegistrations,
} from '../common/index.js';
import { listMemberIds } from '../notifications/memberLists.js';

async function readTournamentAudience(database, tournament) {
  const registrations = await listDocuments(queryRegistrations(database, tournament.id));
  return {
    registrations,
    registeredIds: registrations
      .filter((registration) => registration.userId && isActiveRegistration(registration))
      .map(({ userId }) => userId),
    waitingIds: tournament.waitingList.map(({ playerId }) => playerId),
  };
}

async function listAnnouncedTournaments(database, tournament) {
  const { clubId, seriesId, seriesNumber, announcedTournamentCount = 1 } = tournament;
  if (announcedTournamentCount <= 1) return [tournament];
  const query = queryClub(database, 'tournaments', clubId).where('seriesId', '==', seriesId);
  return (await listDocuments(query))
    .filter((other) => other.state === 'scheduled' && other.seriesNumber >= seriesNumber)
    .sort((first, second) => first.startsAt - second.startsAt)
    .slice(0, announcedTournamentCount);
}

async function readPublication(database, { tournament }) {
  return {
    tournaments: await listAnnouncedTournaments(database, tournament),
    toggleName: 'notifyTournaments',
  };
}

async function readEdit(database, { tournament }) {
  const { registeredIds, waitingIds } = await readTournamentAudience(database, tournament);
  return { userIds: [...registeredIds, ...waitingIds] };
}

// Cancelling empties the waiting list, so the news holds it as `userIds`.
async function readCancellation(database, { tournament, userIds }) {
  const { registeredIds } = await readTournamentAudience(database, tournament);
  return { userIds: [...registeredIds, ...userIds] };
}

async function readSeatGain(database, { tournament, userIds }) {
  const { registeredIds } = await readTournamentAudience(database, tournament);
  return { userIds: userIds.filter((userId) => registeredIds.includes(userId)) };
}

async function readWithdrawal(database, { tournament, userIds }) {
  const { registeredIds, waitingIds } = await readTournamentAudience(database, tournament);
  const enteredIds = [...registeredIds, ...waitingIds];
  return { userIds: userIds.filter((userId) => !enteredIds.includes(userId)) };
}

async function readReminder(database, { tournament, startsAt }) {
  if (tournament.startsAt !== startsAt) return null;
  return { userIds: (await readTournamentAudience(database, tournament)).registeredIds };
}

async function readAnswerReminder(database, { tournament }) {
  const [memberIds, { registrations }] = await Promise.all([
    listMemberIds(database, tournament.clubId),
    readTournamentAudience(database, tournament),
  ]);
  const memberships = memberIds.map((userId) => ({ userId }));
  const silentMembers = listSilentMembers({ tournament, registrations }, memberships);
  return { userIds: silentMembers.map(({ userId }) => userId), toggleName: 'notifyTournaments' };
}

async function readJoinRequest(database, { clubId, actorId }) {
  const applicant = await getDocument(getMembershipReference(database, clubId, actorId));
  if (applicant?.status !== 'pending') return null;
  const organisers = await listDocuments(queryOrganisers(database, clubId));
  return { applicant, userIds: organisers.map(({ userId }) => userId) };
}

const AUDIENCE_READERS = {
  publication: readPublication,
  newTime: readEdit,
  newVenue: readEdit,
  newTimeAndVenue: readEdit,
  cancellation: readCancellation,
  seatGained: readSeatGain,
  seatLost: readWithdrawal,
  waitingEnded: readWithdrawal,
  reminder: readReminder,
  answerReminder: readAnswerReminder,
  approval: (database, { userIds }) => ({ userIds }),
  joinRequest: readJoinRequest,
};

/**
 * Returns `{ tournaments, applicant, userIds, toggleName }` from the current data, or null when
 * the news is no longer true. Without `userIds`, it is for every member.
 */
export async function readNewsAudience(database, news) {
  const readAudience = AUDIENCE_READERS[news.type];
  if (!news.tournamentId) return readAudience(database, news);
  const tournament = await getDocument(database.doc(`tournaments/${news.tournamentId}`));
  const expectedState = news.type === 'cancellation' ? 'cancelled' : 'scheduled';
  if (tournament?.state !== expectedState) return null;
  const audience = await readAudience(database, { ...news, tournament });
  return audience && { tournaments: [tournament], ...audience };
}
