import { listPushRecipients, selectSubscribers } from '@feltnight/domain/notifications';
import { getDocument, getMembershipReference, readSnapshot } from '../common/index.js';
import { listMemberIds } from './memberLists.js';

const PROFILE_FIELDS = [
  'displayName',
  'pushTokens',
  'notifyTournaments',
  'notifyMessages',
  'notifyByMail',
  'unsubscribeToken',
  'blockedUserIds',
];

async function getDocuments(database, references, fieldMask) {
  if (references.length === 0) return [];
  const snapshots = await database.getAll(...references, { fieldMask });
  return snapshots.map(readSnapshot).filter(Boolean);
}

async function selectMemberIds(database, clubId, userIds) {
  const references = [...new Set(userIds)].map((userId) =>
    getMembershipReference(database, clubId, userId),
  );
  const memberships = await getDocuments(database, references, ['userId', 'status']);
  return memberships.filter(({ status }) => status === 'active').map(({ userId }) => userId);
}

/** Returns the profiles of the club's active members, or of those of them in `userIds`. */
export async function listMemberProfiles(database, clubId, userIds) {
  const memberIds = await (userIds
    ? selectMemberIds(database, clubId, userIds)
    : listMemberIds(database, clubId));
  const references = memberIds.map((userId) => database.doc(`users/${userId}`));
  return getDocuments(database, references, PROFILE_FIELDS);
}

export function pushToProfiles({ pushGateway }, { notificationId, profiles, notification }) {
  const recipients = listPushRecipients(profiles);
  return pushGateway.sendPushMessages({ notificationId, recipients, notification });
}

/**
 * Pushes `buildNotification(club)` once per `notificationId` to the club's active members, or to
 * those of them in `userIds`. `toggleName` is the profile toggle that applies, if any. To send
 * e-mail as well, queue news instead.
 */
export async function notifyMembers(
  services,
  { notificationId, clubId, userIds, toggleName, buildNotification },
) {
  const { database } = services;
  const [club, memberProfiles] = await Promise.all([
    getDocument(database.doc(`clubs/${clubId}`)),
    listMemberProfiles(database, clubId, userIds),
  ]);
  if (!club) return;
  const notification = buildNotification(club);
  const { senderId } = notification.data;
  const profiles = selectSubscribers(memberProfiles, { senderId, toggleName });
  await pushToProfiles(services, { notificationId, profiles, notification });
}
