import { selectPushRecipients } from '@feltnight/domain/notifications';
import {
  getDocument,
  getMembershipReference,
  listDocuments,
  queryActiveMemberships,
  readSnapshot,
} from '../common/index.js';

const PROFILE_FIELDS = ['pushTokens', 'notifyTournaments', 'notifyMessages', 'blockedUserIds'];

async function getDocuments(database, references, fieldMask) {
  if (references.length === 0) return [];
  const snapshots = await database.getAll(...references, { fieldMask });
  return snapshots.map(readSnapshot).filter(Boolean);
}

async function listActiveMemberships(database, clubId, userIds) {
  if (!userIds) return listDocuments(queryActiveMemberships(database, clubId).select('userId'));
  const references = userIds.map((userId) => getMembershipReference(database, clubId, userId));
  const memberships = await getDocuments(database, references, ['userId', 'status']);
  return memberships.filter(({ status }) => status === 'active');
}

/**
 * Sends `buildNotification(club)` once per `notificationId` to the club's active members, or to
 * those of them in `userIds`. `toggleName` is the profile toggle that applies, if any.
 */
export async function notifyMembers(
  { database, pushGateway },
  { notificationId, clubId, userIds, toggleName, buildNotification },
) {
  const [club, memberships] = await Promise.all([
    getDocument(database.doc(`clubs/${clubId}`)),
    listActiveMemberships(database, clubId, userIds),
  ]);
  if (!club) return;
  const profileReferences = memberships.map(({ userId }) => database.doc(`users/${userId}`));
  const profiles = await getDocuments(database, profileReferences, PROFILE_FIELDS);
  const notification = buildNotification(club);
  const { senderId } = notification.data;
  const recipients = selectPushRecipients(profiles, { senderId, toggleName });
  await pushGateway.sendPushMessages({ notificationId, recipients, notification });
}
