export function buildMembershipId(clubId, userId) {
  return `${clubId}_${userId}`;
}

export function buildRegistrationId(tournamentId, playerId) {
  return `${tournamentId}_${playerId}`;
}

/** A `leagueId` of null selects the club's all-time table. */
export function buildStandingsId(clubId, leagueId) {
  return `${clubId}_${leagueId ?? 'all-time'}`;
}

export function isPlainObject(value) {
  return Boolean(value) && Object.getPrototypeOf(value) === Object.prototype;
}

/**
 * Replaces each Firestore Timestamp in `value`, at any depth, with epoch milliseconds. Other class
 * instances are kept: a client can store a DocumentReference in a list, and those are cyclic.
 */
export function convertTimestampsToMillis(value) {
  if (typeof value?.toMillis === 'function') return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(convertTimestampsToMillis);
  if (!isPlainObject(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, convertTimestampsToMillis(child)]),
  );
}

export function isOrganiser(membership) {
  return membership?.status === 'active' && membership.role === 'organiser';
}
