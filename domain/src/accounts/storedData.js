/**
 * Every collection that holds a club's data or refers to a person. Deleting a club, renaming a
 * player, linking a guest and deleting an account all follow this list.
 *
 * - `clubField` holds the club's id. A club is deleted in this order, so access ends first.
 * - `subcollections` are deleted with their parent document.
 * - `nameCopyFields` hold a user's id beside a copy of their name. A rename queries them.
 * - `userIdFields` and `userIdListFields` hold only ids, which an account deletion replaces.
 * - `ownerFields` hold the id of a user whose account deletion deletes the document.
 * - `isKeyedByUser` marks a collection whose document id is that of its user.
 *
 * A tournament with its registrations, slots and events is found through the player's own
 * registration, and totals are rebuilt from results, so neither needs a field here.
 */
export const STORED_COLLECTIONS = [
  { name: 'memberships', clubField: 'clubId' },
  { name: 'joinCodes', clubField: 'clubId' },
  { name: 'invitations', clubField: 'clubId' },
  { name: 'houseRules', clubField: 'clubId' },
  { name: 'displays', clubField: 'clubId' },
  {
    name: 'tournaments',
    clubField: 'clubId',
    subcollections: ['slots'],
    userIdFields: ['publishedBy'],
  },
  { name: 'registrations', clubField: 'clubId' },
  {
    name: 'tournamentEvents',
    clubField: 'clubId',
    nameCopyFields: ['actorId'],
    userIdListFields: ['mentionedPlayerIds'],
  },
  { name: 'leagues', clubField: 'clubId' },
  { name: 'blindStructures', clubField: 'clubId' },
  { name: 'guests', clubField: 'clubId' },
  { name: 'imports', clubField: 'clubId' },
  { name: 'standings', clubField: 'clubId' },
  { name: 'resultsCaches', clubField: 'clubId', subcollections: ['resultPages'] },
  { name: 'clubSummaries', clubField: 'clubId', subcollections: ['pages'] },
  { name: 'messages', clubField: 'clubId', nameCopyFields: ['userId'] },
  { name: 'messageReports', clubField: 'clubId', userIdFields: ['reporterId'] },
  { name: 'pushMessages', clubField: 'data.clubId', ownerFields: ['userId', 'data.senderId'] },
  {
    name: 'news',
    clubField: 'clubId',
    userIdFields: ['actorId'],
    userIdListFields: ['userIds', 'mailedUserIds'],
  },
  { name: 'memberLists', clubField: 'clubId', userIdListFields: ['userIds'] },
  { name: 'clockProbes', isKeyedByUser: true },
  { name: 'messageQuotas', isKeyedByUser: true },
  { name: 'tokenRevocations', isKeyedByUser: true },
  // Last, because the profile records the progress of an account deletion.
  { name: 'users', isKeyedByUser: true, userIdListFields: ['blockedUserIds'] },
];

/**
 * A field at any depth holds a person when its name ends in one of these, in any case:
 * `playerId` also covers `rankedPlayerIds`. A map whose name ends in `ByPlayerId` has id keys.
 */
export const PERSON_ID_SUFFIXES = [
  'playerId',
  'userId',
  'actorId',
  'reporterId',
  'eliminatorId',
  'winnerId',
  'publishedBy',
];

/** The field beside each id field that holds a copy of that person's name. */
export const NAME_FIELDS_BY_ID_FIELD = {
  playerId: 'displayName',
  userId: 'displayName',
  actorId: 'actorName',
};

/** Returns `{ collectionName, field }` for each field under `key` in `STORED_COLLECTIONS`. */
export function listStoredFields(key) {
  return STORED_COLLECTIONS.flatMap((collection) =>
    (collection[key] ?? []).map((field) => ({ collectionName: collection.name, field })),
  );
}
