import { listAnsweredIds, listEnteredUserIds } from '@feltnight/domain/registration';
import {
  getDocument,
  getMembershipReference,
  listDocuments,
  queryOrganisers,
  queryRegistrations,
  querySeriesTournaments,
} from '../common/index.js';

async function readRoster(database, tournament) {
  const registrations = await listDocuments(queryRegistrations(database, tournament.id));
  return { tournament, registrations };
}

async function readEnteredUserIds(database, tournament) {
  return listEnteredUserIds(await readRoster(database, tournament));
}

async function listAnnouncedTournaments(database, tournament) {
  const { seriesNumber, announcedTournamentCount = 1 } = tournament;
  if (announcedTournamentCount <= 1) return [tournament];
  return (await listDocuments(querySeriesTournaments(database, tournament)))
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
  const { registeredIds, waitingIds } = await readEnteredUserIds(database, tournament);
  return { userIds: [...registeredIds, ...waitingIds] };
}

// Cancelling empties the waiting list, so the news holds it as `userIds`.
async function readCancellation(database, { tournament, userIds }) {
  const { registeredIds } = await readEnteredUserIds(database, tournament);
  return { userIds: [...registeredIds, ...userIds] };
}

async function readSeatGain(database, { tournament, userIds }) {
  const { registeredIds } = await readEnteredUserIds(database, tournament);
  return { userIds: userIds.filter((userId) => registeredIds.includes(userId)) };
}

async function readWithdrawal(database, { tournament, userIds }) {
  const { registeredIds, waitingIds } = await readEnteredUserIds(database, tournament);
  const enteredIds = [...registeredIds, ...waitingIds];
  return { userIds: userIds.filter((userId) => !enteredIds.includes(userId)) };
}

async function readReminder(database, { tournament, startsAt }) {
  if (tournament.startsAt !== startsAt) return null;
  return { userIds: (await readEnteredUserIds(database, tournament)).registeredIds };
}

async function readAnswerReminder(database, { tournament }) {
  const excludedIds = listAnsweredIds(await readRoster(database, tournament));
  return { excludedIds, toggleName: 'notifyTournaments' };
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
 * Returns `{ tournaments, applicant, userIds, excludedIds, toggleName }` from the current data, or
 * null when the news is no longer true. Without `userIds`, it is for every member but `excludedIds`.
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
